import { DAY, MINUTE, after, denverDate } from '@beehive-seats/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_BANKS, bankThat } from '../../dev/payments/test-numbers.js';
import { moneyMoved, strike } from './support/sale.js';
import { aCompletedSale, aSale, aVerification, anAnsweredReport } from './support/staff-cases.js';
import { startTestServer } from './support/test-server.js';

let server, staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

const queue = (query = '') => staff.ok.get(`/api/staff/queue${query}`);
const itemsFor = async ({ id }) => (await queue()).items.filter((item) => item.id === id);
const actionsOn = async ({ id }) =>
  (await staff.ok.get(`/api/staff/log?subjectId=${id}`)).items.map(({ action }) => action);

async function decide(order, verb) {
  await staff.ok.post(`/api/staff/orders/${order.code}/${verb}`);
  await server.settle();
}

async function timeOutFiveTimes(method, cause) {
  await server.payments.configure({ faults: Array(5).fill({ method, fault: 'timeout' }) });
  const { order } = await cause();
  for (let tries = 1; tries < 5; tries++) {
    expect(await itemsFor(order)).toEqual([]);
    await server.advance(MINUTE);
  }
  return order;
}

test('a sale that goes well needs nobody', async () => {
  await aCompletedSale(server);
  expect(await queue()).toEqual({ items: [], nextCursor: null, total: 0 });
});

test.each(['uphold', 'reject'])(
  'an answered report waits with its evidence until staff %s it',
  async (verb) => {
    const { order, seller, photo } = await anAnsweredReport(server);
    expect(await itemsFor(order)).toMatchObject([
      {
        kind: 'report',
        game: { id: order.game.id },
        user: { id: seller.id },
        amountCents: 10_800,
        note: 'Sent on Friday.',
        imageUrl: photo.url,
        commands: [`order uphold ${order.code}`, `order reject ${order.code}`],
      },
    ]);

    await decide(order, verb);
    expect((await staff.post(`/api/staff/orders/${order.id}/${verb}`)).status).toBe(409);
    expect(await itemsFor(order)).toEqual([]);
    expect(await actionsOn(order)).toEqual([`order.${verb}`]);
  },
);

test('staff don’t decide an order that they bought or sold', async () => {
  const { order, seller, buyer } = await anAnsweredReport(server);
  for (const party of [seller, buyer]) {
    await party.ok.post('/dev/staff');
    for (const verb of [
      'uphold',
      'reject',
      'refund',
      'settle',
      'write-off',
      'retry-payout',
      'retry-payment',
    ]) {
      expect((await party.post(`/api/staff/orders/${order.id}/${verb}`)).body.code).toBe('own_case');
    }
  }
  expect(await actionsOn(order)).toEqual([]);
});

test.each(['settle', 'write-off'])('a canceled game’s completed order becomes a debt to %s', async (verb) => {
  const { order } = await aCompletedSale(server);
  await staff.ok.patch(`/api/staff/games/${order.game.id}`, { status: 'cancelled' });
  expect(await itemsFor(order)).toMatchObject([{ kind: 'cancelled_game_order', amountCents: 10_800 }]);

  await decide(order, 'refund');
  expect(await itemsFor(order)).toMatchObject([{ kind: 'debt', amountCents: 10_000 }]);

  await decide(order, verb);
  expect(await itemsFor(order)).toEqual([]);
  expect(await actionsOn(order)).toEqual(['debt.close', 'order.refund']);
  expect((await staff.ok.get('/api/staff/reconciliation')).mismatches).toEqual([]);
});

test('a failed payout waits, with the reason, until a retry pays it', async () => {
  await server.payments.configure({ faults: [{ method: 'payout', fault: 'declined' }] });
  const { order } = await aCompletedSale(server);
  expect(await itemsFor(order)).toMatchObject([{ kind: 'failed_payout', note: 'The bank declined it.' }]);

  await decide(order, 'retry-payout');
  expect(await itemsFor(order)).toEqual([]);
  expect((await staff.ok.get(`/api/staff/orders/${order.id}`)).payout).toMatchObject({
    status: 'paid',
    amountCents: 10_000,
  });
});

test('a payout to a closed account leaves the queue when the seller fixes their bank', async () => {
  const bank = bankThat('refused');
  const { order, seller } = await aCompletedSale(server, { bank });
  await expect(decide(order, 'retry-payout')).rejects.toThrow('no bank that can be paid');
  expect(await itemsFor(order)).toMatchObject([{ kind: 'failed_payout' }]);

  await seller.ok.post('/dev/banks');
  await server.settle();
  expect(await itemsFor(order)).toEqual([]);
});

