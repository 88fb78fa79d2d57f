const WORTH_RETRYING = [401, 408, 429];

/**
 * Posts `{to, body}` to the text gateway. A 4xx is its final refusal (the number replied STOP, or can't take
 * texts); anything else that goes wrong is thrown, to be tried again under the same key.
 */
export function smsGateway({ url, token, timeoutMs = 5000 }) {
  return {
    async send({ key, to, body }) {
      const response = await fetch(url, {
        method: 'POST',
        headers: {
          'content-type': 'application/json',
          'idempotency-key': key,
          ...(token && { authorization: `Bearer ${token}` }),
        },
        body: JSON.stringify({ to, body }),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      await response.arrayBuffer();
      if (response.status >= 500 || WORTH_RETRYING.includes(response.status)) {
        throw new Error(`The text gateway answered ${response.status}`);
      }
      return { accepted: response.ok };
    },
  };
}
