import { GAME_LENGTH, isGameDay } from './games.js';
import { DAY, HOUR, MINUTE, millis } from './time.js';

export const GAME_DAY_TRANSFER_WINDOW = 30 * MINUTE;
export const ANSWER_WINDOW = 48 * HOUR;
const TRANSFER_WINDOW = DAY;
const TRANSFER_BEFORE_START = 2 * HOUR;
const PROMPT_CAPTURE = MINUTE;

/** A postponed game has no start, which stops every timer that counts from it. */
export const startOf = (game) => (game.status === 'postponed' ? Infinity : millis(game.startsAt));

/** 90 minutes from six hours out, shrinking evenly to 20 at one hour out. */
export function confirmWindow(timeToStart) {
  const minutes = 20 + (70 * (timeToStart / MINUTE - 60)) / 300;
  return Math.round(Math.min(90, Math.max(20, minutes)) * MINUTE);
}

function confirmBy(order, game) {
  if (!order.gameDay || order.confirmedAt) return order.confirmByAt ?? null;
  const placed = millis(order.createdAt);
  return new Date(Math.min(placed + confirmWindow(startOf(game) - placed), startOf(game)));
}

const agreedAt = (order) => millis(order.confirmedAt ?? order.confirmByAt ?? order.createdAt);
const capturedSlowly = (order) =>
  Boolean(order.capturedAt) && millis(order.capturedAt) - agreedAt(order) > PROMPT_CAPTURE;

/** The game's start shortens the seller's window, but never to before `promised`. */
function transferBy(order, game, promised = 0) {
  // The seller is only asked once the card is charged, so a slow provider must not use up their time.
  const from = capturedSlowly(order) ? millis(order.capturedAt) : agreedAt(order);
  const stillGameDay = order.gameDay && game.status !== 'postponed' && isGameDay(game, order.createdAt);
  const [window, latest] = stillGameDay
    ? [GAME_DAY_TRANSFER_WINDOW, startOf(game)]
    : [TRANSFER_WINDOW, startOf(game) - TRANSFER_BEFORE_START];
  return new Date(Math.min(from + window, Math.max(latest, promised)));
}

/** The charge came so late that the seller had less than even the game-day window. */
export const captureLeftTooLittleTime = (order) =>
  capturedSlowly(order) && order.transferByAt - order.capturedAt < GAME_DAY_TRANSFER_WINDOW;

const reportBy = (game) => (game.status === 'postponed' ? null : new Date(startOf(game) + GAME_LENGTH));

/** The timing of an order placed at `now`. A seller who confirmed today has confirmed this order too. */
export function timingOfNewOrder({ game, confirmedToday, now }) {
  const gameDay = isGameDay(game, now);
  const order = { createdAt: now, gameDay, confirmedAt: gameDay && confirmedToday ? now : null };
  order.confirmByAt = confirmBy(order, game);
  return { ...order, transferByAt: transferBy(order, game), reportByAt: reportBy(game) };
}

/** The seller's confirmation, or the capture, starts the transfer clock. The grace of a moved game stands. */
export const restartTransferClock = (order, { game }) => ({
  transferByAt: transferBy(order, game, order.transferByAt),
});

/** After a game moves, no deadline is pulled closer than its grace, so nobody misses one unwarned. */
export function rescheduleDeadlines(order, { game, now }) {
  const moved = (before, recomputed, grace) =>
    recomputed && new Date(Math.max(recomputed, Math.min(before ?? Infinity, millis(now) + grace)));
  const confirmByAt = moved(order.confirmByAt, confirmBy(order, game), confirmWindow(0));
  return {
    confirmByAt,
    transferByAt: moved(
      order.transferByAt,
      transferBy({ ...order, confirmByAt }, game),
      GAME_DAY_TRANSFER_WINDOW,
    ),
    reportByAt: moved(order.reportByAt, reportBy(game), GAME_LENGTH),
  };
}
