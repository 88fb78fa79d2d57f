import { id } from '@beehive-seats/core/schemas/fields';
import * as z from 'zod';
import { invalidInput } from './api-error.js';

export const PAGE_SIZE = 50;

const INSTANT_AND_ID = z.tuple([z.iso.datetime().startsWith('2'), id]);

export const wholeList = (items) => ({ items, nextCursor: null });

/** Makes a page from up to PAGE_SIZE + 1 rows. `sortKey(row)` is the array that `readCursor` gives back. */
export function toPage(rows, sortKey, present = (row) => row) {
  const last = rows.length > PAGE_SIZE && rows[PAGE_SIZE - 1];
  return {
    items: rows.slice(0, PAGE_SIZE).map((row) => present(row)),
    nextCursor: last ? Buffer.from(JSON.stringify(sortKey(last))).toString('base64url') : null,
  };
}

/** The sort key of the row before this page; empty for the first page. */
export function readCursor(cursor, schema = INSTANT_AND_ID) {
  if (!cursor) return [];
  try {
    return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
  } catch {
    throw invalidInput('cursor', 'That page is no longer available. Reload the list.');
  }
}
