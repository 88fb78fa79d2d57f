import { timingOfNewOrder } from '@beehive-seats/core/deadlines';
import { whySalesClosed } from '@beehive-seats/core/games';
import { formatMoney } from '@beehive-seats/core/money';
import { feeTermsFor, priceOrder } from '@beehive-seats/core/pricing';
import { canSell, seatsForOrder } from '@beehive-seats/core/seats';
import { startOfDenverDay } from '@beehive-seats/core/time';
import { ApiError } from '../http/api-error.js';
import { isConfirmedSince } from '../listings/listing-rules.js';
import { gameColumn } from '../orders/game-column.js';

const SOLD_OUT = new ApiError(409, 'sold_out', 'These seats just sold');
const SPLIT_REFUSALS = {
  pairs: 'These seats are sold in pairs.',
  all: 'These seats are sold all together.',
};

// A listing with its game and the fee, straight from the database: no cached price is ever charged.
const OFFER = `
  SELECT l.id, seller_id, game_id, section_label, "row", seats_left, quantity_available, price_per_ticket_cents,
    split_rule, perks, status, confirmed_today_at, ${gameColumn('l.game_id')}, (SELECT service_fee_cents FROM config),
    (SELECT display_name FROM users WHERE id = seller_id) AS seller_name
  FROM listings l`;

export const offerFinder = (database) => database.finder(`${OFFER} WHERE l.id = wanted::uuid`);

export const lockOffer = (tx, listingId) => tx.row(`${OFFER} WHERE l.id = $1 FOR NO KEY UPDATE`, [listingId]);

/** The terms on which `buyer` (null for a guest) could order now, or the refusal that they would get. */
export function quoteOffer(offer, buyer, quantity, now) {
  const { game, pricePerTicketCents, serviceFeeCents } = offer;
  const closed = whySalesClosed(game, now);
  if (closed) throw new ApiError(422, 'sales_closed', closed);
  if (offer.status !== 'active' || quantity > offer.quantityAvailable) throw SOLD_OUT;
  if (!canSell(offer, quantity))
    throw new ApiError(422, 'quantity_unavailable', SPLIT_REFUSALS[offer.splitRule]);

  const confirmedToday = isConfirmedSince(offer, startOfDenverDay(now));
  const timing = timingOfNewOrder({ game, confirmedToday, now });
  if (timing.transferByAt <= now) {
    throw new ApiError(422, 'sales_closed', 'It’s too close to the game for the seller to transfer in time.');
  }
  return {
    ...priceOrder({ pricePerTicketCents, quantity, ...feeTermsFor(buyer, serviceFeeCents) }),
    ...timing,
    seats: seatsForOrder(offer.seatsLeft, quantity),
    perks: offer.perks,
  };
}

/** The quote for an order request, provided that its total is the one that the buyer saw. */
export function agreeTerms(offer, buyer, { quantity, expectedTotalCents, expectedPerkCount = 0 }, now) {
  if (offer.sellerId === buyer.id) throw new ApiError(403, 'own_listing', 'You can’t buy your own seats.');
  const quote = quoteOffer(offer, buyer, quantity, now);
  // The perks left with the listing's first seats, which are the ones this buyer was shown.
  if (quote.perks.length < expectedPerkCount) throw SOLD_OUT;
  if (quote.totalCents !== expectedTotalCents) {
    const message = `The total is now ${formatMoney(quote.totalCents)}. You haven’t been charged.`;
    throw new ApiError(412, 'total_changed', message, { quote });
  }
  return quote;
}
