import { randomUUID } from 'node:crypto';
import { selectActiveRows } from '../listings/listing-queries.js';
import { StaleSet } from './stale-set.js';

const NONE = { version: 'none', listings: [] };

export const EMPTY_BOARD = { all: NONE, section: () => NONE };

/**
 * One game's active listings, in memory. `all` and each `section(label)` are `{listings, version}`, and the
 * version changes only when those listings do.
 */
export class Board {
  all = NONE;
  #sections = new Map();
  #listings = new Map();
  #changes = new StaleSet((changes) => this.#refresh(changes));

  constructor(database, gameId) {
    this.database = database;
    this.gameId = gameId;
    this.noteChange({});
  }

  section(label) {
    return this.#sections.get(label) ?? NONE;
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
    const fresh = await selectActiveRows(this.database, condition, [value]);
    const stale = ids.flatMap((id) => this.#listings.get(id) ?? []);
    for (const { id } of stale) this.#listings.delete(id);
    for (const listing of fresh) this.#listings.set(listing.id, listing);
    this.#regroup(new Set([...stale, ...fresh].map(({ sectionLabel }) => sectionLabel)));
  }

  #regroup(labels) {
    const version = randomUUID();
    this.all = { version, listings: [...this.#listings.values()] };
    for (const label of labels) this.#sections.set(label, { version, listings: [] });
    for (const listing of this.all.listings) {
      if (labels.has(listing.sectionLabel)) this.section(listing.sectionLabel).listings.push(listing);
    }
  }
}
