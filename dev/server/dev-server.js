import { setTimeout as sleep } from 'node:timers/promises';
import { createServer } from '../../server/src/create-server.js';
import { Database } from '../../server/src/platform/database.service.js';
import { Jobs } from '../../server/src/platform/jobs.service.js';
import { createLogger } from '../../server/src/platform/logger.js';
import { Sweeper } from '../../server/src/platform/sweeper.service.js';
import { readSettings } from '../../server/src/settings.js';
import { addDevRoutes } from './dev-routes.js';
import { DEV_ENVIRONMENT } from './environment.js';
import { createRecorder } from './recorder.js';

const SETTLE_LIMIT_MS = 120_000;
const RETRY_JOBS_NOW = `
  SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at := now())`;

/** The real server with stand-ins handed in, and the /dev routes beside its own. */
export async function startDevServer({ environment, clock, payments, limitByAddress = false, ...services }) {
  const settings = { ...readSettings({ ...DEV_ENVIRONMENT, ...environment }), limitByAddress };
  const { texts = createRecorder(), push = createRecorder() } = services;
  const { logger = createLogger(settings.logLevel, process.stderr) } = services;
  const app = await createServer({ settings, logger, clock, payments, texts, push });
  const [jobs, sweeper] = [app.get(Jobs), app.get(Sweeper)];

  const tellBanksTheTime = () => payments.passTime({ now: clock.now().getTime() });
  sweeper.add('tell the banks the time', () => tellBanksTheTime().then(() => 0));

  /** Resolves once all the work that is due has run, and the work that it led to. */
  async function settle() {
    await tellBanksTheTime();
    const signal = AbortSignal.timeout(SETTLE_LIMIT_MS);
    do {
      while (await jobs.backlog()) await sleep(10, null, { signal });
    } while ((await sweeper.sweep()) || (await jobs.backlog()));
  }

  async function moveClockTo(instant) {
    await settle();
    await clock.moveTo(instant);
    // The queue times its retries by the real clock, so a jump ahead would otherwise leave them waiting.
    await app.get(Database).rows(RETRY_JOBS_NOW);
    await settle();
  }

  const server = { app, clock, payments, texts, push, settle, moveClockTo };
  addDevRoutes(server);
  await app.listen(settings.port, settings.host);
  const url = `http://${settings.host}:${app.getHttpServer().address().port}`;
  await payments.configure({ pagesUrl: `${url}/dev/pages` });
  return { ...server, url };
}
