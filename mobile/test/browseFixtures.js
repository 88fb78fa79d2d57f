import { priceOrder } from '@beehive-seats/core/pricing';
import { sectionIdOf } from '@beehive-seats/core/venues';

export const GAME = {
  id: 'g1',
  teamId: 'utah-jazz',
  teamName: 'Utah Jazz',
  teamShortName: 'Jazz',
  sport: 'nba',
  opponent: 'Phoenix Suns',
  startsAt: '2027-01-16T02:00:00.000Z',
  timeTba: false,
  status: 'scheduled',
  venueId: 'delta-center-basketball',
  venueName: 'Delta Center',
  chartVersion: 0,
};

export function aRow({
  sectionLabel = '7',
  seats = ['5', '6'],
  pricePerTicketCents = 5000,
  ...changes
} = {}) {
  const { quantity, eachCents, totalCents } = priceOrder({
    pricePerTicketCents,
    quantity: changes.quantity ?? seats.length,
    serviceFeeCents: 800,
  });
  return {
    id: 'l1',
    gameId: GAME.id,
    sectionId: sectionIdOf(GAME.venueId, sectionLabel),
    sectionLabel,
    row: '12',
    seats,
    quantityAvailable: seats.length,
    pricePerTicketCents,
    splitRule: 'any',
    perks: [],
    seasonVerified: false,
    confirmedToday: false,
    quantity,
    eachCents,
    totalCents,
    seller: {
      id: 's1',
      displayName: 'Test S.',
      fulfilledSalesCount: 14,
      lastActiveAt: '2027-01-07T16:30:00.000Z',
    },
    ...changes,
  };
}

export const aListing = (changes) => ({ game: GAME, status: 'active', actions: [], ...aRow(changes) });

export const aWatch = (changes) => ({
  id: 'w1',
  listingId: null,
  gameId: GAME.id,
  sectionId: null,
  sectionLabel: null,
  row: null,
  game: GAME,
  lowest: null,
  ...changes,
});

/** Answers for the watch routes that remember what was added and removed. */
export function watchAnswers(watches = []) {
  const remove = (id) => () => {
    watches = watches.filter((watch) => watch.id !== id);
    return null;
  };
  return {
    'GET /watches': () => ({ items: watches, nextCursor: null }),
    'POST /watches': ({ body }) => {
      watches = [...watches, aWatch(body)];
      return watches.at(-1);
    },
    'DELETE /watches/w1': remove('w1'),
  };
}
