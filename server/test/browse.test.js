import { expect, vi } from 'vitest';
import { uploadPhoto } from './support/photos.js';
import { allPages, cutOffChanges, idsOf, refusalOf, reprice, rowsOf, test } from './support/shared-server.js';

const section = (label) => `delta-center-basketball:${label}`;
const seats = (count) => Array.from({ length: count }, (_, index) => index + 1);
const scheduled = async (user, game) =>
  (await user.ok.get(`/api/teams/${game.teamId}/games`)).items.find(({ id }) => id === game.id);

const TOTAL_SHOWN = {
  rows: async (user, game) => (await rowsOf(user, game))[0].totalCents,
  map: async (user, game) => (await user.ok.get(`/api/games/${game.id}/sections`)).items[0].lowest.totalCents,
  schedule: async (user, game) => (await scheduled(user, game)).lowest.totalCents,
};
const totalsShown = (user, game) => Promise.all(Object.values(TOTAL_SHOWN).map((read) => read(user, game)));

test('rows, the map and the schedule go by the all-in price each', async ({ server, seller, game }) => {
  const { guest } = server;
  const list = (sectionLabel, count, pricePerTicketCents, splitRule) =>
    server.list(seller, game, { sectionLabel, seats: seats(count), pricePerTicketCents, splitRule });
  const countOnHome = async () => (await guest.ok.get('/api/teams')).items[0].listingCount;
  const before = await countOnHome();
  const single = await list('7', 1, 4600, 'any');
  const pairs = await list('7', 4, 5000, 'pairs');
  const together = await list('112', 3, 5100, 'all');
  const offChart = await list('Suite', 2, 9000, 'any');

  const found = async (query) => (await rowsOf(guest, game, query)).map((row) => [row.id, row.eachCents]);
  expect(await found()).toEqual([
    [pairs.id, 5200],
    [together.id, 5367],
    [single.id, 5400],
    [offChart.id, 9400],
  ]);
  expect(await found('quantity=2')).toEqual([
    [pairs.id, 5400],
    [offChart.id, 9400],
  ]);
  expect(await found(`quantity=1&sectionId=${section(7)}`)).toEqual([[single.id, 5400]]);
  expect(await found('sectionId=delta-center-hockey:7')).toEqual([]);

  const lowest = { quantity: 4, eachCents: 5200, totalCents: 20800 };
  const map = async (query) => (await guest.ok.get(`/api/games/${game.id}/sections?${query}`)).items;
  expect(await map('')).toMatchObject([
    { sectionId: section(7), listingCount: 2, lowest },
    { sectionId: section(112) },
  ]);
  expect(await map('quantity=2')).toMatchObject([{ listingCount: 1, lowest: { totalCents: 10800 } }]);
  expect(await scheduled(guest, game)).toMatchObject({ listingCount: 4, lowest });
  expect(await countOnHome()).toBe(before + 4);
});

test('a section’s page follows its changes, and starts with the row that the map carries', async ({
  server,
  seller,
  game,
  listing,
}) => {
  async function expectSection(ids) {
    const rows = await rowsOf(seller, game, `quantity=1&sectionId=${section(7)}`);
    const { items } = await seller.ok.get(`/api/games/${game.id}/sections?quantity=1`);
    expect([idsOf(rows), items.map(({ first }) => first)]).toEqual([ids, rows.slice(0, 1)]);
  }
  await expectSection([listing.id]);
  const other = await server.list(seller, game, { pricePerTicketCents: 6000 });
  await expectSection([listing.id, other.id]);
  await reprice(seller, other, 4000);
  await expectSection([other.id, listing.id]);
  for (const { id } of [listing, other]) await seller.ok.delete(`/api/listings/${id}`);
  await expectSection([]);
});

test('pages skip and repeat no row while earlier rows sell', async ({ server, seller, buyer, game }) => {
  const listings = await Promise.all(
    seats(110).map((n) =>
      server.list(seller, game, { seats: seats((n % 4) + 1), pricePerTicketCents: 2000 + (n % 7) * 100 }),
    ),
  );
  listings.sort((one, other) => one.eachCents - other.eachCents || (one.id < other.id ? -1 : 1));
  const path = `/api/games/${game.id}/listings?`;
  expect(idsOf(await allPages(buyer, path))).toEqual(idsOf(listings));

  const first = await buyer.ok.get(path);
  await server.buy(buyer, first.items.at(-1));
  const second = await buyer.ok.get(`${path}cursor=${first.nextCursor}`);
  expect([first.total, second.total, idsOf(second.items)]).toEqual([
    110,
    109,
    idsOf(listings.slice(50, 100)),
  ]);
  for (const query of ['cursor=nonsense', 'quantity=9']) {
    expect(refusalOf(await buyer.get(path + query))).toBe('400 invalid_input');
  }
});

