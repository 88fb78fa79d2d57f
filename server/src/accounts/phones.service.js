import { Dependencies, Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import { Alerts } from '../alerts/alerts.service.js';
import { ApiError } from '../http/api-error.js';
import { violates } from '../platform/database-errors.js';
import { Database } from '../platform/database.service.js';
import { CLOCK, LOGGER, TEXTS } from '../platform/tokens.js';
import { codeText } from './code-text.js';
import { Codes } from './codes.service.js';
import { Passwords } from './passwords.service.js';
import { lockAccount } from './standing.js';
import { SuspendedNumbers } from './suspended-numbers.service.js';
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

const SUSPENSION_NOTICE = {
  type: 'standing',
  title: 'Your account is suspended',
  body: 'Your number belonged to a suspended account, so you can’t buy or sell. If the number is new to you, contact support.',
};

const subjectOf = (user) => `phone:${user.id}`;

@Injectable()
@Dependencies(Database, Codes, Passwords, SuspendedNumbers, Alerts, TEXTS, CLOCK, LOGGER)
export class Phones {
  constructor(database, codes, passwords, suspendedNumbers, alerts, texts, clock, logger) {
    this.database = database;
    this.codes = codes;
    this.passwords = passwords;
    this.suspendedNumbers = suspendedNumbers;
    this.alerts = alerts;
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
        // Only now: taking the number waits for a deletion that is freeing it.
        const suspension = await this.#inheritSuspension(tx, user, phoneE164);
        tx.announce('account', { userId: user.id });
        return userView({ ...user, ...phone, ...suspension });
      });
    } catch (error) {
      throw violates(error, 'users_phone_e164_key') ? phoneTaken() : error;
    }
  }

  async #inheritSuspension(tx, user, phoneE164) {
    const suspendedAt = await this.suspendedNumbers.takeSuspension(tx, phoneE164);
    if (!suspendedAt) return null;
    // An account that already trades is not put at risk by a change of number.
    if (user.phoneVerifiedAt) throw phoneTaken();
    await tx.of(User).update(user.id, { suspendedAt });
    await this.alerts.send(tx, [{ userId: user.id, ...SUSPENSION_NOTICE }]);
    return { suspendedAt };
  }
}
