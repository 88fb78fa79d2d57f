import * as z from 'zod';
import { formatPrice, parseDollars } from '../money.js';
import { MAX_PRICE_CENTS, MIN_PRICE_CENTS } from '../pricing.js';
import { MAX_QUANTITY, normalizeLabel } from '../seats.js';

// PostgreSQL can't store NUL or half a surrogate pair, and direction overrides disguise the text after them.
const UNPRINTABLE = /(?![\n\t])[\p{Cc}\p{Cs}\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/gu;

const cleanedText = (max, missing, tidy) =>
  z
    .string(missing)
    .overwrite((text) => tidy(text.replace(UNPRINTABLE, '')).trim())
    .min(1, missing)
    .max(max, `Use ${max} characters or fewer.`);

export const line = (max, missing) => cleanedText(max, missing, (text) => text.replace(/\s+/g, ' '));
export const paragraph = (max, missing) => cleanedText(max, missing, (text) => text);

export const id = z.guid('That id is not valid.').toLowerCase();
export const slug = z.string().regex(/^[a-z0-9-]{1,60}$/, 'That id is not valid.');
export const sectionId = line(100, 'Pick a section.');

const EMAIL = 'Enter an email address like name@example.com.';
export const email = line(254, EMAIL).toLowerCase().pipe(z.email(EMAIL));

const label = (max, missing) =>
  z
    .string(missing)
    .overwrite(normalizeLabel)
    .min(1, missing)
    .max(max, `Use ${max} characters or fewer.`)
    .regex(/^[A-Z0-9 &'./-]*$/, 'Use letters and numbers, as on your ticket.');

export const sectionLabel = label(20, 'Enter your section.');
export const row = label(6, 'Enter your row.');

const QUANTITY = `Choose 1 to ${MAX_QUANTITY} tickets.`;
export const quantity = z.int(QUANTITY).min(1, QUANTITY).max(MAX_QUANTITY, QUANTITY);
export const quantityParam = z.coerce.number(QUANTITY).pipe(quantity);

const PRICE = `Enter a price from ${formatPrice(MIN_PRICE_CENTS)} to ${formatPrice(MAX_PRICE_CENTS)}.`;
export const priceCents = z.int(PRICE).min(MIN_PRICE_CENTS, PRICE).max(MAX_PRICE_CENTS, PRICE);

/** A form field in dollars that is held to the rules of a field in cents. */
export const typedDollars = (cents) =>
  z.string().transform(parseDollars).pipe(z.number('Enter an amount like 50 or 49.99.')).pipe(cents);

export const pageQuery = z.object({ cursor: z.string().max(200).optional() });
export const historyQuery = pageQuery.extend({
  past: z.stringbool({ truthy: ['true', '1', ''], falsy: ['false', '0'] }).default(false),
});
