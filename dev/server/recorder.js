/** Stands in for the text gateway or a push provider: it keeps what was sent, once for each key. */
export function createRecorder() {
  const keys = new Set();
  const sent = [];
  return {
    sent,
    async send({ key, ...message }) {
      if (!keys.has(key)) sent.push(message);
      if (key) keys.add(key);
      return { accepted: true };
    },
  };
}
