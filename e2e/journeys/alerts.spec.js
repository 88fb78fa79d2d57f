import { expect, expectAccessible, test } from '../support/fixtures.js';
import { shown } from '../support/locators.js';

async function listSeats(server) {
  const seller = await server.newSeller();
  const listing = await server.list(seller, await server.newGame());
  return { seller, listing };
}

async function saleAlertOf(seller) {
  const { items } = await seller.ok.get('/api/me/notifications');
  return items.find(({ type }) => type === 'sale');
}

/** Opens the app and waits until its socket is signed in, since an alert sent before that reaches only the inbox. */
async function openConnectedApp(openApp, options) {
  const page = await openApp({ ...options, path: 'about:blank' });
  const connected = page
    .waitForEvent('websocket')
    .then((socket) => socket.waitForEvent('framereceived', ({ payload }) => payload.startsWith('40')));
  await page.goto('/');
  await connected;
  return page;
}

async function expectOrderAboveActivity(page, order) {
  await expect(page.getByRole('heading', { name: order.code })).toBeVisible();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('tab', { name: 'My activity', selected: true })).toBeVisible();
  await expect(page.getByRole('button', { name: order.game.opponent })).toBeVisible();
}

test('acceptance check 11: a sale push opens the app on the order, with a back arrow to My activity', async ({
  server,
  openApp,
}) => {
  const { seller, listing } = await listSeats(server);
  const order = await server.buy(await server.newBuyer(), listing);

  const page = await openApp({ user: seller, launchAlert: await saleAlertOf(seller) });

  await expectOrderAboveActivity(page, order);
});

test('a sale reaches the open app as a banner that opens the order', async ({ server, openApp }) => {
  const { seller, listing } = await listSeats(server);
  const page = await openConnectedApp(openApp, { user: seller });
  await page.getByRole('button', { name: 'Utah Mammoth' }).click();
  const buyer = await server.newBuyer();

  const [order] = await Promise.all([server.buy(buyer, listing), page.locator('.system-banner').click()]);

  await expectOrderAboveActivity(page, order);
});

test('the bell counts unread alerts until the inbox is opened', async ({ server, openApp }) => {
  const { seller, listing } = await listSeats(server);
  const order = await server.buy(await server.newBuyer(), listing);
  const { title } = await saleAlertOf(seller);
  const page = await openApp({ user: seller });

  await page.getByRole('button', { name: 'Alerts, 1 unread' }).click();
  await expect(page.getByRole('button', { name: title })).toContainText('New');
  await expectAccessible(page);
  await page.getByRole('button', { name: title }).click();
  await expect(page.getByRole('heading', { name: order.code })).toBeVisible();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Alerts', exact: true })).toBeVisible();
});

test('a refused permission shows in Account, and the sale is still texted', async ({ server, openApp }) => {
  const { seller, listing } = await listSeats(server);
  const textsToSeller = () => server.texts.sent.filter(({ to }) => to === seller.phone);
  const page = await openApp({ user: seller, path: '/account', refusePush: true });
  await expect(shown(page, 'Notifications are off')).toBeVisible();
  await expectAccessible(page);

  await server.buy(await server.newBuyer(), listing);
  expect(textsToSeller().at(-1).body).toContain(listing.game.opponent);
  expect(server.push.sent).toEqual([]);

  const tokenSaved = page.waitForResponse('**/push-token');
  await page.getByRole('button', { name: 'Open Settings' }).click();
  await page.getByRole('button', { name: 'Tap to allow notifications' }).click();
  expect((await tokenSaved).ok()).toBe(true);
  await expect(shown(page, 'Notifications are off')).toBeHidden();
});
