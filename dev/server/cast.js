import { randomUUID } from 'node:crypto';
import { DAY, after } from '@beehive-seats/core/time';
import { TEST_CARDS } from '../payments/test-numbers.js';
import { apiClient } from './api-client.js';

/** Makes users, games, listings and orders through a dev server's API, for tests and for the demo. */
export function castFor({ url, clock, texts, settle }) {
  const guest = apiClient(url);
  let serial = 0;
  let staff;

  const cast = {
    guest,

    /** An API client with `id`, `email` and `password`. */
    async signUp({
      email = `fan${++serial}@example.com`,
      password = 'correct horse',
      displayName = 'Test Fan',
    } = {}) {
      const { token, user } = await guest.ok.post('/api/accounts', { email, password, displayName });
      return { ...apiClient(url, token), id: user.id, email, password };
    },

    async lastCode(phone) {
      await settle();
      return /\b\d{6}\b/.exec(texts.sent.findLast(({ to }) => to === phone).body)[0];
    },

    /** A user with a verified `phone`. */
    async newBuyer(account) {
      const phone = `+1801555${String(5000 + ++serial)}`;
      const user = await cast.signUp({ displayName: 'Test Buyer', ...account });
      await user.ok.post('/api/me/phone', { phone });
      await user.ok.post('/api/me/phone/verify', { code: await cast.lastCode(phone) });
      return { ...user, phone };
    },

    /** A user with a verified phone and a bank; `bank` is one of the test account numbers. */
    async newSeller({ bank, ...account } = {}) {
      const user = await cast.newBuyer({ displayName: 'Test Seller', ...account });
      await user.ok.post('/dev/banks', { number: bank });
      return user;
    },

    async newStaff(account) {
      const user = await cast.signUp({ displayName: 'Test Staff', ...account });
      await user.ok.post('/dev/staff');
      return user;
    },

    async newGame({ startsIn = 7 * DAY, ...game } = {}) {
      staff ??= cast.newStaff();
      const startsAt = after(clock.now(), startsIn);
      return (await staff).ok.post('/api/staff/games', {
        teamId: 'utah-jazz',
        opponent: `Visitors ${++serial}`,
        startsAt,
        ...game,
      });
    },

    /** Two seats at $50 in section 7, in a row of their own. */
    list: (seller, game, listing) =>
      seller.ok.post('/api/listings', {
        gameId: game.id,
        sectionLabel: '7',
        row: String(++serial),
        seats: ['5', '6'],
        pricePerTicketCents: 5000,
        ...listing,
      }),

    /** The body of `POST /api/orders` at the total quoted to this buyer; `card` is a test card's number. */
    async orderRequest(
      buyer,
      listing,
      { quantity = listing.quantityAvailable, card = TEST_CARDS[0].number } = {},
    ) {
      const { totalCents } = await buyer.ok.get(`/api/listings/${listing.id}/quote?quantity=${quantity}`);
      const { cardToken } = await guest.ok.post('/dev/cards', { number: card });
      return {
        listingId: listing.id,
        quantity,
        expectedTotalCents: totalCents,
        cardToken,
        buyerTicketEmail: buyer.email,
      };
    },

    /** Sends an order request and gives `{status, body}`. */
    checkOut: (buyer, request, key = randomUUID()) =>
      buyer.post('/api/orders', request, { 'idempotency-key': key }),

    /** Buys, waits for the payment, and gives the order as the buyer sees it. */
    async buy(buyer, listing, options) {
      const request = await cast.orderRequest(buyer, listing, options);
      const { id } = await buyer.ok.post('/api/orders', request, { 'idempotency-key': randomUUID() });
      await settle();
      return buyer.ok.get(`/api/orders/${id}`);
    },

    /** Takes an action on an order, waits for its money, and gives the order as that user sees it. */
    async act(user, order, action, body) {
      await user.ok.post(`/api/orders/${order.id}/${action}`, body);
      await settle();
      return user.ok.get(`/api/orders/${order.id}`);
    },
  };
  return cast;
}
