import { GAME_LENGTH } from '@beehive-seats/core/games';
import { MINUTE, after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Changes } from '../platform/changes.service.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { seedCatalog } from './seed.js';
import { loadSnapshot } from './snapshot.js';

@Injectable()
@Dependencies(Database, Changes, Sweeper)
export class Catalog {
  #snapshot = null;

  constructor(database, changes, sweeper) {
    this.database = database;
    changes.on('catalog', () => this.#forget());
    changes.on('missed', () => this.#forget());
    sweeper.add('finish games', (now) => this.#finishGames(now), { every: MINUTE });
  }

  onModuleInit() {
    return this.database.transaction(seedCatalog);
  }

  /** The teams, games, venues and fee. It may query, so call it before a transaction and never inside one. */
  current() {
    this.#snapshot ??= loadSnapshot(this.database).catch((error) => {
      this.#forget();
      throw error;
    });
    return this.#snapshot;
  }

  #forget() {
    this.#snapshot = null;
  }

  #finishGames(now) {
    return this.database.transaction(async (tx) => {
      const finished = await tx.rows(
        `UPDATE games SET status = 'final' WHERE status = 'scheduled' AND starts_at <= $1 RETURNING id`,
        [after(now, -GAME_LENGTH)],
      );
      for (const { id } of finished) tx.announce('catalog', { gameId: id });
      return finished.length;
    });
  }
}