test('a payout that bounces after its seller has left is paid once the provider has a new bank', async () => {
  const { order, seller } = await aCompletedSale(server, { bank: bankThat('bounced') });
  const { payoutAccountId: accountId } = await seller.ok.get('/api/me');
  await seller.ok.delete('/api/me');
  await server.advance(DAY);
  expect(await itemsFor(order)).toMatchObject([{ kind: 'failed_payout' }]);

  await server.payments.enterBank({ accountId, number: TEST_BANKS[0].number });
  await server.settle();
  expect((await staff.ok.get(`/api/staff/orders/${order.id}`)).payout).toMatchObject({ status: 'paid' });
  expect(await server.database.row('SELECT bank_label FROM users WHERE id = $1', [seller.id])).toEqual({
    bankLabel: null,
  });
});

test('a hold that the provider won’t release waits, though it never became an order', async () => {
  const [seller, buyer] = [await server.newSeller(), await server.newBuyer()];
  const request = await server.orderRequest(buyer, await server.list(seller, await server.newGame()));
  await strike(server, 'authorize lost-answer', 'find timeout', 'release declined');
  await server.checkOut(buyer, request);
  await server.advance(10 * MINUTE);
  const item = (await queue()).items.find(({ user }) => user?.id === buyer.id);
  expect(item).toMatchObject({ kind: 'failed_release', amountCents: 10_800, note: 'The bank declined it.' });

  await decide({ code: item.id }, 'retry-payment');
  expect(await itemsFor(item)).toEqual([]);
  expect((await moneyMoved(server)).at(-1)).toBe('release 10800');
});

test('a failed refund waits until a retry returns the money', async () => {
  const { order, seller, buyer } = await aSale(server);
  await server.payments.configure({ faults: [{ method: 'refund', fault: 'declined' }] });
  await server.act(seller, order, 'decline');
  expect(await itemsFor(order)).toMatchObject([{ kind: 'failed_refund', user: { id: buyer.id } }]);

  await decide(order, 'retry-payment');
  expect(await itemsFor(order)).toEqual([]);
  expect(await buyer.ok.get(`/api/orders/${order.id}`)).toMatchObject({ payment: 'refunded' });
});

test.each([
  ['capture', aSale],
  ['payout', aCompletedSale],
])('a %s with no answer after five tries is stuck', async (method, sell) => {
  const order = await timeOutFiveTimes(method, () => sell(server));
  expect(await itemsFor(order)).toMatchObject([
    { kind: 'stuck_payment', note: `No answer to the ${method} after 5 tries` },
  ]);

  await decide(order, 'retry-payment');
  expect(await itemsFor(order)).toEqual([]);
});

test('a game with no time waits from a week before, and a postponed one until it has a date', async () => {
  const game = await server.newGame({ startsAt: denverDate(after(server.clock.now(), 8 * DAY)) });
  const edit = (changes) => staff.ok.patch(`/api/staff/games/${game.id}`, changes);
  expect(await itemsFor(game)).toEqual([]);
  await server.advance(2 * DAY);
  expect(await itemsFor(game)).toMatchObject([{ kind: 'unannounced_time' }]);

  await edit({ status: 'postponed' });
  expect(await itemsFor(game)).toMatchObject([{ kind: 'postponed_game' }]);
  await edit({ startsAt: '2027-01-17T02:00:00Z' });
  expect(await itemsFor(game)).toEqual([]);
});

test('the queue pages through the soonest games first, and ends with what has no game', async () => {
  const verification = await aVerification(await server.newSeller());
  for (let days = 60; days > 5; days--) {
    const game = await server.newGame({ startsIn: days * DAY });
    await staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'postponed' });
  }

  const first = await queue();
  const items = [...first.items, ...(await queue(`?cursor=${first.nextCursor}`)).items];
  const starts = items.slice(0, -1).map(({ game }) => game.startsAt);
  expect(new Set(items.map(({ id }) => id)).size).toBe(first.total);
  expect(items).toHaveLength(first.total);
  expect(starts).toEqual(starts.toSorted());
  expect(items.at(-1)).toMatchObject({ id: verification.id, note: 'Utah Jazz, Section 7, Row 12' });
});
