import { SECOND } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { isUpcoming } from '../catalog/snapshot.js';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { getListing, selectListings } from './listing-queries.js';
import { Viewpoints } from './viewpoints.service.js';

const EXPIRY_BATCH = 500;
const LIVE = `status IN ('active', 'paused')`;
// A sold listing goes back on sale if its open order fails.
const MAY_STILL_SELL = `(${LIVE} OR status = 'sold' AND EXISTS (
  SELECT FROM orders WHERE listing_id = listings.id AND closed_at IS NULL
))`;

/** Ends the listings that meet a condition, and frees those of their seats that no order holds. */
async function end(tx, status, condition, value) {
  const ended = await tx.rows(`UPDATE listings SET status = $2 WHERE ${condition} RETURNING id, game_id`, [
    value,
    status,
  ]);
  await tx.rows('DELETE FROM seat_claims WHERE listing_id = ANY($1) AND order_id IS NULL', [
    ended.map(({ id }) => id),
  ]);
  for (const { id, gameId } of ended) tx.announce('listing', { gameId, listingId: id });
  return ended.length;
}

@Injectable()
@Dependencies(Database, Viewpoints, Sweeper)
export class Listings {
  constructor(database, viewpoints, sweeper) {
    this.database = database;
    this.viewpoints = viewpoints;
    sweeper.add('expire listings', (now) => this.#expire(now), { every: 5 * SECOND });
  }

  async get(viewer, id) {
    const listing = await getListing(this.database, id);
    return (await this.viewpoints.of(viewer)).listing(listing);
  }

  async pageOf(seller, { past, cursor }) {
    const view = await this.viewpoints.of(seller);
    const upcomingIds = view.catalog.upcomingGames(view.now).map(({ id }) => id);
    const [startsAt, id] = readCursor(cursor);
    const [games, beyond, direction] = past ? ['<> ALL', '<', 'DESC'] : ['= ANY', '>', 'ASC'];
    const listings = await selectListings(
      this.database,
      `l.seller_id = $1 AND g.id ${games}($2)
       AND ($3::timestamptz IS NULL OR (g.starts_at, l.id) ${beyond} ($3, $4::uuid))
       ORDER BY g.starts_at ${direction}, l.id ${direction} LIMIT ${PAGE_SIZE + 1}`,
      [seller.id, upcomingIds, startsAt, id],
    );
    return toPage(
      listings,
      (listing) => [listing.startsAt, listing.id],
      (listing) => view.listing(listing),
    );
  }

  /** Takes a listing down. Its open orders go on. */
  async remove(tx, listingId) {
    await end(tx, 'removed', 'id = $1', listingId);
  }

  /** Takes down all that a seller has on sale. The lock on the user waits for any listing being published. */
  async removeAllOf(tx, sellerId) {
    const theirs = `seller_id = $1 AND ${MAY_STILL_SELL}`;
    await tx.rows(`SELECT FROM listings WHERE ${theirs} ORDER BY id FOR NO KEY UPDATE`, [sellerId]);
    await tx.row('SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE', [sellerId]);
    await end(tx, 'removed', theirs, sellerId);
  }

  // Expiry can't be undone, so it goes by the games table and not by the cached catalog.
  async #expire(now) {
    const games = await this.database.rows(
      `SELECT g.id, g.status, g.starts_at
       FROM games g, LATERAL (SELECT FROM listings WHERE game_id = g.id AND ${LIVE} ORDER BY status LIMIT 1) live`,
    );
    const gameIds = games.filter((game) => !isUpcoming(game, now)).map(({ id }) => id);
    if (gameIds.length === 0) return 0;
    const batch = `id = ANY(ARRAY(
      SELECT id FROM listings WHERE game_id = ANY($1) AND ${LIVE} LIMIT ${EXPIRY_BATCH} FOR NO KEY UPDATE SKIP LOCKED
    ))`;
    return this.database.transaction((tx) => end(tx, 'expired', batch, gameIds));
  }
}
