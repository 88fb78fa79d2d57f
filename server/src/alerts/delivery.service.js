import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.service.js';
import { Jobs } from '../platform/jobs.service.js';
import { CLOCK, PUSH, TEXTS } from '../platform/tokens.js';
import { PRIORITY } from '../platform/transaction.js';
import { notificationView } from './notification-view.js';

const PUSH_TASK = 'push-alert';
const TEXT_TASK = 'text-alert';
// With the queue's growing delays this is about half an hour, after which the news is stale.
const MAX_ATTEMPTS = 8;

const TEXT_OF_JOB = `
  SELECT n.id, n.title, n.body, u.phone_e164 AS phone
  FROM json_to_record(wanted::json) AS job ("userId" uuid, position bigint)
  JOIN notifications n ON n.user_id = job."userId" AND n.position = job.position
  JOIN users u ON u.id = n.user_id AND u.phone_verified_at IS NOT NULL`;

const asSentence = (title) => (/[.!?]$/.test(title) ? title : `${title}.`);

// The queue logs and stores a failure, and a provider's message may quote what it was sent.
const rethrowWithout = (secrets) => (error) => {
  throw new Error(secrets.reduce((message, secret) => message.replaceAll(secret, '[hidden]'), String(error)));
};

/** Takes alerts to a closed app. Addresses are read when a job runs, so none is queued and none is out of date. */
@Injectable()
@Dependencies(Database, Jobs, TEXTS, PUSH, CLOCK)
export class Delivery {
  constructor(database, jobs, texts, push, clock) {
    this.database = database;
    this.findText = database.finder(TEXT_OF_JOB);
    this.texts = texts;
    this.push = push;
    this.clock = clock;
    jobs.handle(TEXT_TASK, (alert) => this.#sendText(alert));
    if (push) jobs.handle(PUSH_TASK, (alert) => this.#sendPush(alert));
  }

  queueText(tx, { userId, position }) {
    tx.enqueue(TEXT_TASK, { userId, position }, { priority: PRIORITY.message, maxAttempts: MAX_ATTEMPTS });
  }

  queuePush(tx, { userId, position, type }) {
    if (!this.push) return;
    const priority = type === 'price_drop' ? PRIORITY.bulk : PRIORITY.message;
    tx.enqueue(PUSH_TASK, { userId, position }, { priority, maxAttempts: MAX_ATTEMPTS });
  }

  // A refusal is an answer and not an error, so it is never retried.
  async #sendText(job) {
    const alert = await this.findText(job);
    if (!alert) return;
    const body = `Beehive Seats: ${asSentence(alert.title)} ${alert.body}`;
    await this.texts.send({ key: alert.id, to: alert.phone, body }).catch(rethrowWithout([alert.phone]));
  }

  async #sendPush({ userId, position }) {
    const alert = await this.database.row(
      `SELECT n.*, array_agg(s.push_token) AS tokens
       FROM notifications n JOIN sessions s USING (user_id)
       WHERE n.user_id = $1 AND n.position = $2 AND s.push_token IS NOT NULL AND s.expires_at > $3
       GROUP BY n.user_id, n.position`,
      [userId, position, this.clock.now()],
    );
    if (!alert) return;
    const { id: key, tokens } = alert;
    await this.push
      .send({ key, tokens, notification: notificationView(alert) })
      .catch(rethrowWithout(tokens));
  }
}
