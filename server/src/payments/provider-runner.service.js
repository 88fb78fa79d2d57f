import { MINUTE, SECOND, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.service.js';
import { Jobs } from '../platform/jobs.service.js';
import { SharedTransactions } from '../platform/shared-transactions.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { CLOCK } from '../platform/tokens.js';
import { ProviderCall } from './payment.entities.js';
import { CALL_TASK, NOT_SENT, ProviderCalls } from './provider-calls.service.js';
import { Provider, ProviderSilent } from './provider.service.js';

// How long one try may take, the provider's time-outs included, before the sweep starts another.
const TRY_LEASE = 45 * SECOND;

// Counting the attempt claims it, so a job that was queued twice runs once.
const CLAIM = `
  UPDATE provider_calls SET attempts = attempts + 1, next_try_at = $3
  WHERE id = $1 AND attempts = $2 AND status IN ('queued', 'pending')
  RETURNING *, (SELECT listing_id FROM orders WHERE id = checkout_id)`;

const delayAfter = (attempts) => Math.min(15 * MINUTE, 2 ** attempts * SECOND);

/** Makes the queued provider calls, outside any transaction, until each has an answer. */
@Injectable()
@Dependencies(Database, Provider, ProviderCalls, Jobs, Sweeper, CLOCK)
export class ProviderRunner {
  constructor(database, provider, calls, jobs, sweeper, clock) {
    this.database = database;
    this.claims = new SharedTransactions(database);
    this.results = new SharedTransactions(database);
    this.provider = provider;
    this.calls = calls;
    this.clock = clock;
    jobs.handle(CALL_TASK, (job) => this.#try(job));
    sweeper.add('retry provider calls', (now) => this.#queueDue(now));
  }

  async #try({ id, attempts }) {
    const leaseEnd = after(this.clock.now(), TRY_LEASE);
    const call = await this.claims.run([id], (tx) => tx.row(CLAIM, [id, attempts, leaseEnd]));
    if (!call) return;

    try {
      const result = await this.#resultOf(call);
      if (result.status === call.status) await this.#tryAgainAt(call, this.calls.nextPoll());
      else await this.#record(call, result);
    } catch (error) {
      if (!(error instanceof ProviderSilent)) throw error;
      await this.#tryAgainAt(call, after(this.clock.now(), delayAfter(call.attempts)));
    }
  }

  async #resultOf({ id: key, checkoutId, kind, amountCents, paymentRef, accountId, attempts, withdrawn }) {
    // Providers forget idempotency keys in time, so a later try asks before it sends.
    const earlier = attempts > 1 && (await this.provider.ask('find', { key }));
    if (earlier) return earlier;
    if (withdrawn) return NOT_SENT;

    // An abandoned checkout never learned whether its authorization went through.
    if (kind === 'release' && !paymentRef) {
      const authorization = await this.provider.ask('find', { key: checkoutId });
      if (authorization?.status !== 'succeeded') return NOT_SENT;
      paymentRef = authorization.ref;
    }
    return this.provider.move(kind, { key, reference: checkoutId, amountCents, paymentRef, accountId });
  }

  // A result can end its order, which puts seats back on the listing.
  #record({ id, checkoutId, listingId }, result) {
    return this.results.run([listingId ?? checkoutId], (tx) => this.calls.record(tx, id, result));
  }

  #tryAgainAt({ id, status }, nextTryAt) {
    return this.database.of(ProviderCall).update({ id, status }, { nextTryAt });
  }

  #queueDue(now) {
    return this.database.transaction(async (tx) => {
      const due = await tx.rows(
        `UPDATE provider_calls SET next_try_at = NULL
         WHERE id = ANY(ARRAY(
           SELECT id FROM provider_calls WHERE next_try_at <= $1
           ORDER BY next_try_at LIMIT 100 FOR NO KEY UPDATE SKIP LOCKED))
         RETURNING id, attempts`,
        [now],
      );
      for (const call of due) tx.enqueue(CALL_TASK, call);
      return due.length;
    });
  }
}
