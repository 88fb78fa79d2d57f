import { HOUR, MINUTE, SECOND } from '@beehive-seats/core/time';
import { countOf } from '@beehive-seats/core/wording';
import { ApiError } from '../http/api-error.js';

function formatWait(wait) {
  if (wait < MINUTE) return countOf(Math.ceil(wait / SECOND), 'second');
  if (wait < HOUR) return countOf(Math.ceil(wait / MINUTE), 'minute');
  return countOf(Math.ceil(wait / HOUR), 'hour');
}

export const tryLater = (code, reason, wait, wayOut) =>
  new ApiError(429, code, `${reason} Try again in ${formatWait(wait)}${wayOut ? `, or ${wayOut}` : ''}.`, {
    retryAfterSeconds: Math.ceil(wait / SECOND),
  });
