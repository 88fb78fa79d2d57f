import { StackActions } from '@react-navigation/native';

const showActivity = (tab) => StackActions.popTo('Tabs', { screen: 'Activity', params: { tab } });

/** The navigation action that shows what an alert is about. */
export function showSubjectOf({ type, orderId, listingId, gameId }) {
  if (type === 'payout_paid' || type === 'payout_failed') return StackActions.push('Earnings');
  if (type === 'verification') return StackActions.push('SeasonSeats');
  if (type === 'listing_removed') return showActivity('listings');
  if (orderId) return StackActions.push('Order', { orderId });
  if (listingId) return StackActions.push('Listing', { listingId });
  return gameId ? StackActions.push('Game', { gameId }) : showActivity('orders');
}

/** An alert tapped outside the app has no screen to go back to, so an order opens above My activity. */
export function openTappedAlert(navigation, alert) {
  if (alert.orderId) navigation.dispatch(showActivity('orders'));
  navigation.dispatch(showSubjectOf(alert));
}
