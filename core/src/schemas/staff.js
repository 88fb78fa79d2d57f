import * as z from 'zod';
import { formatPrice } from '../money.js';
import { historyQuery, line, pageQuery, row, sectionLabel, slug } from './fields.js';

const MAX_FEE_CENTS = 10_000;

// Strict, because a misspelled field would otherwise look like a change that was made.
const changesOf = (shape) =>
  z
    .strictObject(shape, `You can change ${Object.keys(shape).join(', ')}.`)
    .partial()
    .refine((changes) => Object.keys(changes).length > 0, 'Say what to change.');

export const opponent = line(80, 'Enter the opponent.');

const START =
  'Give the start as an instant like 2027-01-16T02:00:00Z, or as a date if its time is unannounced.';
const startsAt = z
  .union([z.iso.datetime({ offset: true }), z.iso.date()], START)
  .refine((text) => /^20[2-9]\d/.test(text), 'Give a start from 2020 to 2099.');

export const newGame = z.object({ teamId: slug, opponent, startsAt });

export const gameChanges = changesOf({
  opponent,
  startsAt,
  status: z.enum(
    ['scheduled', 'postponed', 'cancelled', 'final'],
    'The status is scheduled, postponed, cancelled or final.',
  ),
});

const flag = historyQuery.shape.past;

export const gamesQuery = z.object({ teamId: slug.optional(), past: flag });
export const previewQuery = z.object({ preview: flag });

export const teamChanges = changesOf({
  name: line(60, 'Enter the team’s name.'),
  shortName: line(20, 'Enter the team’s short name.'),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/, 'Enter a color like #1A2B3C.'),
  ticketSystem: line(60, 'Enter the ticket system’s name.'),
  transferSteps: z
    .array(line(200, 'A step can’t be empty.'))
    .min(1, 'Give at least one step.')
    .max(10, 'Give 10 steps or fewer.'),
});

const sectionChanges = z.strictObject({
  label: sectionLabel,
  rows: z
    .array(row)
    .max(150, 'Give 150 rows or fewer.')
    .refine((rows) => new Set(rows).size === rows.length, 'Give each row once.')
    .optional(),
  zone: line(40, 'Enter the zone.').nullish(),
  generalAdmission: z.boolean().optional(),
});

export const venueChanges = changesOf({
  name: line(60, 'Enter the venue’s name.'),
  sections: z.array(sectionChanges),
});

const FEE = `Enter a fee from $0 to ${formatPrice(MAX_FEE_CENTS)}.`;
export const newConfig = z.object({ serviceFeeCents: z.int(FEE).min(0, FEE).max(MAX_FEE_CENTS, FEE) });

const reason = line(300, 'Give a reason.');
export const requiredReason = z.object({ reason });
export const optionalReason = requiredReason.partial();

/** An order's id, or its code however it was taken down: "7k4m 2q9x" is 7K4M-2Q9X. */
export const orderReference = line(40, 'Give the order’s id or code.').overwrite((text) =>
  text.toUpperCase().replace(/^(\w{4}) ?(\w{4})$/, '$1-$2'),
);

export const usersQuery = z.object({ search: line(254, 'Give a name, email, phone number or id.') });
export const logQuery = pageQuery.extend({ subjectId: line(60, 'Give an id.').optional() });
