import { formatMoney, formatPrice } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { Bill } from '../../../components/Bill';

/** What a buyer pays, line by line. `price` is a quote, an order or the result of `priceOrder`. */
export function OrderBill({ price }) {
  const { quantity, pricePerTicketCents, sellerAmountCents, serviceFeeCents, feeWaived, totalCents } = price;
  const tickets = {
    label: `${countOf(quantity, 'ticket')} × ${formatPrice(pricePerTicketCents)}, all to the seller`,
    value: formatMoney(sellerAmountCents),
  };
  const fee = feeWaived
    ? { label: 'Service fee, waived', value: formatMoney(0), tone: 'good' }
    : { label: 'Flat service fee', value: formatMoney(serviceFeeCents) };

  return (
    <Bill
      rows={[tickets, fee]}
      total={{ label: 'Total', value: formatMoney(totalCents) }}
      note={
        feeWaived &&
        `The ${formatPrice(serviceFeeCents)} fee is on us, because an earlier seller let you down.`
      }
    />
  );
}
