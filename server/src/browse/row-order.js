import { canSell } from '@beehive-seats/core/seats';

/** The listings that can sell this many together; all of them if no quantity is chosen. */
export const thatSell = (listings, quantity) =>
  quantity ? listings.filter((listing) => canSell(listing, quantity)) : listings;

function precedes(one, other) {
  if (one.confirmed !== other.confirmed) return one.confirmed;
  if (one.eachCents !== other.eachCents) return one.eachCents < other.eachCents;
  return one.listing.id < other.listing.id;
}

/**
 * The first `count` listings past `after`, as `{confirmed, eachCents, listing}`: "Confirmed today" first, then by
 * all-in price each. They are picked in one pass, so a change never costs a sort of the whole game.
 */
export function firstInOrder(count, listings, view, { quantity, after }) {
  const first = [];
  for (const listing of listings) {
    const { eachCents } = view.price(listing, quantity);
    const ranked = { confirmed: view.isConfirmed(listing), eachCents, listing };
    if (after && !precedes(after, ranked)) continue;
    if (first.length === count) {
      if (!precedes(ranked, first[count - 1])) continue;
      first.pop();
    }
    first.splice(first.findLastIndex((other) => precedes(other, ranked)) + 1, 0, ranked);
  }
  return first;
}
