import {
  ANSWER_WINDOW,
  captureLeftTooLittleTime,
  rescheduleDeadlines,
  restartTransferClock,
} from './deadlines.js';
import { after } from './time.js';

export const OPEN_STATUSES = ['awaiting_seller_confirm', 'awaiting_transfer', 'transfer_sent', 'reported'];

const captured = (order) => Boolean(order.capturedAt);
const notCaptured = (order) => !order.capturedAt;
const unanswered = (order) => !order.answeredAt;

const COMPLETES = { to: 'completed', effects: ['closeSeats', 'paySeller', 'countSale'] };

/** A failed order is cancelled before capture and refunded after it. */
function fails(order, cancelReason, { sellerFault = false, captureDeclined = false } = {}) {
  // While a capture is in flight, its result decides between a refund and a release.
  const captureInFlight = order.status === 'awaiting_transfer' && !order.capturedAt && !captureDeclined;
  const money = order.capturedAt ? ['refundHeld'] : captureInFlight ? ['withdrawCapture'] : ['release'];
  return {
    to: order.capturedAt ? 'refunded' : 'cancelled',
    set: { cancelReason, sellerFault },
    effects: [order.transferSentAt ? 'dropSeats' : 'returnSeats', ...money, 'creditBuyer'],
  };
}

const sellerFails = (order) =>
  fails(order, order.status === 'awaiting_seller_confirm' ? 'seller_no_confirm' : 'seller_no_transfer', {
    sellerFault: true,
  });
const reportUpheld = (order) => fails(order, 'not_received', { sellerFault: true });

/**
 * An order's whole life. Each action has
 *   actor    who takes it; the clock takes it at the instant in the order's `at` field
 *   from     the statuses it applies in, further narrowed by `when(order)`
 *   stamp    a field that is set to the current time
 *   outcome  `(order, {game, now, input})` gives the status `to`, fields to `set`, and the server's `effects`
 */
export const ORDER_TABLE = {
  place: {
    actor: 'buyer',
    from: [],
    outcome: (order) =>
      order.confirmByAt
        ? { to: 'awaiting_seller_confirm' }
        : { to: 'awaiting_transfer', effects: ['capture'] },
  },
  confirm: {
    actor: 'seller',
    from: ['awaiting_seller_confirm'],
    stamp: 'confirmedAt',
    outcome: (order, context) => ({
      to: 'awaiting_transfer',
      set: restartTransferClock(order, context),
      effects: ['capture'],
    }),
  },
  cancel: {
    actor: 'buyer',
    from: ['awaiting_seller_confirm'],
    outcome: (order) => fails(order, 'buyer_request'),
  },
  'miss-confirm': {
    actor: 'clock',
    at: 'confirmByAt',
    from: ['awaiting_seller_confirm'],
    outcome: sellerFails,
  },

  capture: {
    actor: 'provider',
    from: ['awaiting_transfer'],
    when: notCaptured,
    stamp: 'capturedAt',
    outcome: (order, context) => ({ set: restartTransferClock(order, context), effects: ['holdMoney'] }),
  },
  'late-capture': {
    actor: 'provider',
    from: ['cancelled'],
    stamp: 'capturedAt',
    outcome: () => ({ to: 'refunded', effects: ['holdMoney', 'refundHeld'] }),
  },
  'capture-declined': {
    actor: 'provider',
    from: ['awaiting_transfer'],
    when: notCaptured,
    outcome: (order) => fails(order, 'payment_failed', { captureDeclined: true }),
  },
  'miss-capture': {
    actor: 'clock',
    at: 'transferByAt',
    from: ['awaiting_transfer'],
    when: notCaptured,
    outcome: (order) => fails(order, 'payment_failed'),
  },

  'mark-sent': {
    actor: 'seller',
    from: ['awaiting_transfer'],
    when: captured,
    stamp: 'transferSentAt',
    outcome: () => ({ to: 'transfer_sent' }),
  },
  decline: {
    actor: 'seller',
    from: ['awaiting_seller_confirm', 'awaiting_transfer'],
    when: (order) => order.status === 'awaiting_seller_confirm' || captured(order),
    outcome: sellerFails,
  },
  'miss-transfer': {
    actor: 'clock',
    at: 'transferByAt',
    from: ['awaiting_transfer'],
    when: captured,
    outcome: (order) =>
      captureLeftTooLittleTime(order) ? fails(order, 'payment_failed') : sellerFails(order),
  },
  receive: {
    actor: 'buyer',
    from: ['awaiting_transfer', 'transfer_sent', 'reported'],
    when: captured,
    stamp: 'receivedAt',
    outcome: () => COMPLETES,
  },
  'auto-complete': { actor: 'clock', at: 'reportByAt', from: ['transfer_sent'], outcome: () => COMPLETES },

  report: {
    actor: 'buyer',
    from: ['transfer_sent'],
    stamp: 'reportedAt',
    outcome: (order, { now }) => ({
      to: 'reported',
      set: { answerByAt: order.answeredAt ? null : after(now, ANSWER_WINDOW) },
    }),
  },
  'withdraw-report': {
    actor: 'buyer',
    from: ['reported'],
    outcome: (order, { now }) => ({
      ...(order.reportByAt && now >= order.reportByAt ? COMPLETES : { to: 'transfer_sent' }),
      set: { reportedAt: null, answerByAt: null },
    }),
  },
  'answer-report': {
    actor: 'seller',
    from: ['reported'],
    when: unanswered,
    stamp: 'answeredAt',
    outcome: (_order, { input }) => ({
      set: { answerByAt: null, answerNote: input.note, answerPhotoId: input.photoId ?? null },
    }),
  },
  'miss-answer': { actor: 'clock', at: 'answerByAt', from: ['reported'], outcome: reportUpheld },
  uphold: { actor: 'staff', from: ['reported'], outcome: reportUpheld },
  reject: {
    actor: 'staff',
    from: ['reported'],
    when: (order) => !unanswered(order),
    outcome: () => COMPLETES,
  },
  refund: {
    actor: 'staff',
    from: ['completed'],
    outcome: (_order, { game }) => ({
      to: 'refunded',
      set:
        game.status === 'cancelled'
          ? { cancelReason: 'game_cancelled' }
          : { cancelReason: 'not_received', sellerFault: true },
      effects: ['refundCompleted', 'uncountSale', 'creditBuyer'],
    }),
  },

  'game-cancelled': {
    actor: 'schedule',
    from: OPEN_STATUSES,
    outcome: (order) => fails(order, 'game_cancelled'),
  },
  'game-changed': {
    actor: 'schedule',
    from: OPEN_STATUSES,
    outcome: (order, context) => ({
      set: { ...rescheduleDeadlines(order, context), gameRevision: context.game.revision },
    }),
  },
};
