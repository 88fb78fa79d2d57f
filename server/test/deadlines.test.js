import { DAY, HOUR, MINUTE, SECOND, after, denverInstant } from '@beehive-seats/core/time';
import { describe, expect } from 'vitest';
import {
  PAID,
  PAID_OUT,
  REFUNDED,
  RELEASED,
  alertTypesOf,
  moneyMoved,
  profileOf,
  see,
  strike,
  test,
} from './support/sale.js';

test('a missed transfer refunds the buyer by itself, once, with two servers', async ({
  server,
  buyer,
  seller,
  order,
}) => {
  const twin = await server.startTwin();
  for (const offset of [-3 * HOUR, -SECOND, 0]) {
    expect(await moneyMoved(server)).toEqual(PAID);
    server.clock.moveTo(after(order.transferByAt, offset));
    await Promise.all([server.settle(), twin.settle()]);
  }
  expect(await moneyMoved(server)).toEqual(REFUNDED);
  expect(await see(buyer, order)).toMatchObject({
    status: 'refunded',
    cancelReason: 'seller_no_transfer',
    sellerFault: true,
    payment: 'refunded',
  });
  expect(await alertTypesOf(seller)).toEqual(['sale', 'reminder', 'order_failed']);
  expect(await profileOf(buyer)).toMatchObject({ feeCreditCount: 1 });
});

test('24 hours are elapsed hours, across the change to daylight time', async ({ server }) => {
  await server.moveClockTo(denverInstant('2027-03-13', '12:00'));
  const listing = await server.list(await server.newSeller(), await server.newGame({ startsIn: 7 * DAY }));
  const order = await server.buy(await server.newBuyer(), listing);
  expect(order.transferByAt).toBe(denverInstant('2027-03-14', '13:00').toISOString());
});

test('a silent buyer is reminded twice, then the order completes', async ({
  server,
  buyer,
  game,
  sentOrder,
}) => {
  expect(sentOrder.reportByAt).toBe(after(game.startsAt, 4 * HOUR).toISOString());
  for (const offset of [-3 * HOUR, -HOUR, 3 * HOUR, 4 * HOUR - SECOND]) {
    await server.moveClockTo(after(game.startsAt, offset));
  }
  expect(await alertTypesOf(buyer)).toEqual(['transfer_sent', 'reminder', 'reminder']);
  expect(await moneyMoved(server)).toEqual(PAID);

  server.clock.moveTo(sentOrder.reportByAt);
  expect((await buyer.post(`/api/orders/${sentOrder.id}/report`)).status).toBe(409);
  expect(await moneyMoved(server)).toEqual(PAID_OUT);
});

test('an order is past once it has ended and its game is over', async ({
  server,
  buyer,
  game,
  sentOrder,
}) => {
  const counts = () =>
    Promise.all(
      ['', '?past=true'].map(async (query) => (await buyer.ok.get(`/api/orders${query}`)).items.length),
    );
  await server.moveClockTo(game.startsAt);
  await server.act(buyer, sentOrder, 'report');
  await server.advance(DAY);
  expect(await counts()).toEqual([1, 0]);
  await server.act(buyer, sentOrder, 'receive');
  expect(await counts()).toEqual([0, 1]);
});

test('a refund that fails is shown to staff and retried', async ({ server, buyer, seller, staff, order }) => {
  await strike(server, 'refund declined');
  await server.act(seller, order, 'decline');
  expect(await see(buyer, order)).toMatchObject({ status: 'refunded', payment: 'refunding' });
  expect(JSON.stringify(await staff.ok.get('/api/staff/queue'))).toContain(order.code);

  await server.advance(15 * MINUTE);
  expect(await moneyMoved(server)).toEqual(REFUNDED);
  expect(JSON.stringify(await staff.ok.get('/api/staff/queue'))).not.toContain(order.code);
});

describe('while the capture has no answer', () => {
  test('nobody can act, and the seller’s time starts when it comes', async ({
    server,
    buyer,
    seller,
    listing,
  }) => {
    await strike(server, 'capture timeout');
    const order = await server.buy(buyer, listing);
    expect(order).toMatchObject({ capturedAt: null, actions: [] });
    expect(await see(seller, order)).toMatchObject({ buyerTicketEmail: null, actions: [] });
    expect(await alertTypesOf(seller)).toEqual([]);

    await server.advance(5 * HOUR);
    expect((await see(seller, order)).transferByAt).toBe(after(server.clock.now(), DAY).toISOString());
  });

  test('a charge that lands just before the start is not the seller’s fault', async ({
    server,
    buyer,
    seller,
  }) => {
    const game = await server.newGame({ startsIn: 25 * MINUTE });
    const order = await server.buy(buyer, await server.list(seller, game));
    await strike(server, 'capture timeout');
    await server.act(seller, order, 'confirm');
    await server.moveClockTo(after(game.startsAt, -10 * SECOND));
    await server.moveClockTo(game.startsAt);
    expect(await see(seller, order)).toMatchObject({ cancelReason: 'payment_failed', sellerFault: false });
    expect(await moneyMoved(server)).toEqual(REFUNDED);
  });

  test.for([
    [['capture lost-answer', 'find timeout'], 'refunded', REFUNDED],
    [['capture timeout'], 'cancelled', RELEASED],
  ])(
    'after %j, a cancellation’s money follows the result',
    async ([faults, status, moved], { server, buyer, staff, game, listing }) => {
      await strike(server, ...faults);
      const order = await server.buy(buyer, listing);
      await staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'cancelled' });
      await server.advance(HOUR);
      expect(await see(buyer, order)).toMatchObject({ status });
      expect(await moneyMoved(server)).toEqual(moved);
    },
  );

  test('a transfer deadline that passes is nobody’s fault', async ({ server, buyer, listing }) => {
    await strike(server, 'capture lost-answer', 'find timeout');
    const order = await server.buy(buyer, listing);
    await server.moveClockTo(order.transferByAt);
    expect(await see(buyer, order)).toMatchObject({ cancelReason: 'payment_failed', sellerFault: false });
    expect(await moneyMoved(server)).toEqual(REFUNDED);
  });
});
