import { formatMoney, formatPrice } from '@beehive-seats/core/money';
import { priceOrder } from '@beehive-seats/core/pricing';

/** A price as it stands in a field that already shows the dollar sign. */
export const priceText = (cents) => formatPrice(cents).slice(1);

/** What selling every ticket at this price comes to, and what buyers will see. Both inputs may be unknown yet. */
export function askingPrice(pricePerTicketCents = 0, quantity, config) {
  const price = priceOrder({ pricePerTicketCents, quantity, serviceFeeCents: config?.serviceFeeCents ?? 0 });
  const known = config && pricePerTicketCents > 0;
  return {
    price,
    note: known ? `Buyers see ${formatMoney(price.totalCents)} with the flat service fee.` : undefined,
  };
}
