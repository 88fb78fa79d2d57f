import { QueryRunnerAlreadyReleasedError } from 'typeorm';
import { CHANNEL } from './changes.service.js';
import { columnsOf } from './entity.js';
import { Queries } from './queries.js';
import { runStatement } from './statements.js';

/** Lower runs first: money must not wait behind ten thousand price alerts. */
export const PRIORITY = { money: 0, message: 1, bulk: 2 };

const ADD_JOBS = `
  SELECT FROM graphile_worker.add_jobs(ARRAY(SELECT json_populate_recordset(NULL::graphile_worker.job_spec, $1)))`;
const NOTIFY = `SELECT count(pg_notify('${CHANNEL}', message)) FROM json_array_elements_text($1) message`;

/** A transaction whose jobs and announcements take effect if, and only if, it commits. */
export class Transaction extends Queries {
  announcements = [];
  #jobs = [];
  #client;
  #writes = [];

  constructor(manager, client) {
    super(manager);
    this.#client = client;
  }

  async run(work, origin) {
    try {
      return await this.manager.transaction(async () => {
        const result = await work(this);
        if (this.#jobs.length > 0) this.write(ADD_JOBS, [JSON.stringify(this.#jobs)]);
        if (this.announcements.length > 0) {
          this.write(NOTIFY, [JSON.stringify(this.announcements.map((change) => ({ ...change, origin })))]);
        }
        return result;
      });
    } finally {
      // After a failed write PostgreSQL answers COMMIT by rolling back, with no error, so it is raised here.
      for (const write of this.#writes) await write;
    }
  }

  rows(sql, parameters) {
    // By now the connection may be in someone else's transaction.
    if (this.manager.queryRunner.isReleased) throw new QueryRunnerAlreadyReleasedError();
    return runStatement(this.#client, sql, parameters);
  }

  /** Sends a statement without waiting. It runs in its turn, and if it fails, so does the transaction. */
  write(sql, parameters) {
    const write = this.rows(sql, parameters);
    write.catch(() => {});
    this.#writes.push(write);
  }

  /** Like the repository's, but by `write`. */
  insert(entity, fields) {
    const { table, names, places, values } = columnsOf(entity, fields);
    this.write(`INSERT INTO ${table} (${names}) VALUES (${places})`, values);
  }

  update(entity, id, fields) {
    const { table, names, places, values } = columnsOf(entity, fields);
    this.write(`UPDATE ${table} SET (${names}) = ROW(${places}) WHERE id = $${values.length + 1}`, [
      ...values,
      id,
    ]);
  }

  enqueue(task, payload, { priority = PRIORITY.money, maxAttempts } = {}) {
    this.#jobs.push({ identifier: task, payload, priority, max_attempts: maxAttempts });
  }

  /** Tells every server process; see `Changes` for the topics. */
  announce(topic, data = {}) {
    this.announcements.push({ topic, data });
  }
}
