import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../navigation/navigationRef';

const activityTab = (tab) => ({ name: 'Tabs', params: { screen: 'Activity', params: { tab } } });

function routeOf({ type, orderId, listingId, gameId }) {
  if (type === 'payout_paid' || type === 'payout_failed') return { name: 'Earnings' };
  if (type === 'verification') return { name: 'SeasonSeats' };
  if (type === 'listing_removed') return activityTab('listings');
  if (orderId) return { name: 'Order', params: { orderId } };
  if (listingId) return { name: 'Listing', params: { listingId } };
  return gameId ? { name: 'Game', params: { gameId } } : { name: 'Tabs', params: { screen: 'Account' } };
}

/** Shows what an alert is about, above the present screen. */
export function openAlert(alert) {
  const { name, params } = routeOf(alert);
  navigationRef.dispatch(
    name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
  );
}

/** A notification about an order opens above My activity instead, so that its back arrow leads there. */
export function openNotification(alert) {
  if (!alert.orderId) return openAlert(alert);
  const stack = navigationRef.getRootState();
  const tabs = { ...stack.routes[0], ...activityTab('orders') };
  // One action, so that a screen with an unsent draft can hold back all of it.
  navigationRef.resetRoot({ ...stack, index: 1, routes: [tabs, routeOf(alert)] });
}
