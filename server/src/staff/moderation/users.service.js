import { phoneChange } from '@beehive-seats/core/schemas/accounts';
import { id as idSchema } from '@beehive-seats/core/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { userView } from '../../accounts/user-view.js';
import { User } from '../../accounts/user.entity.js';
import { Alerts } from '../../alerts/alerts.service.js';
import { ApiError } from '../../http/api-error.js';
import { PAGE_SIZE, readCursor, toPage } from '../../http/paging.js';
import { Listings } from '../../listings/listings.service.js';
import { Database } from '../../platform/database.service.js';
import { CLOCK } from '../../platform/tokens.js';
import { requireImpartial } from '../impartial.js';
import { lockRow } from '../locking.js';
import { StaffLog } from '../log/staff-log.service.js';

const SEARCH = `
  SELECT * FROM users
  WHERE (id = $1 OR phone_e164 = $2 OR strpos(email, lower($3)) > 0 OR strpos(lower(display_name), lower($3)) > 0)
    AND deleted_at IS NULL AND ($4::timestamptz IS NULL OR (created_at, id) > ($4, $5::uuid))
  ORDER BY created_at, id LIMIT ${PAGE_SIZE + 1}`;

@Injectable()
@Dependencies(Database, Listings, Alerts, StaffLog, CLOCK)
export class StaffUsers {
  constructor(database, listings, alerts, log, clock) {
    this.database = database;
    this.listings = listings;
    this.alerts = alerts;
    this.log = log;
    this.clock = clock;
  }

  async search({ search, cursor }) {
    const [createdAt, id] = readCursor(cursor);
    const [asId, asPhone] = [idSchema, phoneChange.shape.phone].map(
      (schema) => schema.safeParse(search).data,
    );
    const users = await this.database.rows(SEARCH, [asId, asPhone, search, createdAt, id]);
    return toPage(users, (user) => [user.createdAt, user.id], userView);
  }

  /** Stops new purchases and listings. Open orders and payouts go on. */
  suspend(staff, userId, { reason }) {
    requireImpartial(staff, userId);
    return this.database.transaction(async (tx) => {
      await this.listings.removeAllOf(tx, userId);
      const user = await this.#setSuspension(tx, userId, this.clock.now(), {
        title: 'Your account is suspended',
        body: `You can’t buy or sell, and any listings are down. Open orders go on. Reason: ${reason}`,
      });
      await this.log.record(tx, staff, 'user.suspend', userId, { reason });
      return user;
    });
  }

  reinstate(staff, userId) {
    return this.database.transaction(async (tx) => {
      const user = await this.#setSuspension(tx, userId, null, {
        title: 'Your account is active again',
        body: 'You can buy and list tickets again.',
      });
      await this.log.record(tx, staff, 'user.reinstate', userId);
      return user;
    });
  }

  async #setSuspension(tx, userId, suspendedAt, notice) {
    const user = await lockRow(tx, User, userId, 'user');
    if (Boolean(user.suspendedAt) === Boolean(suspendedAt)) {
      throw new ApiError(
        409,
        'action_unavailable',
        `This user is ${suspendedAt ? 'already' : 'not'} suspended.`,
      );
    }
    await tx.of(User).update(userId, { suspendedAt });
    await this.alerts.send(tx, [{ userId, type: 'standing', ...notice }]);
    tx.announce('account', { userId });
    return userView({ ...user, suspendedAt });
  }
}
