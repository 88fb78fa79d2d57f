import { HOUR, after, denverInstant, formatClock, formatDay, millis, sameDenverDate } from './time.js';

/** How long after its start a game counts as over. */
export const GAME_LENGTH = 4 * HOUR;

/** A game whose time is not announced counts as starting at the end of its date. */
export const gameStart = (date, time) => ({ startsAt: denverInstant(date, time ?? '23:59'), timeTba: !time });

export const gameEndsAt = (game) => after(game.startsAt, GAME_LENGTH);

export const isGameDay = (game, now) => sameDenverDate(game.startsAt, now);

/** Why tickets to this game can't be listed or bought right now, or null if they can. */
export function whySalesClosed(game, now) {
  if (game.status === 'cancelled') return 'This game was canceled.';
  if (game.status === 'postponed') return 'This game is postponed. Sales reopen when it has a new date.';
  if (game.status === 'final') return 'This game is over.';
  if (millis(now) >= millis(game.startsAt)) return 'This game has started, so sales are closed.';
  if (game.timeTba && isGameDay(game, now)) return 'Sales reopen as soon as today’s start time is set.';
  return null;
}

export const isOnSale = (game, now) => whySalesClosed(game, now) === null;

export const gameTitle = (game) => `${game.teamShortName} vs ${game.opponent}`;

export const formatGameClock = (game) => (game.timeTba ? 'time TBA' : formatClock(game.startsAt));

export const formatGameStart = (game, now) =>
  game.status === 'postponed' ? 'Postponed' : `${formatDay(game.startsAt, now)}, ${formatGameClock(game)}`;
