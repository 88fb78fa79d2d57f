import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isRefusal } from '../../api/errors';
import { useConfirm } from '../../components/ConfirmProvider';
import { attemptEnded, selectAttempt } from './checkoutSlice';
import { newTotalQuestion } from './checkoutWording';
import { startPurchase } from './startPurchase';
import { useShowPlacedOrder } from './useShowPlacedOrder';

/** Buying, from the tap to its result. `unfinished` is an attempt that got no answer, here or before a restart. */
export function usePurchase() {
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const confirm = useConfirm();
  const showPlacedOrder = useShowPlacedOrder();
  const attempt = useSelector(selectAttempt);
  const [sending, setSending] = useState(false);
  const [refusal, setRefusal] = useState(null);

  async function buy(request, tickets) {
    setRefusal(null);
    setSending(true);
    const { key, data: order, error } = await dispatch(startPurchase(request, tickets));
    setSending(false);

    // A buyer who left while waiting keeps the attempt, and so learns its result on Home or on their return.
    if (!navigation.isFocused()) return;
    if (order) return showPlacedOrder(key, order.id);
    if (!isRefusal(error)) return;

    dispatch(attemptEnded(key));
    if (error.code !== 'total_changed') return setRefusal(error);
    const { totalCents, seats, perks } = error.quote;
    if (await confirm(newTotalQuestion(request.expectedTotalCents, totalCents))) {
      await buy({ ...request, expectedTotalCents: totalCents }, { ...tickets, seats, perks });
    }
  }

  return { buy, sending, refusal, setRefusal, unfinished: sending ? null : attempt };
}
