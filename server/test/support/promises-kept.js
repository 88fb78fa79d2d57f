const KEEPS_ITS_SEATS = `(
  status NOT IN ('cancelled', 'refunded') OR transfer_sent_at IS NOT NULL OR received_at IS NOT NULL)`;

const QUERIES = {
  'a seat is sold twice': `
    SELECT listing_id FROM orders, unnest(seats) seat
    WHERE ${KEEPS_ITS_SEATS}
    GROUP BY listing_id, seat HAVING count(*) > 1`,
  'a seat in an order is still on offer': `
    SELECT o.id FROM orders o JOIN listings l ON l.id = o.listing_id
    WHERE o.status NOT IN ('cancelled', 'refunded') AND o.seats && l.seats_left`,
  'a listing’s seats do not add up': `
    SELECT id FROM listings l WHERE status IN ('active', 'paused', 'sold') AND (as_listed->>'quantity')::int <>
      cardinality(seats_left) + (SELECT coalesce(sum(quantity), 0) FROM orders WHERE listing_id = l.id AND ${KEEPS_ITS_SEATS})`,
  'fee credits do not add up': `
    SELECT id FROM users WHERE fee_credit_count <> (
      SELECT count(*) FILTER (WHERE seller_fault) - count(*) FILTER (WHERE fee_waived AND cancel_reason IS NULL)
      FROM orders WHERE buyer_id = users.id)`,
  'fulfilled sales do not add up': `
    SELECT id FROM users
    WHERE fulfilled_sales_count <> (SELECT count(*) FROM orders WHERE seller_id = users.id AND status = 'completed')`,
  'an order has neither a timer nor a place in the staff queue': `
    SELECT o.id FROM orders o JOIN games g ON g.id = o.game_id
    WHERE o.closed_at IS NULL AND (g.status = 'cancelled' OR (
      o.due_at IS NULL AND g.status <> 'postponed' AND NOT (o.status = 'reported' AND o.answered_at IS NOT NULL)))`,
  'a checkout is still open': `SELECT id FROM checkouts WHERE status = 'open'`,
  'a provider call is unfinished': `SELECT checkout_id FROM provider_calls WHERE status IN ('queued', 'pending')`,
  'a completed order is not paid out': `
    SELECT o.id FROM orders o LEFT JOIN payouts p ON p.order_id = o.id
    WHERE o.status = 'completed' AND p.status IS DISTINCT FROM 'paid'`,
};

function rightMoves({ status, totalCents, capturedAt, payoutStatus, pricePerTicketCents, quantity }) {
  const kinds = [
    'authorize',
    capturedAt ? 'capture' : 'release',
    ...(status === 'refunded' ? ['refund'] : []),
  ];
  const payout = payoutStatus === 'paid' ? [`payout ${pricePerTicketCents * quantity}`] : [];
  return [...kinds.map((kind) => `${kind} ${totalCents}`), ...payout];
}

// Judged from the provider's own statement, apart from the server's reconciliation.
async function wrongMoves(database, payments) {
  const moved = new Map();
  for (const { reference, kind, amountCents } of await payments.statement()) {
    moved.set(reference, [...(moved.get(reference) ?? []), `${kind} ${amountCents}`]);
  }
  const checkouts = await database.rows(`
    SELECT c.id, c.total_cents, o.status, o.captured_at, o.price_per_ticket_cents, o.quantity, p.status AS payout_status
    FROM checkouts c LEFT JOIN orders o ON o.id = c.id LEFT JOIN payouts p ON p.order_id = c.id`);
  return checkouts
    .filter(({ id, status }) => status || moved.has(id))
    .filter((checkout) => String(moved.get(checkout.id)?.sort()) !== String(rightMoves(checkout).sort()))
    .map(({ id, status }) => `checkout ${id} is ${status ?? 'no order'} but moved: ${moved.get(id)}`);
}

/** Once faults have stopped and the work is done, what is still wrong. Empty when every promise was kept. */
export async function brokenPromises({ database, payments }) {
  const broken = await wrongMoves(database, payments);
  for (const [promise, sql] of Object.entries(QUERIES)) {
    for (const row of await database.rows(sql)) broken.push(`${promise}: ${Object.values(row)}`);
  }
  return broken;
}
