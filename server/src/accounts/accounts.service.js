import { Dependencies, Injectable } from '@nestjs/common';
import { ApiError } from '../http/api-error.js';
import { Database } from '../platform/database.service.js';
import { CLOCK } from '../platform/tokens.js';
import { hashSecret } from './secrets.js';
import { Sessions } from './sessions.service.js';
import { lockAccount } from './standing.js';
import { userView } from './user-view.js';
import { User } from './user.entity.js';

@Injectable()
@Dependencies(Database, Sessions, CLOCK)
export class Accounts {
  constructor(database, sessions, clock) {
    this.database = database;
    this.sessions = sessions;
    this.clock = clock;
  }

  async create({ email, password, displayName }, device) {
    const passwordHash = await hashSecret(password);
    return this.database.transaction(async (tx) => {
      const user = await tx.row(
        `INSERT INTO users (email, password_hash, display_name, last_active_at, created_at)
         VALUES ($1, $2, $3, $4, $4) ON CONFLICT (email) DO NOTHING RETURNING *`,
        [email, passwordHash, displayName, this.clock.now()],
      );
      if (!user)
        throw new ApiError(409, 'email_taken', 'That email already has an account. Sign in instead.');
      return this.sessions.open(tx, user, device);
    });
  }

  edit(userId, changes) {
    return this.database.transaction(async (tx) => {
      const user = await lockAccount(tx, userId);
      const profile = {
        displayName: changes.displayName ?? user.displayName,
        alerts: { ...user.alerts, ...changes.alerts },
      };
      await tx.of(User).update(userId, profile);
      if (profile.displayName !== user.displayName) tx.announce('seller', { userId });
      return userView({ ...user, ...profile });
    });
  }
}
