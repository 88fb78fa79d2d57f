import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, listingRows, shown } from '../support/locators.js';
import { seatMap } from '../support/seatMap.js';

const LISTINGS_ROUTE = /\/api\/games\/.+\/listings/;

/** A game of two pages, whose rows 1 to 60 cost $51 to $110. */
async function openBusyGame({ server, openApp }) {
  const [seller, buyer, game] = [await server.newSeller(), await server.newBuyer(), await server.newGame()];
  const listings = {};
  async function list(row, pricePerTicketCents) {
    listings[row] = await server.list(seller, game, { row: String(row), pricePerTicketCents });
  }
  for (let row = 1; row <= 60; row++) await list(row, 5000 + row * 100);

  const page = await openApp({ path: `/games/${game.id}` });
  const rowNumbered = (row) =>
    listingRows(page).filter({ has: page.getByText(`Section 7 · Row ${row}`, { exact: true }) });

  return {
    page,
    list,
    rowNumbered,
    sell: (row) => server.buy(buyer, listings[row]),
    reprice: (row, pricePerTicketCents) =>
      seller.ok.patch(`/api/listings/${listings[row].id}`, { pricePerTicketCents }),
    // A locator that matches twice fails, so this also shows that no row is doubled.
    async readRows(first, last) {
      for (let row = first; row <= last; row++)
        await rowNumbered(row).evaluate((card) => card.scrollIntoView());
    },
    async inOneRefresh(change) {
      let letThrough;
      const changed = new Promise((resolve) => (letThrough = resolve));
      await page.route(LISTINGS_ROUTE, (route) => changed.then(() => route.continue()));
      await change();
      letThrough();
    },
  };
}

const topOf = async (locator) => Math.round((await locator.boundingBox()).y);

test('the rows being read stay put while others sell and change, and each shows once', async ({
  server,
  openApp,
}) => {
  const { page, rowNumbered, readRows, inOneRefresh, sell, reprice } = await openBusyGame({
    server,
    openApp,
  });
  await readRows(1, 20);
  const readingAt = await topOf(rowNumbered(22));

  await inOneRefresh(async () => {
    for (const row of [1, 2, 3, 4, 5, 6, 21]) await sell(row);
    await reprice(20, 1000);
  });

  await expect(rowNumbered(20)).toContainText('$28 for 2');
  await expect(rowNumbered(21)).toContainText('Just sold or changed');
  await expect(rowNumbered(21)).toBeDisabled();
  expect(await topOf(rowNumbered(22))).toBe(readingAt);
  await expectAccessible(page);
  await readRows(22, 60);
  await expect(shown(page, '53 listings')).toBeVisible();

  await seatMap(page).scrollIntoViewIfNeeded();
  await expect(rowNumbered(20)).toBeInViewport();
  await expect(rowNumbered(7)).toBeInViewport();
  await expect(shown(page, 'Just sold or changed')).toHaveCount(0);
});

test('new listings push away neither the map nor the row being read', async ({ server, openApp }) => {
  const { page, rowNumbered, readRows, inOneRefresh, list, reprice } = await openBusyGame({
    server,
    openApp,
  });
  await expect(rowNumbered(1)).toBeInViewport();
  const mapAt = await topOf(seatMap(page));

  await list(100, 4000);
  await expect(rowNumbered(100)).toBeInViewport();
  expect(await topOf(seatMap(page))).toBe(mapAt);

  await readRows(1, 20);
  const readingAt = await topOf(rowNumbered(22));
  await inOneRefresh(async () => {
    for (let row = 101; row <= 120; row++) await list(row, 4000 + row);
    await reprice(22, 7250);
  });

  await expect(rowNumbered(22)).toContainText('$153 for 2');
  await expect.poll(() => topOf(rowNumbered(22))).toBe(readingAt);
  await readRows(23, 60);
  await expect(shown(page, '81 listings')).toBeVisible();
  await expect(shown(page, 'Just sold or changed')).toHaveCount(0);
});

test('a page that fails to load is asked for again only by "Try again"', async ({ server, openApp }) => {
  const { page, readRows } = await openBusyGame({ server, openApp });
  let failures = 0;
  await page.route(/cursor=/, (route) => {
    failures++;
    return route.fulfill({ status: 500, json: { code: 'internal', message: 'Something went wrong.' } });
  });

  await readRows(1, 50);
  await expect(shown(page, 'There may be more seats')).toBeVisible();
  await readRows(45, 50);
  await page.unroute(/cursor=/);
  await button(page, 'Try again').tap();

  await readRows(51, 60);
  // The refresh that follows the socket's connecting may come late, and allow one more.
  expect(failures).toBeLessThanOrEqual(2);
});