test('rows follow their seller’s name, sales and season seats', async ({
  server,
  staff,
  seller,
  buyer,
  game,
  listing,
}) => {
  await server.list(seller, game, { pricePerTicketCents: 9000 });
  const hockey = await server.list(seller, await server.newGame({ teamId: 'utah-mammoth' }), {
    row: listing.row,
  });
  const { id: photoId } = await uploadPhoto(seller);
  const claim = { teamId: 'utah-jazz', sectionLabel: '7', row: listing.row, photoId };
  const verification = await seller.ok.post('/api/me/verifications', claim);
  const badges = async () => (await rowsOf(buyer, game)).map(({ seasonVerified }) => seasonVerified);
  expect(await badges()).toEqual([false, false]);
  await staff.ok.post(`/api/staff/verifications/${verification.id}/approve`);
  expect(await badges()).toEqual([true, false]);
  expect((await buyer.ok.get(`/api/listings/${hockey.id}`)).seasonVerified).toBe(false);

  await seller.ok.patch('/api/me', { displayName: 'Renamed de la Test' });
  await server.act(buyer, await server.buy(buyer, hockey), 'receive');
  expect((await rowsOf(buyer, game))[0].seller).toMatchObject({
    displayName: 'Renamed T.',
    fulfilledSalesCount: 1,
  });
});

test('comparables are three or more other sellers’ prices in the same zone', async ({
  server,
  seller,
  game,
}) => {
  const list = (sectionLabel, pricePerTicketCents) =>
    server.list(seller, game, { sectionLabel, pricePerTicketCents });
  const compare = async (query, viewer = server.guest) =>
    (await viewer.ok.get(`/api/games/${game.id}/comparables?${query}`)).comparables;
  await Promise.all([list('112', 900), list('113', 3000), list('7', 20000), list('Suite', 50000)]);
  expect(await compare(`sectionId=${section(112)}`)).toBeNull();

  await Promise.all([list('112', 2000), list('113', 10000)]);
  expect(await compare(`sectionId=${section(112)}`)).toMatchObject({
    count: 4,
    lowCents: 900,
    medianCents: 2500,
    highCents: 10000,
  });
  expect(await compare(`sectionId=${section(112)}`, seller)).toBeNull();
  expect([await compare(`sectionId=${section(7)}`), await compare('')]).toEqual([null, null]);
});

/** Runs `interfere` between the database's answer to the next read of active listings and its use. */
function duringNextRefresh({ database }, interfere) {
  const rows = database.rows.bind(database);
  const spy = vi.spyOn(database, 'rows').mockImplementation(async (sql, parameters) => {
    if (!sql.includes(`status = 'active'`)) return rows(sql, parameters);
    spy.mockRestore();
    const result = await rows(sql, parameters);
    await interfere();
    return result;
  });
}

test.for(['rows', 'schedule'])(
  '%s: a read after a write does not settle for a refresh that began before it',
  async (place, { server, seller, game, listing }) => {
    let laterRead;
    duringNextRefresh(server, async () => {
      await reprice(seller, listing, 4000);
      laterRead = TOTAL_SHOWN[place](server.guest, game);
      await server.guest.ok.get('/api/ready');
    });
    await TOTAL_SHOWN[place](server.guest, game);
    expect(await laterRead).toBe(8800);
  },
);

test('a refresh that fails loses no change', async ({ server, seller, game, listing }) => {
  await rowsOf(server.guest, game);
  await reprice(seller, listing, 4000);
  duringNextRefresh(server, () => Promise.reject(new Error('Connection terminated')));
  expect(refusalOf(await server.guest.get(`/api/games/${game.id}/listings`))).toBe('503 unavailable');
  expect(await TOTAL_SHOWN.rows(server.guest, game)).toBe(8800);
});

test('another server shows each change, even one made while it was cut off', async ({
  server,
  twin,
  staff,
  seller,
  game,
  listing,
}) => {
  const expectEverywhere = (cents) =>
    expect.poll(() => totalsShown(twin.guest, game)).toEqual([cents, cents, cents]);
  await expectEverywhere(10800);
  await reprice(seller, listing, 4000);
  await expectEverywhere(8800);
  await staff.ok.put('/api/staff/config', { serviceFeeCents: 500 });
  await expectEverywhere(8500);

  await cutOffChanges(server);
  await reprice(seller, listing, 3000);
  await staff.ok.put('/api/staff/config', { serviceFeeCents: 800 });
  await expectEverywhere(6800);
});

test('a filter left blank is no filter', async ({ server, game, listing }) => {
  expect(idsOf(await rowsOf(server.guest, game, 'sectionId=&quantity=&cursor='))).toEqual([listing.id]);
});
