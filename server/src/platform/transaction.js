import { CHANNEL } from './changes.service.js';
import { Queries } from './queries.js';

/** Lower runs first: money must not wait behind ten thousand price alerts. */
export const PRIORITY = { money: 0, message: 1, bulk: 2 };

const ADD_JOBS = `graphile_worker.add_jobs(ARRAY(
  SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1::json)))`;

/** A transaction whose jobs and announcements take effect if, and only if, it commits. */
export class Transaction extends Queries {
  jobs = [];
  announcements = [];

  enqueue(task, payload, { priority = PRIORITY.money, maxAttempts } = {}) {
    this.jobs.push({ identifier: task, payload, priority, max_attempts: maxAttempts });
  }

  /** Tells every server process; see `Changes` for the topics. */
  announce(topic, data = {}) {
    this.announcements.push({ topic, data });
  }

  async flush(origin) {
    if (this.jobs.length + this.announcements.length === 0) return;
    await this.manager.query(
      `SELECT (SELECT count(*) FROM ${ADD_JOBS} WHERE json_array_length($1::json) > 0),
              (SELECT count(pg_notify('${CHANNEL}', message)) FROM unnest($2::text[]) message)`,
      [JSON.stringify(this.jobs), this.announcements.map((change) => JSON.stringify({ ...change, origin }))],
    );
  }
}
