import { loadDemo } from './demo/load.js';
import { startSandboxProcess } from './payments/provider.js';
import { startPreview } from './preview/serve.js';
import { runningClock } from './server/clock.js';
import { DATABASE_URL, ensureDatabase } from './server/database.js';
import { startDevServer } from './server/dev-server.js';
import { openSavedState } from './server/saved-state.js';

async function savedClock() {
  const { records, save } = await openSavedState(DATABASE_URL, 'clock');
  return runningClock(records[0]?.record, (aheadMs) => save('clock', 'aheadMs', aheadMs));
}

async function start() {
  await ensureDatabase(DATABASE_URL);
  const clock = await savedClock();
  const { payments } = await startSandboxProcess({ saveTo: DATABASE_URL });
  const server = await startDevServer({ environment: { ...process.env, DATABASE_URL }, clock, payments });
  if (process.env.DEMO !== '0') await loadDemo(server);
  const preview = await startPreview({ port: Number(process.env.PREVIEW_PORT ?? 4001), apiUrl: server.url });
  console.log(`Beehive Seats is running.\n  App  ${preview.url}\n  API  ${server.url}`);

  let stopping;
  const stop = () => (stopping ??= server.app.close().finally(() => process.exit()));
  process.on('SIGINT', stop).on('SIGTERM', stop);
}

await start().catch((error) => {
  console.error(error.cause ? `${error.message}: ${error.cause.message}` : error.message);
  process.exit(1);
});
