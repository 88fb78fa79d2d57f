import { DAY, HOUR, MINUTE } from '@beehive-seats/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { TEST_CARDS, bankThat } from '../../dev/payments/test-numbers.js';
import { uploadPhoto } from './support/photos.js';
import { tablesHolding } from './support/stored-text.js';
import { startTestServer } from './support/test-server.js';

let server;
let staff;
let game;
beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
  game = await server.newGame({ startsIn: 30 * DAY });
});
afterAll(() => server.close());

async function newOffer({ seller: sellerAccount, buyer: buyerAccount } = {}) {
  const [seller, buyer] = await Promise.all([server.newSeller(sellerAccount), server.newBuyer(buyerAccount)]);
  return { seller, buyer, listing: await server.list(seller, game) };
}

async function newSale(accounts) {
  const offer = await newOffer(accounts);
  return { ...offer, order: await server.buy(offer.buyer, offer.listing) };
}

async function expectBlocked(user, reason) {
  expect(await user.delete('/api/me')).toMatchObject({
    status: 409,
    body: { code: 'account_in_use', message: expect.stringContaining(reason) },
  });
}

async function expectDeleted(user) {
  expect((await user.delete('/api/me')).status).toBe(204);
  expect((await user.get('/api/me')).status).toBe(401);
}

describe('deleting waits for', () => {
  test('an open order, on both sides, and changes nothing meanwhile', async () => {
    const { seller, buyer, order } = await newSale();
    const unsold = await server.list(seller, game);
    await expectBlocked(buyer, 'open order');
    await expectBlocked(seller, 'open order');
    expect((await seller.ok.get(`/api/listings/${unsold.id}`)).status).toBe('active');

    await server.act(buyer, order, 'receive');
    await expectDeleted(buyer);
    await expectDeleted(seller);
  });

  test('a checkout with no result, and then the release of its hold', async () => {
    const { buyer, listing } = await newOffer();
    const card = TEST_CARDS.find(({ timesOut }) => timesOut).number;
    expect((await server.checkOut(buyer, await server.orderRequest(buyer, listing, { card }))).status).toBe(
      504,
    );
    await expectBlocked(buyer, 'checking a payment');

    await server.payments.configure({ faults: [{ method: 'release', fault: 'timeout' }] });
    await server.advance(10 * MINUTE);
    await expectBlocked(buyer, 'back to your card');
    await server.advance(MINUTE);
    await expectDeleted(buyer);
  });

  test('a refund that failed', async () => {
    const { seller, buyer, order } = await newSale();
    await server.payments.configure({ faults: [{ method: 'refund', fault: 'declined' }] });
    await server.act(seller, order, 'decline');
    await expectBlocked(buyer, 'back to your card');
    await expectDeleted(seller);
    await server.advance(HOUR);
    await expectDeleted(buyer);
  });

  test('a payout that failed, and then is on its way', async () => {
    const { seller, buyer, order } = await newSale({ seller: { bank: bankThat('refused') } });
    await server.act(buyer, order, 'receive');
    await expectBlocked(seller, 'owe you a payout');
    await seller.ok.post('/dev/banks', { number: bankThat('slow') });
    await server.settle();
    await expectBlocked(seller, 'owe you a payout');
    await server.advance(DAY);
    await expectDeleted(seller);
  });

  test('a debt', async () => {
    const { seller, buyer, order } = await newSale();
    await server.act(buyer, order, 'receive');
    await staff.ok.post(`/api/staff/orders/${order.id}/refund`);
    await expectBlocked(seller, 'owe back');
    await staff.ok.post(`/api/staff/orders/${order.id}/settle`);
    await expectDeleted(seller);
  });
});

