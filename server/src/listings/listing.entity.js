import { GENERATED_ID, entity } from '../platform/entity.js';

export const Listing = entity('listings', {
  id: GENERATED_ID,
  sellerId: 'uuid',
  gameId: 'uuid',
  sectionLabel: 'text',
  row: 'text',
  seatsLeft: { type: 'text', array: true },
  quantityAvailable: 'int',
  pricePerTicketCents: 'int',
  splitRule: 'text',
  perks: 'jsonb',
  status: 'text',
  confirmedTodayAt: 'timestamptz',
  priceHistory: 'jsonb',
  asListed: 'jsonb',
  createdAt: 'timestamptz',
});
