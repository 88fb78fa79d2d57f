import { Agent, request } from 'undici';

const WORTH_RETRYING = [401, 408, 429];

/**
 * Posts `{to, body}` to the text gateway. A 4xx is its final refusal (the number replied STOP, or can't take
 * texts); anything else that goes wrong is thrown, to be tried again under the same key.
 */
export function smsGateway({ url, token, timeoutMs = 5000 }) {
  const dispatcher = new Agent({
    connectTimeout: timeoutMs,
    headersTimeout: timeoutMs,
    bodyTimeout: timeoutMs,
  });
  return {
    async send({ key, to, body }) {
      const { statusCode, body: answer } = await request(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': key,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, body }),
        dispatcher,
      });
      await answer.dump();
      const refused = statusCode >= 400 && statusCode < 500 && !WORTH_RETRYING.includes(statusCode);
      if (statusCode >= 300 && !refused) throw new Error(`The text gateway answered ${statusCode}`);
      return { accepted: !refused };
    },
  };
}
