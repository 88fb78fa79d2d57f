import { whySalesClosed } from '@beehive-seats/core/games';
import { feeTermsFor, priceOrder } from '@beehive-seats/core/pricing';
import { sellableQuantities } from '@beehive-seats/core/seats';

const OFF_SALE = {
  paused: 'This listing is paused.',
  expired: 'This listing has ended.',
};

/**
 * What a listing offers this viewer: `{ own, unavailable }` with the reason it can't be bought, or
 * `{ own, quantities, price }` for the quantity nearest the one they want.
 */
export function offerOf({ listing, viewer, wanted = Infinity, serviceFeeCents, now }) {
  const own = listing.seller.id === viewer?.id;
  const quantities = sellableQuantities(listing);
  const unavailable =
    whySalesClosed(listing.game, now) ??
    OFF_SALE[listing.status] ??
    (quantities.length === 0 && 'These seats have sold.');
  if (unavailable) return { own, unavailable };

  const price = priceOrder({
    pricePerTicketCents: listing.pricePerTicketCents,
    quantity: quantities.findLast((quantity) => quantity <= wanted) ?? quantities[0],
    // A seller sees their own listing as a buyer with no credit does.
    ...feeTermsFor(own ? null : viewer, serviceFeeCents),
  });
  return { own, quantities, price };
}
