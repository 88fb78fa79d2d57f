import { DAY, after, denverDate, denverInstant } from '@beehive-seats/core/time';
import { askToVerify, verify } from './verifications.js';

/** Gives the demo buyer and seller a history, and an order in each state worth seeing. */
export async function placeDemoOrders({ cast, buyer, seller, staff, crowd, opponent }) {
  const { now } = await cast.guest.ok.get('/dev/state');
  const eveningIn = (days) => denverInstant(denverDate(after(now, days * DAY)), '19:00');
  const addGame = (days) =>
    staff.ok.post('/api/staff/games', { teamId: 'utah-jazz', opponent, startsAt: eveningIn(days) });

  async function sell(from, to, game, listing, ...actions) {
    const order = await cast.buy(to, await cast.list(from, game, listing));
    for (const action of actions) {
      await cast.act(['receive', 'report'].includes(action) ? to : from, order, action);
    }
  }

  const pastGame = await addGame(2);
  await sell(seller, buyer, pastGame, { pricePerTicketCents: 14500 }, 'mark-sent', 'receive');
  await sell(seller, crowd[0], pastGame, { pricePerTicketCents: 7000 }, 'mark-sent', 'receive');
  for (const index of [0, 0, 0, 0, 1, 1, 2]) await sell(crowd[index], crowd[3], pastGame, {}, 'receive');
  await staff.ok.patch(`/api/staff/games/${pastGame.id}`, { startsAt: eveningIn(-3) });

  const { items: scheduled } = await cast.guest.ok.get('/api/teams/utah-jazz/games');
  const games = scheduled.filter(({ startsAt }) => new Date(startsAt) > eveningIn(1));
  while (games.length < 5) games.push(await addGame(3 * games.length + 3));

  const seasonSeats = { row: '12' };
  await sell(seller, buyer, games[0], seasonSeats, 'mark-sent');
  await sell(seller, buyer, games[1], { ...seasonSeats, pricePerTicketCents: 6000 });
  await sell(seller, crowd[1], games[1], { row: '14', seats: ['1', '2', '3'] }, 'mark-sent', 'report');
  const watched = await cast.list(seller, games[3], {
    ...seasonSeats,
    pricePerTicketCents: 6000,
    perks: [{ type: 'parking' }],
  });
  await cast.list(seller, games[4], { ...seasonSeats, pricePerTicketCents: 8500 });
  await verify(staff, seller, watched);
  await askToVerify(seller, { ...watched, row: '14' });

  await buyer.ok.post('/api/watches', { listingId: watched.id });
  await buyer.ok.post('/api/watches', { gameId: games[2].id });
  await seller.ok.patch(`/api/listings/${watched.id}`, { pricePerTicketCents: 5500 });
}
