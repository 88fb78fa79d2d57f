import { useState } from 'react';
import { isRefusal } from '../../../api/errors';
import { Button } from '../../../components/Button';
import { useConfirm } from '../../../components/ConfirmProvider';
import { Notice } from '../../../components/Notice';
import { useIsOffline } from '../../../store/useIsOffline';
import { useActOnOrderMutation } from '../ordersApi';
import { orderActions } from '../wording/orderActions';
import { AnswerSheet } from './AnswerSheet';

export function OrderActions({ facts }) {
  const confirm = useConfirm();
  const offline = useIsOffline();
  const [act, { isLoading, error, originalArgs: last }] = useActOnOrderMutation();
  const [answering, setAnswering] = useState(false);
  // A request that got no answer may have worked, in which case its action is no longer on offer.
  const failed = error && (isRefusal(error) || facts.actions.includes(last.action));

  async function take(action, question) {
    if (action === 'answer-report') setAnswering(true);
    else if (!question || (await confirm(question))) act({ orderId: facts.id, action });
  }

  return (
    <>
      {failed && <Notice tone="danger">{error.message}</Notice>}
      {orderActions(facts).map(({ action, question, ...button }) => {
        const busy = isLoading && last.action === action;
        return (
          <Button
            key={action}
            {...button}
            busy={busy}
            disabled={offline || (isLoading && !busy)}
            onPress={() => take(action, question)}
          />
        );
      })}
      {facts.actions.includes('answer-report') && (
        <AnswerSheet orderId={facts.id} visible={answering} onClose={() => setAnswering(false)} />
      )}
    </>
  );
}
