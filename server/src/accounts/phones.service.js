import { Dependencies, Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import { ApiError } from '../http/api-error.js';
import { violates } from '../platform/database-errors.js';
import { Database } from '../platform/database.service.js';
import { CLOCK, LOGGER, TEXTS } from '../platform/tokens.js';
import { codeText } from './code-text.js';
import { Codes } from './codes.service.js';
import { Passwords } from './passwords.service.js';
import { lockAccount } from './standing.js';
import { userView } from './user-view.js';
import { User } from './user.entity.js';

const phoneTaken = () => new ApiError(409, 'phone_taken', 'That number belongs to another account.');
const textRefused = () =>
  new ApiError(
    422,
    'text_refused',
    'We can’t text that number. Check that it’s a mobile number. If you once replied STOP, text START to us first.',
  );
const textFailed = () => new ApiError(502, 'text_failed', 'We couldn’t send your code just now. Try again.');

const subjectOf = (user) => `phone:${user.id}`;

@Injectable()
@Dependencies(Database, Codes, Passwords, TEXTS, CLOCK, LOGGER)
export class Phones {
  constructor(database, codes, passwords, texts, clock, logger) {
    this.database = database;
    this.codes = codes;
    this.passwords = passwords;
    this.texts = texts;
    this.clock = clock;
    this.logger = logger;
  }

  /** The user keeps their present number until the new one is verified. */
  async sendCode(user, { phone: phoneE164, password }) {
    if (user.phoneVerifiedAt) await this.passwords.confirm(user, password);
    if (await this.database.of(User).existsBy({ phoneE164, id: Not(user.id) })) throw phoneTaken();

    const { code, resendAt } = await this.codes.issue(subjectOf(user), { userId: user.id, phoneE164 });
    const answer = await this.texts
      .send(codeText(phoneE164, code, 'verification'))
      .catch((error) => this.logger.warn({ err: error }, 'Could not text a verification code'));
    if (answer?.accepted) return { phoneE164, resendAt };

    await this.codes.allowResend(subjectOf(user));
    throw answer ? textRefused() : textFailed();
  }

  async verify(viewer, code) {
    try {
      return await this.codes.redeem(subjectOf(viewer), code, async (tx, { phoneE164 }) => {
        const user = await lockAccount(tx, viewer.id);
        const phone = { phoneE164, phoneVerifiedAt: this.clock.now() };
        await tx.of(User).update(user.id, phone);
        tx.announce('account', { userId: user.id });
        return userView({ ...user, ...phone });
      });
    } catch (error) {
      throw violates(error, 'users_phone_e164_key') ? phoneTaken() : error;
    }
  }
}
