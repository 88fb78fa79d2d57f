import { test as base } from 'vitest';
import { apiClient } from '../../../dev/server/api-client.js';
import { startTestServer } from './test-server.js';

/** One server for a whole file. Each test gets a seller, a buyer and a game a week away of its own. */
export const test = base.extend({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Vitest reads a fixture's needs from this pattern.
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.close();
    },
    { scope: 'file' },
  ],
  staff: [async ({ server }, use) => use(await server.newStaff()), { scope: 'file' }],
  twin: async ({ server }, use) => {
    const twin = await server.startTwin();
    await use({ ...twin, guest: apiClient(twin.url) });
    await twin.stop();
  },
  seller: async ({ server }, use) => use(await server.newSeller()),
  buyer: async ({ server }, use) => use(await server.newBuyer()),
  game: async ({ server }, use) => use(await server.newGame()),
  listing: async ({ server, seller, game }, use) => use(await server.list(seller, game)),
});

export const refusalOf = ({ status, body }) => `${status} ${body.code}`;

export const edit = (seller, listing, changes) => seller.ok.patch(`/api/listings/${listing.id}`, changes);
export const reprice = (seller, listing, pricePerTicketCents) =>
  edit(seller, listing, { pricePerTicketCents });

export const rowsOf = async (user, game, query = '') =>
  (await user.ok.get(`/api/games/${game.id}/listings?${query}`)).items;

export const idsOf = (items) => items.map(({ id }) => id);

/** The items of every page of a list. `path` ends with its query string, which may be empty. */
export async function allPages(user, path) {
  const items = [];
  for (let cursor = ''; cursor !== null;) {
    const page = await user.ok.get(`${path}&cursor=${cursor}`);
    items.push(...page.items);
    cursor = page.nextCursor;
  }
  return items;
}

/** Drops the connections over which this test's servers hear of each other's changes. */
export const cutOffChanges = (server) =>
  server.database.rows(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND query = 'LISTEN changes'`,
  );
