import { expect, expectAccessible, test } from '../support/fixtures.js';
import { shown } from '../support/locators.js';

const TEAMS = [
  'Utah Jazz',
  'Utah Mammoth',
  'Real Salt Lake',
  'BYU football',
  'Utah football',
  'Utah State football',
];

for (const colorScheme of ['light', 'dark']) {
  test(`a guest finds a game and its all-in price from Home, in the ${colorScheme} theme`, async ({
    server,
    openApp,
  }) => {
    const [game] = (await server.guest.ok.get('/api/teams/utah-jazz/games')).items;
    await server.list(await server.newSeller(), game);
    const page = await openApp({ colorScheme });

    for (const name of TEAMS) await expect(page.getByRole('button', { name })).toBeVisible();
    await expectAccessible(page);
    await page.getByRole('button', { name: /Utah Jazz.*1 listing/ }).click();

    const row = page.getByRole('button', { name: `vs ${game.opponent}` }).first();
    await expect(row).toContainText(/\$54 each\s*\$108 for 2/);
    await expectAccessible(page);
    await row.click();
    await expect(page.getByRole('heading', { name: `Jazz vs ${game.opponent}` })).toBeVisible();
  });
}

test('a link to a team with no dates says so, and goes back to Home', async ({ openApp }) => {
  const page = await openApp({ path: '/teams/utah-football' });

  await expect(shown(page, 'Not announced yet')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await expect(page.getByRole('heading', { name: 'Pick your team' })).toBeVisible();
});

test('Home leads to the buyer’s next order', async ({ server, openApp }) => {
  const buyer = await server.newBuyer();
  const order = await server.buy(buyer, await server.list(await server.newSeller(), await server.newGame()));
  const page = await openApp({ user: buyer });

  await expect(page.getByRole('heading', { name: 'My upcoming' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: `Jazz vs ${order.game.opponent}` }).click();
  await expect(page.getByRole('heading', { name: order.code })).toBeVisible();
});
