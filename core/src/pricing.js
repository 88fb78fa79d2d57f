export const MIN_PRICE_CENTS = 100;
export const MAX_PRICE_CENTS = 10_000_000;

/** The one place where a total or a payout is worked out. `eachCents` is only for display and sorting. */
export function priceOrder({ pricePerTicketCents, quantity, serviceFeeCents, feeWaived = false }) {
  const sellerAmountCents = pricePerTicketCents * quantity;
  const totalCents = sellerAmountCents + (feeWaived ? 0 : serviceFeeCents);
  return {
    quantity,
    pricePerTicketCents,
    sellerAmountCents,
    serviceFeeCents,
    feeWaived,
    totalCents,
    eachCents: Math.ceil(totalCents / quantity),
  };
}

/** The fee as it applies to this buyer (null for a guest). A credit is not spent on a fee of zero. */
export const feeTermsFor = (buyer, serviceFeeCents) => ({
  serviceFeeCents,
  feeWaived: serviceFeeCents > 0 && buyer?.feeCreditCount > 0,
});
