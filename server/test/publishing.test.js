import { expect } from 'vitest';
import { idsOf, refusalOf, rowsOf, test } from './support/shared-server.js';

const SEATS = { sectionLabel: '7', row: '12', seats: ['5', '6'] };

const publish = (user, game, tickets = SEATS) =>
  user.post('/api/listings', { gameId: game.id, pricePerTicketCents: 5000, ...tickets });

test('a listing is on its game at once, priced all in', async ({ server, seller, game }) => {
  expect(await rowsOf(server.guest, game)).toEqual([]);
  const tickets = { sectionId: 'delta-center-basketball:7', row: '12', perks: [{ type: 'parking' }] };
  const { status, body } = await publish(seller, game, { ...tickets, seats: [6, '05'] });
  expect([status, body.status, body.actions]).toEqual([201, 'active', ['edit-price', 'pause', 'delete']]);
  expect(await rowsOf(server.guest, game)).toEqual([
    {
      ...tickets,
      ...SEATS,
      id: body.id,
      sellerId: seller.id,
      gameId: game.id,
      quantityAvailable: 2,
      pricePerTicketCents: 5000,
      splitRule: 'any',
      seasonVerified: false,
      confirmedToday: false,
      confirmedTodayAt: null,
      quantity: 2,
      eachCents: 5400,
      totalCents: 10800,
      seller: { id: seller.id, displayName: 'Test S.', fulfilledSalesCount: 0, lastActiveAt: body.createdAt },
    },
  ]);
});

test('selling takes a session, a phone, a bank and a game on sale', async ({
  server,
  staff,
  seller,
  buyer,
  game,
}) => {
  expect(refusalOf(await publish(server.guest, game))).toBe('401 sign_in_required');
  expect(refusalOf(await publish(staff, game))).toBe('403 phone_required');
  expect(refusalOf(await publish(buyer, game))).toBe('403 bank_required');
  await staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'postponed' });
  expect(refusalOf(await publish(seller, game))).toBe('422 sales_closed');
});

test.for([
  [
    'suspended',
    (staff, seller) => staff.ok.post(`/api/staff/users/${seller.id}/suspend`, { reason: 'Fraud' }),
  ],
  ['deleted', (_, seller) => seller.ok.delete('/api/me')],
])(
  'an account %s while it publishes is left with no listing',
  async ([, close], { server, staff, seller, game }) => {
    const publishing = Array.from({ length: 12 }, (_, row) =>
      publish(seller, game, { ...SEATS, row: `R${row}` }),
    );
    await Promise.race(publishing);
    await Promise.all([close(staff, seller), ...publishing]);
    expect(await rowsOf(server.guest, game)).toEqual([]);
  },
);

test('a typed section is the chart’s if the chart has it, and sells either way', async ({
  server,
  seller,
  buyer,
  game,
}) => {
  const known = await server.list(seller, game, { sectionLabel: ' sec. 07' });
  const unknown = await server.list(seller, game, { sectionLabel: 'Terrace b' });
  expect([known.sectionId, unknown.sectionId]).toEqual(['delta-center-basketball:7', null]);
  expect((await server.buy(buyer, unknown)).sectionLabel).toBe('TERRACE B');

  const { body } = await publish(seller, game, { ...SEATS, sectionId: 'delta-center-hockey:7' });
  expect(body.fields).toEqual({ sectionId: 'That section isn’t on the Delta Center chart.' });
});

test('general admission is for the chart’s standing areas and sections off the chart', async ({
  server,
  seller,
}) => {
  const game = await server.newGame({ teamId: 'real-salt-lake' });
  for (const sectionLabel of ['10', '10', 'Lawn']) {
    const { body } = await publish(seller, game, { sectionLabel, quantity: 3 });
    expect(body).toMatchObject({ row: null, seats: [], quantityAvailable: 3 });
  }
  const { body } = await publish(seller, game, { sectionLabel: '20', quantity: 3 });
  expect(body.fields.seats).toMatch('has assigned seats');
});

test('a seat is in one listing, however many ask at once', async ({ server, seller, game }) => {
  const answers = await Promise.all([publish(seller, game), publish(seller, game), publish(seller, game)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409]);

  const overlap = { sectionLabel: 'Section 7', row: 'row 012', seats: ['6', '7'] };
  expect((await publish(seller, game, overlap)).body.message).toMatch(
    'You already listed Section 7, Row 12, Seat 6',
  );
  const other = await server.newSeller();
  expect((await publish(other, game, overlap)).body.message).toMatch(
    'Seat 6 is already listed by someone else',
  );
  expect((await publish(other, game, { ...SEATS, seats: ['7'] })).status).toBe(201);
});

test('a sold seat is its buyer’s to list, and never again its seller’s', async ({ server, seller, game }) => {
  const listing = await server.list(seller, game, SEATS);
  const reseller = await server.newSeller();
  await server.act(reseller, await server.buy(reseller, listing), 'receive');
  await seller.ok.delete(`/api/listings/${listing.id}`);
  expect((await publish(seller, game)).body.message).toMatch('You already sold Section 7, Row 12, Seat 5');
  expect((await publish(reseller, game)).status).toBe(201);
});

test('copies put the seats, as first listed, on the rest of the season', async ({
  server,
  seller,
  buyer,
}) => {
  const [first, taken, ...free] = (await seller.ok.get('/api/teams/utah-mammoth/games')).items;
  const tickets = { ...SEATS, perks: [{ type: 'parking' }] };
  const listing = await server.list(seller, first, tickets);
  await server.buy(buyer, listing, { quantity: 1 });
  await server.list(seller, taken, { ...SEATS, seats: ['5'] });

  const path = `/api/listings/${listing.id}/copies`;
  const offers = (games) => games.map(({ id }, index) => ({ gameId: id, pricePerTicketCents: 3000 + index }));
  const copy = (games) => seller.post(path, { games: offers(games) });
  expect(refusalOf(await copy([...free, taken]))).toBe('409 seats_taken');
  expect(refusalOf(await copy([...free, await server.newGame()]))).toBe('400 invalid_input');
  expect(idsOf((await seller.ok.get(path)).items)).toEqual(idsOf(free));

  expect(free).toHaveLength(20);
  expect((await copy(free)).body.items).toMatchObject(
    offers(free).map((offer) => ({ ...offer, ...tickets })),
  );
  expect((await seller.ok.get(path)).items).toEqual([]);
});

test('general admission is offered for copying once to each game', async ({ server, seller }) => {
  const [first, second, ...rest] = (await seller.ok.get('/api/teams/real-salt-lake/games')).items;
  const { body } = await publish(seller, first, { sectionLabel: '9', quantity: 4 });
  const path = `/api/listings/${body.id}/copies`;
  await seller.ok.post(path, { games: [{ gameId: second.id, pricePerTicketCents: 2000 }] });
  expect(await rowsOf(server.guest, second)).toMatchObject([{ row: null, quantityAvailable: 4 }]);
  expect(idsOf((await seller.ok.get(path)).items)).toEqual(idsOf(rest));
});
