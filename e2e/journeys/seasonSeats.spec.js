import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, field, listingRows, shown } from '../support/locators.js';
import { choosePhoto } from '../support/photos.js';
import { staffCommand } from '../support/staffCommand.js';

async function sendSeatsForReview(page) {
  await button(page, 'Verify my seats').click();
  await page.getByRole('radio', { name: 'Utah Jazz' }).click();
  await field(page, 'Section').fill('7');
  await field(page, 'Row').fill('aa');
  await choosePhoto(page);
  await expectAccessible(page);
  await button(page, 'Send for review').click();
  await expect(shown(page, 'Section 7 · Row AA')).toBeVisible();
  await expect(shown(page, 'In review')).toBeVisible();
}

const queuedVerification = async (staff) => /verification approve (\S+)/.exec(await staff('queue'))[1];

test('season seats go from a photo, through the staff command, to a badge on an open Game', async ({
  server,
  openApp,
}) => {
  const [seller, game] = [await server.newSeller(), await server.newGame()];
  await server.list(seller, game, { row: 'AA' });
  await server.list(seller, game, { sectionLabel: '18', row: 'AA' });
  const fan = await openApp({ path: `/games/${game.id}` });
  const rows = listingRows(fan);
  const badged = rows.filter({ hasText: 'Season verified' });
  const page = await openApp({ user: seller, path: '/account/season-seats' });

  await sendSeatsForReview(page);
  await expect(rows).toHaveCount(2);
  await expect(badged).toHaveCount(0);

  const staff = await staffCommand(server);
  await staff('verification', 'approve', await queuedVerification(staff));
  await expect(shown(page, 'In review')).toBeHidden();
  await expect(badged).toHaveText([/^Section 7 ·/]);
});

test('a rejection and its reason arrive without a refresh', async ({ server, openApp }) => {
  const page = await openApp({ user: await server.newSeller(), path: '/account/season-seats' });
  await sendSeatsForReview(page);

  const staff = await staffCommand(server);
  await staff('verification', 'reject', await queuedVerification(staff), '--reason', 'The row is cut off.');
  await expect(shown(page, 'The row is cut off.', { exact: true })).toBeVisible();
  await expect(button(page, 'Send a new photo')).toBeVisible();
  await expectAccessible(page);
});
