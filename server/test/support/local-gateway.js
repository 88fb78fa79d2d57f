import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';

/** A text gateway on loopback. Push a status, or 'slow', onto `script` to make it answer a request that way. */
export async function startLocalGateway() {
  const [script, requests, sent] = [[], [], []];
  const server = createServer(async (request, response) => {
    const message = await json(request);
    const answer = script.shift() ?? 202;
    requests.push({ ...message, headers: request.headers });
    if (answer === 202) sent.push(message);
    if (answer !== 'slow') response.writeHead(answer).end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const close = () => server.close().closeAllConnections();
  return { url: `http://127.0.0.1:${server.address().port}/texts`, script, requests, sent, close };
}
