import { describe, expect } from 'vitest';
import { SharedTransactions } from '../src/platform/shared-transactions.js';
import { atOnce } from './support/at-once.js';
import { moneyMoved, profileOf, test } from './support/sale.js';

/** Holds the provider's answers to `method` until `count` are ready, then runs `meanwhile` and gives them all. */
function answerTogether({ payments }, method, count, meanwhile = () => {}) {
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const answer = payments[method].bind(payments);
  payments[method] = async (request) => {
    const result = await answer(request);
    if (--count === 0) release(meanwhile());
    await released;
    return result;
  };
}

async function checkOutTogether(server, purchases, meanwhile) {
  const requests = await Promise.all(purchases.map((purchase) => server.orderRequest(...purchase)));
  answerTogether(server, 'authorize', purchases.length, meanwhile);
  return Promise.all(purchases.map(([buyer], index) => server.checkOut(buyer, requests[index])));
}

const statusesOf = (answers) => answers.map(({ status }) => status);

test('work shares a transaction unless it has a key in common', async ({ server }) => {
  const shared = new SharedTransactions(server.database);
  const transactionId = async (tx) => (await tx.row('SELECT txid_current() AS id')).id;
  const [first, second, third] = await Promise.all(
    [['a', 'b'], ['c'], ['d', 'b']].map((keys) => shared.run(keys, transactionId)),
  );
  expect(second).toBe(first);
  expect(third).not.toBe(first);
});

test.for([
  ['throws', () => Promise.reject(new Error('Refused'))],
  ['makes a write that fails', (tx) => tx.write('SELECT 1 / 0')],
])('work that %s is undone alone, and the rest happens once', async ([, fail], { server }) => {
  const shared = new SharedTransactions(server.database);
  const raiseFee = (tx, cents) =>
    tx.rows('UPDATE config SET service_fee_cents = service_fee_cents + $1', [cents]);
  const outcomes = await Promise.allSettled([
    shared.run(['a'], (tx) => raiseFee(tx, 100).then(() => fail(tx))),
    shared.run(['b'], async (tx) => {
      for (let times = 0; times < 5; times++) await raiseFee(tx, 1);
    }),
  ]);
  expect(statusesOf(outcomes)).toEqual(['rejected', 'fulfilled']);
  expect(await server.database.row('SELECT service_fee_cents FROM config')).toEqual({ serviceFeeCents: 805 });
});

test('a checkout that waits for a locked listing holds up no later one', async ({
  server,
  seller,
  buyer,
  game,
  listing,
}) => {
  const [otherBuyer, otherListing] = [await server.newBuyer(), await server.list(seller, game)];
  const checkOut = async (user, seats) => server.checkOut(user, await server.orderRequest(user, seats));
  const blocked = `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'transactionid'`;
  let waiting;

  await server.database.transaction(async (tx) => {
    await tx.row('SELECT FROM listings WHERE id = $1 FOR UPDATE', [listing.id]);
    waiting = checkOut(buyer, listing);
    await expect.poll(() => server.database.rows(blocked)).toHaveLength(1);
    expect((await checkOut(otherBuyer, otherListing)).status).toBe(201);
  });
  expect((await waiting).status).toBe(201);
});

describe('when the provider answers many at once', () => {
  test('one buyer’s refusal costs the others nothing', async ({ server, seller, game }) => {
    const purchases = await atOnce(4, async () => [await server.newBuyer(), await server.list(seller, game)]);
    const [, repriced] = purchases[2];
    const answers = await checkOutTogether(server, purchases, () =>
      seller.ok.patch(`/api/listings/${repriced.id}`, { pricePerTicketCents: 6000 }),
    );

    expect(statusesOf(answers)).toEqual([201, 201, 412, 201]);
    expect((await moneyMoved(server)).slice(4).sort()).toEqual([
      ...Array(3).fill('capture 10800'),
      'release 10800',
    ]);
  });

  test('one credit waives one fee', async ({ server, seller, buyer, game, order }) => {
    await server.act(seller, order, 'decline');
    const answers = await checkOutTogether(
      server,
      await atOnce(2, async () => [buyer, await server.list(seller, game)]),
    );

    expect(statusesOf(answers).sort()).toEqual([201, 412]);
    expect(await profileOf(buyer)).toMatchObject({ feeCreditCount: 0 });
  });

  test('each seat of a listing sells once, and all come back if the charges fail', async ({
    server,
    seller,
    game,
  }) => {
    const seats = ['1', '2', '3', '4'];
    const listing = await server.list(seller, game, { seats });
    const oneSeat = { quantity: 1, card: '4000000000000341' };
    const purchases = await atOnce(4, async () => [await server.newBuyer(), listing, oneSeat]);
    answerTogether(server, 'capture', 4);
    const answers = await checkOutTogether(server, purchases);
    await server.settle();

    expect(answers.flatMap(({ body }) => body.seats).sort()).toEqual(seats);
    expect(await seller.ok.get(`/api/listings/${listing.id}`)).toMatchObject({ seats, quantityAvailable: 4 });
  });
});
