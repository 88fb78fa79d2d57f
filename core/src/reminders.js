import { startOf } from './deadlines.js';
import { HOUR, MINUTE, millis } from './time.js';

// `lead` before the deadline, or halfway there when the whole wait is shorter than twice that.
function reminder(name, since, deadline, lead) {
  const until = Number(deadline ?? Infinity);
  return { name, until, at: until - Math.min(lead, Math.floor((until - millis(since)) / 2)) };
}

const REMINDERS = {
  awaiting_seller_confirm: (order) => [reminder('confirm', order.createdAt, order.confirmByAt, 10 * MINUTE)],
  awaiting_transfer: (order) =>
    order.capturedAt ? [reminder('transfer', order.capturedAt, order.transferByAt, 3 * HOUR)] : [],
  transfer_sent: (order, game) => [
    reminder('accept', order.transferSentAt, startOf(game), 3 * HOUR),
    reminder('last-call', order.transferSentAt, order.reportByAt, HOUR),
  ],
  reported: (order) => [reminder('answer', order.reportedAt, order.answerByAt, 12 * HOUR)],
};

/** The reminders `{name, at}` that have not been sent and are still of use, soonest first. */
export const pendingReminders = (order, game, now) =>
  (REMINDERS[order.status]?.(order, game) ?? []).filter(
    ({ at, until }) => Number.isFinite(at) && at > (order.remindedAt ?? 0) && until > now,
  );
