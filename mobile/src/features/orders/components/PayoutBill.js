import { formatMoney, formatPrice } from '@beehive-seats/core/money';
import { countOf } from '@beehive-seats/core/wording';
import { Bill } from '../../../components/Bill';

/** What a seller receives. `price` is an order or the result of `priceOrder`. */
export function PayoutBill({ price: { quantity, pricePerTicketCents, sellerAmountCents }, note }) {
  const value = formatMoney(sellerAmountCents);
  const rows = [
    { label: `${countOf(quantity, 'ticket')} × ${formatPrice(pricePerTicketCents)}`, value },
    { label: 'Seller fees', value: 'None', tone: 'good' },
  ];
  return <Bill rows={rows} total={{ label: 'You receive', value }} note={note} />;
}
