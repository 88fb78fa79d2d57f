import { MINUTE } from '@beehive-seats/core/time';
import { TEST_BANKS } from '../../dev/payments/test-numbers.js';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { addBank, signIn, signUp, verifyPhone } from '../support/gates.js';
import { button, field, heading, shown } from '../support/locators.js';
import { pickSeats, publishAt } from '../support/selling.js';

test('a guest who buys joins, verifies a phone and reaches checkout with the quantity they chose', async ({
  server,
  openApp,
}) => {
  const listing = await server.list(await server.newSeller(), await server.newGame());
  const page = await openApp({ path: `/listings/${listing.id}?quantity=1` });

  await button(page, 'Buy 1 ticket').click();
  await expect(heading(page, 'Welcome, fan')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Close').click();

  await button(page, 'Buy 1 ticket').click();
  await signUp(page, { displayName: 'New Fan', email: 'New.Fan@Example.com' });
  await expect(shown(page, 'Reply STOP to end texts')).toBeVisible();
  await expectAccessible(page);
  await verifyPhone(page, server, '(801) 555-0142');

  await expect(heading(page, 'Checkout')).toBeVisible();
  await expect(shown(page, '$58.00').first()).toBeVisible();
});

test('a guest who sells passes all three gates, closing one on the way, and retypes nothing', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await pickSeats(page);
  await publishAt(page, '42.50');
  await signUp(page, { displayName: 'New Fan', email: 'new.fan@example.com' });
  await verifyPhone(page, server, '801-555-0142');

  await expect(button(page, 'Add bank')).toBeVisible();
  await button(page, 'Close').click();
  await expect(field(page, 'Price per ticket')).toHaveValue('$42.50');

  await button(page, 'Publish').click();
  await expect(button(page, 'Add bank')).toBeVisible();
  await expectAccessible(page);
  await addBank(page);
  await expect(heading(page, 'Your seats are live')).toBeVisible();
  await expect(shown(page, 'Section 7 · Row 12 · Seats 5–6', { exact: true })).toBeVisible();
});

test('five wrong codes lock the phone, and the screen says for how long', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.signUp(), path: '/account/phone' });
  await field(page, 'Mobile number').fill('416 555 0142');
  await button(page, 'Text me a code').click();
  await expect(shown(page, 'Enter a 10-digit US mobile number.')).toBeVisible();

  await field(page, 'Mobile number').fill('801 555 0142');
  await button(page, 'Text me a code').click();
  await expect(button(page, /^Resend code in/)).toBeDisabled();
  await expectAccessible(page);

  const code = await server.lastCode('+18015550142');
  const wrongCodes = ['111111', '222222', '333333', '444444', '555555', '666666'].filter((it) => it !== code);
  for (const guess of [...wrongCodes.slice(0, 5), code]) {
    await Promise.all([page.waitForResponse('**/phone/verify'), field(page, '6-digit code').fill(guess)]);
    await expect(button(page, 'Verify')).toBeEnabled();
  }
  await expect(page.getByRole('alert')).toContainText('15 minutes');
});

test('a bank under review is explained, and turns on by itself', async ({ server, openApp }) => {
  const { number, reviewMinutes } = TEST_BANKS.find((bank) => bank.reviewMinutes);
  const page = await openApp({ user: await server.newBuyer(), path: '/account/bank' });
  await addBank(page, number);
  await expect(shown(page, 'Your bank is still pending')).toBeVisible();

  await server.advance(reviewMinutes * MINUTE);
  await expect(shown(page, 'Payouts are on.')).toBeVisible();
});

test('a forgotten password is reset by text, and the task carries on', async ({ server, openApp }) => {
  const listing = await server.list(await server.newSeller(), await server.newGame());
  const fan = await server.newBuyer();
  await server.advance(MINUTE);
  const page = await openApp({ path: `/listings/${listing.id}` });

  await button(page, 'Buy 2 tickets').click();
  await signIn(page, { email: fan.email, password: 'not my password' });
  await expect(page.getByRole('alert')).toBeVisible();
  await button(page, 'Forgot your password?').click();
  await button(page, 'Text me a code').click();

  await expect(heading(page, 'Check your texts')).toBeVisible();
  await expectAccessible(page);
  await field(page, '6-digit code').fill(await server.lastCode(fan.phone));
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Save and sign in').click();

  await expect(heading(page, 'Checkout')).toBeVisible();
  await server.guest.ok.post('/api/sessions', { email: fan.email, password: 'a brand new one' });
});

test('a session that was revoked elsewhere opens sign-in', async ({ server, openApp }) => {
  const fan = await server.signUp({ displayName: 'New Fan' });
  const page = await openApp({ user: fan, path: '/account' });
  await expect(shown(page, 'New Fan')).toBeVisible();

  await fan.ok.delete('/api/sessions/current');
  await page.goto('/account/devices');
  await expect(shown(page, 'You were signed out on this phone')).toBeVisible();

  await signIn(page, fan);
  await expect(shown(page, 'This device', { exact: true })).toBeVisible();
});
