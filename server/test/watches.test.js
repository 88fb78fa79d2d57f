import { HOUR } from '@beehive-seats/core/time';
import { expect } from 'vitest';
import { queuePriceDrop } from '../src/listings/price-drop-job.js';
import { alertsOf } from './support/sale.js';
import { edit, refusalOf, reprice, test } from './support/shared-server.js';

const SECTION_7 = 'delta-center-basketball:7';

const watch = (user, target) => user.ok.post('/api/watches', target);
const watchesOf = async (user) => (await user.ok.get('/api/watches')).items;

async function dropsFor(server, user) {
  await server.settle();
  return (await alertsOf(user)).filter(({ type }) => type === 'price_drop');
}

test('one drop is one alert, however many watches it matches, and none for the seller', async ({
  server,
  seller,
  buyer,
  game,
}) => {
  const listing = await server.list(seller, game, { row: '12', pricePerTicketCents: 6000 });
  for (const target of [
    { listingId: listing.id },
    { gameId: game.id },
    { gameId: game.id, sectionId: SECTION_7 },
  ]) {
    expect(await watch(buyer, target)).toMatchObject({
      ...target,
      userId: buyer.id,
      lastNotifiedCents: 6000,
      lowest: { totalCents: 12800 },
    });
    await watch(seller, target);
  }
  await reprice(seller, listing, 5500);
  expect(await dropsFor(server, buyer)).toMatchObject([
    {
      title: `Price drop: Jazz vs ${game.opponent}`,
      body: 'Section 7, Row 12 is now $59 each, $118 for 2, fee included. Fri, Jan 15, 10:00 AM.',
      listingId: listing.id,
      gameId: game.id,
    },
  ]);
  expect(await dropsFor(server, seller)).toEqual([]);
});

test('only a price below the last one announced alerts again', async ({
  server,
  seller,
  buyer,
  game,
  listing,
}) => {
  await watch(buyer, { listingId: listing.id });
  await server.list(seller, game, { pricePerTicketCents: 100 });
  const counts = [];
  for (const cents of [4500, 6000, 4500, 4499]) {
    await reprice(seller, listing, cents);
    counts.push((await dropsFor(server, buyer)).length);
  }
  expect(counts).toEqual([1, 1, 1, 2]);
});

test('a watch on an empty game alerts on its first listing, then on cheaper ones', async ({
  server,
  seller,
  buyer,
  game,
}) => {
  expect(await watch(buyer, { gameId: game.id })).toMatchObject({
    sectionId: null,
    lastNotifiedCents: null,
    lowest: null,
  });
  for (const pricePerTicketCents of [5000, 7000, 4000]) {
    await server.list(seller, game, { pricePerTicketCents });
    await server.settle();
  }
  expect((await dropsFor(server, buyer)).map(({ title }) => title.split(':')[0])).toEqual([
    'Seats listed',
    'Price drop',
  ]);
});

test('a section’s watch ignores other sections, and a paused listing until it resumes', async ({
  server,
  seller,
  buyer,
  game,
  listing,
}) => {
  await watch(buyer, { gameId: game.id, sectionId: SECTION_7 });
  await server.list(seller, game, { sectionLabel: '112', pricePerTicketCents: 1000 });
  await edit(seller, listing, { status: 'paused', pricePerTicketCents: 4000 });
  expect(await dropsFor(server, buyer)).toEqual([]);
  expect(await watchesOf(buyer)).toMatchObject([{ lowest: null }]);
  await edit(seller, listing, { status: 'active' });
  expect(await dropsFor(server, buyer)).toMatchObject([{ listingId: listing.id }]);
});

test('a watcher with a fee credit is told their own price', async ({
  server,
  seller,
  buyer,
  game,
  listing,
}) => {
  await server.act(seller, await server.buy(buyer, listing), 'decline');
  await watch(buyer, { gameId: game.id });
  await server.list(seller, game);
  expect((await dropsFor(server, buyer))[0].body).toMatch('is $50 each, $100 for 2, no fee.');
});

test('a crowd is told once each, even if the job runs twice', async ({ server, seller, game, listing }) => {
  await server.database.rows(
    `WITH crowd AS (
       INSERT INTO users (display_name, last_active_at, created_at)
       SELECT 'Fan', now(), now() FROM generate_series(1, 230) RETURNING id
     )
     INSERT INTO watches (user_id, game_id, section_label, last_notified_cents)
     SELECT id, $1, label, 5000 FROM crowd, unnest(ARRAY['7', NULL]) label`,
    [game.id],
  );
  await reprice(seller, listing, 4000);
  await server.database.transaction((tx) => queuePriceDrop(tx, listing.id));
  await server.settle();
  const told =
    'SELECT count(*) AS alerts, count(DISTINCT user_id) AS fans FROM notifications WHERE listing_id = $1';
  expect(await server.database.row(told, [listing.id])).toEqual({ alerts: 230, fans: 230 });
});

test('watching twice is one watch, which only its owner can remove', async ({ seller, buyer, game }) => {
  const [first, second] = await Promise.all([
    watch(buyer, { gameId: game.id }),
    watch(buyer, { gameId: game.id }),
  ]);
  expect([second, await watchesOf(buyer)]).toEqual([first, [first]]);
  expect(refusalOf(await seller.delete(`/api/watches/${first.id}`))).toBe('404 not_found');
  await buyer.ok.delete(`/api/watches/${first.id}`);
  expect(await watchesOf(buyer)).toEqual([]);
});

test('a user has at most 100 watches', async ({ server, buyer, game }) => {
  await server.database.rows(
    `INSERT INTO watches (user_id, game_id, section_label) SELECT $1, $2, 'S' || n FROM generate_series(1, 99) n`,
    [buyer.id, game.id],
  );
  const last = await watch(buyer, { gameId: game.id });
  expect(await watch(buyer, { gameId: game.id })).toEqual(last);
  const answer = await buyer.post('/api/watches', { gameId: game.id, sectionId: SECTION_7 });
  expect(refusalOf(answer)).toBe('409 too_many_watches');
});

test('a watch ends when its listing is deleted or its game starts', async ({
  server,
  seller,
  buyer,
  listing,
}) => {
  const soon = await server.newGame({ startsIn: HOUR });
  await watch(buyer, { listingId: listing.id });
  await watch(buyer, { gameId: soon.id });
  expect(await watchesOf(buyer)).toMatchObject([
    { gameId: soon.id },
    { sectionLabel: '7', row: listing.row },
  ]);
  await seller.ok.delete(`/api/listings/${listing.id}`);
  await server.advance(HOUR);
  expect(await watchesOf(buyer)).toEqual([]);
  expect(refusalOf(await buyer.post('/api/watches', { gameId: soon.id }))).toBe('422 sales_closed');
});
