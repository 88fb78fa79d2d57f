import { expect } from 'vitest';
import { moneyMoved, profileOf, test as anyBuyer } from './support/sale.js';

const test = anyBuyer.extend({
  // A fresh listing, for a buyer whose first seller let them down.
  next: async ({ server, seller, game, order }, use) => {
    await server.act(seller, order, 'decline');
    await use(await server.list(seller, game));
  },
});
const creditsOf = async (buyer) => (await profileOf(buyer)).feeCreditCount;

test('it is in every price that the buyer sees, and in nobody else’s', async ({
  server,
  buyer,
  game,
  next,
}) => {
  const totalsSeenBy = async ({ ok }) => [
    (await ok.get('/api/teams/utah-jazz/games')).items.find(({ id }) => id === game.id).lowest.totalCents,
    (await ok.get(`/api/games/${game.id}/sections`)).items[0].lowest.totalCents,
    (await ok.get(`/api/games/${game.id}/listings`)).items[0].totalCents,
    (await ok.get(`/api/listings/${next.id}`)).totalCents,
    (await ok.get(`/api/listings/${next.id}/quote`)).totalCents,
  ];
  expect(await totalsSeenBy(buyer)).toEqual(Array(5).fill(10000));
  expect(await totalsSeenBy(server.guest)).toEqual(Array(5).fill(10800));
});

test('it is spent on the next order, at no cost to that seller', async ({ server, buyer, next }) => {
  const order = await server.buy(buyer, next);
  expect([order.feeWaived, await creditsOf(buyer)]).toEqual([true, 0]);
  await server.act(buyer, order, 'receive');
  expect((await moneyMoved(server)).slice(-3)).toEqual(['authorize 10000', 'capture 10000', 'payout 10000']);
});

test('it comes back when that order fails, with another if the seller was at fault', async ({
  server,
  buyer,
  seller,
  next,
}) => {
  await server.buy(buyer, next, { card: '4000000000000341' });
  expect(await creditsOf(buyer)).toBe(1);
  await server.act(seller, await server.buy(buyer, next), 'decline');
  expect(await creditsOf(buyer)).toBe(2);
});

test('two checkouts at once waive one fee, and the other asks first', async ({
  server,
  buyer,
  seller,
  game,
  next,
}) => {
  const listings = [next, await server.list(seller, game)];
  const requests = await Promise.all(listings.map((listing) => server.orderRequest(buyer, listing)));
  const answers = await Promise.all(requests.map((request) => server.checkOut(buyer, request)));

  expect(answers.sort((one, other) => one.status - other.status)).toMatchObject([
    { status: 201, body: { totalCents: 10000 } },
    { status: 412, body: { code: 'total_changed', quote: { totalCents: 10800 } } },
  ]);
  expect((await moneyMoved(server)).filter((move) => move === 'capture 10000')).toHaveLength(1);
  expect(await creditsOf(buyer)).toBe(0);
});
