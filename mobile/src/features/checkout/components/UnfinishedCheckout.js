import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';
import { Notice } from '../../../components/Notice';
import { selectAttempt } from '../checkoutSlice';
import { ATTEMPT_WORDING } from '../checkoutWording';
import { useAttemptStatus } from '../useAttemptStatus';
import { useShowPlacedOrder } from '../useShowPlacedOrder';

function AttemptNotice({ attempt, style }) {
  const navigation = useNavigation();
  const showPlacedOrder = useShowPlacedOrder();
  const { status, orderId } = useAttemptStatus(attempt);
  const { link, message, ...notice } = ATTEMPT_WORDING[status];
  const { listingId, quantity } = attempt.request;
  const open = () =>
    orderId
      ? showPlacedOrder(attempt.key, orderId)
      : navigation.navigate('Checkout', { listingId, quantity });

  return (
    <Notice {...notice} action={{ title: link, onPress: open }} style={style}>
      {message}
    </Notice>
  );
}

/** Tells a buyer about a purchase whose result they haven't seen, as after a restart. */
export function UnfinishedCheckout({ style }) {
  const attempt = useSelector(selectAttempt);
  const focused = useIsFocused();
  return attempt && focused ? <AttemptNotice attempt={attempt} style={style} /> : null;
}
