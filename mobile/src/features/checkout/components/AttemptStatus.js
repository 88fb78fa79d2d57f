import { formatMoney } from '@beehive-seats/core/money';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { isRefusal } from '../../../api/errors';
import { ActionBar } from '../../../components/ActionBar';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useIsOffline } from '../../../store/useIsOffline';
import { TicketsCard } from '../../orders/components/TicketsCard';
import { usePlaceOrderMutation } from '../checkoutApi';
import { ATTEMPT_WORDING } from '../checkoutWording';
import { statusOf, useAttemptStatus } from '../useAttemptStatus';
import { useShowPlacedOrder } from '../useShowPlacedOrder';

/**
 * Sees an unanswered attempt to its end. Only the server's record of the key ends it: a retry can be refused,
 * say for coming too soon, while the first request is still going through.
 */
export function AttemptStatus({ attempt, onUnplaced }) {
  const navigation = useNavigation();
  const focused = useIsFocused();
  const offline = useIsOffline();
  const showPlacedOrder = useShowPlacedOrder();
  const [resend, retry] = usePlaceOrderMutation();
  const { status, refusal, recheck, ...found } = useAttemptStatus(attempt);
  const orderId = retry.data?.id ?? found.orderId;

  const conclude = useEffectEvent(() =>
    orderId ? showPlacedOrder(attempt.key, orderId) : onUnplaced(refusal),
  );
  useEffect(() => {
    if (focused && (orderId || refusal)) conclude();
  }, [focused, orderId, refusal]);

  async function dropIfMissing(reason) {
    if (statusOf(await recheck()) === 'missing') onUnplaced(reason);
  }

  async function tryAgain() {
    const { error } = await resend(attempt);
    if (error && navigation.isFocused()) await (isRefusal(error) ? dropIfMissing(error) : recheck());
  }

  const { icon, title, message } = ATTEMPT_WORDING[status];
  const canRetry = status === 'open' || status === 'missing';
  const footer = (
    <>
      {retry.isError && (
        <Notice tone="danger">
          {isRefusal(retry.error)
            ? retry.error.message
            : 'Still no answer. Give it a moment, then try again.'}
        </Notice>
      )}
      <ActionBar
        caption={offline ? 'Reconnect to finish' : 'Total, charged once'}
        amount={formatMoney(attempt.request.expectedTotalCents)}
        title={canRetry ? 'Try again' : 'Checking'}
        busy={!canRetry || retry.isLoading}
        disabled={offline}
        onPress={tryAgain}
      />
    </>
  );

  return (
    <Screen title="Checkout" needsConnection footer={footer}>
      <EmptyState icon={icon} title={title} message={message}>
        {status === 'missing' && (
          <Button
            variant="link"
            title="Don’t place this order"
            disabled={offline || retry.isLoading}
            onPress={() => dropIfMissing(null)}
          />
        )}
      </EmptyState>
      <TicketsCard tickets={attempt.tickets} />
    </Screen>
  );
}
