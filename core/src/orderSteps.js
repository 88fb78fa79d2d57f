import { OPEN_STATUSES, ORDER_TABLE } from './orderTable.js';
import { pendingReminders } from './reminders.js';
import { millis } from './time.js';

const ACTIONS = Object.keys(ORDER_TABLE);

export const actionsFor = (order, actor) =>
  ACTIONS.filter((action) => {
    const row = ORDER_TABLE[action];
    return row.actor === actor && row.from.includes(order.status) && (row.when?.(order) ?? true);
  });

function runningTimer(order) {
  const [action] = actionsFor(order, 'clock');
  return { action, at: order[ORDER_TABLE[action]?.at] ?? Infinity };
}

/** What has already happened to this order but is not yet written: a deadline, or a change to its game. */
export function overdueAction(order, game, now) {
  if (!OPEN_STATUSES.includes(order.status)) return null;
  const gameChanged = order.gameRevision < game.revision;
  const timer = runningTimer(order);
  // Whichever came first counts first, however late we are in noticing.
  if (timer.at <= millis(gameChanged ? game.revisedAt : now)) return timer.action;
  if (!gameChanged) return null;
  return game.status === 'cancelled' ? 'game-cancelled' : 'game-changed';
}

/** When the sweep next has something to do for this order, or null. */
export function nextDueAt(order, game, now) {
  const soonest = Math.min(runningTimer(order).at, ...pendingReminders(order, game, now).map(({ at }) => at));
  return Number.isFinite(soonest) ? new Date(soonest) : null;
}

/** The fields that `action` changes and the effects that go with it. The caller has checked that it applies. */
export function planStep(order, action, context) {
  const { stamp, outcome } = ORDER_TABLE[action];
  const { game, now } = context;
  const stamped = stamp ? { [stamp]: now } : {};
  const { to = order.status, set, effects = [] } = outcome({ ...order, ...stamped }, context);
  const closedAt = OPEN_STATUSES.includes(to) ? null : now;
  const changes = { ...stamped, ...set, status: to, closedAt };
  return { changes: { ...changes, dueAt: nextDueAt({ ...order, ...changes }, game, now) }, effects };
}
