import { SECOND } from '@beehive-seats/core/time';
import { useGetCheckoutQuery } from './checkoutApi';

/** The server's `open`, `placed` or `failed`; `missing` if the request never reached it; else `unknown`. */
export function statusOf({ data, error }) {
  if (data) return data.status;
  return error?.code === 'not_found' ? 'missing' : 'unknown';
}

/** Keeps asking the server what became of an attempt. */
export function useAttemptStatus({ key }) {
  const lookup = useGetCheckoutQuery(key, { pollingInterval: 5 * SECOND });
  return {
    status: statusOf(lookup),
    orderId: lookup.data?.orderId,
    refusal: lookup.data?.error,
    recheck: lookup.refetch,
  };
}
