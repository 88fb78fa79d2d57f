const feeOf = (order) => order.totalCents - order.sellerAmountCents;
const move = (debit, credit) => (cents) => ({ [debit]: cents, [credit]: -cents });

/**
 * Each kind of posting, as the amount for each account. Debits are positive, so a negative balance is money that
 * we owe: `held` until the order ends, then to its `seller` or `buyer`. A positive `seller` balance is a debt to us.
 */
const POSTINGS = {
  capture: move('provider', 'held'),
  sale: (order) => ({ held: order.totalCents, seller: -order.sellerAmountCents, fees: -feeOf(order) }),
  sale_reversed: (order) => ({
    buyer: -order.totalCents,
    seller: order.sellerAmountCents,
    fees: feeOf(order),
  }),
  refund_due: move('held', 'buyer'),
  refund: move('buyer', 'provider'),
  refund_returned: move('provider', 'buyer'),
  payout: move('seller', 'provider'),
  payout_returned: move('provider', 'seller'),
  debt_settled: move('recovered', 'seller'),
  debt_written_off: move('written_off', 'seller'),
  write_off_reversed: move('seller', 'written_off'),
};

/** `amounts` is the order for a sale and its reversal, and cents for the rest. */
export function post(tx, orderId, kind, amounts, at) {
  const entries = Object.entries(POSTINGS[kind](amounts)).filter(([, cents]) => cents !== 0);
  tx.write(
    `INSERT INTO ledger_entries (order_id, kind, at, account, amount_cents)
     SELECT $1, $2, $3, * FROM unnest($4::text[], $5::int[])`,
    [orderId, kind, at, entries.map(([account]) => account), entries.map(([, cents]) => cents)],
  );
}
