import { Dependencies, Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Changes } from './changes.service.js';
import { isDeadlock } from './database-errors.js';
import { Queries } from './queries.js';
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

  /**
   * Runs `work(tx)` atomically, and again after a deadlock. `work` must query through `tx` alone, as waiting for
   * a second connection drains the pool, and must call no outside service.
   */
  async transaction(work, retries = DEADLOCK_RETRIES) {
    let tx;
    try {
      const result = await this.dataSource.transaction(async (manager) => {
        tx = new Transaction(manager);
        const value = await work(tx);
        await tx.flush(this.changes.origin);
        return value;
      });
      for (const change of tx.announcements) this.changes.deliver(change);
      return result;
    } catch (error) {
      if (isDeadlock(error) && retries > 0) return this.transaction(work, retries - 1);
      throw error;
    }
  }

  onApplicationShutdown() {
    return this.dataSource.destroy();
  }
}
