import { DEMO_LOGINS } from '../../dev/demo/logins.js';
import { expect, test } from '../support/fixtures.js';

test('on a wide window the dev panel switches users, shows codes and moves the clock', async ({
  server,
  openApp,
}) => {
  const [buyer, seller] = DEMO_LOGINS;
  const { phone } = await server.newBuyer(buyer);
  await server.newSeller(seller);
  const page = await openApp({ viewport: { width: 1280, height: 900 } });
  const app = page.frameLocator('iframe');
  // The build rewrites `light-dark()`, which loses every color unless the CSS declares its color schemes.
  await expect(page.getByRole('main')).toHaveCSS('background-color', 'rgb(241, 243, 246)');

  for (const { label, email } of [buyer, seller]) {
    const restarted = page.waitForResponse('**/push-token');
    await page.getByRole('button', { name: `Sign in as ${label}` }).click();
    await restarted;
    await app.getByRole('tab', { name: 'Account' }).click();
    await expect(app.getByText(email)).toBeVisible();
  }

  await expect(page.getByRole('region', { name: 'Latest texts' })).toContainText(
    await server.lastCode(phone),
  );

  await page.getByRole('button', { name: '+1 day' }).click();
  await expect(page.getByRole('time')).toHaveText('Sat, Jan 9, 10:00 AM');
});
