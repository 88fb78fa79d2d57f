import { expect, expectAccessible, test } from '../support/fixtures.js';
import { listingRows, shown } from '../support/locators.js';
import { seatMap } from '../support/seatMap.js';

test('"how many" keeps the listings that can sell that many, repriced', async ({ server, openApp }) => {
  const [seller, game] = [await server.newSeller(), await server.newGame()];
  const seats = ['1', '2', '3', '4'];
  await server.list(seller, game, { row: '1', seats, splitRule: 'pairs' });
  await server.list(seller, game, { row: '2', seats, pricePerTicketCents: 1999 });
  const page = await openApp({ path: `/games/${game.id}` });
  await expect(listingRows(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'How many' }).tap();
  await page.getByRole('radio', { name: '3 tickets' }).tap();
  await expect(listingRows(page)).toHaveText([/Row\s2.*\$22\.66 each.*\$67\.97 for 3/]);

  await listingRows(page).tap();
  await expect(shown(page, 'you get seats 1–3')).toBeVisible();
  await expect(shown(page, '$67.97')).toHaveCount(2);
  await expectAccessible(page);
});

test('paging keeps the reader’s place and shows each listing once while others buy', async ({
  server,
  openApp,
}) => {
  const [seller, buyer, game] = [await server.newSeller(), await server.newBuyer(), await server.newGame()];
  const listings = [];
  for (let row = 1; row <= 60; row++) {
    listings.push(
      await server.list(seller, game, { row: String(row), pricePerTicketCents: 5000 + row * 100 }),
    );
  }
  const page = await openApp({ path: `/games/${game.id}` });
  const rowNumbered = (row) => shown(page, `Section 7 · Row ${row}`, { exact: true });
  // A locator that matches twice fails, so this also shows that no row is doubled.
  async function readRows(first, last) {
    for (let row = first; row <= last; row++)
      await rowNumbered(row).evaluate((title) => title.scrollIntoView());
  }

  await readRows(1, 20);
  const readingAt = await rowNumbered(20).boundingBox();
  await server.buy(buyer, listings[0]);
  await server.buy(buyer, listings[1]);
  await seller.ok.patch(`/api/listings/${listings[2].id}`, { pricePerTicketCents: 20_000 });
  await expect(seatMap(page).getByText('$58')).toBeAttached();
  await expect.poll(async () => (await rowNumbered(20).boundingBox()).y).toBeCloseTo(readingAt.y, -1);

  await readRows(21, 60);
  await readRows(3, 3);
  await expect(shown(page, '58 listings')).toBeVisible();
});

test('an open game catches up on what it missed while its connection was down', async ({
  server,
  openApp,
}) => {
  const [seller, buyer, game] = [await server.newSeller(), await server.newBuyer(), await server.newGame()];
  const first = await server.list(seller, game);
  const page = await openApp();
  const sockets = [];
  let signal = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (signal) sockets.push(socket, socket.connectToServer());
    else socket.close();
  });
  await page.goto(`/games/${game.id}`);
  await expect(listingRows(page)).toHaveText([/\$108 for 2/]);
  await seller.ok.patch(`/api/listings/${first.id}`, { pricePerTicketCents: 4000 });
  await expect(listingRows(page)).toHaveText([/\$88 for 2/]);

  signal = false;
  await Promise.all(sockets.map((socket) => socket.close()));
  await server.buy(buyer, first);
  await server.list(seller, game, { sectionLabel: '18' });
  await expect(listingRows(page)).toHaveText([/Section 7 ·/]);

  signal = true;
  await expect(listingRows(page)).toHaveText([/Section 18 ·/]);
  await server.list(seller, game, { sectionLabel: '112' });
  await expect(listingRows(page)).toHaveCount(2);
});

test('a row opens with its bill after the signal is lost', async ({ server, openApp }) => {
  const game = await server.newGame();
  await server.list(await server.newSeller(), game);
  const page = await openApp();
  const fee = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/api/config'));
  await page.goto(`/games/${game.id}`);
  await fee;
  await expect(listingRows(page)).toHaveCount(1);

  await page.context().setOffline(true);
  await listingRows(page).tap();

  await expect(shown(page, '$108.00')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Buy 2 tickets' })).toBeDisabled();
});
