import { formatMoney } from '@beehive-seats/core/money';
import { formatDeadline } from './formatDeadline';

/** An order's status, split where one status reads in two ways and joined where two read alike. */
export function stageOf({ status, capturedAt, answer, cancelReason }) {
  if (cancelReason) return 'failed';
  if (status === 'awaiting_transfer' && !capturedAt) return 'charging';
  return status === 'reported' && answer ? 'in_review' : status;
}

/** What every sentence about an order draws on. */
export const orderFacts = (order, now) => ({
  ...order,
  now,
  stage: stageOf(order),
  isBuyer: order.role === 'buyer',
  total: formatMoney(order.totalCents),
  proceeds: formatMoney(order.sellerAmountCents),
  when: (instant) => formatDeadline(instant, now),
});

const WHOSE_TURN = {
  awaiting_seller_confirm: 'seller',
  awaiting_transfer: 'seller',
  transfer_sent: 'buyer',
  reported: 'seller',
};

export const isMyTurn = (order) => WHOSE_TURN[stageOf(order)] === order.role;
