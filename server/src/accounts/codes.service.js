import { randomInt } from 'node:crypto';
import { CODE_LENGTH, CODE_RESEND_WAIT } from '@beehive-seats/core/schemas/accounts';
import { DAY, HOUR, MINUTE, after } from '@beehive-seats/core/time';
import { countOf } from '@beehive-seats/core/wording';
import { Dependencies, Injectable } from '@nestjs/common';
import { LessThan } from 'typeorm';
import { ApiError } from '../http/api-error.js';
import { Limits } from '../limits/limits.service.js';
import { tryLater } from '../limits/try-later.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { CLOCK } from '../platform/tokens.js';
import { Code } from './code.entity.js';
import { hashSecret, matchesSecret } from './secrets.js';

export const CODE_MINUTES = 10;
const MAX_ATTEMPTS = 5;
const LOCK = 15 * MINUTE;

export const codeExpired = () =>
  new ApiError(400, 'code_expired', 'That code has expired. Ask for a new one.');
const locked = (wait) => tryLater('phone_locked', 'Too many wrong codes.', wait);

const lockCode = (tx, subject) =>
  tx.of(Code).findOne({ where: { subject }, lock: { mode: 'pessimistic_write' } });

async function countWrongAttempt(tx, { subject, wrongAttempts }, now) {
  const left = MAX_ATTEMPTS - wrongAttempts - 1;
  if (left === 0) {
    await tx.of(Code).update(subject, { wrongAttempts: 0, lockedUntil: after(now, LOCK) });
    return locked(LOCK);
  }
  await tx.of(Code).update(subject, { wrongAttempts: wrongAttempts + 1 });
  return new ApiError(400, 'wrong_code', `That code isn’t right. You have ${countOf(left, 'attempt')} left.`);
}

/** One-time codes. A subject names what a code proves, and has one code at a time. */
@Injectable()
@Dependencies(Database, Limits, CLOCK, Sweeper)
export class Codes {
  constructor(database, limits, clock, sweeper) {
    this.database = database;
    this.limits = limits;
    this.clock = clock;
    sweeper.add('forget old codes', (now) => this.#forgetOld(now), { every: HOUR });
  }

  /** Replaces the subject's code, and gives `{code, resendAt}`. Only its hash is kept, so the caller must send it. */
  async issue(subject, { userId, phoneE164 }) {
    const now = this.clock.now();
    const resendAt = await this.#takeTurn(subject, now);
    await this.limits.count('codesForAccount', subject);
    await this.limits.count('codesToNumber', phoneE164 ?? subject);

    const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
    const expiresAt = after(now, CODE_MINUTES * MINUTE);
    await this.database
      .of(Code)
      .update(subject, { userId, phoneE164, codeHash: await hashSecret(code), expiresAt });
    return { code, resendAt };
  }

  async allowResend(subject) {
    await this.database.of(Code).update(subject, { resendAt: this.clock.now() });
  }

  /** If `code` is right, uses it up and gives the result of `use(tx, {userId, phoneE164})`, all or nothing. */
  async redeem(subject, code, use) {
    // A wrong attempt must commit, so its refusal is thrown only afterwards.
    const { refusal, result } = await this.database.transaction(async (tx) => {
      const issued = await lockCode(tx, subject);
      const now = this.clock.now();
      if (issued?.lockedUntil > now) throw locked(issued.lockedUntil - now);
      if (!issued?.codeHash || issued.expiresAt <= now) throw codeExpired();
      if (!(await matchesSecret(issued.codeHash, code)))
        return { refusal: await countWrongAttempt(tx, issued, now) };
      await tx.of(Code).delete(subject);
      return { result: await use(tx, issued) };
    });
    if (refusal) throw refusal;
    return result;
  }

  /** Ends the user's pending codes. Their attempts and locks stay. */
  async expireAll(tx, userId) {
    await tx.of(Code).update({ userId }, { codeHash: null });
  }

  #takeTurn(subject, now) {
    return this.database.transaction(async (tx) => {
      const resendAt = after(now, CODE_RESEND_WAIT);
      const taken = await tx.row(
        `INSERT INTO codes (subject, resend_at) VALUES ($1, $2)
         ON CONFLICT (subject) DO UPDATE SET resend_at = $2 WHERE greatest(codes.resend_at, codes.locked_until) <= $3
         RETURNING subject`,
        [subject, resendAt, now],
      );
      if (taken) return resendAt;
      const last = await lockCode(tx, subject);
      if (last.lockedUntil > now) throw locked(last.lockedUntil - now);
      throw tryLater('resend_too_soon', 'You just asked for a code.', last.resendAt - now);
    });
  }

  async #forgetOld(now) {
    const { affected } = await this.database.of(Code).delete({ resendAt: LessThan(after(now, -DAY)) });
    return affected;
  }
}
