import { SECOND } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.service.js';
import { Jobs } from '../platform/jobs.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { Banks } from './banks.service.js';
import { ProviderCalls } from './provider-calls.service.js';
import { Provider } from './provider.service.js';

const TASK = 'follow-provider-change';

/** Hears of results that come later: a bank approved or closed, a payout that arrived or bounced. */
@Injectable()
@Dependencies(Database, Provider, ProviderCalls, Banks, Jobs, Sweeper)
export class ProviderFeed {
  constructor(database, provider, calls, banks, jobs, sweeper) {
    this.database = database;
    this.provider = provider;
    this.calls = calls;
    jobs.handle(TASK, ({ key, accountId }) => (key ? this.#refreshCall(key) : banks.refresh(accountId)));
    sweeper.add('read the provider’s changes', () => this.#read(), { every: 10 * SECOND });
  }

  async #read() {
    const { cursor: readTo } = await this.database.row('SELECT cursor FROM provider_feed');
    const { items, cursor } = await this.provider.ask('changes', { cursor: readTo });
    if (cursor === readTo) return 0;

    await this.database.transaction(async (tx) => {
      const first = await tx.row(
        'UPDATE provider_feed SET cursor = $2 WHERE cursor IS NOT DISTINCT FROM $1 RETURNING id',
        [readTo, cursor],
      );
      if (first) for (const change of items) tx.enqueue(TASK, change);
    });
    return items.length;
  }

  async #refreshCall(key) {
    const result = await this.provider.ask('find', { key });
    await this.database.transaction((tx) => this.calls.record(tx, key, result));
  }
}
