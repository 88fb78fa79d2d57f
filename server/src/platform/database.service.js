import { Dependencies, Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { DataSource } from 'typeorm';
import { Changes } from './changes.service.js';
import { isDeadlock } from './database-errors.js';
import { Queries } from './queries.js';
import { runStatement } from './statements.js';
import { Transaction } from './transaction.js';

const DEADLOCK_RETRIES = 3;

@Injectable()
@Dependencies(DataSource, Changes)
export class Database extends Queries {
  constructor(dataSource, changes) {
    super(dataSource.manager);
    this.dataSource = dataSource;
    this.changes = changes;
  }

  rows(sql, parameters) {
    return this.#withConnection((client) => runStatement(client, sql, parameters));
  }

  /**
   * Makes a function that finds the row that `sql` gives for `wanted`, its argument as text (JSON, for an object).
   * Look-ups in the same turn of the event loop share a statement. Nothing is cached, so each sees all that
   * committed before it.
   */
  finder(sql) {
    const forAll = `
      SELECT asked.place, found.*
      FROM json_array_elements_text($1) WITH ORDINALITY AS asked (wanted, place), LATERAL (${sql} LIMIT 1) found`;
    const findAll = async (values) => {
      const rows = await this.rows(forAll, [JSON.stringify(values)]);
      return values.map((_, index) => rows.find(({ place }) => place === index + 1));
    };
    const loader = new DataLoader(findAll, { cache: false, batchScheduleFn: setImmediate });
    return (value) => loader.load(value);
  }

  /**
   * Runs `work(tx)` atomically, and again after a deadlock. `work` must query through `tx` alone, as waiting for
   * a second connection drains the pool, and must call no outside service.
   */
  async transaction(work, retries = DEADLOCK_RETRIES) {
    try {
      return await this.#withConnection(async (client, manager) => {
        const tx = new Transaction(manager, client);
        const result = await tx.run(work, this.changes.origin);
        for (const change of tx.announcements) this.changes.deliver(change);
        return result;
      });
    } catch (error) {
      if (isDeadlock(error) && retries > 0) return this.transaction(work, retries - 1);
      throw error;
    }
  }

  onApplicationShutdown() {
    return this.dataSource.destroy();
  }

  async #withConnection(use) {
    const runner = this.dataSource.createQueryRunner();
    try {
      return await use(await runner.connect(), runner.manager);
    } finally {
      await runner.release();
    }
  }
}
