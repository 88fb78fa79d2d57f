import { Dependencies, Injectable } from '@nestjs/common';
import { Not } from 'typeorm';
import { lockAccount } from '../accounts/standing.js';
import { Catalog } from '../catalog/catalog.service.js';
import { ApiError, found } from '../http/api-error.js';
import { photoUrl } from '../photos/photo-url.js';
import { Photos } from '../photos/photos.service.js';
import { Database } from '../platform/database.service.js';
import { CLOCK } from '../platform/tokens.js';
import { Verification } from './verification.entity.js';

const MAX_PENDING = 10;
const ALREADY_SENT = {
  pending: 'We’re already reviewing those seats.',
  approved: 'Those seats are already verified.',
};

const verificationView = ({ id, teamId, sectionLabel, row, status, reason, photoId, createdAt }, teams) => ({
  id,
  teamId,
  teamName: teams.get(teamId).name,
  sectionLabel,
  row,
  status,
  reason,
  imageUrl: photoUrl(photoId),
  createdAt,
});

@Injectable()
@Dependencies(Database, Catalog, Photos, CLOCK)
export class Verifications {
  constructor(database, catalog, photos, clock) {
    this.database = database;
    this.catalog = catalog;
    this.photos = photos;
    this.clock = clock;
  }

  async list(userId) {
    const { teams } = await this.catalog.current();
    const verifications = await this.database
      .of(Verification)
      .find({ where: { userId }, order: { createdAt: 'DESC', id: 'ASC' } });
    return verifications.map((verification) => verificationView(verification, teams));
  }

  async submit(userId, { photoId, ...seats }) {
    const { teams } = await this.catalog.current();
    found(teams.get(seats.teamId), 'team');

    return this.database.transaction(async (tx) => {
      await lockAccount(tx, userId);
      await this.photos.requireOwn(tx, userId, photoId);
      const verifications = tx.of(Verification);
      const earlier = await verifications.findOneBy({ userId, ...seats, status: Not('rejected') });
      if (earlier) throw new ApiError(409, 'already_sent', ALREADY_SENT[earlier.status]);
      if ((await verifications.countBy({ userId, status: 'pending' })) >= MAX_PENDING) {
        throw new ApiError(
          409,
          'too_many_pending',
          `You have ${MAX_PENDING} in review. Send more once we’ve answered.`,
        );
      }

      const pending = {
        userId,
        ...seats,
        photoId,
        status: 'pending',
        reason: null,
        createdAt: this.clock.now(),
      };
      return verificationView(await verifications.save(pending), teams);
    });
  }
}
