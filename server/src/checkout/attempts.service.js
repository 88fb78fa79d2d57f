import { hash } from 'node:crypto';
import { HOUR, MINUTE, SECOND, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { Charges } from '../payments/charges.service.js';
import { Database } from '../platform/database.service.js';
import { SharedTransactions } from '../platform/shared-transactions.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { CLOCK } from '../platform/tokens.js';

const ABANDONED_AFTER = 10 * MINUTE;
// Both stop stolen cards being tried one after another; orders that go through count toward neither.
const MAX_DECLINES_AN_HOUR = 10;
const MAX_OPEN = 50;

const EXPIRED = new ApiError(
  410,
  'checkout_expired',
  'That order didn’t go through, and you weren’t charged.',
);
const KEY_REUSED = new ApiError(422, 'key_reused', 'That Idempotency-Key belongs to a different purchase.');
const TOO_MANY = new ApiError(429, 'too_many_requests', 'Too many card attempts. Try again in an hour.', {
  retryAfterSeconds: HOUR / SECOND,
});

const OPEN_WITHIN_LIMITS = `
  INSERT INTO checkouts (buyer_id, key, request_hash, total_cents, tried_at)
  SELECT $1, $2, $3, $4, $5 FROM checkouts WHERE buyer_id = $1 AND status <> 'placed' AND tried_at > $6
  HAVING count(*) FILTER (WHERE refusal->>'code' = 'card_declined') < ${MAX_DECLINES_AN_HOUR}
     AND count(*) FILTER (WHERE status = 'open') < ${MAX_OPEN}
  ON CONFLICT DO NOTHING RETURNING id, status, total_cents`;

const fingerprint = (request) => hash('sha256', JSON.stringify(request), 'base64url');
const stored = ({ status, code, message, details }) => JSON.stringify({ status, code, message, details });

/** The record of each attempt to buy, under the client's key. It is written before the card is touched. */
@Injectable()
@Dependencies(Database, Charges, Sweeper, CLOCK)
export class Attempts {
  constructor(database, charges, sweeper, clock) {
    this.database = database;
    this.openings = new SharedTransactions(database);
    this.charges = charges;
    this.clock = clock;
    sweeper.add('release abandoned checkouts', (now) => database.transaction((tx) => this.#expire(tx, now)), {
      every: 10 * SECOND,
    });
  }

  find(buyerId, key) {
    return this.database.row('SELECT * FROM checkouts WHERE buyer_id = $1 AND key = $2', [buyerId, key]);
  }

  /** The earlier attempt under this key, if there is one. Asking again keeps an open one from expiring. */
  async resume(buyerId, key, request) {
    const attempt = await this.database.row(
      `UPDATE checkouts SET tried_at = CASE WHEN status = 'open' THEN $3 ELSE tried_at END
       WHERE buyer_id = $1 AND key = $2 RETURNING *`,
      [buyerId, key, this.clock.now()],
    );
    if (attempt && attempt.requestHash !== fingerprint(request)) throw KEY_REUSED;
    return attempt;
  }

  /** A new attempt, or the earlier one under this key. */
  async open(buyerId, key, request) {
    const now = this.clock.now();
    const values = [buyerId, key, fingerprint(request), request.expectedTotalCents, now, after(now, -HOUR)];
    const opened = await this.openings.run([buyerId], (tx) => tx.row(OPEN_WITHIN_LIMITS, values));
    const attempt = opened ?? (await this.resume(buyerId, key, request));
    if (!attempt) throw TOO_MANY;
    return attempt;
  }

  /** False if a repeat of the request, or the sweep, ended the attempt first. */
  async markPlaced(tx, id) {
    const sql = `UPDATE checkouts SET status = 'placed' WHERE id = $1 AND status = 'open' RETURNING id`;
    return Boolean(await tx.row(sql, [id]));
  }

  /**
   * Ends an attempt that is still open, and gives it as it ended. Unless it became an order, its hold is released:
   * later if its authorization is `unanswered`, as that may still be on its way.
   */
  fail(id, { refusal = EXPIRED, paymentRef, unanswered }) {
    return this.database.transaction(async (tx) => {
      const ended = await tx.row(
        `UPDATE checkouts SET status = CASE WHEN status = 'open' THEN 'failed' ELSE status END,
           refusal = CASE WHEN status = 'open' THEN $2 ELSE refusal END
         WHERE id = $1 RETURNING *`,
        [id, stored(refusal)],
      );
      if (ended.status === 'placed') return ended;
      if (paymentRef) this.charges.queue(tx, 'release', { ...ended, paymentRef });
      if (unanswered) this.charges.queue(tx, 'release', ended, after(ended.triedAt, ABANDONED_AFTER));
      return ended;
    });
  }

  async #expire(tx, now) {
    const abandoned = await tx.rows(
      `UPDATE checkouts SET status = 'failed', refusal = $2 WHERE status = 'open' AND tried_at <= $1
       RETURNING id, total_cents`,
      [after(now, -ABANDONED_AFTER), stored(EXPIRED)],
    );
    for (const attempt of abandoned) this.charges.queue(tx, 'release', attempt);
    return abandoned.length;
  }
}
