import { isOnSale } from '@beehive-seats/core/games';
import { MINUTE } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Changes } from '../platform/changes.service.js';
import { Database } from '../platform/database.service.js';
import { StaleSet } from './stale-set.js';

/**
 * Each game's listing count and lowest asking price, for each quantity on offer. The fee is per order, so the
 * cheapest all-in row is among those few, and a schedule needs no game's board.
 */
@Injectable()
@Dependencies(Database, Changes)
export class Tallies {
  #version = 0;
  #stale = new StaleSet((tallies) => this.#refresh(tallies));
  #tallies = new LRUCache({
    max: 2000,
    // Only a safety net, for a change that nobody announced.
    ttl: 5 * MINUTE,
    memoMethod: (gameId) => {
      const tally = { gameId, offers: [] };
      this.#stale.add(tally);
      return tally;
    },
  });

  constructor(database, changes) {
    this.database = database;
    changes.on('listing', ({ gameId }) => {
      const tally = this.#tallies.peek(gameId);
      if (tally) this.#stale.add(tally);
    });
    changes.on('missed', () => this.#tallies.clear());
  }

  /** Each game's `offers`, as `{quantityAvailable, pricePerTicketCents, count}`; none unless it is on sale. */
  async of(games, now) {
    const tallies = games.map((game) => (isOnSale(game, now) ? this.#tallies.memo(game.id) : { offers: [] }));
    await this.#stale.catchUp();
    return { offers: tallies.map(({ offers }) => offers), version: this.#version };
  }

  async #refresh(tallies) {
    const offers = await this.database.rows(
      `SELECT game_id, quantity_available, min(price_per_ticket_cents) AS price_per_ticket_cents, count(*)
       FROM listings WHERE game_id = ANY($1) AND status = 'active'
       GROUP BY game_id, quantity_available`,
      [tallies.map(({ gameId }) => gameId)],
    );
    for (const tally of tallies) tally.offers = offers.filter(({ gameId }) => gameId === tally.gameId);
    this.#version += 1;
  }
}
