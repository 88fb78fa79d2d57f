import { HOUR } from '@beehive-seats/core/time';
import { expect, vi } from 'vitest';
import { CALL_TASK } from '../src/payments/provider-calls.service.js';
import { Changes } from '../src/platform/changes.service.js';
import { Transaction } from '../src/platform/transaction.js';
import { test } from './support/shared-server.js';

test.for([
  ['last', () => {}],
  ['before a read', (tx) => tx.row('SELECT 1')],
])(
  'a write that nobody waits for, failing %s, undoes everything and is reported',
  async ([, next], { server }) => {
    const heard = vi.fn();
    server.app.get(Changes).on('account', heard);
    const transaction = server.database.transaction((tx) => {
      tx.write('UPDATE config SET service_fee_cents = 900');
      tx.announce('account', { userId: 'anyone' });
      tx.write('UPDATE config SET service_fee_cents = -1');
      return next(tx);
    });

    await expect(transaction).rejects.toThrow('config_service_fee_cents_check');
    expect(await server.database.row('SELECT service_fee_cents FROM config')).toEqual({
      serviceFeeCents: 800,
    });
    expect(heard).not.toHaveBeenCalled();
  },
);

test('after losing every connection, the server and its jobs carry on', async ({
  server,
  buyer,
  listing,
}) => {
  await server.database.rows(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND pid <> pg_backend_pid()`,
  );
  await expect.poll(async () => (await server.guest.get('/api/ready')).status).toBe(200);
  expect(await server.buy(buyer, listing)).toMatchObject({ payment: 'held' });
});

test('a capture that waits in a backlog is not queued again', async ({ server, buyer, listing }) => {
  const request = await server.orderRequest(buyer, listing);
  const enqueue = vi.spyOn(Transaction.prototype, 'enqueue').mockImplementation(() => {});
  await server.checkOut(buyer, request);
  await server.advance(HOUR);
  expect(enqueue.mock.calls.filter(([task]) => task === CALL_TASK)).toHaveLength(1);
});
