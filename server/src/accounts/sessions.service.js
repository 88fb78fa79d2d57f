import { hash, randomBytes } from 'node:crypto';
import { DAY, MINUTE, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { MoreThan } from 'typeorm';
import { found } from '../http/api-error.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { CLOCK } from '../platform/tokens.js';
import { Session } from './session.entity.js';
import { userView } from './user-view.js';

const IDLE_LIFETIME = 60 * DAY;
const ACTIVITY_STEP = MINUTE;
const MAX_PER_USER = 50;

const WITH_USER = `
  SELECT users.*, sessions.id AS session_id, last_used_at, expires_at
  FROM sessions JOIN users ON users.id = sessions.user_id WHERE token_hash = wanted`;

const hashToken = (token) => hash('sha256', token);

async function endWhere(tx, condition, parameters) {
  const ended = await tx.rows(`DELETE FROM sessions WHERE ${condition} RETURNING id`, parameters);
  for (const { id } of ended) tx.announce('session-ended', { sessionId: id });
  return ended.length;
}

const endExpired = (tx, now) =>
  endWhere(tx, 'id IN (SELECT id FROM sessions WHERE expires_at <= $1 LIMIT 500)', [now]);

const makeRoom = (tx, userId) =>
  endWhere(tx, 'id IN (SELECT id FROM sessions WHERE user_id = $1 ORDER BY last_used_at DESC OFFSET $2)', [
    userId,
    MAX_PER_USER - 1,
  ]);

@Injectable()
@Dependencies(Database, CLOCK, Sweeper)
export class Sessions {
  constructor(database, clock, sweeper) {
    this.database = database;
    this.clock = clock;
    this.findSession = database.finder(WITH_USER);
    sweeper.add('end idle sessions', (now) => database.transaction((tx) => endExpired(tx, now)), {
      every: MINUTE,
    });
  }

  /** The token's user with their `sessionId`, or null. */
  async authenticate(token) {
    const now = this.clock.now();
    const match = await this.findSession(hashToken(token));
    if (!match || match.expiresAt <= now) return null;
    const { wanted, lastUsedAt, expiresAt, ...viewer } = match;
    const isNoted = now - Math.min(lastUsedAt, viewer.lastActiveAt) < ACTIVITY_STEP;
    return isNoted ? viewer : this.#noteActivity(viewer, now);
  }

  /** Signs the user in, and gives `{token, user}`. */
  async open(tx, user, device) {
    const now = this.clock.now();
    const token = randomBytes(32).toString('base64url');
    await makeRoom(tx, user.id);
    await tx.of(Session).insert({
      userId: user.id,
      tokenHash: hashToken(token),
      device,
      lastUsedAt: now,
      expiresAt: after(now, IDLE_LIFETIME),
      createdAt: now,
    });
    return { token, user: userView(user) };
  }

  async list(viewer) {
    const sessions = await this.database.of(Session).find({
      where: { userId: viewer.id, expiresAt: MoreThan(this.clock.now()) },
      order: { lastUsedAt: 'DESC', id: 'ASC' },
    });
    return sessions
      .map(({ id, device, createdAt, lastUsedAt }) => ({
        id,
        device,
        current: id === viewer.sessionId,
        createdAt,
        lastUsedAt,
      }))
      .sort((one, other) => other.current - one.current);
  }

  /** A push token names a phone, so it leaves whichever session had it before. */
  setPushToken(sessionId, pushToken) {
    return this.database.transaction(async (tx) => {
      await tx.row('SELECT pg_advisory_xact_lock(hashtext($1))', [`push:${pushToken}`]);
      await tx.of(Session).update({ pushToken }, { pushToken: null });
      await tx.of(Session).update(sessionId, { pushToken });
    });
  }

  async revoke(userId, sessionId) {
    const ended = await this.database.transaction((tx) =>
      endWhere(tx, 'user_id = $1 AND id = $2', [userId, sessionId]),
    );
    found(ended, 'device');
  }

  endAll(tx, userId, { except = null } = {}) {
    return endWhere(tx, 'user_id = $1 AND id IS DISTINCT FROM $2', [userId, except]);
  }

  #noteActivity(viewer, now) {
    return this.database.transaction(async (tx) => {
      const noted = await tx.row(
        `UPDATE users SET last_active_at = $2 WHERE id = $1 AND last_active_at <= $3
         RETURNING EXISTS (SELECT FROM listings WHERE seller_id = $1 AND status = 'active') AS is_selling`,
        [viewer.id, now, after(now, -ACTIVITY_STEP)],
      );
      await tx
        .of(Session)
        .update(viewer.sessionId, { lastUsedAt: now, expiresAt: after(now, IDLE_LIFETIME) });
      if (noted?.isSelling) tx.announce('seller', { userId: viewer.id, onlyActivity: true });
      return noted ? { ...viewer, lastActiveAt: now } : viewer;
    });
  }
}
