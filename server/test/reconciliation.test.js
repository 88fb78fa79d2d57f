import { beforeEach, expect } from 'vitest';
import { strike, test } from './support/sale.js';

const mismatchesSeenBy = async (staff) => (await staff.ok.get('/api/staff/reconciliation')).mismatches;

beforeEach(({ task }) => {
  task.meta.plantsMismatch = true;
});

test('one extra cent paid out by the provider is found', async ({ server, staff, seller, buyer, order }) => {
  await server.act(buyer, order, 'receive');
  expect(await mismatchesSeenBy(staff)).toEqual([]);

  const { accountId } = await server.payments.createAccount({ key: seller.id });
  await server.payments.payout({ key: 'planted', reference: order.id, accountId, amountCents: 1 });
  expect(await mismatchesSeenBy(staff)).toMatchObject([
    { orderId: order.id, check: 'payout', expectedCents: 10000, ledgerCents: 10000, providerCents: 10001 },
  ]);
});

test('a balanced posting that belongs to no event is found', async ({ server, staff, order }) => {
  await server.database.rows(
    `INSERT INTO ledger_entries (order_id, kind, at, account, amount_cents)
     VALUES ($1, 'sale', now(), 'held', 1), ($1, 'sale', now(), 'fees', -1)`,
    [order.id],
  );
  expect(await mismatchesSeenBy(staff)).toMatchObject([
    { check: 'held balance', expectedCents: -10800, ledgerCents: -10799 },
    { check: 'fees balance', expectedCents: 0, ledgerCents: -1 },
  ]);
});

test('a hold that no checkout made is found', async ({ server, staff }) => {
  const { cardToken } = await server.payments.enterCard({ number: '4242424242424242' });
  await server.payments.authorize({ key: 'planted', reference: 'unknown', cardToken, amountCents: 500 });
  expect(await mismatchesSeenBy(staff)).toMatchObject([
    { orderId: 'unknown', check: 'hold', providerCents: 500 },
  ]);
});

test('money in flight is no mismatch', async ({ server, staff, buyer, order }) => {
  await strike(server, 'payout lost-answer', 'find timeout');
  await server.act(buyer, order, 'receive');
  expect(await mismatchesSeenBy(staff)).toEqual([]);
});
