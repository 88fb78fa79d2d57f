import { priceCents, quantity, row, sectionLabel, typedDollars } from '@beehive-seats/core/schemas/fields';
import { clubCashCents, perkNote, seat } from '@beehive-seats/core/schemas/listings';
import { normalizeLabel } from '@beehive-seats/core/seats';
import * as z from 'zod';

export const typedPrice = typedDollars(priceCents);

/** The cents in a price field, or undefined while it holds no valid price. */
export const centsIn = (text) => typedPrice.safeParse(text).data;

export const sectionNamed = (venue, text) =>
  venue.sections.find(({ label }) => label === normalizeLabel(text));

/** The chart knows which of its sections are general admission; for any other, the seller says. */
export const isGeneralAdmission = (venue, values) =>
  sectionNamed(venue, values.sectionLabel)?.generalAdmission ?? values.unreserved;

export const seatNumbers = ({ firstSeat, quantity }) =>
  firstSeat ? Array.from({ length: quantity }, (_, index) => String(Number(firstSeat) + index)) : [];

export const seatsForm = (venue) =>
  z.preprocess(
    (values) => ({ ...values, unreserved: isGeneralAdmission(venue, values) }),
    z.discriminatedUnion('unreserved', [
      z.object({ unreserved: z.literal(true), sectionLabel, quantity }),
      z.object({ unreserved: z.literal(false), sectionLabel, quantity, row, firstSeat: seat }),
    ]),
  );

// What was typed for a perk that is now unticked is neither checked nor sent.
export const priceForm = z.preprocess(
  (values) => ({
    ...values,
    clubCash: values.hasClubCash ? values.clubCash : undefined,
    perkNote: values.hasOther ? values.perkNote : undefined,
  }),
  z.looseObject({
    price: typedPrice,
    clubCash: typedDollars(clubCashCents).optional(),
    perkNote: perkNote.optional(),
  }),
);

export const perksIn = ({ hasParking, clubCash, perkNote }) =>
  [
    hasParking && { type: 'parking' },
    clubCash && { type: 'club_cash', amountCents: clubCash },
    perkNote && { type: 'other', note: perkNote },
  ].filter(Boolean);
