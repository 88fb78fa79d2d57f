import { feeTermsFor, priceOrder } from '@beehive-seats/core/pricing';
import { longestRun } from '@beehive-seats/core/seats';
import { startOfDenverDay } from '@beehive-seats/core/time';
import { publicName } from '@beehive-seats/core/wording';
import { found } from '../http/api-error.js';
import { actionsOn, isConfirmedSince, statusOf } from './listing-rules.js';

const isCheaper = (one, other) => (one.eachCents - other.eachCents || one.totalCents - other.totalCents) < 0;

/** How listings look to one viewer (null for a guest) at one moment. */
export class Viewpoint {
  #today;

  constructor(catalog, viewer, now) {
    this.catalog = catalog;
    this.viewer = viewer;
    this.now = now;
    this.feeTerms = feeTermsFor(viewer, catalog.serviceFeeCents);
  }

  get today() {
    return (this.#today ??= startOfDenverDay(this.now));
  }

  game(gameId) {
    return found(this.catalog.games.get(gameId), 'game');
  }

  isConfirmed(listing) {
    return isConfirmedSince(listing, this.today);
  }

  price({ pricePerTicketCents, quantityAvailable }, quantity = quantityAvailable) {
    const { serviceFeeCents, feeWaived } = this.feeTerms;
    const { eachCents, totalCents } = priceOrder({
      pricePerTicketCents,
      quantity,
      serviceFeeCents,
      feeWaived,
    });
    return { quantity, eachCents, totalCents };
  }

  /** The price with the lowest all-in cost per ticket, or null if there are no listings. */
  lowestPrice(listings, quantity) {
    return listings
      .map((listing) => this.price(listing, quantity))
      .reduce((lowest, price) => (!lowest || isCheaper(price, lowest) ? price : lowest), null);
  }

  sectionId({ gameId, sectionLabel }) {
    return this.catalog.sectionLabeled(this.game(gameId), sectionLabel)?.id ?? null;
  }

  row(listing, quantity) {
    return {
      id: listing.id,
      sellerId: listing.sellerId,
      gameId: listing.gameId,
      sectionId: this.sectionId(listing),
      sectionLabel: listing.sectionLabel,
      row: listing.row,
      seats: longestRun(listing.seatsLeft),
      quantityAvailable: listing.quantityAvailable,
      pricePerTicketCents: listing.pricePerTicketCents,
      splitRule: listing.splitRule,
      perks: listing.perks,
      seasonVerified: listing.seasonVerified,
      confirmedToday: this.isConfirmed(listing),
      confirmedTodayAt: listing.confirmedTodayAt,
      seller: {
        id: listing.sellerId,
        displayName: publicName(listing.displayName),
        fulfilledSalesCount: listing.fulfilledSalesCount,
        lastActiveAt: listing.lastActiveAt,
      },
      ...this.price(listing, quantity),
    };
  }

  listing(listing) {
    const game = this.game(listing.gameId);
    return {
      ...this.row(listing, listing.quantityAvailable || listing.asListed.quantity),
      status: statusOf(listing, game, this.now),
      priceHistory: listing.priceHistory,
      asListed: listing.asListed,
      createdAt: listing.createdAt,
      game,
      actions: listing.sellerId === this.viewer?.id ? actionsOn(listing, game, this.now) : [],
    };
  }
}
