import { HOUR, MINUTE, denverInstant } from '@beehive-seats/core/time';
import { describe, expect } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { PAID, RELEASED, moneyMoved, see, strike, test } from './support/sale.js';
import { refusalOf } from './support/shared-server.js';

/** Runs `change` after the next authorization takes effect and before its answer arrives. */
function duringAuthorization({ payments }, change) {
  payments.authorize = async (request) => {
    delete payments.authorize;
    const result = await payments.authorize(request);
    await change();
    return result;
  };
}

test('50 buyers race for two seats: one order, 49 told so, and no hold left', async ({ server, listing }) => {
  const buyers = await Promise.all(Array.from({ length: 50 }, () => server.newBuyer()));
  const requests = await Promise.all(buyers.map((buyer) => server.orderRequest(buyer, listing)));
  const answers = await Promise.all(buyers.map((buyer, index) => server.checkOut(buyer, requests[index])));

  expect(answers.filter(({ status }) => status === 201)).toHaveLength(1);
  const losers = answers.filter(
    ({ status, body }) => status === 409 && body.message === 'These seats just sold',
  );
  expect(losers).toHaveLength(49);
  const moved = await moneyMoved(server);
  const count = (kind) => moved.filter((move) => move === `${kind} 10800`).length;
  expect(count('capture')).toBe(1);
  expect(count('release')).toBe(count('authorize') - 1);
});

describe('one key is one purchase', () => {
  test('sent many times at once to two servers, and again later', async ({ server, buyer, listing }) => {
    const clients = [buyer, apiClient((await server.startTwin()).url, buyer.token)];
    const request = await server.orderRequest(buyer, listing);
    const send = (_, index) => server.checkOut(clients[index % 2], request, 'key');
    const answers = [...(await Promise.all(Array.from({ length: 8 }, send))), await send(null, 0)];

    const { orderId } = await buyer.ok.get('/api/checkouts/key');
    expect(answers.map(({ body }) => body.id)).toEqual(Array(9).fill(orderId));
    expect(await moneyMoved(server)).toEqual(PAID);
  });

  test('a repeat gets the very same answer', async ({ server, buyer, listing }) => {
    const request = await server.orderRequest(buyer, listing);
    await strike(server, 'capture timeout');
    const first = await server.checkOut(buyer, request, 'key');
    expect((await server.checkOut(buyer, request, 'key')).body).toEqual(first.body);
  });

  test('it is required, fits no other purchase, and is its buyer’s alone', async ({
    server,
    buyer,
    listing,
  }) => {
    const request = await server.orderRequest(buyer, listing, { quantity: 1 });
    expect(refusalOf(await buyer.post('/api/orders', request))).toBe('400 invalid_input');
    const first = await server.checkOut(buyer, request, 'key');
    const changed = { ...request, buyerTicketEmail: 'other@example.com' };
    expect(refusalOf(await server.checkOut(buyer, changed, 'key'))).toBe('422 key_reused');

    const other = await server.newBuyer();
    expect((await other.get('/api/checkouts/key')).status).toBe(404);
    expect((await server.checkOut(other, request, 'key')).body).toMatchObject({
      buyerId: other.id,
      seats: ['6'],
    });
    expect(first.body.seats).toEqual(['5']);
  });

  test.for([[['authorize timeout']], [['authorize lost-answer', 'find timeout']]])(
    'after %j there is no order, and a retry charges once',
    async ([faults], { server, buyer, listing }) => {
      const request = await server.orderRequest(buyer, listing);
      await strike(server, ...faults);
      expect(refusalOf(await server.checkOut(buyer, request, 'key'))).toBe('504 payment_timeout');
      expect(await buyer.ok.get('/api/checkouts/key')).toMatchObject({ status: 'open', orderId: null });
      expect((await server.checkOut(buyer, request, 'key')).status).toBe(201);
      expect(await moneyMoved(server)).toEqual(PAID);
    },
  );

  test.for([
    [['authorize timeout'], []],
    [['authorize lost-answer', 'find timeout'], RELEASED],
  ])('abandoned after %j, it leaves no hold', async ([faults, moved], { server, buyer, listing }) => {
    const request = await server.orderRequest(buyer, listing);
    await strike(server, ...faults);
    await server.checkOut(buyer, request, 'key');
    await server.advance(10 * MINUTE);
    expect(refusalOf(await server.checkOut(buyer, request, 'key'))).toBe('410 checkout_expired');
    expect(await moneyMoved(server)).toEqual(moved);
  });
});

