import { isAbsolute } from 'node:path';
import { pathToFileURL } from 'node:url';
import { createServer } from './create-server.js';
import { createLogger } from './platform/logger.js';
import { smsGateway } from './platform/sms-gateway.js';
import { readSettings } from './settings.js';

const SHUTDOWN_LIMIT_MS = 20_000;

/** A provider is a package or a file whose default export makes it from the environment. */
async function loadProvider(setting, name) {
  try {
    const module = await import(name.startsWith('.') || isAbsolute(name) ? pathToFileURL(name).href : name);
    return await module.default(process.env);
  } catch (error) {
    throw new Error(`${setting} could not be loaded: ${error.message}`);
  }
}

async function start() {
  const settings = readSettings(process.env);
  const logger = createLogger(settings.logLevel);
  // graphile-worker leaks a rejection when it stops with the database away. `Jobs` starts it again.
  process.on('unhandledRejection', (error) => logger.error({ err: error }, 'Unhandled rejection'));
  const app = await createServer({
    settings,
    logger,
    clock: { now: () => new Date() },
    payments: await loadProvider('PAYMENT_PROVIDER', settings.paymentProvider),
    texts: smsGateway(settings.smsGateway),
    push: settings.pushProvider ? await loadProvider('PUSH_PROVIDER', settings.pushProvider) : null,
  });
  await app.listen(settings.port, settings.host);

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, async () => {
      // Closing can hang on a database that has gone away. Unfinished work is picked up by the next server.
      setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
      await app.close();
      process.exit(0);
    });
  }
}

await start().catch((error) => {
  console.error(`Beehive Seats can't start. ${error.message || error.code}`);
  process.exit(1);
});
