import { randomUUID } from 'node:crypto';
import { gameTitle, isOnSale, whySalesClosed } from '@beehive-seats/core/games';
import { Dependencies, Injectable } from '@nestjs/common';
import { lockAccount, requireSeller } from '../accounts/standing.js';
import { ApiError, invalidInput } from '../http/api-error.js';
import { Database } from '../platform/database.service.js';
import { getOwnListing, selectListings } from './listing-queries.js';
import { Listing } from './listing.entity.js';
import { queuePriceDrop } from './price-drop-job.js';
import { claimSeats, claimsInTheWay } from './seat-claims.js';
import { Viewpoints } from './viewpoints.service.js';

const sharesSeats = (game, other) => game.teamId === other.teamId && game.venueId === other.venueId;

function requireOnSale(game, now) {
  const reason = whySalesClosed(game, now);
  if (reason) throw new ApiError(422, 'sales_closed', `${gameTitle(game)}: ${reason}`);
}

function ticketsOf({ sectionId, sectionLabel, row, seats, quantity, splitRule, perks }, catalog, game) {
  const section = sectionId
    ? catalog.requireSection(game, sectionId)
    : catalog.sectionLabeled(game, sectionLabel);
  if (!seats && section && !section.generalAdmission) {
    throw invalidInput(
      'seats',
      `Section ${section.label} has assigned seats. Enter your row and seat numbers.`,
    );
  }
  return {
    sectionLabel: section?.label ?? sectionLabel,
    row,
    splitRule,
    asListed: { seats: seats ?? [], quantity: seats?.length ?? quantity, perks },
  };
}

const draft = (
  { viewer, now },
  { sectionLabel, row, splitRule, asListed },
  { gameId, pricePerTicketCents },
) => ({
  id: randomUUID(),
  sellerId: viewer.id,
  gameId,
  sectionLabel,
  row,
  seatsLeft: asListed.seats,
  quantityAvailable: asListed.quantity,
  pricePerTicketCents,
  splitRule,
  perks: asListed.perks,
  status: 'active',
  priceHistory: [{ cents: pricePerTicketCents, at: now }],
  asListed,
  createdAt: now,
});

/** Puts seats on sale: for one game, or the same seats for many. */
@Injectable()
@Dependencies(Database, Viewpoints)
export class Publishing {
  constructor(database, viewpoints) {
    this.database = database;
    this.viewpoints = viewpoints;
  }

  async create(seller, request) {
    const view = await this.viewpoints.of(seller);
    const tickets = ticketsOf(request, view.catalog, view.game(request.gameId));
    const [listing] = await this.#publish(view, tickets, [request]);
    return listing;
  }

  async copy(seller, listingId, offers) {
    const original = await getOwnListing(this.database, seller, listingId);
    const view = await this.viewpoints.of(seller);
    const game = view.game(original.gameId);
    if (!offers.every(({ gameId }) => sharesSeats(view.game(gameId), game))) {
      throw invalidInput('games', `Pick ${game.teamName} games at ${game.venueName}.`);
    }
    return this.#publish(view, original, offers);
  }

  async gamesToCopyTo(seller, listingId) {
    const original = await getOwnListing(this.database, seller, listingId);
    const view = await this.viewpoints.of(seller);
    const game = view.game(original.gameId);
    const others = view.catalog
      .upcomingGames(view.now)
      .filter((other) => other !== game && sharesSeats(other, game) && isOnSale(other, view.now));
    const taken = await this.#alreadyListed(original, others);
    return others.filter(({ id }) => !taken.some(({ gameId }) => gameId === id));
  }

  #alreadyListed(original, games) {
    const gameIds = games.map(({ id }) => id);
    if (original.row) return claimsInTheWay(this.database, original, gameIds);
    return this.database.rows(
      `SELECT game_id FROM listings
       WHERE seller_id = $1 AND game_id = ANY($2) AND section_label = $3 AND "row" IS NULL AND status <> 'removed'`,
      [original.sellerId, gameIds, original.sectionLabel],
    );
  }

  async #publish(view, tickets, offers) {
    for (const { gameId } of offers) requireOnSale(view.game(gameId), view.now);
    const drafts = offers.map((offer) => draft(view, tickets, offer));

    return this.database.transaction(async (tx) => {
      requireSeller(await lockAccount(tx, view.viewer.id));
      await tx.of(Listing).insert(drafts);
      await claimSeats(tx, drafts, view.catalog.games);
      for (const { id, gameId } of drafts) {
        tx.announce('listing', { gameId, listingId: id });
        queuePriceDrop(tx, id);
      }
      const listings = await selectListings(tx, 'l.id = ANY($1) ORDER BY g.starts_at', [
        drafts.map(({ id }) => id),
      ]);
      return listings.map((listing) => view.listing(listing));
    });
  }
}
