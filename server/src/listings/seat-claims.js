import { gameTitle } from '@beehive-seats/core/games';
import { formatDay } from '@beehive-seats/core/time';
import { formatPlace } from '@beehive-seats/core/wording';
import { ApiError } from '../http/api-error.js';

/** The claims that keep this listing's seller from listing its seats for any of these games. */
export const claimsInTheWay = (queries, { sellerId, sectionLabel, row, asListed }, gameIds) =>
  queries.rows(
    `SELECT listing_id, game_id, seat, seller_id, order_id FROM seat_claims
     WHERE game_id = ANY($1) AND section_label = $2 AND "row" = $3 AND seat = ANY($4)
       AND (NOT sold OR seller_id = $5)
     ORDER BY seller_id = $5 DESC, seat::int`,
    [gameIds, sectionLabel, row, asListed.seats, sellerId],
  );

function explain(claim, listing, game) {
  // The claim that stood in the way has been given up since.
  if (!claim) return 'These seats were just in another listing. Try again.';
  const seat = `${formatPlace(listing, ', ')}, Seat ${claim.seat}`;
  const occasion = `${gameTitle(game)} on ${formatDay(game.startsAt)}`;
  if (claim.sellerId !== listing.sellerId) {
    return `${seat} is already listed by someone else for ${occasion}. Check your seat numbers.`;
  }
  return `You already ${claim.orderId ? 'sold' : 'listed'} ${seat} for ${occasion}.`;
}

/** Claims every seat of these new listings, or refuses and names a seat that is taken. */
export async function claimSeats(tx, listings, games) {
  const claimed = await tx.rows(
    `INSERT INTO seat_claims (listing_id, seat, game_id, section_label, "row", seller_id)
     SELECT id, seat, game_id, section_label, "row", seller_id FROM listings, unnest(seats_left) seat
     WHERE id = ANY($1) ORDER BY game_id, seat
     ON CONFLICT DO NOTHING RETURNING listing_id`,
    [listings.map(({ id }) => id)],
  );
  const blocked = listings.find(
    ({ id, seatsLeft }) => claimed.filter(({ listingId }) => listingId === id).length < seatsLeft.length,
  );
  if (!blocked) return;
  const claims = await claimsInTheWay(tx, blocked, [blocked.gameId]);
  const claim = claims.find(({ listingId }) => listingId !== blocked.id);
  throw new ApiError(409, 'seats_taken', explain(claim, blocked, games.get(blocked.gameId)));
}
