import { hash } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { ApiError } from '../http/api-error.js';
import { Limits } from '../limits/limits.service.js';
import { claimantOf } from '../limits/network.js';
import { Database } from '../platform/database.service.js';
import { LOGGER, TEXTS } from '../platform/tokens.js';
import { codeText } from './code-text.js';
import { Codes, codeExpired } from './codes.service.js';
import { Passwords } from './passwords.service.js';
import { Sessions } from './sessions.service.js';
import { lockAccount } from './standing.js';
import { User } from './user.entity.js';

const NOBODY = { id: null, phoneE164: null };

const subjectOf = (email) => `reset:${hash('sha256', email)}`;

/** Every email gets a code, even one with nobody to send it to, so no answer tells whether it has an account. */
@Injectable()
@Dependencies(Database, Limits, Codes, Passwords, Sessions, TEXTS, LOGGER)
export class PasswordResets {
  constructor(database, limits, codes, passwords, sessions, texts, logger) {
    this.database = database;
    this.limits = limits;
    this.codes = codes;
    this.passwords = passwords;
    this.sessions = sessions;
    this.texts = texts;
    this.logger = logger;
  }

  async request(email, address) {
    const user = await this.database.of(User).findOneBy({ email, phoneE164: Not(IsNull()) });
    const { id: userId, phoneE164 } = user ?? NOBODY;
    try {
      await this.limits.count('resetCodesForClaimant', claimantOf(email, address));
      const { code } = await this.codes.issue(subjectOf(email), { userId, phoneE164 });
      if (user) this.#sendInBackground(codeText(phoneE164, code, 'password reset'));
    } catch (error) {
      // Asking too often only leaves the last code standing.
      if (!(error instanceof ApiError)) throw error;
    }
  }

  async confirm({ email, code, password }, address, device) {
    await this.limits.count('resetAttemptsByClaimant', claimantOf(email, address));
    return this.codes.redeem(subjectOf(email), code, async (tx, { userId, phoneE164 }) => {
      const user = userId && (await lockAccount(tx, userId));
      if (!user || user.phoneE164 !== phoneE164) throw codeExpired();
      await this.passwords.replace(tx, user, password);
      return this.sessions.open(tx, user, device);
    });
  }

  // Waiting for the gateway would show, by the delay, that there was someone to text.
  #sendInBackground(text) {
    this.texts.send(text).catch((error) => this.logger.warn({ err: error }, 'Could not text a reset code'));
  }
}
