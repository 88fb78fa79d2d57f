import { AsyncLocalStorage } from 'node:async_hooks';
import { expect, vi } from 'vitest';
import { PipelinedClient } from '../src/platform/pipelined-client.js';
import { test } from './support/shared-server.js';

test('no list makes a query for each row', async ({ server, seller, buyer, staff, game }) => {
  const counter = new AsyncLocalStorage();
  const { query } = PipelinedClient.prototype;
  vi.spyOn(PipelinedClient.prototype, 'query').mockImplementation(function (...statement) {
    counter.getStore()?.push(statement);
    return query.apply(this, statement);
  });
  const lists = [
    ...['teams', 'teams/utah-jazz/games', `games/${game.id}/listings`, 'orders', 'watches'].map((path) => [
      buyer,
      path,
    ]),
    ...['listings', 'earnings', 'payouts', 'notifications'].map((path) => [seller, `me/${path}`]),
    ...['games', 'log', 'reconciliation'].map((path) => [staff, `staff/${path}`]),
  ];

  async function addRows() {
    for (const each of [game, await server.newGame()]) {
      const listing = await server.list(seller, each);
      await buyer.ok.post('/api/watches', { listingId: listing.id });
      await server.act(buyer, await server.buy(buyer, listing, { quantity: 1 }), 'receive');
    }
  }

  async function queryCounts() {
    const counts = {};
    for (const [{ token }, path] of lists) {
      const queries = [];
      const request = { url: `/api/${path}`, headers: { authorization: `Bearer ${token}` } };
      await counter.run(queries, async () => await server.app.inject(request));
      counts[path] = queries.length;
    }
    return counts;
  }

  await addRows();
  const withFew = await queryCounts();
  for (let round = 0; round < 4; round++) await addRows();
  expect(withFew.orders).toBe(2);
  expect(await queryCounts()).toEqual(withFew);
});
