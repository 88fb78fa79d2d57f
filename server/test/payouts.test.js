import { DAY, HOUR, MINUTE } from '@beehive-seats/core/time';
import { describe, expect } from 'vitest';
import { TEST_BANKS, bankThat } from '../../dev/payments/test-numbers.js';
import { apiClient } from '../../dev/server/api-client.js';
import { atOnce } from './support/at-once.js';
import {
  PAID,
  PAID_OUT,
  moneyMoved,
  payoutsOf,
  profileOf,
  see,
  strike,
  test,
  textsTo,
} from './support/sale.js';

const BANKS = {
  review: TEST_BANKS.find((bank) => bank.reviewMinutes).number,
  slow: bankThat('slow'),
  closed: bankThat('refused'),
  bounces: bankThat('bounced'),
};
const useBank = (seller, number) => seller.ok.post('/dev/banks', { number });
const totalsOf = async (seller) => (await seller.ok.get('/api/me/earnings')).totals;
const payoutsMoved = async (server) => (await moneyMoved(server)).filter((move) => move.startsWith('payout'));

describe('the seller gets the asking price', () => {
  test('two at $50: the buyer pays $108 and the seller gets $100', async ({
    server,
    buyer,
    seller,
    sentOrder,
  }) => {
    expect(await moneyMoved(server)).toEqual(PAID);
    expect(await totalsOf(seller)).toMatchObject({ held: { cents: 10000 }, paid: { cents: 0 } });

    await server.act(buyer, sentOrder, 'receive');
    expect(await moneyMoved(server)).toEqual(PAID_OUT);
    expect(await payoutsOf(seller)).toMatchObject([
      { orderId: sentOrder.id, amountCents: 10000, status: 'paid' },
    ]);
    expect(await totalsOf(seller)).toMatchObject({ held: { cents: 0 }, paid: { count: 1, cents: 10000 } });
    expect(await profileOf(seller)).toMatchObject({ fulfilledSalesCount: 1 });
  });

  test.for([
    [1999, 3, 6797, 5997],
    [100, 1, 900, 100],
    [10_000_000, 8, 80_000_800, 80_000_000],
  ])(
    '%i cents times %i costs %i and pays %i',
    async ([price, count, total, payout], { server, seller, buyer, game }) => {
      const seats = Array.from({ length: count }, (_, index) => index + 1);
      const order = await server.buy(
        buyer,
        await server.list(seller, game, { pricePerTicketCents: price, seats }),
      );
      await server.act(buyer, order, 'receive');
      expect(await moneyMoved(server)).toEqual([
        `authorize ${total}`,
        `capture ${total}`,
        `payout ${payout}`,
      ]);
    },
  );

  test('each part of a split sale keeps its own price and fee', async ({
    server,
    seller,
    buyer,
    staff,
    game,
  }) => {
    const listing = await server.list(seller, game, { seats: [1, 2, 3] });
    const first = await server.buy(buyer, listing, { quantity: 2 });
    await seller.ok.patch(`/api/listings/${listing.id}`, { pricePerTicketCents: 3333 });
    await staff.ok.put('/api/staff/config', { serviceFeeCents: 1200 });
    const second = await server.buy(buyer, listing, { quantity: 1 });

    for (const order of [first, second]) await server.act(buyer, order, 'receive');
    expect([first.totalCents, second.totalCents]).toEqual([10800, 4533]);
    expect(await payoutsMoved(server)).toEqual(['payout 10000', 'payout 3333']);
  });

  test('once, when two servers each get the receipt many times', async ({ server, buyer, order }) => {
    const clients = [buyer, apiClient((await server.startTwin()).url, buyer.token)];
    const answers = await atOnce(10, (index) => clients[index % 2].post(`/api/orders/${order.id}/receive`));
    expect(answers.filter(({ status }) => status === 200)).toHaveLength(1);
    expect(await moneyMoved(server)).toEqual(PAID_OUT);
  });

  test.for([
    [['payout lost-answer']],
    [['payout timeout']],
    [['payout lost-answer', 'find timeout', 'find timeout']],
  ])('once, after %j', async ([faults], { server, buyer, seller, order }) => {
    await strike(server, ...faults);
    await server.act(buyer, order, 'receive');
    await server.advance(MINUTE);
    await server.advance(MINUTE);
    expect(await moneyMoved(server)).toEqual(PAID_OUT);
    expect(await payoutsOf(seller)).toMatchObject([{ status: 'paid' }]);
  });

  test('once, when a server dies between paying and writing it down', async ({
    server,
    buyer,
    seller,
    order,
  }) => {
    await strike(server, 'payout timeout');
    await server.act(buyer, order, 'receive');
    const call = await server.database.row(`SELECT * FROM provider_calls WHERE kind = 'payout'`);
    await server.payments.payout({ ...call, key: call.id, reference: order.id });

    await server.advance(MINUTE);
    expect(await moneyMoved(server)).toEqual(PAID_OUT);
    expect(await payoutsOf(seller)).toMatchObject([{ status: 'paid' }]);
  });
});