describe('the total shown is the total paid', () => {
  test('a changed price is put to the buyer before anything is authorized', async ({
    server,
    buyer,
    seller,
    listing,
  }) => {
    const request = await server.orderRequest(buyer, listing);
    await seller.ok.patch(`/api/listings/${listing.id}`, { pricePerTicketCents: 4000 });
    const answer = await server.checkOut(buyer, request);
    expect(refusalOf(answer)).toBe('412 total_changed');
    expect(answer.body.quote.totalCents).toBe(8800);
    expect(await moneyMoved(server)).toEqual([]);
  });

  test.for([
    [['authorize timeout'], []],
    [['authorize lost-answer', 'find timeout'], RELEASED],
  ])(
    'after %j and a new price, a retry authorizes nothing and leaves no hold',
    async ([faults, moved], { server, buyer, seller, listing }) => {
      const request = await server.orderRequest(buyer, listing);
      await strike(server, ...faults);
      await server.checkOut(buyer, request, 'key');
      await seller.ok.patch(`/api/listings/${listing.id}`, { pricePerTicketCents: 4000 });

      expect(refusalOf(await server.checkOut(buyer, request, 'key'))).toBe('412 total_changed');
      await server.advance(10 * MINUTE);
      expect(await moneyMoved(server)).toEqual(moved);
    },
  );

  test('a fee that changes during the authorization releases it', async ({
    server,
    buyer,
    staff,
    listing,
  }) => {
    duringAuthorization(server, () => staff.ok.put('/api/staff/config', { serviceFeeCents: 900 }));
    const answer = await server.checkOut(buyer, await server.orderRequest(buyer, listing));
    expect(refusalOf(answer)).toBe('412 total_changed');
    expect(await moneyMoved(server)).toEqual(RELEASED);
  });

  test('a game canceled during the authorization releases it, even if that fails at first', async ({
    server,
    buyer,
    staff,
    game,
    listing,
  }) => {
    duringAuthorization(server, () => staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'cancelled' }));
    await strike(server, 'release declined');
    expect(refusalOf(await server.checkOut(buyer, await server.orderRequest(buyer, listing)))).toBe(
      '422 sales_closed',
    );
    await server.advance(HOUR);
    expect(await moneyMoved(server)).toEqual(RELEASED);
  });
});

describe('refusals', () => {
  test('a decline gives its reason, and ten in an hour stop that buyer', async ({
    server,
    buyer,
    listing,
  }) => {
    const request = await server.orderRequest(buyer, listing, { card: '4000000000009995' });
    for (let tries = 0; tries < 10; tries++) {
      const { status, body } = await server.checkOut(buyer, request);
      expect([status, body]).toEqual([
        402,
        { code: 'card_declined', message: 'Your card has insufficient funds.' },
      ]);
    }
    expect(refusalOf(await server.checkOut(buyer, request))).toBe('429 too_many_requests');
    await server.advance(HOUR);
    expect(await server.buy(buyer, listing)).toMatchObject({ seats: ['5', '6'] });
  });

  test('nothing is authorized without a phone, for your own seats, or against the split rule', async ({
    server,
    seller,
    buyer,
    game,
  }) => {
    const listing = await server.list(seller, game, { seats: [1, 2, 3, 4], splitRule: 'pairs' });
    const request = await server.orderRequest(buyer, listing, { quantity: 2 });
    const three = { ...request, quantity: 3, expectedTotalCents: 15800 };
    expect(refusalOf(await server.checkOut(await server.signUp(), request))).toBe('403 phone_required');
    expect(refusalOf(await server.checkOut(seller, request))).toBe('403 own_listing');
    expect(refusalOf(await server.checkOut(buyer, three))).toBe('422 quantity_unavailable');
    expect(await moneyMoved(server)).toEqual([]);
  });

  test('an order whose transfer would already be late is refused', async ({ server, seller, buyer }) => {
    const game = await server.newGame({ startsAt: denverInstant('2027-01-10', '00:30') });
    const request = await server.orderRequest(buyer, await server.list(seller, game));
    await server.moveClockTo(denverInstant('2027-01-09', '23:00'));
    expect(refusalOf(await server.checkOut(buyer, request))).toBe('422 sales_closed');
  });
});

