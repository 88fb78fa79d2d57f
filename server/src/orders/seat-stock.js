import { longestRun } from '@beehive-seats/core/seats';
import { Listing } from '../listings/listing.entity.js';
import { queuePriceDrop } from '../listings/price-drop-job.js';

const announce = (tx, { gameId, listingId }) => tx.announce('listing', { gameId, listingId });

// General admission has no seat numbers, only a count.
const offered = (listing, seatsLeft, countChange) =>
  listing.row ? longestRun(seatsLeft).length : listing.quantityAvailable + countChange;

/** Moves a new order's seats, and the perks, out of its listing, which the caller has locked. */
export function takeSeats(tx, listing, order) {
  const seatsLeft = listing.seatsLeft.filter((seat) => !order.seats.includes(seat));
  const quantityAvailable = offered(listing, seatsLeft, -order.quantity);
  tx.write(
    `WITH taken AS (
       UPDATE listings SET seats_left = $2, quantity_available = $3, status = $4, perks = '[]' WHERE id = $1)
     UPDATE seat_claims SET order_id = $5 WHERE listing_id = $1 AND seat = ANY($6)`,
    [
      listing.id,
      seatsLeft,
      quantityAvailable,
      quantityAvailable > 0 ? 'active' : 'sold',
      order.id,
      order.seats,
    ],
  );
  announce(tx, order);
}

/** The order failed before the transfer, so its seats and perks go back on the listing. */
export async function returnSeats(tx, order) {
  const id = order.listingId;
  const listing = await tx.of(Listing).findOne({ where: { id }, lock: { mode: 'for_no_key_update' } });
  if (['expired', 'removed'].includes(listing.status)) return dropSeats(tx, order);

  const seatsLeft = [...listing.seatsLeft, ...order.seats];
  await tx.of(Listing).update(id, {
    seatsLeft,
    quantityAvailable: offered(listing, seatsLeft, order.quantity),
    perks: [...listing.perks, ...order.perks],
    status: order.sellerFault || listing.status === 'paused' ? 'paused' : 'active',
  });
  tx.write('UPDATE seat_claims SET order_id = NULL WHERE listing_id = $1 AND order_id = $2', [id, order.id]);
  queuePriceDrop(tx, id);
  announce(tx, order);
}

/** The order's seats don't go back on sale, and whoever holds them may list them anew. */
export async function dropSeats(tx, order) {
  const id = order.listingId;
  if (order.sellerFault) await tx.of(Listing).update({ id, status: 'active' }, { status: 'paused' });
  tx.write('DELETE FROM seat_claims WHERE listing_id = $1 AND order_id = $2', [id, order.id]);
  announce(tx, order);
}

/** The seats are now the buyer's to list, and never again the seller's. */
export function closeSeats(tx, { id, listingId }) {
  tx.write('UPDATE seat_claims SET sold = true WHERE listing_id = $1 AND order_id = $2', [listingId, id]);
}
