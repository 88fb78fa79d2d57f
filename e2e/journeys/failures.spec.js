import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, heading, listingRows, shown } from '../support/locators.js';
import { seatsOnSale } from '../support/trading.js';

const SMALL_PHONE = { width: 320, height: 568 };
const SERVER_FAULT = {
  status: 500,
  json: { code: 'internal', message: 'Something went wrong on our side.' },
};

/** Opens the app with `broken` failing until `mend()`. Live updates are off: they would retry before the fan could. */
async function openBrokenApp(openApp, { broken, path = '/', ...options }) {
  const page = await openApp({ ...options, path: 'about:blank' });
  await page.routeWebSocket(/socket\.io/, () => {});
  if (broken) await page.route(broken, (route) => route.fulfill(SERVER_FAULT));
  await page.goto(path);
  return { page, mend: () => page.unroute(broken) };
}

test('a failed part of a screen offers its retry in view, and leaves the rest to read', async ({
  openApp,
}) => {
  const { page, mend } = await openBrokenApp(openApp, {
    broken: /\/api\/(teams|config)$/,
    viewport: SMALL_PHONE,
  });
  await expect(button(page, 'Try again')).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  await page.getByRole('button', { name: /The price you see/ }).click();
  await expect(heading(page, 'Payment protection')).toBeVisible();
  await expect(button(page, 'Try again')).toBeVisible();

  await mend();
  await button(page, 'Try again').click();
  await expect(shown(page, 'one flat $8 fee')).toBeVisible();
});

test('a failed list scrolls to its retry when there is little room', async ({ openApp }) => {
  const { page } = await openBrokenApp(openApp, {
    broken: '/api/teams/*/games',
    viewport: { width: 320, height: 360 },
  });
  await page.getByRole('button', { name: /^Utah Jazz/ }).click();

  await heading(page, 'We couldn’t load this').hover();
  await page.mouse.wheel(0, 400);

  await expect(button(page, 'Try again')).toBeInViewport({ ratio: 1 });
  await expect(button(page, 'Back')).toBeInViewport({ ratio: 1 });
});

test('an order that can’t be refreshed says that it may be out of date', async ({ server, openApp }) => {
  const { seller, buyer, listing } = await seatsOnSale(server);
  const order = await server.buy(buyer, listing);
  const { page, mend } = await openBrokenApp(openApp, { broken: `/api/orders/${order.id}`, user: buyer });
  const warning = page.getByRole('button', { name: /May be out of date/ });

  await page.getByRole('button', { name: /Awaiting transfer/ }).click();
  await expect(warning).toBeVisible();
  await expect(heading(page, 'Expect your tickets by')).toBeVisible();
  await expectAccessible(page);

  await server.act(seller, order, 'mark-sent');
  await mend();
  await warning.click();
  await expect(heading(page, 'Accept your tickets')).toBeVisible();
  await expect(warning).toBeHidden();
});

test('a listing that can’t be refreshed says so, and a retry shows its new price', async ({
  server,
  openApp,
}) => {
  const { seller, listing } = await seatsOnSale(server);
  const broken = `/api/listings/${listing.id}`;
  const { page, mend } = await openBrokenApp(openApp, { broken, path: `/games/${listing.gameId}` });
  const warning = page.getByRole('button', { name: /May be out of date/ });

  await listingRows(page).click();
  await expect(warning).toBeVisible();

  await seller.ok.patch(broken, { pricePerTicketCents: 4000 });
  await mend();
  await warning.click();
  await expect(shown(page, '$88.00')).toHaveCount(2);
});

test('a link to someone else’s order leads on to Home, not to a retry', async ({ server, openApp }) => {
  const { buyer, listing } = await seatsOnSale(server);
  const order = await server.buy(buyer, listing);
  const { page } = await openBrokenApp(openApp, { user: await server.signUp(), path: `/orders/${order.id}` });

  await expect(shown(page, 'We couldn’t find that order.')).toBeVisible();
  await button(page, 'Go to Home').click();

  await expect(heading(page, 'Pick your team')).toBeVisible();
});
