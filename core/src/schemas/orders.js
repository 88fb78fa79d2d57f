import * as z from 'zod';
import { email, id, line, paragraph, quantity } from './fields.js';

const KEY = 'Send an Idempotency-Key of up to 200 visible ASCII characters.';
export const checkoutKey = z.string(KEY).regex(/^[!-~]{1,200}$/, KEY);

export const newOrder = z.object({
  listingId: id,
  quantity,
  expectedTotalCents: z.int32('Send the total that the buyer saw, in cents.').nonnegative(),
  expectedPerkCount: z.int32().nonnegative().optional(),
  cardToken: line(500, 'Add a card to pay with.'),
  buyerTicketEmail: email,
});

export const reportAnswer = z.object({
  note: paragraph(1000, 'Say when and where you sent the tickets.'),
  photoId: id.optional(),
});
