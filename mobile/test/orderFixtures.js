import { priceOrder } from '@beehive-seats/core/pricing';
import { DAY, after } from '@beehive-seats/core/time';
import { GAME } from './browseFixtures';
import { NOW } from './cannedApi';

export const fromNow = (duration) => after(NOW, duration).toISOString();

export const aQuote = ({ pricePerTicketCents = 5000, feeWaived, ...changes } = {}) => ({
  ...priceOrder({ pricePerTicketCents, quantity: 2, serviceFeeCents: 800, feeWaived }),
  seats: ['5', '6'],
  perks: [],
  gameDay: false,
  confirmByAt: null,
  transferByAt: fromNow(DAY),
  ...changes,
});

const timelineOf = (...actions) => actions.map((action) => ({ action, at: fromNow(0) }));

/** Paid for and waiting for its transfer, as the buyer sees it. */
export const anOrder = (changes) => ({
  ...aQuote(),
  id: 'o1',
  code: '7K4M-2Q',
  role: 'buyer',
  status: 'awaiting_transfer',
  listingId: 'l1',
  game: GAME,
  sectionLabel: '7',
  row: '12',
  capturedAt: fromNow(0),
  reportByAt: '2027-01-16T06:00:00.000Z',
  sellerName: 'Test S.',
  buyerName: 'Test Buyer',
  buyerTicketEmail: 'buyer@example.com',
  transfer: { ticketSystem: 'SeatGeek', steps: ['Open this game.', 'Choose Transfer.'] },
  answer: null,
  payment: 'held',
  payout: null,
  timeline: timelineOf('place', 'capture'),
  actions: ['receive'],
  ...changes,
});
