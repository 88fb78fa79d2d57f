import { DAY, HOUR, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { hashRaw } from '@node-rs/argon2';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';

const KEPT_FOR = 365 * DAY;

// Slow, as there are few enough numbers to try them all. Fixed, so that a number finds its hash again.
const HASHING = { salt: Buffer.from('suspended-numbers'), memoryCost: 19_456, timeCost: 2, parallelism: 1 };

const hashNumber = async (phoneE164) => (await hashRaw(phoneE164, HASHING)).toString('base64url');

/** Recognizes the number of an account that was deleted while suspended, without keeping the number. */
@Injectable()
@Dependencies(Database, Sweeper)
export class SuspendedNumbers {
  constructor(database, sweeper) {
    this.database = database;
    sweeper.add('forget suspended numbers', (now) => this.#forgetOld(now), { every: HOUR });
  }

  async rememberIfSuspended(tx, { id, phoneE164, suspendedAt }) {
    if (!suspendedAt || !phoneE164) return;
    await tx.rows('UPDATE users SET suspended_phone_hash = $2 WHERE id = $1', [
      id,
      await hashNumber(phoneE164),
    ]);
  }

  /** Forgets the number, and gives the start of the suspension that it carried, or null. */
  async takeSuspension(tx, phoneE164) {
    const lastOwner = await tx.row(
      'UPDATE users SET suspended_phone_hash = NULL WHERE suspended_phone_hash = $1 RETURNING suspended_at',
      [await hashNumber(phoneE164)],
    );
    return lastOwner?.suspendedAt ?? null;
  }

  async #forgetOld(now) {
    const forgotten = await this.database.rows(
      `UPDATE users SET suspended_phone_hash = NULL
       WHERE suspended_phone_hash IS NOT NULL AND deleted_at <= $1 RETURNING id`,
      [after(now, -KEPT_FOR)],
    );
    return forgotten.length;
  }
}
