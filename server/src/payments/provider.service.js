import { SECOND } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { LOGGER, PAYMENTS } from '../platform/tokens.js';

const TIMEOUT = 8 * SECOND;

/** The provider gave no answer, so what we asked may or may not have happened. */
export class ProviderSilent extends ApiError {
  constructor() {
    super(504, 'payment_timeout', 'Our payment service didn’t answer. It’s safe to try again.');
  }
}

/** The only way to the payment provider that was handed in. */
@Injectable()
@Dependencies(PAYMENTS, LOGGER)
export class Provider {
  constructor(payments, logger) {
    this.payments = payments;
    this.logger = logger;
  }

  async ask(method, request) {
    let timer;
    const timedOut = new Promise((_, reject) => {
      timer = setTimeout(() => reject(new Error('Timed out')), TIMEOUT);
    });
    try {
      return await Promise.race([this.payments[method](request), timedOut]);
    } catch (error) {
      this.logger.warn({ err: error, method }, 'The payment provider did not answer');
      throw new ProviderSilent();
    } finally {
      clearTimeout(timer);
    }
  }

  /** Moves money under `request.key`. If the answer is lost, asks what happened. */
  async move(kind, request) {
    try {
      return await this.ask(kind, request);
    } catch (silence) {
      const result = await this.ask('find', { key: request.key });
      if (!result) throw silence;
      return result;
    }
  }
}
