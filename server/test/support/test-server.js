import { randomUUID } from 'node:crypto';
import { after } from '@beehive-seats/core/time';
import { PaymentsSandbox } from '../../../dev/payments/sandbox.js';
import { castFor } from '../../../dev/server/cast.js';
import { stoppedClock } from '../../../dev/server/clock.js';
import { dropDatabase, ensureDatabase, siblingDatabaseUrl } from '../../../dev/server/database.js';
import { startDevServer } from '../../../dev/server/dev-server.js';
import { Database } from '../../src/platform/database.service.js';

// 10:00 in Denver, with most of the bundled Jazz and Mammoth seasons still to come.
const TEST_START = '2027-01-08T17:00:00.000Z';

/**
 * The real server on a database of its own, with a clock that stands at `now` until it is moved.
 * `environment` adds settings. The other options (`texts`, `push`, `logger`, `limitByAddress`) replace what the dev
 * server hands in.
 */
export async function startTestServer({ now = TEST_START, environment, ...services } = {}) {
  const databaseUrl = siblingDatabaseUrl(`beehive_test_${randomUUID().replaceAll('-', '')}`);
  await ensureDatabase(databaseUrl);
  const options = {
    environment: { DATABASE_URL: databaseUrl, PORT: '0', DATABASE_POOL_SIZE: '8', ...environment },
    clock: stoppedClock(now),
    payments: new PaymentsSandbox(),
    ...services,
  };
  const server = await startDevServer(options);
  const running = new Set([server.app]);
  const stop = (app) => running.delete(app) && app.close();

  return {
    ...server,
    ...castFor(server),
    databaseUrl,
    database: server.app.get(Database),
    advance: (duration) => server.moveClockTo(after(server.clock.now(), duration)),
    stop: () => stop(server.app),

    /** Another server on the same database, clock and stand-ins. */
    async startTwin() {
      const twin = await startDevServer({ ...options, texts: server.texts, push: server.push });
      running.add(twin.app);
      return { ...twin, stop: () => stop(twin.app) };
    },

    async close() {
      await Promise.all([...running].map(stop));
      await dropDatabase(databaseUrl);
    },
  };
}
