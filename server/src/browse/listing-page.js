import { id } from '@beehive-seats/core/schemas/fields';
import * as z from 'zod';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging.js';

const SORT_KEY = z.tuple([z.boolean(), z.int(), id]);

const sortKey = ({ confirmed, eachCents, listing }) => [confirmed, eachCents, listing.id];

function precedes(one, other) {
  if (one.confirmed !== other.confirmed) return one.confirmed;
  if (one.eachCents !== other.eachCents) return one.eachCents < other.eachCents;
  return one.listing.id < other.listing.id;
}

/**
 * The page after the cursor, with "Confirmed today" first and then by all-in price each. It is picked in one
 * pass, which costs a fraction of sorting a whole game after every change.
 */
export function listingPage(listings, view, { quantity, cursor }) {
  const [confirmed, eachCents, lastId] = readCursor(cursor, SORT_KEY);
  const lastSeen = lastId && { confirmed, eachCents, listing: { id: lastId } };
  const page = [];

  for (const listing of listings) {
    const row = {
      confirmed: view.isConfirmed(listing),
      eachCents: view.price(listing, quantity).eachCents,
      listing,
    };
    if (lastSeen && !precedes(lastSeen, row)) continue;
    if (page.length > PAGE_SIZE) {
      if (!precedes(row, page[PAGE_SIZE])) continue;
      page.pop();
    }
    page.splice(page.findLastIndex((other) => precedes(other, row)) + 1, 0, row);
  }
  return { ...toPage(page, sortKey, ({ listing }) => view.row(listing, quantity)), total: listings.length };
}
