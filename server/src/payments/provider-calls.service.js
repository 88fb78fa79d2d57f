import { randomUUID } from 'node:crypto';
import { DAY, MINUTE, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { CLOCK } from '../platform/tokens.js';
import { ProviderCall } from './payment.entities.js';

export const CALL_TASK = 'call-provider';

/** The result of a call that was dropped before the provider saw it. */
export const NOT_SENT = { status: 'failed', reason: 'Not sent' };

// A bank can send a payout or a refund back after it succeeded. A failure is final: a retry is a new call.
const MAY_FOLLOW = {
  pending: ['queued'],
  succeeded: ['queued', 'pending'],
  failed: ['queued', 'pending', 'succeeded'],
};

/** The record of what the provider is to do and what came of it. `ProviderRunner` does the calling. */
@Injectable()
@Dependencies(CLOCK)
export class ProviderCalls {
  #listeners = {};

  constructor(clock) {
    this.clock = clock;
  }

  /** `listener(tx, call, succeeded)` runs once for each result; `call.status` is the status before it. */
  onResult(kind, listener) {
    this.#listeners[kind] = listener;
  }

  /** Does nothing if the checkout already has a call of this kind that has not failed. */
  queue(tx, { checkoutId, kind, amountCents, paymentRef, accountId }, notBefore) {
    const [id, now] = [randomUUID(), this.clock.now()];
    tx.write(
      `INSERT INTO provider_calls (id, checkout_id, kind, amount_cents, payment_ref, account_id, next_try_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8) ON CONFLICT DO NOTHING`,
      [id, checkoutId, kind, amountCents, paymentRef, accountId, notBefore, now],
    );
    if (!notBefore) tx.enqueue(CALL_TASK, { id, attempts: 0 });
  }

  async record(tx, id, { status, reason = null }) {
    const call = await tx.row(
      `UPDATE provider_calls call
       SET status = $2, reason = $3, next_try_at = CASE WHEN $2 = 'pending' THEN $5::timestamptz END
       FROM (SELECT * FROM provider_calls WHERE id = $1 FOR NO KEY UPDATE) earlier
       WHERE call.id = earlier.id AND earlier.status = ANY($4) RETURNING earlier.*`,
      [id, status, reason, MAY_FOLLOW[status], this.nextPoll()],
    );
    if (call && status !== 'pending') {
      await this.#listeners[call.kind](tx, { ...call, reason }, status === 'succeeded');
    }
  }

  /** The feed brings a pending call's result; asking daily as well covers a feed that skips one. */
  nextPoll() {
    return after(this.clock.now(), DAY);
  }

  /** When to try again after this call failed: 15 minutes at first, doubling up to a day. */
  async retryTime(tx, { checkoutId, kind }) {
    const failures = await tx.of(ProviderCall).countBy({ checkoutId, kind, status: 'failed' });
    return after(this.clock.now(), Math.min(DAY, 15 * MINUTE * 2 ** (failures - 1)));
  }

  /** Drops a call that was never tried. One that was is dropped by its next try, unless the provider has it. */
  async withdraw(tx, checkoutId, kind) {
    const call = await tx.row(
      `UPDATE provider_calls SET withdrawn = true
       WHERE checkout_id = $1 AND kind = $2 AND status = 'queued' RETURNING id, attempts`,
      [checkoutId, kind],
    );
    if (call?.attempts === 0) await this.record(tx, call.id, NOT_SENT);
  }

  /** Brings forward the next try of the order's waiting calls. */
  async hurry(tx, orderId) {
    const hurried = await tx.row(
      `UPDATE provider_calls SET next_try_at = $2
       WHERE checkout_id = $1 AND status = 'queued' RETURNING id`,
      [orderId, this.clock.now()],
    );
    if (!hurried)
      throw new ApiError(409, 'action_unavailable', 'This order has no payment waiting to be retried.');
  }
}