describe('a bank that is not ready', () => {
  test('a slow payout is on its way until the bank has it', async ({ server, buyer, seller, order }) => {
    await useBank(seller, BANKS.slow);
    await server.act(buyer, order, 'receive');
    expect(await totalsOf(seller)).toMatchObject({ on_its_way: { cents: 10000 } });
    await server.advance(DAY);
    expect(await payoutsOf(seller)).toMatchObject([{ status: 'paid', amountCents: 10000 }]);
  });

  test('a payout waits for a bank under review', async ({ server, buyer, seller, order }) => {
    expect(await useBank(seller, BANKS.review)).toMatchObject({ payoutStatus: 'pending' });
    await server.act(buyer, order, 'receive');
    expect(await moneyMoved(server)).toEqual(PAID);
    await server.advance(2 * MINUTE);
    expect(await moneyMoved(server)).toEqual(PAID_OUT);
  });

  test.for(['closed', 'bounces'])(
    '%s: it stays owed until it is fixed',
    async (bank, { server, buyer, seller, order }) => {
      await useBank(seller, BANKS[bank]);
      await server.act(buyer, order, 'receive');
      await server.advance(DAY);
      await server.advance(5 * DAY);
      expect(await totalsOf(seller)).toMatchObject({ failed: { cents: 10000 }, paid: { cents: 0 } });
      expect(
        textsTo(server, seller).filter((text) => text.includes('couldn’t pay you $100.00')),
      ).toHaveLength(1);
      expect(await moneyMoved(server)).toEqual(PAID);

      await useBank(seller);
      expect(await moneyMoved(server)).toEqual(PAID_OUT);
      expect(await payoutsOf(seller)).toMatchObject([{ status: 'paid' }]);
    },
  );

  test('a sale that completes after the bank closed fails too, and says so', async ({
    server,
    buyer,
    seller,
    staff,
    game,
    order,
  }) => {
    const later = await server.buy(buyer, await server.list(seller, game));
    await useBank(seller, BANKS.closed);
    for (const each of [order, later]) await server.act(buyer, each, 'receive');
    expect(await totalsOf(seller)).toMatchObject({ failed: { count: 2 }, on_its_way: { count: 0 } });
    expect(textsTo(server, seller).filter((text) => text.includes('couldn’t pay you'))).toHaveLength(2);
    expect((await staff.post(`/api/staff/orders/${later.id}/retry-payout`)).status).toBe(409);
    await useBank(seller);
    expect(await payoutsMoved(server)).toEqual(['payout 10000', 'payout 10000']);
  });

  test('changing a bank takes the password; adding the first does not', async ({ buyer, seller }) => {
    expect((await buyer.ok.post('/api/me/bank')).url).toContain('/bank');
    expect((await seller.post('/api/me/bank')).body.code).toBe('password_required');
    expect((await seller.post('/api/me/bank', { password: 'not it at all' })).body.code).toBe(
      'wrong_password',
    );
    expect((await seller.post('/api/me/bank', { password: seller.password })).status).toBe(200);
  });
});

describe('staff refund a completed order', () => {
  const refund = (staff, order) => staff.ok.post(`/api/staff/orders/${order.id}/refund`);

  test.for([
    ['waits for a bank', (_, seller) => useBank(seller, BANKS.review)],
    ['failed', (_, seller) => useBank(seller, BANKS.closed)],
    ['never reached the provider', (server) => strike(server, 'payout timeout')],
    ['bounces afterwards', (_, seller) => useBank(seller, BANKS.bounces)],
  ])('a payout that %s is stopped', async ([, arrange], { server, buyer, seller, staff, order }) => {
    await arrange(server, seller);
    await server.act(buyer, order, 'receive');
    await refund(staff, order);
    await server.advance(DAY);
    await useBank(seller);
    expect(await moneyMoved(server)).toEqual([...PAID, 'refund 10800']);
    expect(await payoutsOf(seller)).toMatchObject([{ status: 'stopped' }]);
  });

  test('a payout that has left is owed back, and never taken from another', async ({
    server,
    buyer,
    seller,
    staff,
    game,
    order,
  }) => {
    await server.act(buyer, order, 'receive');
    await refund(staff, order);
    expect(await see(seller, order)).toMatchObject({
      status: 'refunded',
      payout: { status: 'paid', owedBack: true },
    });

    await server.act(buyer, await server.buy(buyer, await server.list(seller, game)), 'receive');
    await server.advance(HOUR);
    expect(await payoutsMoved(server)).toEqual(['payout 10000', 'payout 10000']);
    expect(await totalsOf(seller)).toMatchObject({ paid: { cents: 10000 }, owed_back: { cents: 10000 } });
  });
});
