import { formatPlace } from '@beehive-seats/core/wording';
import { Dependencies, Injectable } from '@nestjs/common';
import { Alerts } from '../../alerts/alerts.service.js';
import { Catalog } from '../../catalog/catalog.service.js';
import { ApiError } from '../../http/api-error.js';
import { Database } from '../../platform/database.service.js';
import { Verification } from '../../verifications/verification.entity.js';
import { requireImpartial } from '../impartial.js';
import { lockRow } from '../locking.js';
import { StaffLog } from '../log/staff-log.service.js';

const DECISIONS = {
  approve: (seats) => ({
    status: 'approved',
    title: 'Your season seats are verified',
    body: `Your listings for ${seats} now show the Season verified badge.`,
  }),
  reject: (seats, reason) => ({
    status: 'rejected',
    title: 'We couldn’t verify your season seats',
    body: `${seats}: ${reason}`,
  }),
};

@Injectable()
@Dependencies(Database, Catalog, Alerts, StaffLog)
export class StaffVerifications {
  constructor(database, catalog, alerts, log) {
    this.database = database;
    this.catalog = catalog;
    this.alerts = alerts;
    this.log = log;
  }

  /** An approved verification can still be rejected, which takes its badge away. */
  async decide(staff, id, decision, reason) {
    const { teams } = await this.catalog.current();
    await this.database.transaction(async (tx) => {
      const verification = await lockRow(tx, Verification, id, 'verification');
      const { userId, teamId } = verification;
      requireImpartial(staff, userId);

      const seats = `${teams.get(teamId).shortName} ${formatPlace(verification, ', ')}`;
      const { status, ...notice } = DECISIONS[decision](seats, reason);
      if ([status, 'rejected'].includes(verification.status)) {
        throw new ApiError(
          409,
          'action_unavailable',
          `This verification was already ${verification.status}.`,
        );
      }

      await tx.of(Verification).update(id, { status, reason });
      await this.alerts.send(tx, [{ userId, type: 'verification', ...notice }]);
      await this.log.record(tx, staff, `verification.${decision}`, id, { reason });
      tx.announce('seller', { userId });
      tx.announce('account', { userId });
    });
  }
}
