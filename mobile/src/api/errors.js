import { AxiosError } from 'axios';

const TIMED_OUT = { code: 'timeout', message: 'This is taking longer than it should. Try again.' };
const UNREACHABLE = {
  code: 'unreachable',
  message: 'We can’t connect right now. Check your signal and try again.',
};
const UNEXPLAINED = { code: 'unexplained', message: 'Something went wrong on our side. Try again.' };

/** `{status, code, message, ...}` with a message fit to show. `status` is null when no answer came. */
export function toApiError({ code, response }) {
  if (!response) return { status: null, ...(code === AxiosError.ETIMEDOUT ? TIMED_OUT : UNREACHABLE) };
  // A proxy in front of the server answers with pages of its own, which are not for fans to read.
  const isOurs = response.data?.code && response.data.message;
  return { ...(isOurs ? response.data : UNEXPLAINED), status: response.status };
}

/** The server said no, so nothing happened. After any other error the request may or may not have taken effect. */
export const isRefusal = (error) => error?.status >= 400 && error.status < 500;
