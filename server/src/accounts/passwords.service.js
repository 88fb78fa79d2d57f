import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { Limits } from '../limits/limits.service.js';
import { claimantOf } from '../limits/network.js';
import { Database } from '../platform/database.service.js';
import { Codes } from './codes.service.js';
import { hashSecret, matchesSecret } from './secrets.js';
import { Sessions } from './sessions.service.js';
import { User } from './user.entity.js';

const wrongCredentials = () => new ApiError(401, 'wrong_credentials', 'That email and password don’t match.');
const wrongPassword = () => new ApiError(403, 'wrong_password', 'That password isn’t right.');

// Checking a password takes a while. Gives the locked user, unless it was replaced meanwhile.
const lockIfUnchanged = (tx, { id, passwordHash }) =>
  tx.of(User).findOne({ where: { id, passwordHash }, lock: { mode: 'for_no_key_update' } });

@Injectable()
@Dependencies(Database, Limits, Sessions, Codes)
export class Passwords {
  // Checked in place of an unknown email's password, so that both take the same work.
  #decoyHash = hashSecret(randomUUID());

  constructor(database, limits, sessions, codes) {
    this.database = database;
    this.limits = limits;
    this.sessions = sessions;
    this.codes = codes;
  }

  async signIn({ email, password }, address, device) {
    const user = await this.database.of(User).findOneBy({ email });
    const passwordHash = user?.passwordHash ?? (await this.#decoyHash);
    const check = () => matchesSecret(passwordHash, password);
    const isRight = await this.limits.countFailure(
      'failedSignInsByClaimant',
      claimantOf(email, address),
      () => this.limits.countFailure('failedSignInsForEmail', email, check),
    );
    if (!isRight) throw wrongCredentials();

    return this.database.transaction(async (tx) => {
      if (!(await lockIfUnchanged(tx, user))) throw wrongCredentials();
      return this.sessions.open(tx, user, device);
    });
  }

  /** Asks a signed-in user for their password again, before a change that could take over the account. */
  async confirm(user, password) {
    if (!password) throw new ApiError(403, 'password_required', 'Enter your password to make this change.');
    const check = () => matchesSecret(user.passwordHash, password);
    if (!(await this.limits.countFailure('failedPasswordChecks', user.id, check))) throw wrongPassword();
  }

  async change(viewer, { currentPassword, password }) {
    await this.confirm(viewer, currentPassword);
    await this.database.transaction(async (tx) => {
      if (!(await lockIfUnchanged(tx, viewer))) throw wrongPassword();
      await this.replace(tx, viewer, password);
    });
  }

  /** Shuts out whoever knew the old password: it ends every session but the user's own, and every pending code. */
  async replace(tx, { id, sessionId }, password) {
    await tx.of(User).update(id, { passwordHash: await hashSecret(password) });
    await this.sessions.endAll(tx, id, { except: sessionId });
    await this.codes.expireAll(tx, id);
  }
}
