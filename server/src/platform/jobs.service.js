import { addAbortListener } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Logger, run } from 'graphile-worker';
import { Database } from './database.service.js';
import { Sweeper } from './sweeper.service.js';
import { LOGGER, SETTINGS } from './tokens.js';

// Jobs queue with requests for the pool. With fewer workers, a long rush of checkouts outruns their captures.
const CONCURRENCY = 64;

/** Runs what `tx.enqueue` queued. A job must end within a minute and be safe to run twice. */
@Injectable()
@Dependencies(Database, Sweeper, SETTINGS, LOGGER)
export class Jobs {
  #tasks = {};
  #stop = new AbortController();
  #working;

  constructor(database, sweeper, settings, logger) {
    this.database = database;
    this.settings = settings;
    this.logger = logger;
    sweeper.add('free the jobs of dead servers', () => this.#freeAbandoned(), { every: 10 * SECOND });
  }

  /** A handler that throws is tried again, with a growing delay. */
  handle(task, handler) {
    this.#tasks[task] = async (payload) => void (await handler(payload));
  }

  /** How many jobs are running or ready to. */
  async backlog() {
    const { count } = await this.database.row(
      `SELECT count(*) FROM graphile_worker.jobs
       WHERE locked_at IS NOT NULL OR (run_at <= now() AND attempts < max_attempts)`,
    );
    return count;
  }

  onApplicationBootstrap() {
    this.#working = this.#keepWorking();
  }

  beforeApplicationShutdown() {
    this.#stop.abort();
    return this.#working;
  }

  // The runner shuts itself down for good when it loses the database while recording a job's end.
  async #keepWorking() {
    const { signal } = this.#stop;
    while (!signal.aborted) {
      await this.#work(signal).catch((error) => this.logger.error({ err: error }, 'The job runner stopped'));
      await sleep(SECOND, null, { signal }).catch(() => {});
    }
  }

  async #work(signal) {
    const runner = await run({
      connectionString: this.settings.databaseUrl,
      maxPoolSize: 4,
      concurrency: CONCURRENCY,
      noHandleSignals: true,
      taskList: this.#tasks,
      parsedCronItems: [],
      logger: new Logger(() => (level, message) => level === 'error' && this.logger.error(message)),
      preset: {
        worker: { localQueue: { size: CONCURRENCY + 1 }, completeJobBatchDelay: 5, failJobBatchDelay: 5 },
      },
    });
    let stopped;
    const listener = addAbortListener(signal, () => (stopped = runner.stop().catch(() => {})));
    await runner.promise.finally(() => listener[Symbol.dispose]());
    await stopped;
  }

  // The queue would wait four hours before it gave a killed server's jobs to another.
  async #freeAbandoned() {
    await this.database.rows(
      `SELECT graphile_worker.force_unlock_workers(array_agg(DISTINCT locked_by))
       FROM graphile_worker.jobs WHERE locked_at < now() - interval '1 minute' HAVING count(*) > 0`,
    );
    return 0;
  }
}
