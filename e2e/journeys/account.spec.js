import { MINUTE } from '@beehive-seats/core/time';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { fillBankPage, verifyPhone } from '../support/gates.js';
import { button, field, shown } from '../support/locators.js';

async function open(page, row, title = row) {
  await page.getByRole('button', { name: row }).click();
  await expect(page.getByRole('heading', { name: title, exact: true })).toBeVisible();
}

test('a fan changes their name, alerts, phone and bank', async ({ server, openApp }) => {
  const fan = await server.newSeller();
  await server.advance(MINUTE);
  const page = await openApp({ user: fan, path: '/account' });
  await expect(shown(page, fan.email)).toBeVisible();
  await expectAccessible(page);

  await open(page, 'Alert settings');
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Price drops' }).click();
  await expect(page.getByRole('switch', { name: 'Price drops' })).not.toBeChecked();
  await button(page, 'Back').click();

  await open(page, 'Edit name');
  await expectAccessible(page);
  await field(page, 'Full name').fill('  New   Fan ');
  await button(page, 'Save name').click();
  await expect(shown(page, 'New Fan')).toBeVisible();

  await open(page, 'Phone', 'Change your phone');
  await field(page, 'Password').fill(fan.password);
  await verifyPhone(page, server, '385-555-0177');
  await expect(shown(page, '(385) 555-0177 · verified')).toBeVisible();

  await open(page, 'Payout bank');
  await field(page, 'Password').fill('not my password');
  await button(page, 'Change bank').click();
  await expect(field(page, 'Password')).toHaveAttribute('aria-invalid', 'true');
  await field(page, 'Password').fill(fan.password);
  await button(page, 'Change bank').click();
  await expect(page.getByTitle('Bank details').contentFrame().getByText('Pays at once')).toBeVisible();
  await expectAccessible(page);
  await fillBankPage(page, '000333333335');
  await expect(page.getByRole('button', { name: /Payout bank.*3335/ })).toBeVisible();

  expect(await fan.ok.get('/api/me')).toMatchObject({
    displayName: 'New Fan',
    phoneE164: '+13855550177',
    alerts: { priceDrops: false, sales: true },
  });
});

test('a fan signs out another device, changes their password and signs out', async ({ server, openApp }) => {
  const fan = await server.signUp();
  await server.guest.ok.post('/api/sessions', { email: fan.email, password: fan.password });
  const page = await openApp({ user: fan, path: '/account' });

  await open(page, 'Signed-in devices');
  await expect(button(page, /^Sign out /)).toBeVisible();
  await expectAccessible(page);
  await button(page, /^Sign out /).click();
  await button(page, 'Sign it out').click();
  await expect(button(page, /^Sign out /)).toBeHidden();
  expect((await fan.ok.get('/api/sessions')).items).toHaveLength(1);
  await button(page, 'Back').click();

  await open(page, 'Change password');
  await expectAccessible(page);
  await field(page, 'Current password').fill(fan.password);
  await field(page, 'New password').fill('a brand new one');
  await button(page, 'Save password').click();

  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in or join')).toBeVisible();
  await expect.poll(async () => (await fan.get('/api/me')).status).toBe(401);
  await server.guest.ok.post('/api/sessions', { email: fan.email, password: 'a brand new one' });
});

test('a sign-out with no signal ends the session when the app is next opened', async ({
  server,
  openApp,
}) => {
  const fan = await server.signUp();
  const page = await openApp({ user: fan, path: '/account' });
  const phone = page.context();
  await expect(shown(page, fan.email)).toBeVisible();

  await phone.setOffline(true);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(button(page, 'Sign in or join')).toBeVisible();
  await page.close();
  await phone.setOffline(false);
  expect((await fan.get('/api/me')).status).toBe(200);

  const reopened = await phone.newPage();
  await reopened.goto('/account');
  await expect(button(reopened, 'Sign in or join')).toBeVisible();
  await expect.poll(async () => (await fan.get('/api/me')).status).toBe(401);
});

test('an account can be deleted once its order has finished, and not before', async ({ server, openApp }) => {
  const listing = await server.list(await server.newSeller(), await server.newGame());
  const buyer = await server.newBuyer();
  const order = await server.buy(buyer, listing);
  const page = await openApp({ user: buyer, path: '/account' });

  await open(page, 'Delete account');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(page.getByRole('alert')).toContainText(/wasn’t deleted.*order/);
  await expectAccessible(page);

  await server.act(buyer, order, 'receive');
  await button(page, 'Delete my account').click();
  await button(page, 'Delete for good').click();
  await expect(button(page, 'Sign in or join')).toBeVisible();
  expect((await buyer.get('/api/me')).status).toBe(401);
});
