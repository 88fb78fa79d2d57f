import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../navigation/navigationRef';

const showActivity = (tab) => StackActions.popTo('Tabs', { screen: 'Activity', params: { tab } });

/** The navigation action that shows what an alert is about. */
export function showSubjectOf({ type, orderId, listingId, gameId }) {
  if (type === 'payout_paid' || type === 'payout_failed') return StackActions.push('Earnings');
  if (type === 'verification') return StackActions.push('SeasonSeats');
  if (type === 'listing_removed') return showActivity('listings');
  if (orderId) return StackActions.push('Order', { orderId });
  if (listingId) return StackActions.push('Listing', { listingId });
  return gameId ? StackActions.push('Game', { gameId }) : StackActions.popTo('Tabs', { screen: 'Account' });
}

/** An alert tapped outside the app has no screen to go back to, so an order opens above My activity. */
export function openTappedAlert(alert) {
  if (alert.orderId) navigationRef.dispatch(showActivity('orders'));
  navigationRef.dispatch(showSubjectOf(alert));
}
