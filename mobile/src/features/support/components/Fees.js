import { formatPrice } from '@beehive-seats/core/money';
import { priceOrder } from '@beehive-seats/core/pricing';
import { SectionLabel } from '../../../components/SectionLabel';
import { Stack } from '../../../components/Stack';
import { OrderBill } from '../../checkout/components/OrderBill';
import { TopicCard } from './TopicCard';

const EXAMPLE_ORDER = { quantity: 2, pricePerTicketCents: 5000 };

export function Fees({ serviceFeeCents }) {
  const topics = [
    {
      icon: 'tag',
      tone: 'accent',
      title: 'Nothing is added at checkout',
      text: `Buyers pay one flat ${formatPrice(serviceFeeCents)} fee per order, and it’s already in every price you see.`,
    },
    {
      icon: 'bank',
      tone: 'accent',
      title: 'Sellers keep 100%',
      text: 'Listing is free, and the whole asking price goes to the seller’s bank.',
    },
  ];
  return (
    <>
      <TopicCard heading="Fees" topics={topics} />
      <Stack gap="sm">
        <SectionLabel>For example</SectionLabel>
        <OrderBill price={priceOrder({ ...EXAMPLE_ORDER, serviceFeeCents })} />
      </Stack>
    </>
  );
}
