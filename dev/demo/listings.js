import { VENUES } from '@beehive-seats/core/venues';

const SHAPES = [
  { count: 2, splitRule: 'all' },
  { count: 4, splitRule: 'pairs', perks: [{ type: 'parking' }] },
  { count: 3, splitRule: 'any' },
  { count: 2, splitRule: 'any', perks: [{ type: 'parking' }, { type: 'club_cash', amountCents: 2000 }] },
  { count: 6, splitRule: 'pairs' },
  { count: 1, splitRule: 'any' },
  { count: 4, splitRule: 'any', perks: [{ type: 'other', note: 'Aisle seats' }] },
];

const sectionsOf = (game) => VENUES.find(({ id }) => id === game.venueId).sections;

/** Spreads `count` varied listings around the venue. The listing at index i is the seller's at i, and so on round. */
export function fillGame(sellers, game, count = 0) {
  const sections = sectionsOf(game);
  const variation = new Date(game.startsAt).getUTCDate();

  const list = (_, index) => {
    const place = (Math.floor((index * sections.length) / count) + variation) % sections.length;
    const { id: sectionId, rows, generalAdmission } = sections[place];
    const { count: quantity, ...terms } = SHAPES[(index + variation) % SHAPES.length];
    const seats = Array.from({ length: quantity }, (_, seat) => String(11 + seat));
    const dollars = 22 + Math.round(90 * (1 - place / sections.length) ** 2) + ((index * 7 + variation) % 15);
    return sellers[index % sellers.length].ok.post('/api/listings', {
      gameId: game.id,
      sectionId,
      ...(generalAdmission ? { quantity } : { row: rows[(index * 5 + variation) % rows.length], seats }),
      pricePerTicketCents: dollars * 100,
      ...terms,
    });
  };
  return Promise.all(Array.from({ length: count }, list));
}

/** The same two seats for every game, as a season-ticket holder has. */
export function listSeasonSeats(seller, game) {
  const { id: sectionId, rows } = sectionsOf(game).find(({ generalAdmission }) => !generalAdmission);
  return seller.ok.post('/api/listings', {
    gameId: game.id,
    sectionId,
    row: rows.at(-1),
    seats: ['1', '2'],
    pricePerTicketCents: 5000,
    perks: [{ type: 'parking' }],
  });
}
