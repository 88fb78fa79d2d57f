import { compareRows } from '@beehive-seats/core/rowOrder';
import { canSell } from '@beehive-seats/core/seats';

/** The listings that can sell this many together; all of them if no quantity is chosen. */
export const thatSell = (listings, quantity) =>
  quantity ? listings.filter((listing) => canSell(listing, quantity)) : listings;

const precedes = (one, other) => compareRows(one, other) < 0;

/**
 * The first `count` listings past `after`, as `{confirmedToday, eachCents, id, listing}`. They are picked in one
 * pass, so a change never costs a sort of the whole game.
 */
export function firstInOrder(count, listings, view, { quantity, after }) {
  const first = [];
  for (const listing of listings) {
    const { eachCents } = view.price(listing, quantity);
    const ranked = { confirmedToday: view.isConfirmed(listing), eachCents, id: listing.id, listing };
    if (after && !precedes(after, ranked)) continue;
    if (first.length === count) {
      if (!precedes(ranked, first[count - 1])) continue;
      first.pop();
    }
    first.splice(first.findLastIndex((other) => precedes(other, ranked)) + 1, 0, ranked);
  }
  return first;
}
