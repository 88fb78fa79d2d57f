import { hash } from 'node:crypto';
import { SECOND, millis } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { DataSource } from 'typeorm';
import { CLOCK, SETTINGS } from '../platform/tokens.js';
import { LIMITS } from './limits.js';
import { networkOf } from './network.js';
import { tryLater } from './try-later.js';

/** Counts in PostgreSQL, so the limits hold across processes. It takes a connection: call it outside a transaction. */
@Injectable()
@Dependencies(DataSource, CLOCK, SETTINGS)
export class Limits {
  #counters = {};

  constructor(dataSource, clock, settings) {
    this.clock = clock;
    this.settings = settings;
    for (const [name, { most, per }] of Object.entries(LIMITS)) {
      this.#counters[name] = new RateLimiterPostgres({
        storeClient: dataSource,
        storeType: 'typeorm',
        tableName: 'rate_limits',
        tableCreated: true,
        keyPrefix: name,
        points: most,
        duration: per / SECOND,
      });
    }
  }

  /** Counts one use of the named limit by `subject`, or refuses with 429. */
  async count(name, subject) {
    await this.#consume(name, subject);
  }

  async countAddress(name, address) {
    if (this.settings.limitByAddress) await this.#consume(name, networkOf(address));
  }

  /** Runs `check` and counts it unless it gives true. It is counted first, so simultaneous guesses gain nothing. */
  async countFailure(name, subject, check) {
    const key = await this.#consume(name, subject);
    const passed = await check();
    if (passed) await this.#counters[name].reward(key);
    return passed;
  }

  async #consume(name, subject) {
    const { per, what, wayOut } = LIMITS[name];
    const now = millis(this.clock.now());
    // The library keeps its own time, so the key names our clock's window. Hashing keeps emails and numbers out.
    const key = `${Math.floor(now / per)}:${hash('sha256', subject)}`;
    try {
      await this.#counters[name].consume(key);
      return key;
    } catch (outcome) {
      if (!(outcome instanceof RateLimiterRes)) throw outcome;
      throw tryLater('too_many_requests', `Too many ${what}.`, per - (now % per), wayOut);
    }
  }
}
