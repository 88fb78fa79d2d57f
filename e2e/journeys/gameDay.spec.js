import { HOUR, MINUTE, denverInstant } from '@beehive-seats/core/time';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, heading, listingRows, shown } from '../support/locators.js';
import { actAndConfirm, expectMoneyMoved, pay, seatsOnSale } from '../support/trading.js';

test.use({ serverOptions: { now: denverInstant('2027-01-15', '10:00') } });

test('acceptance check 6: a seller who misses the 48 minutes costs the buyer nothing, and their next fee is $0', async ({
  server,
  openApp,
}) => {
  const { buyer, game, checkoutPath } = await seatsOnSale(server, { startsIn: 3 * HOUR });
  await server.list(await server.newSeller(), game);
  const page = await openApp({ user: buyer, path: checkoutPath });

  await expect(shown(page, 'Seller confirms by 10:48 AM MT today')).toBeVisible();
  await pay(page);
  await expect(heading(page, 'Seller confirms by 10:48 AM MT today')).toBeVisible();
  await expect(page.getByRole('timer')).toContainText(/4\d:\d\d left/);
  await expectAccessible(page);

  await server.advance(48 * MINUTE);
  await expect(heading(page, 'The seller didn’t confirm in time')).toBeVisible();
  await expect(shown(page, 'Your card was never charged')).toBeVisible();
  await expectMoneyMoved(server, ['authorize 10800', 'release 10800']);

  await button(page, 'Find other seats').click();
  await listingRows(page).click();
  await button(page, 'Buy 2 tickets').click();
  await expect(heading(page, 'Checkout')).toBeVisible();
  await expect(shown(page, 'Service fee, waived$0.00')).toBeVisible();
  await expect(shown(page, 'Total$100.00', { exact: true })).toBeVisible();
});

test('a game-day seller confirms, and only then learns where to send the tickets', async ({
  server,
  openApp,
}) => {
  const { seller, buyer, listing } = await seatsOnSale(server, { startsIn: 3 * HOUR });
  const order = await server.buy(buyer, listing);
  await server.advance(5 * MINUTE);
  const page = await openApp({ user: seller, path: `/orders/${order.id}` });

  await expect(heading(page, 'Confirm by 10:48 AM MT today')).toBeVisible();
  await expect(shown(page, buyer.email)).toHaveCount(0);
  await expectMoneyMoved(server, ['authorize 10800']);

  await button(page, 'I still have these').click();
  await expect(heading(page, 'Transfer by 10:35 AM MT today')).toBeVisible();
  await expect(shown(page, buyer.email)).toBeVisible();
  await expectMoneyMoved(server, ['authorize 10800', 'capture 10800']);
});

test('seats confirmed today are charged at once and due in 30 minutes', async ({ server, openApp }) => {
  const { seller, buyer, listing, checkoutPath } = await seatsOnSale(server, { startsIn: 3 * HOUR });
  await seller.ok.post(`/api/listings/${listing.id}/confirm-today`);
  const page = await openApp({ user: buyer, path: checkoutPath });

  await expect(shown(page, 'Tickets sent by 10:30 AM MT today')).toBeVisible();
  await expect(shown(page, 'your card is charged now')).toBeVisible();
  await pay(page);
  await expect(heading(page, 'Expect your tickets by 10:30 AM MT today')).toBeVisible();
});

test('a phone on Tokyo time shows Mountain time, and can cancel while it waits', async ({
  server,
  openApp,
}) => {
  const { buyer, checkoutPath } = await seatsOnSale(server, { startsIn: 9 * HOUR });
  const page = await openApp({ user: buyer, path: checkoutPath, timezoneId: 'Asia/Tokyo' });

  await expect(shown(page, 'JAN15Today')).toBeVisible();
  await expect(shown(page, '7:00 PM · Delta Center')).toBeVisible();
  await pay(page);
  await expect(heading(page, 'Seller confirms by 11:30 AM MT today')).toBeVisible();
  await expect(page.getByRole('listitem').first()).toContainText('Order placedToday, 10:00 AM');

  await actAndConfirm(page, 'Cancel order', 'Yes, cancel it');
  await expect(heading(page, 'You canceled this order')).toBeVisible();
  await expectMoneyMoved(server, ['authorize 10800', 'release 10800']);
});
