import { DAY, HOUR, MINUTE, after } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import { PAID, PAID_OUT, alertTypesOf, moneyMoved, profileOf, see, test } from './support/sale.js';

async function change(server, staff, game, changes) {
  await staff.ok.patch(`/api/staff/games/${game.id}`, changes);
  await server.settle();
}

test('canceling ends every open order with nobody at fault, and leaves completed ones to staff', async ({
  server,
  staff,
  seller,
  buyer,
}) => {
  const game = await server.newGame({ startsIn: 8 * HOUR });
  const steps = [
    [seller, 'confirm'],
    [seller, 'mark-sent'],
    [buyer, 'report'],
    [buyer, 'receive'],
  ];
  const orders = [];
  for (let taken = 0; taken <= steps.length; taken++) {
    orders.push(await server.buy(buyer, await server.list(seller, game)));
    for (const [user, action] of steps.slice(0, taken)) await server.act(user, orders.at(-1), action);
  }

  await change(server, staff, game, { status: 'cancelled' });
  const ended = { cancelReason: 'game_cancelled', sellerFault: false };
  const refunded = { ...ended, status: 'refunded', payment: 'refunded' };
  expect(await Promise.all(orders.map((order) => see(buyer, order)))).toMatchObject([
    { ...ended, status: 'cancelled', payment: 'released' },
    refunded,
    refunded,
    refunded,
    { status: 'completed' },
  ]);

  expect(await staff.ok.post(`/api/staff/orders/${orders.at(-1).id}/refund`)).toMatchObject(ended);
  expect(await profileOf(buyer)).toMatchObject({ feeCreditCount: 0 });
});

test('postponing keeps the order and stops its timers until there is a new start', async ({
  server,
  staff,
  seller,
  buyer,
  game,
  sentOrder,
}) => {
  await change(server, staff, game, { status: 'postponed' });
  await server.advance(20 * DAY);
  expect(await see(buyer, sentOrder)).toMatchObject({ status: 'transfer_sent', reportByAt: null });
  expect((await buyer.ok.get('/api/orders')).items).toHaveLength(1);

  await change(server, staff, game, { startsAt: after(server.clock.now(), DAY) });
  expect(await alertTypesOf(buyer)).toEqual(['transfer_sent', 'game_changed', 'game_changed']);
  expect(await alertTypesOf(seller)).toEqual(['sale', 'game_changed', 'game_changed']);
  expect(await moneyMoved(server)).toEqual(PAID);
  await server.advance(DAY + 4 * HOUR);
  expect(await moneyMoved(server)).toEqual(PAID_OUT);
});

test('an earlier start never puts a deadline in the past', async ({ server, staff, seller, game, order }) => {
  await change(server, staff, game, { startsAt: after(server.clock.now(), HOUR) });
  expect(await see(seller, order)).toMatchObject({
    status: 'awaiting_transfer',
    transferByAt: after(server.clock.now(), 30 * MINUTE).toISOString(),
  });
});

test('a deadline that passed before the game changed still counts', async ({
  server,
  staff,
  buyer,
  game,
  order,
}) => {
  server.clock.moveTo(order.transferByAt);
  await change(server, staff, game, { status: 'cancelled' });
  expect(await see(buyer, order)).toMatchObject({ cancelReason: 'seller_no_transfer', sellerFault: true });
});

test('confirming does not take back the grace of an earlier start', async ({
  server,
  staff,
  seller,
  buyer,
}) => {
  const game = await server.newGame({ startsIn: 8 * HOUR });
  const order = await server.buy(buyer, await server.list(seller, game));
  await change(server, staff, game, { startsAt: after(order.createdAt, 10 * MINUTE) });
  await server.advance(9 * MINUTE);
  const { transferByAt } = await server.act(seller, order, 'confirm');
  expect(transferByAt).toBe(after(order.createdAt, 30 * MINUTE).toISOString());
});

test('marking a game final is not news of a new start', async ({ server, staff, buyer, game, sentOrder }) => {
  await server.moveClockTo(after(game.startsAt, 2 * HOUR));
  await change(server, staff, game, { status: 'final' });
  expect(await alertTypesOf(buyer)).toEqual(['transfer_sent']);
  expect(await see(buyer, sentOrder)).toMatchObject({ reportByAt: sentOrder.reportByAt });
});

test('a seller who has yet to confirm is told that a postponement does not excuse it', async ({
  server,
  staff,
  seller,
  buyer,
}) => {
  const game = await server.newGame({ startsIn: 3 * HOUR });
  await server.buy(buyer, await server.list(seller, game));
  await change(server, staff, game, { status: 'postponed' });
  expect(server.texts.sent.at(-1).body).toMatch(/Postponed.*Confirm by Fri, Jan 8, 11:30 AM/);
});
