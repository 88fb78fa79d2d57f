import { formatMoney, formatPrice } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { Bill } from '../../../components/Bill';

/** What a buyer pays, line by line. `price` is a quote, an order or the result of `priceOrder`. */
export function PriceBill({ price, note }) {
  const rows = [
    {
      label: `${countOf(price.quantity, 'ticket')} × ${formatPrice(price.pricePerTicketCents)}, all to the seller`,
      value: formatMoney(price.sellerAmountCents),
    },
    { label: 'Flat service fee', value: formatMoney(price.serviceFeeCents) },
  ];
  if (price.feeWaived)
    rows.push({ label: 'Fee waived', value: formatMoney(-price.serviceFeeCents), tone: 'good' });

  return <Bill rows={rows} total={{ label: 'Total', value: formatMoney(price.totalCents) }} note={note} />;
}
