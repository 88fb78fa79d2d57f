import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { Dependencies, Injectable } from '@nestjs/common';
import pg from 'pg';
import { CONNECT_TIMEOUT_MS } from './data-source.js';
import { LOGGER, SETTINGS } from './tokens.js';

export const CHANNEL = 'changes';
const RECONNECT_MS = 500;

/**
 * Carries `tx.announce(topic, data)` to every server process, for caches and sockets. The process that made a
 * change hears of it before it answers the request.
 *
 *   catalog        {gameId?}              a team, venue, game or the fee
 *   listing        {gameId, listingId?}   one listing, or any of a game's
 *   seller         {userId}               what listings show of their seller; `onlyActivity` if just when last seen
 *   order          {orderId, userIds}
 *   account        {userId}
 *   notification   {userId, notification}
 *   session-ended  {sessionId}
 *   missed         {}                     this process was cut off, so anything may have changed
 */
@Injectable()
@Dependencies(SETTINGS, LOGGER)
export class Changes {
  origin = randomUUID();
  #topics = new EventEmitter();
  #client;
  #reconnect;
  #stopped = false;

  constructor(settings, logger) {
    this.settings = settings;
    this.logger = logger;
  }

  on(topic, listener) {
    this.#topics.on(topic, listener);
  }

  deliver({ topic, data }) {
    this.#topics.emit(topic, data);
  }

  onModuleInit() {
    return this.#listen();
  }

  async onApplicationShutdown() {
    this.#stopped = true;
    clearTimeout(this.#reconnect);
    await this.#client.end();
  }

  async #listen() {
    const client = new pg.Client({
      connectionString: this.settings.databaseUrl,
      connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
      keepAlive: true,
    });
    this.#client = client;
    const drop = (error) => {
      this.logger.warn({ err: error }, 'Cut off from other servers’ changes');
      return client.end();
    };
    client.on('error', drop);
    client.once('end', () => {
      if (!this.#stopped) this.#reconnect = setTimeout(() => this.#listen(), RECONNECT_MS);
    });
    client.on('notification', ({ payload }) => {
      const change = JSON.parse(payload);
      if (change.origin !== this.origin) this.deliver(change);
    });

    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
      this.deliver({ topic: 'missed', data: {} });
    } catch (error) {
      await drop(error);
    }
  }
}
