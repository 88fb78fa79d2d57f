import { randomUUID } from 'node:crypto';
import { selectActiveRows } from '../listings/listing-queries.js';
import { StaleSet } from './stale-set.js';

/** One game's active listings, in memory. `version` changes whenever they do. */
export class Board {
  #listings = new Map();
  #changes = new StaleSet((changes) => this.#refresh(changes));

  constructor(database, gameId) {
    this.database = database;
    this.gameId = gameId;
    this.noteChange({});
  }

  get listings() {
    return [...this.#listings.values()];
  }

  get size() {
    return this.#listings.size;
  }

  /** A change to one listing `{listingId}`, to a seller `{userId}`, or to anything `{}`. */
  noteChange(change) {
    this.#changes.add(change);
  }

  catchUp() {
    return this.#changes.catchUp();
  }

  async #refresh(changes) {
    if (changes.some(({ listingId, userId }) => !listingId && !userId)) {
      return this.#replace([...this.#listings.keys()], 'l.game_id = $1', this.gameId);
    }
    const ids = changes.flatMap(({ listingId }) => listingId ?? []);
    const sellerIds = new Set(changes.flatMap(({ userId }) => userId ?? []));
    for (const { id, sellerId } of this.#listings.values()) {
      if (sellerIds.has(sellerId)) ids.push(id);
    }
    if (ids.length > 0) await this.#replace(ids, 'l.id = ANY($1)', ids);
  }

  async #replace(ids, condition, value) {
    const listings = await selectActiveRows(this.database, condition, [value]);
    for (const id of ids) this.#listings.delete(id);
    for (const listing of listings) this.#listings.set(listing.id, listing);
    this.version = randomUUID();
  }
}
