import { formatClock, formatDay } from '@beehive-seats/core/time';

const unbroken = (words) => words.replaceAll(' ', '\u00a0');

/** "4:48 PM MT today" or "11:00 PM MT on Fri, Jan 15". The zone is named, as the phone may be in another. */
export function formatDeadline(instant, now) {
  const day = formatDay(instant, now);
  const isNearby = day !== formatDay(instant);
  return [`${formatClock(instant)} MT`, isNearby ? day.toLowerCase() : `on ${day}`].map(unbroken).join(' ');
}
