/** Ends signed-out sessions on the server. Each token waits in the keystore until the server has let it go. */
export function createPendingSignOuts({ client, tokenStore }) {
  // If the keystore refuses, they still wait until the app is closed.
  const pending = tokenStore
    .loadSignedOut()
    .catch(() => [])
    .then((tokens) => new Set(tokens));
  const save = (tokens) => tokenStore.saveSignedOut([...tokens]).catch(() => {});
  const underWay = new Set();

  async function end(token, tokens) {
    underWay.add(token);
    const { error } = await client.send({ method: 'DELETE', url: '/sessions/current' }, token);
    underWay.delete(token);
    if (error && error.code !== 'sign_in_required') return;
    tokens.delete(token);
    await save(tokens);
  }

  async function send() {
    const tokens = await pending;
    for (const token of tokens) if (!underWay.has(token)) end(token, tokens);
  }

  async function add(token) {
    await save((await pending).add(token));
    send();
  }

  return { add, send };
}
