import { isGameDay } from '@beehive-seats/core/games';
import { startOfDenverDay } from '@beehive-seats/core/time';
import { isUpcoming } from '../catalog/snapshot.js';
import { ApiError } from '../http/api-error.js';

const ENDED = {
  sold: 'These seats have sold.',
  expired: 'This listing has expired.',
};

/** The status as of now, however late the sweep that expires listings is. */
export function statusOf(listing, game, now) {
  const isLive = listing.status === 'active' || listing.status === 'paused';
  return isLive && !isUpcoming(game, now) ? 'expired' : listing.status;
}

export const isConfirmedSince = (listing, dayStart) => listing.confirmedTodayAt?.getTime() >= dayStart;

const unavailable = (message) => ({ code: 'action_unavailable', message });
const IN_USE = {
  code: 'listing_in_use',
  message: 'You can delete this listing once its open order is finished.',
};

const ifEnded = ({ status }) => ENDED[status] && unavailable(ENDED[status]);

function ifNotConfirmable({ status, game, now }) {
  if (status === 'paused') return unavailable('Resume this listing before you confirm it.');
  const playsToday = game.status === 'scheduled' && isGameDay(game, now);
  return ifEnded({ status }) || (!playsToday && unavailable('You can confirm your seats on game day.'));
}

// What a seller can do. An action that is `done` is not offered, but repeating it is harmless.
const ACTIONS = {
  'edit-price': { refusal: ifEnded },
  pause: { refusal: ifEnded, done: ({ status }) => status === 'paused' },
  resume: { refusal: ifEnded, done: ({ status }) => status === 'active' },
  delete: { refusal: ({ listing }) => listing.hasOpenOrder && IN_USE },
  'confirm-today': {
    refusal: ifNotConfirmable,
    done: ({ listing, now }) => isConfirmedSince(listing, startOfDenverDay(now)),
  },
};

const situationOf = (listing, game, now) => ({ listing, game, now, status: statusOf(listing, game, now) });

export function actionsOn(listing, game, now) {
  const situation = situationOf(listing, game, now);
  return Object.entries(ACTIONS)
    .filter(([, { refusal, done }]) => !refusal(situation) && !done?.(situation))
    .map(([action]) => action);
}

export function requireAction(action, listing, game, now) {
  const refusal = ACTIONS[action].refusal(situationOf(listing, game, now));
  if (refusal) throw new ApiError(409, refusal.code, refusal.message);
}
