import { expect, expectAccessible, test } from '../support/fixtures.js';
import { addBank, signUp, verifyPhone } from '../support/gates.js';
import { button, field, heading, listingRows, shown } from '../support/locators.js';
import { pickSeats, publishAt } from '../support/selling.js';
import { actAndConfirm, expectMoneyMoved, pay, seatsOnSale } from '../support/trading.js';

const WHOLE_SALE = ['authorize 10800', 'capture 10800', 'payout 10000'];

test('two new users sell and buy Jazz seats, and the seller is paid 100%', async ({ server, openApp }) => {
  const seller = await openApp();
  await pickSeats(seller);
  await publishAt(seller, '50');
  await expect(shown(seller, 'Your listing is ready')).toBeVisible();
  await signUp(seller, { displayName: 'Test Seller', email: 'seller@example.com' });
  await verifyPhone(seller, server, '(801) 555-0142');
  await addBank(seller);
  await button(seller, 'See my listings').click();

  const buyer = await openApp();
  await buyer.getByRole('button', { name: /^Utah Jazz/ }).click();
  await buyer.getByRole('button', { name: /vs Chicago Bulls/ }).click();
  await listingRows(buyer).click();
  await button(buyer, 'Buy 2 tickets').click();
  await expect(shown(buyer, 'right back to these seats')).toBeVisible();
  await signUp(buyer, { displayName: 'Test Buyer', email: 'buyer@example.com' });
  await verifyPhone(buyer, server, '801-555-0143');
  await field(buyer, 'Send my tickets to').fill('buyer.tickets@example.com');
  await expectAccessible(buyer);
  await pay(buyer);
  await expect(shown(buyer, 'We’re holding your $108.00')).toBeVisible();

  await button(seller, 'See my orders').click();
  await seller.getByRole('button', { name: /Transfer due/ }).click();
  await expect(shown(seller, 'You receive $100.00 once they have the tickets.')).toBeVisible();
  await expect(shown(seller, 'Test Buyer')).toBeVisible();
  await expectAccessible(seller);
  await button(seller, 'Copy buyer’s email').click();
  await expect
    .poll(() => seller.evaluate(() => navigator.clipboard.readText()))
    .toBe('buyer.tickets@example.com');
  await actAndConfirm(seller, 'Transfer sent', 'Yes, I sent them');

  await expect(heading(buyer, 'Accept your tickets')).toBeVisible();
  await actAndConfirm(buyer, 'Tickets received', 'Yes, I have them');
  await expect(heading(buyer, 'Enjoy the game')).toBeVisible();
  await button(buyer, 'Back').click();
  await expect(heading(buyer, 'My activity')).toBeVisible();

  await button(seller, 'See my earnings').click();
  await expect(shown(seller, 'Paid to your bank$100.00')).toBeVisible();
  await expectMoneyMoved(server, WHOLE_SALE);
});

test('acceptance check 3: $50 × 2 shows and charges $108, and pays the seller $100', async ({
  server,
  openApp,
}) => {
  const { buyer, listing } = await seatsOnSale(server);
  const page = await openApp({ user: buyer, path: `/listings/${listing.id}` });

  await expect(shown(page, 'Total$108.00', { exact: true })).toBeVisible();
  await button(page, 'Buy 2 tickets').click();
  await expect(heading(page, 'Checkout')).toBeVisible();
  await expect(shown(page, 'Total$108.00', { exact: true })).toBeVisible();

  await pay(page);
  await actAndConfirm(page, 'Tickets received', 'Yes, I have them');
  await expect(shown(page, 'You paid $108.00')).toBeVisible();
  await expectMoneyMoved(server, WHOLE_SALE);
});

test('acceptance check 4: an unverified buyer enters the texted code and goes on to Checkout', async ({
  server,
  openApp,
}) => {
  const { listing } = await seatsOnSale(server);
  const page = await openApp({ user: await server.signUp(), path: `/listings/${listing.id}` });

  await button(page, 'Buy 2 tickets').click();
  await verifyPhone(page, server, '801 555 0142');
  await expect(heading(page, 'Checkout')).toBeVisible();
  await expect(button(page, 'Add card')).toBeEnabled();
});
