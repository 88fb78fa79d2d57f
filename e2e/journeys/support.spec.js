import { expect, expectAccessible, test } from '../support/fixtures.js';
import { shown } from '../support/locators.js';

test('acceptance check 12: feedback sent from Game records the screen "game"', async ({
  server,
  openApp,
}) => {
  const game = await server.newGame();
  const page = await openApp({ path: `/games/${game.id}` });

  await page.getByRole('button', { name: 'Give feedback' }).click();
  await page.getByRole('textbox', { name: 'Your message' }).fill('The map is <b>great</b>.');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Send feedback' }).click();
  await page.getByRole('button', { name: 'Done' }).click();

  await expect(page.getByRole('heading', { name: game.opponent })).toBeVisible();
  const { items } = await (await server.newStaff()).ok.get('/api/staff/feedback');
  expect(items).toMatchObject([{ screen: 'game', text: 'The map is <b>great</b>.' }]);
});

test('How it works explains the fee that staff set', async ({ server, openApp }) => {
  await (await server.newStaff()).ok.put('/api/staff/config', { serviceFeeCents: 650 });
  const page = await openApp();

  await page.getByRole('button', { name: 'The price you see is what you pay' }).click();

  await expect(shown(page, 'one flat $6.50 fee')).toBeVisible();
  await expect(shown(page, '$106.50')).toBeVisible();
  await expectAccessible(page);
});
