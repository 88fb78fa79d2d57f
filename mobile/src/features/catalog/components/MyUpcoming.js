import { millis } from '@beehive-seats/core/time';
import { useMe } from '../../auth/useMe';
import { OrderCard } from '../../orders/components/OrderCard';
import { useGetOrdersInfiniteQuery } from '../../orders/ordersApi';
import { isMyTurn } from '../../orders/wording/orderFacts';
import { MyListingCard } from '../../selling/components/MyListingCard';
import { useGetMyListingsInfiniteQuery } from '../../selling/sellingApi';
import { HomeHeading } from './HomeHeading';

const UPCOMING = { past: false };

const firstPageOf = (query) => query.currentData?.pages[0].items ?? [];
const startOf = (item) => (item ? millis(item.game.startsAt) : Infinity);

/** An order that waits for the user, else any open one, else the next game they have seats for. */
function pickNext(orders, listings) {
  const open = orders.find(isMyTurn) ?? orders.find(({ closedAt }) => !closedAt);
  if (open) return { order: open };
  const order = orders.find(({ role, status }) => role === 'buyer' && status === 'completed');
  const listing = listings.find(({ status }) => status === 'active' || status === 'paused');
  return startOf(order) <= startOf(listing) ? { order } : { listing };
}

export function MyUpcoming({ fallback }) {
  const skip = !useMe();
  const { order, listing } = pickNext(
    firstPageOf(useGetOrdersInfiniteQuery(UPCOMING, { skip })),
    firstPageOf(useGetMyListingsInfiniteQuery(UPCOMING, { skip })),
  );
  if (!order && !listing) return fallback;

  return (
    <>
      <HomeHeading icon="ticket-confirmation">My upcoming</HomeHeading>
      {order ? <OrderCard order={order} /> : <MyListingCard listing={listing} />}
    </>
  );
}
