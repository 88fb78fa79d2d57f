import { whySalesClosed } from '@beehive-seats/core/games';
import { HOUR } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { lockAccount } from '../accounts/standing.js';
import { isUpcoming } from '../catalog/snapshot.js';
import { ApiError, found } from '../http/api-error.js';
import { getListing } from '../listings/listing-queries.js';
import { Listing } from '../listings/listing.entity.js';
import { Viewpoints } from '../listings/viewpoints.service.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { cheapestOffers } from './cheapest-offers.js';
import { viewWatches } from './watch-view.js';
import { Watch } from './watch.entity.js';

const MAX_WATCHES = 100;

const sameTarget = (one, other) =>
  ['gameId', 'listingId', 'sectionLabel'].every((key) => one[key] === other[key]);

/** The viewer's watches that still lead somewhere. */
const currentWatches = (queries, { viewer, catalog, now }) =>
  queries.rows(
    `SELECT w.* FROM watches w LEFT JOIN listings l ON l.id = w.listing_id
     WHERE w.user_id = $1 AND w.game_id = ANY($2) AND l.status IS DISTINCT FROM 'removed'`,
    [viewer.id, catalog.upcomingGames(now).map(({ id }) => id)],
  );

async function askingPrice(tx, { gameId, listingId, sectionLabel }) {
  if (listingId) return tx.of(Listing).minimum('pricePerTicketCents', { id: listingId });
  const sql = `SELECT min(price_per_ticket_cents) FROM (${cheapestOffers('$1', '$2')}) offers`;
  return (await tx.row(sql, [gameId, sectionLabel])).min;
}

async function addWatch(tx, view, target) {
  await lockAccount(tx, view.viewer.id);
  const watches = await currentWatches(tx, view);
  const existing = watches.find((watch) => sameTarget(watch, target));
  if (existing) return existing;
  if (watches.length >= MAX_WATCHES) {
    const message = `You can watch up to ${MAX_WATCHES} games and seats. Stop watching one to add another.`;
    throw new ApiError(409, 'too_many_watches', message);
  }
  return tx
    .of(Watch)
    .save({ ...target, userId: view.viewer.id, lastNotifiedCents: await askingPrice(tx, target) });
}

@Injectable()
@Dependencies(Database, Viewpoints, Sweeper)
export class Watches {
  constructor(database, viewpoints, sweeper) {
    this.database = database;
    this.viewpoints = viewpoints;
    sweeper.add('forget the watches of past games', () => this.#forgetPast(), { every: HOUR });
  }

  async list(viewer) {
    const view = await this.viewpoints.of(viewer);
    return viewWatches(this.database, view, await currentWatches(this.database, view));
  }

  async add(viewer, { listingId = null, gameId, sectionId }) {
    const listing = listingId && (await getListing(this.database, listingId));
    const view = await this.viewpoints.of(viewer);
    const game = view.game(listing?.gameId ?? gameId);
    if (!isUpcoming(game, view.now)) throw new ApiError(422, 'sales_closed', whySalesClosed(game, view.now));
    const sectionLabel = sectionId && !listing ? view.catalog.requireSection(game, sectionId).label : null;

    return this.database.transaction(async (tx) => {
      const watch = await addWatch(tx, view, { gameId: game.id, listingId, sectionLabel });
      const [shown] = await viewWatches(tx, view, [watch]);
      return shown;
    });
  }

  async remove(viewer, id) {
    const { affected } = await this.database.of(Watch).delete({ id, userId: viewer.id });
    found(affected, 'watch');
  }

  async #forgetPast() {
    await this.database.rows(
      `DELETE FROM watches WHERE game_id IN (SELECT id FROM games WHERE status IN ('final', 'cancelled'))`,
    );
    return 0;
  }
}
