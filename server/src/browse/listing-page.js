import { id } from '@beehive-seats/core/schemas/fields';
import * as z from 'zod';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging.js';
import { firstInOrder, thatSell } from './row-order.js';

const SORT_KEY = z.tuple([z.boolean(), z.int(), id]);

const sortKey = (row) => [row.confirmedToday, row.eachCents, row.id];

export function listingPage(listings, view, { quantity, cursor }) {
  const [confirmedToday, eachCents, lastId] = readCursor(cursor, SORT_KEY);
  const after = lastId && { confirmedToday, eachCents, id: lastId };
  const matching = thatSell(listings, quantity);
  const ranked = firstInOrder(PAGE_SIZE + 1, matching, view, { quantity, after });
  return { total: matching.length, ...toPage(ranked, sortKey, ({ listing }) => view.row(listing, quantity)) };
}
