import { formatGameStart, gameTitle, isOnSale } from '@beehive-seats/core/games';
import { formatAllIn } from '@beehive-seats/core/money';
import { formatPlace } from '@beehive-seats/core/wording';
import { Dependencies, Injectable } from '@nestjs/common';
import { Alerts } from '../alerts/alerts.service.js';
import { Catalog } from '../catalog/catalog.service.js';
import { Listing } from '../listings/listing.entity.js';
import { PRICE_DROP_TASK, queuePriceDrop } from '../listings/price-drop-job.js';
import { Viewpoint } from '../listings/viewpoint.js';
import { Database } from '../platform/database.service.js';
import { Jobs } from '../platform/jobs.service.js';
import { CLOCK } from '../platform/tokens.js';

const BATCH = 50;

const BEATEN = `
  w.game_id = $1 AND w.user_id <> $4
  AND (w.listing_id IS NULL OR w.listing_id = $2)
  AND (w.section_label IS NULL OR w.section_label = $3)
  AND (w.last_notified_cents IS NULL OR w.last_notified_cents > $5)`;

const NEXT_WATCHERS = `
  SELECT DISTINCT user_id FROM watches w WHERE ${BEATEN} AND ($6::uuid IS NULL OR user_id > $6)
  ORDER BY user_id LIMIT ${BATCH}`;

// Lowering the price to beat is what earns the alert, so a job that runs twice tells nobody twice.
const LOWER_WATCHES = `
  WITH beaten AS (
    SELECT id, user_id, last_notified_cents IS NULL AS was_empty FROM watches w
    WHERE ${BEATEN} AND user_id = ANY($6) ORDER BY id FOR UPDATE
  ), lowered AS (
    UPDATE watches SET last_notified_cents = $5 WHERE id = ANY(ARRAY(SELECT id FROM beaten))
  )
  SELECT user_id, bool_and(was_empty) AS was_empty,
         (SELECT fee_credit_count FROM users WHERE id = user_id)
  FROM beaten GROUP BY user_id`;

function alertFor({ userId, wasEmpty }, view, listing, game) {
  const price = `${formatAllIn(view.price(listing))}, ${view.feeTerms.feeWaived ? 'no fee' : 'fee included'}`;
  return {
    userId,
    type: 'price_drop',
    title: `${wasEmpty ? 'Seats listed' : 'Price drop'}: ${gameTitle(game)}`,
    body: `${formatPlace(listing, ', ')} is ${wasEmpty ? '' : 'now '}${price}. ${formatGameStart(game)}.`,
    listingId: listing.id,
    gameId: game.id,
  };
}

/** Tells watchers of a lower price. Each job takes a few and queues the next, so that a crowd holds up nobody. */
@Injectable()
@Dependencies(Database, Catalog, Alerts, Jobs, CLOCK)
export class PriceDrops {
  constructor(database, catalog, alerts, jobs, clock) {
    this.database = database;
    this.catalog = catalog;
    this.alerts = alerts;
    this.clock = clock;
    jobs.handle(PRICE_DROP_TASK, (batch) => this.#alertBatch(batch));
  }

  async #alertBatch({ listingId, afterUserId }) {
    const listing = await this.database.of(Listing).findOneBy({ id: listingId, status: 'active' });
    if (!listing) return;
    const catalog = await this.catalog.current();
    const now = this.clock.now();
    const game = catalog.games.get(listing.gameId);
    if (!isOnSale(game, now)) return;

    const offer = [game.id, listingId, listing.sectionLabel, listing.sellerId, listing.pricePerTicketCents];
    const userIds = (await this.database.rows(NEXT_WATCHERS, [...offer, afterUserId])).map(
      ({ userId }) => userId,
    );
    if (userIds.length === 0) return;

    await this.database.transaction(async (tx) => {
      const watchers = await tx.rows(LOWER_WATCHES, [...offer, userIds]);
      await this.alerts.send(
        tx,
        watchers.map((watcher) => alertFor(watcher, new Viewpoint(catalog, watcher, now), listing, game)),
      );
      if (userIds.length === BATCH) queuePriceDrop(tx, listingId, userIds.at(-1));
    });
  }
}
