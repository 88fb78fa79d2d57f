import { formatAgo } from '@beehive-seats/core/time';
import { countOf } from '@beehive-seats/core/wording';

/** "14 fulfilled sales · active 12m ago" */
export function formatSellerRecord({ fulfilledSalesCount, lastActiveAt }, now) {
  const sales = fulfilledSalesCount === 0 ? 'New seller' : countOf(fulfilledSalesCount, 'fulfilled sale');
  return `${sales} · active ${formatAgo(lastActiveAt, now)}`;
}
