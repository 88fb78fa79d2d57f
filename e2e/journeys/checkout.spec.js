import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, heading, listingRows, shown } from '../support/locators.js';
import { enterCard, expectMoneyMoved, pay, seatsOnSale } from '../support/trading.js';

const CHARGED_ONCE = ['authorize 10800', 'capture 10800'];
const expectOrderPlaced = (page) => expect(heading(page, 'Expect your tickets by')).toBeVisible();

/** Lets `change` happen after the buyer's tap and before their request arrives. */
const overtakeOrder = (page, change) =>
  page.route('**/api/orders', (route) => change().then(() => route.continue()), { times: 1 });

test('the card page names what is wrong beside each field', async ({ server, openApp }) => {
  const { buyer, checkoutPath } = await seatsOnSale(server);
  const page = await openApp({ user: buyer, path: checkoutPath });
  await button(page, 'Add card').click();
  const hosted = page.getByTitle('Card details').contentFrame();

  await button(hosted, 'Use this card').click();
  await expect(hosted.getByRole('alert')).toHaveCount(3);
  await hosted.getByLabel('Card number').fill('4111 1111 1111 1111');
  await hosted.getByLabel('Expires').fill('4/2040');
  await hosted.getByLabel('Security code').fill('123');
  await button(hosted, 'Use this card').click();
  await expect(hosted.getByLabel('Card number')).toHaveAccessibleDescription(/Use a test card/);
  await expectAccessible(page);

  await hosted.getByLabel('Card number').fill('4242-4242-4242-4242');
  await button(hosted, 'Use this card').click();
  await expect(shown(page, 'Visa ending 4242')).toBeVisible();
});

test('the card page spaces digits as they are typed on a number pad', async ({ server, openApp }) => {
  const page = await openApp({ path: `${server.url}/dev/pages/card` });

  await page.getByLabel('Card number').pressSequentially('4242424242424242');
  await page.getByLabel('Expires').pressSequentially('1240');

  await expect(page.getByLabel('Card number')).toHaveValue('4242 4242 4242 4242');
  await expect(page.getByLabel('Expires')).toHaveValue('12 / 40');
});

test('a declined card shows its reason, and another card goes through', async ({ server, openApp }) => {
  const { buyer, checkoutPath } = await seatsOnSale(server);
  const page = await openApp({ user: buyer, path: checkoutPath });

  await pay(page, 'Insufficient funds');
  await expect(page.getByRole('alert')).toContainText('Your card has insufficient funds.');
  await expect(button(page, 'Change card')).toBeVisible();
  await expectAccessible(page);

  await pay(page);
  await expectOrderPlaced(page);
  await expectMoneyMoved(server, CHARGED_ONCE);
});

test('a payment that times out is finished after a restart, and charged once', async ({
  server,
  openApp,
}) => {
  const { buyer, checkoutPath } = await seatsOnSale(server);
  const page = await openApp({ user: buyer, path: checkoutPath });

  await pay(page, 'Times out, then succeeds');
  await expect(heading(page, 'Your order isn’t finished')).toBeVisible();
  await expectAccessible(page);

  await page.goto('/');
  await button(page, 'Finish order').click();
  await button(page, 'Try again').click();
  await expectOrderPlaced(page);
  await expectMoneyMoved(server, CHARGED_ONCE);
});

test('an order whose answer was lost is found after a restart', async ({ server, openApp }) => {
  const { buyer, checkoutPath } = await seatsOnSale(server);
  const page = await openApp({ user: buyer, path: checkoutPath });
  await page.route('**/api/orders', (route) => route.fetch().then(() => route.abort()));
  await page.route('**/api/checkouts/*', (route) => route.abort());

  await pay(page);
  await expect(heading(page, 'Checking on your order')).toBeVisible();

  await page.goto('/');
  await expect(shown(page, 'Checking on your order')).toBeVisible();
  await page.unrouteAll();
  await button(page, 'View order').click();
  await expectOrderPlaced(page);
  await expectMoneyMoved(server, CHARGED_ONCE);
});

test('seats that sell mid-checkout lead to others for that game', async ({ server, openApp }) => {
  const { seller, buyer, game, listing, checkoutPath } = await seatsOnSale(server);
  await server.list(seller, game, { row: '21' });
  const rival = await server.newBuyer();
  const page = await openApp({ user: buyer, path: checkoutPath });
  await overtakeOrder(page, () => server.buy(rival, listing));

  await pay(page);
  await expect(heading(page, 'These seats just sold')).toBeVisible();
  await button(page, 'See other seats').click();
  await expect(listingRows(page)).toContainText('Row 21');
  await expectMoneyMoved(server, CHARGED_ONCE);
});

test('a total that changes mid-checkout is charged only once approved', async ({ server, openApp }) => {
  const { seller, buyer, listing, checkoutPath } = await seatsOnSale(server);
  const page = await openApp({ user: buyer, path: checkoutPath });
  await overtakeOrder(page, () =>
    seller.ok.patch(`/api/listings/${listing.id}`, { pricePerTicketCents: 6000 }),
  );

  await pay(page);
  await expect(page.getByRole('dialog')).toContainText('The total is now $128.00');
  await expectMoneyMoved(server, []);

  await button(page, 'Pay $128.00').click();
  await expectOrderPlaced(page);
  await expectMoneyMoved(server, ['authorize 12800', 'capture 12800']);
});

test('a double tap places one order', async ({ server, openApp }) => {
  const { seller, buyer, game } = await seatsOnSale(server);
  const four = await server.list(seller, game, { seats: ['1', '2', '3', '4'] });
  const page = await openApp({ user: buyer, path: `/listings/${four.id}/checkout/2` });

  await enterCard(page);
  await button(page, 'Place order').dblclick();
  await expectOrderPlaced(page);
  await expectMoneyMoved(server, CHARGED_ONCE);
});
