import * as z from 'zod';
import { MAX_QUANTITY, SPLIT_RULES, canSell, longestRun } from '../seats.js';
import {
  id,
  line,
  pageQuery,
  priceCents,
  quantity,
  quantityParam,
  row,
  sectionId,
  sectionLabel,
} from './fields.js';

const MAX_COPIES = 60;

const SEAT = 'Enter a seat number from 1 to 999.';
export const seat = z
  .union([z.string(), z.int().transform(String)], SEAT)
  .pipe(
    z
      .string()
      .trim()
      .regex(/^0*[1-9]\d{0,2}$/, SEAT),
  )
  .transform((text) => String(Number(text)));

const seats = z
  .array(seat)
  .min(1, 'Enter your seat numbers.')
  .max(MAX_QUANTITY, `List up to ${MAX_QUANTITY} seats at a time.`)
  .refine((list) => longestRun(list).length === list.length, 'Seats must be side by side, each listed once.')
  .transform(longestRun);

const CLUB_CASH = 'Enter club cash from $1 to $10,000.';
export const clubCashCents = z.int(CLUB_CASH).min(100, CLUB_CASH).max(1_000_000, CLUB_CASH);
export const perkNote = line(80, 'Say what’s included.');

const perk = z.discriminatedUnion('type', [
  z.object({ type: z.literal('parking') }),
  z.object({ type: z.literal('club_cash'), amountCents: clubCashCents }),
  z.object({ type: z.literal('other'), note: perkNote }),
]);

const perks = z
  .array(perk)
  .refine((list) => new Set(list.map(({ type }) => type)).size === list.length, 'Add each perk once.');

function checkSeating(listing, context) {
  const refuse = (field, message) => context.addIssue({ code: 'custom', path: [field], message });
  const count = listing.seats?.length ?? listing.quantity;

  if (!listing.sectionId && !listing.sectionLabel) refuse('sectionId', 'Pick a section.');
  if (listing.seats && !listing.row) refuse('row', 'Enter your row.');
  if (!count || (listing.row && !listing.seats)) refuse('seats', 'Enter your seat numbers.');
  else if (listing.quantity && listing.quantity !== count) {
    refuse('quantity', 'The quantity doesn’t match the seat numbers.');
  } else if (!canSell({ splitRule: listing.splitRule, quantityAvailable: count }, count)) {
    refuse('splitRule', 'Selling in pairs needs an even number of tickets.');
  }
}

export const newListing = z
  .object({
    gameId: id,
    sectionId: sectionId.nullish(),
    sectionLabel: sectionLabel.nullish(),
    row: row.nullish(),
    seats: seats.nullish(),
    quantity: quantity.nullish(),
    pricePerTicketCents: priceCents,
    splitRule: z.enum(SPLIT_RULES, 'Choose how the tickets may be split.').default('any'),
    perks: perks.default([]),
  })
  .superRefine(checkSeating);

export const listingChanges = z
  .object({ pricePerTicketCents: priceCents.optional(), status: z.enum(['active', 'paused']).optional() })
  .refine((changes) => Object.keys(changes).length > 0, 'Send a new price or status.');

export const listingCopies = z.object({
  games: z
    .array(z.object({ gameId: id, pricePerTicketCents: priceCents }))
    .min(1, 'Pick at least one game.')
    .max(MAX_COPIES, `Pick up to ${MAX_COPIES} games at a time.`)
    .refine(
      (games) => new Set(games.map(({ gameId }) => gameId)).size === games.length,
      'Pick each game once.',
    ),
});

const optionalFilter = (schema) => z.preprocess((text) => text || undefined, schema.optional()).optional();

export const quantityQuery = z.object({ quantity: optionalFilter(quantityParam) });
export const sectionQuery = z.object({ sectionId: optionalFilter(sectionId) });
export const listingsQuery = z.object({ ...pageQuery.shape, ...quantityQuery.shape, ...sectionQuery.shape });

export const newWatch = z
  .object({ listingId: id.nullish(), gameId: id.nullish(), sectionId: sectionId.nullish() })
  .refine((watch) => watch.listingId || watch.gameId, 'Pick a listing or a game to watch.');
