import { MINUTE } from '@beehive-seats/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_BANKS } from '../../dev/payments/test-numbers.js';
import { startTestServer } from './support/test-server.js';

let server;
let staff;
let game;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
  game = await server.newGame();
});
afterAll(() => server.close());

const suspend = (user) => staff.ok.post(`/api/staff/users/${user.id}/suspend`, { reason: 'Fake tickets' });

test('buying takes a verified phone, and selling a ready bank too', async () => {
  const listing = await server.list(await server.newSeller(), game);
  const unverified = await server.signUp();
  const underReview = await server.newSeller({ bank: TEST_BANKS.find((bank) => bank.reviewMinutes).number });
  await expect(server.buy(unverified, listing)).rejects.toThrow('403 phone_required');
  await expect(server.list(unverified, game)).rejects.toThrow('403 phone_required');
  await expect(server.list(await server.newBuyer(), game)).rejects.toThrow('403 bank_required: Add a bank');
  await expect(server.list(underReview, game)).rejects.toThrow('403 bank_required: Your bank isn’t ready');
});

test('suspended users sign in and finish their orders, but start no more', async () => {
  const [seller, buyer] = [await server.newSeller(), await server.newBuyer()];
  const order = await server.buy(buyer, await server.list(seller, game));
  await Promise.all([seller, buyer].map(suspend));

  const { user } = await server.guest.ok.post('/api/sessions', {
    email: seller.email,
    password: seller.password,
  });
  expect(user.suspended).toBe(true);
  await expect(server.list(seller, game)).rejects.toThrow('403 suspended');
  await expect(server.buy(buyer, await server.list(await server.newSeller(), game))).rejects.toThrow(
    '403 suspended',
  );

  await server.act(seller, order, 'mark-sent');
  await server.act(buyer, order, 'receive');
  expect((await seller.ok.get('/api/me/payouts')).items).toMatchObject([
    { amountCents: 10_000, status: 'paid' },
  ]);
});

test('a suspended staff member is no longer staff', async () => {
  const colleague = await server.newStaff();
  expect((await colleague.get('/api/staff/feedback')).status).toBe(200);
  await suspend(colleague);
  expect(await colleague.get('/api/staff/feedback')).toMatchObject({
    status: 403,
    body: { code: 'staff_only' },
  });
});

test('a game’s listings follow their seller’s name and activity', async () => {
  const [seller, ownGame] = [await server.newSeller(), await server.newGame()];
  await server.list(seller, ownGame);
  const shown = async () => (await server.guest.ok.get(`/api/games/${ownGame.id}/listings`)).items[0].seller;
  expect((await shown()).displayName).toBe('Test S.');

  await seller.ok.patch('/api/me', { displayName: 'Renamed Seller' });
  expect((await shown()).displayName).toBe('Renamed S.');
  await server.advance(MINUTE);
  await seller.ok.get('/api/me');
  expect((await shown()).lastActiveAt).toBe(server.clock.now().toISOString());
});
