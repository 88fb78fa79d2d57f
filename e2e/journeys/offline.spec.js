import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, heading, shown } from '../support/locators.js';
import { pickSeats } from '../support/selling.js';
import { seatsOnSale } from '../support/trading.js';

/** Cuts the app off from the server. The page itself still loads, as an installed app does. */
async function loseSignal(page) {
  let lost = true;
  await page.route('/api/**', (route) => (lost ? route.abort('internetdisconnected') : route.continue()));
  await page.routeWebSocket(/socket\.io/, (socket) => (lost ? socket.close() : socket.connectToServer()));
  return () => (lost = false);
}

const savedState = (page) =>
  page.evaluate(async () => {
    const result = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await result(indexedDB.open('beehive-seats'));
    const [table] = database.objectStoreNames;
    return (await result(database.transaction(table).objectStore(table).getAll())).join();
  });

const banner = (page) => shown(page, 'Offline', { exact: true });

test('what was seen opens after a restart with no network, and trading waits for its return', async ({
  server,
  openApp,
}) => {
  const seller = await server.newSeller();
  const fan = await server.newSeller();
  const game = await server.newGame({ opponent: 'Canyon Hawks' });
  const listing = await server.list(seller, game, { row: 'K' });
  const order = await server.buy(fan, await server.list(seller, game));
  await server.act(seller, order, 'mark-sent');

  async function browseToListing() {
    await page.getByRole('button', { name: /^Utah Jazz/ }).click();
    await page.getByRole('button', { name: /vs Canyon Hawks/ }).click();
    await expect(page.getByTestId('section-7')).toBeVisible();
    await shown(page, 'Section 7 · Row K').click();
  }

  const page = await openApp({ user: fan, path: `/orders/${order.id}` });
  await expect(button(page, 'Tickets received')).toBeEnabled();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Home' }).click();
  await browseToListing();
  await expect(button(page, 'Buy 2 tickets')).toBeEnabled();
  await expect.poll(() => savedState(page)).toContain('getListing(');

  const regainSignal = await loseSignal(page);
  await page.goto(`/orders/${order.id}`);
  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Tickets received')).toBeDisabled();

  await page.goto('/');
  await browseToListing();
  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Buy 2 tickets')).toBeDisabled();
  await expectAccessible(page);

  await seller.ok.patch(`/api/listings/${listing.id}`, { pricePerTicketCents: 4500 });
  regainSignal();
  await expect(banner(page)).toBeHidden();
  await expect(button(page, 'Buy 2 tickets')).toBeEnabled();
  await expect(shown(page, '$98.00').first()).toBeVisible();
});

test('an order that was only seen in a list opens offline', async ({ server, openApp }) => {
  const { buyer, listing } = await seatsOnSale(server);
  await server.buy(buyer, listing);
  const page = await openApp({ user: buyer });
  const card = page.getByRole('button', { name: /Awaiting transfer/ });
  await expect(card).toBeVisible();

  await page.context().setOffline(true);
  await card.click();

  await expect(heading(page, 'Expect your tickets by')).toBeVisible();
  await expect(button(page, 'Tickets received')).toBeDisabled();
});

test('a screen that was never seen says that it needs a connection, and loads once there is one', async ({
  openApp,
}) => {
  const page = await openApp();
  const jazz = page.getByRole('button', { name: /^Utah Jazz/ });
  await expect(jazz).toBeVisible();

  await page.context().setOffline(true);
  await jazz.click();
  await expect(heading(page, 'This needs a connection')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByRole('button', { name: /vs Chicago Bulls/ })).toBeVisible();
});

test('losing the connection while selling holds back Publish until it returns', async ({ openApp }) => {
  const page = await openApp();
  await pickSeats(page);
  await expect(button(page, 'Publish')).toBeEnabled();

  await page.context().setOffline(true);
  await expect(banner(page)).toBeVisible();
  await expect(button(page, 'Publish')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(button(page, 'Publish')).toBeEnabled();
});

test('a server that is too slow gives a retry state, and is not called offline', async ({
  server,
  openApp,
}) => {
  await server.newGame({ opponent: 'Canyon Hawks' });
  const page = await openApp();
  let stalled = true;
  await page.route('/api/teams/*/games', (route) => (stalled ? undefined : route.continue()));

  await page.getByRole('button', { name: /^Utah Jazz/ }).click();
  await expect(shown(page, 'taking longer than it should')).toBeVisible({ timeout: 60_000 });
  await expect(banner(page)).toBeHidden();

  stalled = false;
  await button(page, 'Try again').click();
  await expect(shown(page, 'vs Canyon Hawks')).toBeVisible();
});
