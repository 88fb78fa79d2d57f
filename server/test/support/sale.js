import { expect, test as base } from 'vitest';
import { Reconciliation } from '../../src/payments/reconciliation.service.js';
import { startTestServer } from './test-server.js';

/** Gives each test a server and, if it asks, a seller, a buyer, staff, and two $50 seats a week away. */
export const test = base.extend({
  // Whatever a test does, the books must balance after it.
  server: async ({ task }, use) => {
    const server = await startTestServer();
    await use(server);
    await server.payments.configure({ faults: [] });
    await server.settle();
    const { mismatches } = await server.app.get(Reconciliation).run();
    await server.close();
    if (!task.meta.plantsMismatch) expect(mismatches).toEqual([]);
  },
  seller: async ({ server }, use) => use(await server.newSeller()),
  buyer: async ({ server }, use) => use(await server.newBuyer()),
  staff: async ({ server }, use) => use(await server.newStaff()),
  game: async ({ server }, use) => use(await server.newGame()),
  listing: async ({ server, seller, game }, use) => use(await server.list(seller, game)),
  order: async ({ server, buyer, listing }, use) => use(await server.buy(buyer, listing)),
  sentOrder: async ({ server, seller, order }, use) => use(await server.act(seller, order, 'mark-sent')),
});

/** What took effect at the provider, like ['authorize 10800', 'capture 10800']. */
export async function moneyMoved(server) {
  await server.settle();
  return (await server.payments.statement()).map(({ kind, amountCents }) => `${kind} ${amountCents}`);
}

/** Each fault is like 'capture timeout', and strikes that method's next call. */
export const strike = (server, ...faults) =>
  server.payments.configure({
    faults: faults.map((text) => text.split(' ')).map(([method, fault]) => ({ method, fault })),
  });

export const see = (user, order) => user.ok.get(`/api/orders/${order.id}`);
export const profileOf = (user) => user.ok.get('/api/me');
export const payoutsOf = async (seller) => (await seller.ok.get('/api/me/payouts')).items;
export const alertsOf = async (user) => (await user.ok.get('/api/me/notifications')).items.reverse();
export const alertTypesOf = async (user) => (await alertsOf(user)).map(({ type }) => type);

/** The texts after the one with their verification code. */
export const textsTo = (server, { phone }) =>
  server.texts.sent
    .filter(({ to }) => to === phone)
    .map(({ body }) => body)
    .slice(1);

export const PAID = ['authorize 10800', 'capture 10800'];
export const RELEASED = ['authorize 10800', 'release 10800'];
export const REFUNDED = [...PAID, 'refund 10800'];
export const PAID_OUT = [...PAID, 'payout 10000'];