describe.each([
  ['buyer', 'sign_in_required'],
  ['seller', 'sold_out'],
])('a checkout races the %s’s deletion', (role, refusal) => {
  const LOCK_WAITS = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`;

  /** Holds a lock until each request in turn is waiting, then lets go and gives their answers. */
  async function race(lock, userId, requests) {
    const answers = [];
    await server.database.transaction(async (tx) => {
      await tx.rows(lock, [userId]);
      for (const send of requests) {
        answers.push(send());
        await expect.poll(() => server.database.rows(LOCK_WAITS)).toHaveLength(answers.length);
      }
    });
    return Promise.all(answers);
  }

  async function newRace() {
    const offer = await newOffer();
    const request = await server.orderRequest(offer.buyer, offer.listing);
    await server.settle();
    return {
      offer,
      checkOut: () => server.checkOut(offer.buyer, request),
      leave: () => offer[role].delete('/api/me'),
    };
  }

  test('and wins if it has locked its listing', async () => {
    const { offer, checkOut, leave } = await newRace();
    const lock = 'SELECT FROM users WHERE id = $1 FOR NO KEY UPDATE';
    expect(await race(lock, offer.buyer.id, [checkOut, leave])).toMatchObject([
      { status: 201 },
      { status: 409 },
    ]);
  });

  test('and loses, with its hold released, if the deletion has made its check', async () => {
    const { offer, checkOut, leave } = await newRace();
    const lock = 'SELECT FROM sessions WHERE user_id = $1 FOR UPDATE';
    expect(await race(lock, offer[role].id, [leave, checkOut])).toMatchObject([
      { status: 204 },
      { body: { code: refusal } },
    ]);
    await server.settle();
    expect((await server.payments.statement()).slice(-2)).toMatchObject([
      { kind: 'authorize' },
      { kind: 'release' },
    ]);
  });
});

test('deleting erases the person, and leaves the ledger and the other side’s history', async () => {
  const { seller, buyer, order } = await newSale({
    seller: { displayName: 'Goneseller Test', email: 'goneseller@example.com', bank: bankThat('slow') },
    buyer: { displayName: 'Gonebuyer Test', email: 'gonebuyer@example.com' },
  });
  const unsold = await server.list(seller, game);
  const photo = await uploadPhoto(seller);
  await seller.ok.post('/api/me/verifications', {
    teamId: game.teamId,
    sectionLabel: '7',
    row: '1',
    photoId: photo.id,
  });
  await seller.ok.post('/api/feedback', { screen: 'account', text: 'Goodbye' });
  await seller.ok.post('/api/me/phone', { phone: '+13855550199', password: seller.password });
  await buyer.ok.put('/api/sessions/current/push-token', { token: 'gonebuyer-phone' });
  await buyer.ok.post('/api/watches', { gameId: game.id });
  await server.guest.ok.post('/api/password-resets', { email: buyer.email });
  await server.act(seller, order, 'mark-sent');
  await server.act(buyer, order, 'report');
  await server.act(seller, order, 'answer-report', { note: 'Sent by Goneseller', photoId: photo.id });
  await server.act(buyer, order, 'receive');
  await server.advance(DAY);
  const readLedger = () => server.database.rows('SELECT * FROM ledger_entries ORDER BY id');
  const [ledger, history] = [await readLedger(), await buyer.ok.get(`/api/orders/${order.id}`)];

  await expectDeleted(seller);
  expect(await buyer.ok.get(`/api/orders/${order.id}`)).toEqual({
    ...history,
    sellerName: 'Anonymous',
    answer: { ...history.answer, note: null },
  });
  await expectDeleted(buyer);

  const traces = [
    'Goneseller',
    'goneseller',
    'Gonebuyer',
    'gonebuyer',
    seller.phone,
    buyer.phone,
    '+13855550199',
    photo.id,
  ];
  for (const trace of traces) expect(await tablesHolding(server.database, trace), trace).toEqual([]);
  expect(await tablesHolding(server.database, buyer.id)).toEqual(['checkouts', 'orders', 'users']);
  expect(
    await server.database.row('SELECT bank_label, password_hash FROM users WHERE id = $1', [seller.id]),
  ).toEqual({ bankLabel: null, passwordHash: null });
  expect((await staff.ok.get('/api/staff/feedback')).items).toMatchObject([
    { text: 'Goodbye', userId: null },
  ]);

  expect(await readLedger()).toEqual(ledger);
  expect((await staff.ok.get('/api/staff/reconciliation')).mismatches).toEqual([]);
  const { items } = await server.guest.ok.get(`/api/games/${game.id}/listings`);
  expect(items.map(({ id }) => id)).not.toContain(unsold.id);
});

test('the email, the number and the seats are free for a new account', async () => {
  const { seller, listing } = await newOffer();
  await expectDeleted(seller);
  const { email, password, phone } = seller;
  expect((await server.guest.post('/api/sessions', { email, password })).status).toBe(401);

  const again = await server.newSeller({ email });
  expect((await again.post('/api/me/phone', { phone, password })).status).toBe(200);
  expect((await server.list(again, game, { row: listing.row })).seats).toEqual(listing.seats);
});

test('a payout that bounces after the seller has left can still be traced', async () => {
  const { seller, buyer, order } = await newSale({ seller: { bank: bankThat('bounced') } });
  const { payoutAccountId } = await seller.ok.get('/api/me');
  await server.act(buyer, order, 'receive');
  await expectDeleted(seller);
  await server.advance(DAY);

  const { items } = await staff.ok.get('/api/staff/queue');
  expect(items.find(({ id }) => id === order.id)).toMatchObject({
    kind: 'failed_payout',
    note: expect.stringContaining(payoutAccountId),
  });
});
