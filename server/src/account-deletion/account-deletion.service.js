import { Dependencies, Injectable } from '@nestjs/common';
import { Sessions } from '../accounts/sessions.service.js';
import { SuspendedNumbers } from '../accounts/suspended-numbers.service.js';
import { Listings } from '../listings/listings.service.js';
import { Database } from '../platform/database.service.js';
import { CLOCK } from '../platform/tokens.js';
import { erasePersonalData } from './erase.js';
import { requireNothingOpen } from './open-business.js';

@Injectable()
@Dependencies(Database, Listings, Sessions, SuspendedNumbers, CLOCK)
export class AccountDeletion {
  constructor(database, listings, sessions, suspendedNumbers, clock) {
    this.database = database;
    this.listings = listings;
    this.sessions = sessions;
    this.suspendedNumbers = suspendedNumbers;
    this.clock = clock;
  }

  delete(userId) {
    return this.database.transaction(async (tx) => {
      // Like a checkout, this locks listings and then the user, so no order can appear behind the check.
      await this.listings.removeAllOf(tx, userId);
      const user = await tx.row('SELECT * FROM users WHERE id = $1 FOR UPDATE', [userId]);
      await requireNothingOpen(tx, userId);

      await this.sessions.endAll(tx, userId);
      await this.suspendedNumbers.rememberIfSuspended(tx, user);
      await erasePersonalData(tx, userId, this.clock.now());
    });
  }
}
