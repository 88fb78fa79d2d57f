import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { openSavedState } from '../server/saved-state.js';
import { PaymentsSandbox } from './sandbox.js';

const databaseUrl = process.env.SAVE_TO_DATABASE;
const sandbox = new PaymentsSandbox(databaseUrl && (await openSavedState(databaseUrl, 'payments')));

const server = createServer({ keepAliveTimeout: 600_000 }, async (request, response) => {
  try {
    const result = await sandbox[request.url.slice(1)](await json(request));
    response.end(JSON.stringify({ result }));
  } catch (error) {
    response.end(JSON.stringify({ error: error.message }));
  }
});

server.listen(0, '127.0.0.1', () => process.send(`http://127.0.0.1:${server.address().port}`));
// Ctrl-C reaches the whole process group, and the server still needs its provider while it shuts down.
process.on('SIGINT', () => {}).on('disconnect', () => process.exit());
