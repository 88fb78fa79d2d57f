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

function transferBy(order, game) {
  const agreed = millis(order.confirmedAt ?? order.confirmByAt ?? order.createdAt);
  // The seller is only asked once the card is charged, so a slow provider must not use up their time.
  const delayed = order.capturedAt && millis(order.capturedAt) - agreed > PROMPT_CAPTURE;
  const from = delayed ? millis(order.capturedAt) : agreed;
  const stillGameDay = order.gameDay && game.status !== 'postponed' && isGameDay(game, order.createdAt);
  return new Date(
    stillGameDay
      ? Math.min(from + GAME_DAY_TRANSFER_WINDOW, startOf(game))
      : Math.min(from + TRANSFER_WINDOW, startOf(game) - TRANSFER_BEFORE_START),
  );
}

const reportBy = (game) => (game.status === 'postponed' ? null : new Date(startOf(game) + GAME_LENGTH));

/** The timing of an order placed at `now`. A seller who confirmed today has confirmed this order too. */
export function timingOfNewOrder({ game, confirmedToday, now }) {
  const gameDay = isGameDay(game, now);
  const order = { createdAt: now, gameDay, confirmedAt: gameDay && confirmedToday ? now : null };
  order.confirmByAt = confirmBy(order, game);
  return { ...order, transferByAt: transferBy(order, game), reportByAt: reportBy(game) };
}

/** The seller's own confirmation, or the capture, starts the transfer clock. */
export function restartTransferClock(order, { game, now }) {
  const transferByAt = transferBy(order, game);
  // A game moved earlier has already been given its grace, which stands.
  return transferByAt > now ? { transferByAt } : {};
}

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
