import { expect } from 'vitest';
import { ENTITIES } from '../src/platform/entity.js';
import { test } from './support/sale.js';

const payout = (cents) => `
  INSERT INTO payouts (order_id, seller_id, amount_cents, created_at) SELECT id, seller_id, ${cents}, now() FROM orders`;
const payoutCall = (cents) => `
  INSERT INTO provider_calls (id, checkout_id, kind, amount_cents, created_at)
  SELECT gen_random_uuid(), id, 'payout', ${cents}, now() FROM orders`;
const payoutPosting = (debit, credit) => `
  INSERT INTO ledger_entries (order_id, kind, at, account, amount_cents)
  SELECT id, 'payout', now(), entry.* FROM orders, (VALUES ('seller', ${debit}), ('provider', ${credit})) entry`;

test('PostgreSQL refuses a payout before the order is complete', async ({ server, sentOrder }) => {
  expect(sentOrder.status).toBe('transfer_sent');
  await expect(server.database.rows(payout(10000))).rejects.toThrow('seller amount of a completed order');
  await expect(server.database.rows(payoutCall(10000))).rejects.toThrow('whole amount');
});

test('PostgreSQL refuses a wrong or second payout, and any change to the books', async ({
  server,
  buyer,
  order,
}) => {
  await server.act(buyer, order, 'receive');
  const refusals = {
    [payout(9999)]: 'seller amount of a completed order',
    [payout(10000)]: 'one_payout_per_order',
    [payoutCall(9200)]: 'whole amount',
    [payoutCall(10000)]: 'money_moves_once',
    [payoutPosting(10000, -10000)]: 'whole payout, once',
    [payoutPosting(-800, 800)]: 'whole payout, once',
    [payoutPosting(-10000, 9999)]: 'must balance',
    'UPDATE payouts SET amount_cents = 9200': 'never change',
    'UPDATE seat_claims SET order_id = gen_random_uuid()': 'already in an order',
    'DELETE FROM payouts': 'never change',
    'UPDATE orders SET price_per_ticket_cents = 100, seller_amount_cents = 200, total_cents = 1000':
      'never change',
    'UPDATE ledger_entries SET amount_cents = -amount_cents': 'append-only',
    'DELETE FROM ledger_entries': 'append-only',
    'TRUNCATE ledger_entries': 'append-only',
  };
  for (const [sql, refusal] of Object.entries(refusals)) {
    await expect(server.database.rows(sql), sql).rejects.toThrow(refusal);
  }
});

test('every entity reads the table that the migrations made', async ({ server }) => {
  for (const entity of ENTITIES) {
    await expect(server.database.of(entity).find({ take: 1 })).resolves.toBeInstanceOf(Array);
  }
});