describe('seats', () => {
  test('perks go with the first order, and come back with its seats', async ({
    server,
    seller,
    buyer,
    game,
  }) => {
    const perks = [{ type: 'parking' }];
    const listing = await server.list(seller, game, { seats: [1, 2, 3, 4, 5, 6], perks });
    const first = await server.buy(buyer, listing, { quantity: 3 });
    const second = await server.buy(buyer, listing, { quantity: 1 });
    expect([first, second]).toMatchObject([
      { seats: ['1', '2', '3'], perks },
      { seats: ['4'], perks: [] },
    ]);

    await server.act(seller, first, 'decline');
    const offered = () => seller.ok.get(`/api/listings/${listing.id}`);
    expect(await offered()).toMatchObject({
      status: 'paused',
      seats: ['1', '2', '3'],
      quantityAvailable: 3,
      perks,
    });
    await server.act(seller, second, 'decline');
    expect(await offered()).toMatchObject({ quantityAvailable: 6, perks });
  });

  test('a buyer who was shown perks is never sold the seats without them', async ({
    server,
    seller,
    buyer,
    game,
  }) => {
    const listing = await server.list(seller, game, { perks: [{ type: 'club_cash', amountCents: 10000 }] });
    const request = await server.orderRequest(buyer, listing, { quantity: 1 });
    await server.buy(await server.newBuyer(), listing, { quantity: 1 });
    expect(refusalOf(await server.checkOut(buyer, { ...request, expectedPerkCount: 1 }))).toBe(
      '409 sold_out',
    );
  });

  test('general admission is counted out and back', async ({ server, seller, buyer }) => {
    const game = await server.newGame({ teamId: 'real-salt-lake' });
    const listing = await server.list(seller, game, {
      sectionLabel: '10',
      row: null,
      seats: null,
      quantity: 5,
    });
    const order = await server.buy(buyer, listing, { quantity: 2 });
    const left = async () => (await seller.ok.get(`/api/listings/${listing.id}`)).quantityAvailable;
    expect([order.seats, await left()]).toEqual([[], 3]);
    await server.act(seller, order, 'decline');
    expect(await left()).toBe(5);
  });

  test('a sold seat can be listed by its buyer, once delivered, and never by its seller', async ({
    server,
    seller,
    game,
    listing,
  }) => {
    const reseller = await server.newSeller();
    const sameSeats = { row: listing.row };
    const order = await server.buy(reseller, listing);
    await expect(server.list(reseller, game, sameSeats)).rejects.toThrow('409');
    await server.act(reseller, order, 'receive');
    await expect(server.list(seller, game, sameSeats)).rejects.toThrow('409');
    expect(await server.list(reseller, game, sameSeats)).toMatchObject({ seats: ['5', '6'] });
  });
});

test('the seller sees the buyer only while a transfer is due or disputed', async ({
  server,
  seller,
  buyer,
  order,
}) => {
  const visible = { buyerName: 'Test Buyer', buyerTicketEmail: buyer.email };
  const hidden = { buyerName: null, buyerTicketEmail: null };
  expect(order).toMatchObject({ sellerName: 'Test S.', actions: ['receive'], payout: null });
  expect(await see(seller, order)).toMatchObject({ ...visible, actions: ['mark-sent', 'decline'] });
  expect(await server.act(seller, order, 'mark-sent')).toMatchObject(hidden);
  await server.act(buyer, order, 'report');
  expect(await see(seller, order)).toMatchObject(visible);
  await server.act(buyer, order, 'receive');
  expect(await see(seller, order)).toMatchObject(hidden);
  expect(JSON.stringify([order, await see(seller, order)])).not.toMatch(/paymentRef|ref_/);
});
