import { expect, expectAccessible, test } from '../support/fixtures.js';
import { signIn } from '../support/gates.js';
import { listingRows, shown } from '../support/locators.js';

const alertsOf = async (user) => (await user.ok.get('/api/me/notifications')).items;

test('acceptance check 1: on a fresh install, a game with no listings offers Watch', async ({
  server,
  openApp,
}) => {
  const fan = await server.signUp();
  const [game] = (await server.guest.ok.get('/api/teams/utah-jazz/games')).items;
  const page = await openApp();

  await page.getByRole('button', { name: /Utah Jazz/ }).tap();
  await shown(page, game.opponent).first().tap();
  await expect(shown(page, 'No seats listed yet — watch this game')).toBeVisible();
  await expectAccessible(page);

  await page.getByRole('button', { name: 'Watch this game' }).tap();
  await signIn(page, fan);
  await expect(page.getByRole('switch', { name: 'Watch this game' })).toBeChecked();

  await server.list(await server.newSeller(), game);
  await server.settle();
  await expect(listingRows(page)).toContainText('$108 for 2');
  expect(await alertsOf(fan)).toMatchObject([{ body: expect.stringContaining('$108 for 2') }]);
});

test('acceptance check 9: a watched listing that drops from $60 to $55 gives one push', async ({
  server,
  openApp,
}) => {
  const [seller, fan, game] = [await server.newSeller(), await server.signUp(), await server.newGame()];
  const listing = await server.list(seller, game, { pricePerTicketCents: 6000 });
  async function reprice(pricePerTicketCents) {
    await seller.ok.patch(`/api/listings/${listing.id}`, { pricePerTicketCents });
    await server.settle();
  }
  const page = await openApp({ user: fan, path: `/games/${game.id}` });

  await page.getByRole('switch', { name: 'Watch this game' }).tap();
  await expect(page.getByRole('switch', { name: 'Watch this game' })).toBeChecked();
  await listingRows(page).tap();
  await page.getByRole('switch', { name: 'Watch this listing' }).tap();
  await expect(page.getByRole('switch', { name: 'Watch this listing' })).toBeChecked();
  await expect(shown(page, '$128.00')).toHaveCount(2);

  await reprice(5500);
  const [alert] = await alertsOf(fan);
  expect(alert).toMatchObject({ type: 'price_drop', body: expect.stringContaining('$118 for 2') });
  await page.getByRole('button', { name: alert.title }).tap();
  await expect(shown(page, '$118.00')).toHaveCount(2);

  await reprice(5500);
  await page.goto('/watching');
  const stopButtons = page.getByRole('button', { name: /^Stop watching/ });
  await expect(stopButtons).toHaveCount(2);
  await expectAccessible(page);
  await stopButtons.first().tap();
  await expect(stopButtons).toHaveCount(1);
  await stopButtons.tap();
  await expect(shown(page, 'Nothing watched yet')).toBeVisible();

  await reprice(5000);
  expect(await alertsOf(fan)).toHaveLength(1);
});
