import { DAY, HOUR, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { isStaff, lockAccount } from '../accounts/standing.js';
import { found } from '../http/api-error.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { CLOCK } from '../platform/tokens.js';
import { cleanJpeg } from './clean-jpeg.js';
import { photoUrl } from './photo-url.js';
import { Photo } from './photo.entity.js';

const UNUSED_LIFETIME = DAY;

@Injectable()
@Dependencies(Database, CLOCK, Sweeper)
export class Photos {
  constructor(database, clock, sweeper) {
    this.database = database;
    this.clock = clock;
    sweeper.add('delete unused photos', (now) => this.#deleteUnused(now), { every: HOUR });
  }

  async add(userId, path) {
    const jpeg = await cleanJpeg(path);
    const { id } = await this.database.transaction(async (tx) => {
      await lockAccount(tx, userId);
      return tx.of(Photo).save({ userId, jpeg, createdAt: this.clock.now() });
    });
    return { id, url: photoUrl(id) };
  }

  async read(viewer, id) {
    const photo = await this.database
      .of(Photo)
      .findOneBy(isStaff(viewer) ? { id } : { id, userId: viewer.id });
    return found(photo, 'photo').jpeg;
  }

  /** Refuses with 404 unless the photo is the user's. In a transaction, it also keeps it from being swept away. */
  async requireOwn(queries, userId, photoId) {
    const sql = 'SELECT id FROM photos WHERE id = $1 AND user_id = $2 FOR KEY SHARE';
    found(await queries.row(sql, [photoId, userId]), 'photo');
  }

  async #deleteUnused(now) {
    const deleted = await this.database.rows(
      `DELETE FROM photos WHERE id IN (
         SELECT id FROM photos
         WHERE created_at <= $1
           AND NOT EXISTS (SELECT FROM season_verifications WHERE photo_id = photos.id)
           AND NOT EXISTS (SELECT FROM orders WHERE answer_photo_id = photos.id)
         LIMIT 100 FOR UPDATE SKIP LOCKED
       ) RETURNING id`,
      [after(now, -UNUSED_LIFETIME)],
    );
    return deleted.length;
  }
}
