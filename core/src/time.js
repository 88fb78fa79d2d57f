import moment from 'moment-timezone/moment-timezone.js';
import { DENVER_ZONE } from './denverZone.js';

moment.tz.add(DENVER_ZONE);

export const TIME_ZONE = 'America/Denver';
export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// An instant is a Date, an ISO string or milliseconds.
export const millis = (instant) => new Date(instant).getTime();
export const after = (instant, duration) => new Date(millis(instant) + duration);

export const inDenver = (instant) => moment.tz(millis(instant), TIME_ZONE);

// The server asks for dates on every request, so these two do without a moment object.
const offsetAt = (instant) => moment.tz.zone(TIME_ZONE).utcOffset(millis(instant)) * MINUTE;
export const denverDate = (instant) => after(instant, -offsetAt(instant)).toISOString().slice(0, 10);

/** In milliseconds. Denver's clocks change at 2 AM, so midnight has the offset of the evening before. */
export function startOfDenverDay(instant) {
  const eveningBefore = millis(denverDate(instant));
  return eveningBefore + offsetAt(eveningBefore);
}

export const sameDenverDate = (one, other) => denverDate(one) === denverDate(other);

/** The instant at which Denver's clocks show `date` (YYYY-MM-DD) and `time` (HH:mm). */
export const denverInstant = (date, time) =>
  moment.tz(`${date} ${time}`, 'YYYY-MM-DD HH:mm', true, TIME_ZONE).toDate();

export const formatClock = (instant) => inDenver(instant).format('h:mm A');

const NEARBY_DAYS = { [-1]: 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

/** "Fri, Jan 15". Given `now`, nearby days are named; leave it out of text that is stored or sent. */
export function formatDay(instant, now) {
  const nearby = now && NEARBY_DAYS[(millis(denverDate(instant)) - millis(denverDate(now))) / DAY];
  return nearby || inDenver(instant).format('ddd, MMM D');
}

export const formatDayAndClock = (instant, now) => `${formatDay(instant, now)}, ${formatClock(instant)}`;

export function formatAgo(instant, now) {
  const elapsed = millis(now) - millis(instant);
  if (elapsed < MINUTE) return 'just now';
  if (elapsed < HOUR) return `${Math.floor(elapsed / MINUTE)}m ago`;
  if (elapsed < DAY) return `${Math.floor(elapsed / HOUR)}h ago`;
  return `${Math.floor(elapsed / DAY)}d ago`;
}

/** "2d 3h", "3h 12m" or "47:59". */
export function formatCountdown(deadline, now) {
  const left = moment.duration(Math.max(0, millis(deadline) - millis(now)));
  if (left >= DAY) return `${Math.floor(left.asDays())}d ${left.hours()}h`;
  if (left >= HOUR) return `${left.hours()}h ${left.minutes()}m`;
  return `${left.minutes()}:${String(left.seconds()).padStart(2, '0')}`;
}
