import { SECOND } from '@beehive-seats/core/time';
import axios from 'axios';
import { toApiError } from './errors';

export const REQUEST_TIMEOUT = 10 * SECOND;

export function createClient({ apiUrl, onAnswer, onNoAnswer, onTokenRefused }) {
  const http = axios.create({
    baseURL: `${apiUrl}/api`,
    timeout: REQUEST_TIMEOUT,
    transitional: { clarifyTimeoutError: true },
  });
  let token = null;

  return {
    getToken: () => token,

    setToken(newToken) {
      token = newToken;
    },

    /** Takes an axios request and resolves to `{data}` or `{error}`. */
    async send(request, sentToken = token) {
      const headers = { ...request.headers, ...(sentToken && { Authorization: `Bearer ${sentToken}` }) };
      try {
        const response = await http.request({ ...request, headers });
        onAnswer(response.headers['x-server-time']);
        return { data: response.data || null };
      } catch (failure) {
        if (!axios.isAxiosError(failure)) throw failure;
        const error = toApiError(failure);
        if (error.status === null || error.code === 'unexplained') onNoAnswer();
        // A late refusal of an earlier token says nothing about the present one.
        if (error.status === 401 && sentToken && sentToken === token) onTokenRefused();
        return { error };
      }
    },
  };
}
