import { HOUR, MINUTE, SECOND, after, denverInstant } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import {
  PAID,
  RELEASED,
  alertTypesOf,
  moneyMoved,
  profileOf,
  see,
  test as anyDay,
  textsTo,
} from './support/sale.js';

const test = anyDay.extend({
  game: async ({ server }, use) => use(await server.newGame({ startsIn: 3 * HOUR })),
});
const fromNow = (server, duration) => after(server.clock.now(), duration).toISOString();

test('the card is charged only once the seller confirms, who then has 30 minutes', async ({
  server,
  seller,
  order,
}) => {
  expect(order).toMatchObject({
    status: 'awaiting_seller_confirm',
    confirmByAt: fromNow(server, 48 * MINUTE),
  });
  expect(await see(seller, order)).toMatchObject({ buyerTicketEmail: null, actions: ['confirm', 'decline'] });
  expect(textsTo(server, seller)).toEqual([expect.stringContaining('Confirm by Fri, Jan 8, 10:48 AM')]);
  expect(await moneyMoved(server)).toEqual(['authorize 10800']);

  await server.advance(5 * MINUTE);
  const confirmed = await server.act(seller, order, 'confirm');
  expect(confirmed).toMatchObject({
    status: 'awaiting_transfer',
    transferByAt: fromNow(server, 30 * MINUTE),
  });
  expect(await moneyMoved(server)).toEqual(PAID);
});

test('a seller who does nothing is reminded, then the order cancels and earns a credit', async ({
  server,
  seller,
  buyer,
  listing,
  order,
}) => {
  await server.advance(38 * MINUTE);
  await server.advance(10 * MINUTE);
  expect(await see(buyer, order)).toMatchObject({
    status: 'cancelled',
    cancelReason: 'seller_no_confirm',
    sellerFault: true,
    payment: 'released',
  });
  expect(await moneyMoved(server)).toEqual(RELEASED);
  expect(await alertTypesOf(seller)).toEqual(['sale', 'reminder', 'order_failed']);
  expect(textsTo(server, seller).at(-1)).toContain('Do not transfer');
  expect(await profileOf(buyer)).toMatchObject({ feeCreditCount: 1 });
  expect(await seller.ok.get(`/api/listings/${listing.id}`)).toMatchObject({
    status: 'paused',
    quantityAvailable: 2,
  });
});

test.for([
  ['one second before', -SECOND, 200, 'awaiting_transfer', PAID, 0],
  ['at', 0, 409, 'cancelled', RELEASED, 1],
  ['one second after', SECOND, 409, 'cancelled', RELEASED, 1],
])(
  'confirming %s the deadline, while two servers sweep',
  async ([, offset, answer, status, moved, credits], { server, seller, buyer, order }) => {
    const twin = await server.startTwin();
    server.clock.moveTo(after(order.confirmByAt, offset));
    const [confirmation] = await Promise.all([
      seller.post(`/api/orders/${order.id}/confirm`),
      server.settle(),
      twin.settle(),
    ]);
    expect([confirmation.status, (await see(buyer, order)).status]).toEqual([answer, status]);
    expect(await moneyMoved(server)).toEqual(moved);
    expect(await profileOf(buyer)).toMatchObject({ feeCreditCount: credits });
  },
);

test('the buyer may cancel until the seller confirms, and the seats go back on sale', async ({
  server,
  seller,
  buyer,
  listing,
  order,
}) => {
  expect(await server.act(buyer, order, 'cancel')).toMatchObject({
    cancelReason: 'buyer_request',
    sellerFault: false,
  });
  expect(await moneyMoved(server)).toEqual(RELEASED);

  const again = await server.buy(buyer, listing);
  expect(again.totalCents).toBe(10800);
  await server.act(seller, again, 'confirm');
  expect((await buyer.post(`/api/orders/${again.id}/cancel`)).status).toBe(409);
});

test('seats that come back on sale are news to whoever watches the sold-out game', async ({
  server,
  buyer,
  game,
  order,
}) => {
  const watcher = await server.signUp();
  await watcher.ok.post('/api/watches', { gameId: game.id });
  await server.act(buyer, order, 'cancel');
  expect(await alertTypesOf(watcher)).toEqual(['price_drop']);
});

test('a seller who confirmed today is not asked again', async ({ server, seller, buyer, listing }) => {
  await seller.ok.post(`/api/listings/${listing.id}/confirm-today`);
  const timing = { gameDay: true, confirmByAt: null, transferByAt: fromNow(server, 30 * MINUTE) };
  expect(await buyer.ok.get(`/api/listings/${listing.id}/quote`)).toMatchObject(timing);
  expect(await server.buy(buyer, listing)).toMatchObject({ ...timing, status: 'awaiting_transfer' });
  expect(await moneyMoved(server)).toEqual(PAID);
});

test('game day is the Denver date, on a server that runs in UTC', async ({ server, seller, buyer }) => {
  const listing = await server.list(
    seller,
    await server.newGame({ startsAt: denverInstant('2027-01-15', '19:00') }),
  );
  await server.moveClockTo(denverInstant('2027-01-14', '23:59'));
  expect(await server.buy(buyer, listing, { quantity: 1 })).toMatchObject({ gameDay: false });
  await server.moveClockTo(denverInstant('2027-01-15', '10:00'));
  expect(await server.buy(buyer, listing, { quantity: 1 })).toMatchObject({ gameDay: true });
});

test('a capture declined at confirmation is nobody’s fault, and no transfer is asked for', async ({
  server,
  seller,
  buyer,
  listing,
}) => {
  const order = await server.buy(buyer, listing, { card: '4000000000000341' });
  expect(await server.act(seller, order, 'confirm')).toMatchObject({
    status: 'cancelled',
    cancelReason: 'payment_failed',
    sellerFault: false,
    buyerTicketEmail: null,
  });
  expect(await alertTypesOf(seller)).toEqual(['sale', 'order_failed']);
  expect(textsTo(server, seller).join()).not.toContain('Transfer by');
  expect(await moneyMoved(server)).toEqual(RELEASED);
  expect(await profileOf(buyer)).toMatchObject({ feeCreditCount: 0 });
  expect(await seller.ok.get(`/api/listings/${listing.id}`)).toMatchObject({ status: 'active' });
});
