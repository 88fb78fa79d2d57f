import { DAY, HOUR } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import { atOnce } from './support/at-once.js';
import { allPages, edit, idsOf, refusalOf, reprice, rowsOf, test } from './support/shared-server.js';

const pathOf = (listing) => `/api/listings/${listing.id}`;
const confirm = (seller, listing) => seller.post(`${pathOf(listing)}/confirm-today`);

test('“Confirmed today” is for game day, sorts first and ends at Denver’s midnight', async ({
  server,
  staff,
  seller,
  listing,
}) => {
  expect(refusalOf(await confirm(seller, listing))).toBe('409 action_unavailable');

  const game = await server.newGame({ startsIn: 9 * HOUR });
  const cheap = await server.list(seller, game);
  const dear = await server.list(seller, game, { pricePerTicketCents: 9000 });
  expect(dear.actions).toContain('confirm-today');
  expect((await confirm(seller, dear)).body.actions).toEqual(['edit-price', 'pause', 'delete']);

  await staff.ok.patch(`/api/staff/games/${game.id}`, { startsAt: '2027-01-09T19:00:00-07:00' });
  await server.moveClockTo('2027-01-08T23:59:59-07:00');
  expect(await rowsOf(server.guest, game)).toMatchObject([
    { id: dear.id, confirmedToday: true },
    { id: cheap.id },
  ]);
  await server.moveClockTo('2027-01-09T00:00:00-07:00');
  expect(await rowsOf(server.guest, game)).toMatchObject([
    { id: cheap.id },
    { id: dear.id, confirmedToday: false },
  ]);
});

test('each new price joins the history', async ({ server, seller, listing }) => {
  await server.advance(HOUR);
  await reprice(seller, listing, 4500);
  expect((await reprice(seller, listing, 4500)).priceHistory).toEqual([
    { cents: 5000, at: listing.createdAt },
    { cents: 4500, at: server.clock.now().toISOString() },
  ]);
  for (const changes of [{}, { pricePerTicketCents: 99 }, { status: 'sold' }]) {
    expect(refusalOf(await seller.patch(pathOf(listing), changes))).toBe('400 invalid_input');
  }
});

test('a paused listing leaves the game but can still be read', async ({
  server: { guest },
  seller,
  game,
  listing,
}) => {
  expect((await edit(seller, listing, { status: 'paused' })).actions).toEqual([
    'edit-price',
    'resume',
    'delete',
  ]);
  expect(await rowsOf(guest, game)).toEqual([]);
  expect(await guest.ok.get(pathOf(listing))).toMatchObject({ status: 'paused', actions: [] });
  await edit(seller, listing, { status: 'active' });
  expect(idsOf(await rowsOf(guest, game))).toEqual([listing.id]);
});

test('nobody else can change it', async ({ buyer, listing }) => {
  const answers = [
    await buyer.patch(pathOf(listing), { status: 'paused' }),
    await buyer.delete(pathOf(listing)),
    await buyer.get(`${pathOf(listing)}/copies`),
    await confirm(buyer, listing),
  ];
  expect(answers.map(refusalOf)).toEqual(Array(4).fill('404 not_found'));
});

test('a sold listing says what it was, and can’t be edited back on sale', async ({
  server,
  seller,
  buyer,
  listing,
}) => {
  await server.buy(buyer, listing);
  expect(await seller.ok.get(pathOf(listing))).toMatchObject({
    status: 'sold',
    quantityAvailable: 0,
    asListed: { seats: ['5', '6'], quantity: 2 },
    totalCents: 10800,
    actions: [],
  });
  for (const changes of [{ status: 'active' }, { status: 'paused' }, { pricePerTicketCents: 100 }]) {
    expect(refusalOf(await seller.patch(pathOf(listing), changes))).toBe('409 action_unavailable');
  }
});

test('deleting waits for an open order, then frees the unsold seats', async ({
  server,
  seller,
  buyer,
  game,
  listing,
}) => {
  const order = await server.buy(buyer, listing, { quantity: 1 });
  expect(refusalOf(await seller.delete(pathOf(listing)))).toBe('409 listing_in_use');
  await server.act(buyer, order, 'receive');
  expect((await seller.delete(pathOf(listing))).status).toBe(204);
  expect(refusalOf(await seller.get(pathOf(listing)))).toBe('404 not_found');

  const again = await server.list(seller, game, { row: listing.row, seats: ['6'] });
  expect(idsOf(await rowsOf(buyer, game))).toEqual([again.id]);
});

test('it expires at the start, however late the sweep', async ({ server, seller }) => {
  const game = await server.newGame({ startsIn: HOUR });
  const listing = await server.list(seller, game);
  const stored = () => server.database.row('SELECT status FROM listings WHERE id = $1', [listing.id]);
  expect(await rowsOf(server.guest, game)).toHaveLength(1);

  // The sweep passes over a locked listing.
  await server.database.transaction(async (tx) => {
    await tx.row('SELECT FROM listings WHERE id = $1 FOR UPDATE', [listing.id]);
    await server.moveClockTo(game.startsAt);
    expect(await stored()).toEqual({ status: 'active' });
    expect(await rowsOf(server.guest, game)).toEqual([]);
    expect(await seller.ok.get(pathOf(listing))).toMatchObject({ status: 'expired', actions: ['delete'] });
  });
  await server.settle();
  expect(await stored()).toEqual({ status: 'expired' });
});

test('it waits out a postponement and expires on a cancellation', async ({
  server,
  staff,
  game,
  listing,
}) => {
  const revise = (changes) => staff.ok.patch(`/api/staff/games/${game.id}`, changes).then(server.settle);
  await revise({ status: 'postponed' });
  expect(await rowsOf(staff, game)).toEqual([]);
  await server.advance(8 * DAY);
  await revise({ status: 'scheduled', startsAt: '2027-06-01T01:00:00Z' });
  expect(idsOf(await rowsOf(staff, game))).toEqual([listing.id]);

  await revise({ status: 'cancelled' });
  expect((await staff.ok.get(pathOf(listing))).status).toBe('expired');
  expect(await server.database.rows('SELECT FROM seat_claims WHERE game_id = $1', [game.id])).toEqual([]);
});

test('a seller’s list is soonest first, and their past latest first', async ({ server, seller }) => {
  const games = [await server.newGame({ startsIn: 2 * HOUR }), await server.newGame({ startsIn: HOUR })];
  const [later, sooner] = await Promise.all(games.map((game) => atOnce(26, () => server.list(seller, game))));
  const inOrder = [...idsOf(sooner).sort(), ...idsOf(later).sort()];
  const mine = async (past) => idsOf(await allPages(seller, `/api/me/listings?past=${past}`));
  expect([await mine(false), await mine(true)]).toEqual([inOrder, []]);
  await server.advance(2 * HOUR);
  expect([await mine(false), await mine(true)]).toEqual([[], inOrder.toReversed()]);
});
