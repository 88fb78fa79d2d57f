import { HOUR } from '@beehive-seats/core/time';
import { expect, expectAccessible, test } from '../support/fixtures.js';
import { button, field, heading, listingRows, shown } from '../support/locators.js';
import { tapSection } from '../support/seatMap.js';
import { pickSeats, publishAt } from '../support/selling.js';
import { actAndConfirm } from '../support/trading.js';

const listingsOf = async (seller) => (await seller.ok.get('/api/me/listings')).items;

test('acceptance check 2: two seats at $50 appear on a Game screen already open, in their section', async ({
  server,
  openApp,
}) => {
  const { items: games } = await server.guest.ok.get('/api/teams/utah-jazz/games');
  const fan = await openApp({ path: `/games/${games[0].id}` });
  await expect(shown(fan, /No seats listed yet/)).toBeVisible();

  const page = await openApp({ user: await server.newSeller() });
  await pickSeats(page);
  await field(page, 'Price per ticket').fill('50');
  await expect(shown(page, 'Buyers see $108.00 with the flat service fee.')).toBeVisible();
  await expect(shown(page, '$100.00')).toHaveCount(3);
  await expectAccessible(page);
  await button(page, 'Publish').tap();
  await expect(heading(page, 'Your seats are live')).toBeVisible();
  await expectAccessible(page);

  await expect(listingRows(fan)).toContainText(/Section 7 · Row\s12.*\$108/);
});

test('acceptance check 7: Confirm today gives the badge and first place above cheaper seats', async ({
  server,
  openApp,
}) => {
  const game = await server.newGame({ startsIn: 8 * HOUR });
  const seller = await server.newSeller();
  await server.list(await server.newSeller(), game, { pricePerTicketCents: 2000 });
  await server.list(seller, game, { pricePerTicketCents: 9000 });
  const rows = listingRows(await openApp({ path: `/games/${game.id}` }));
  const topOf = async (text) => (await rows.filter({ hasText: text }).boundingBox()).y;
  await expect(rows).toHaveCount(2);

  const page = await openApp({ user: seller, path: '/activity?tab=listings' });
  await button(page, 'Confirm today').tap();
  await expect(page.getByRole('dialog')).toContainText('transfer within 30 minutes');
  await button(page, 'I have them').tap();

  await expect(shown(page, 'Confirmed today', { exact: true })).toBeVisible();
  await expect(rows.filter({ hasText: '$188' })).toContainText('Confirmed today');
  await expect.poll(async () => (await topOf('$188')) < (await topOf('$48'))).toBe(true);
});

test('a season-ticket holder lists the same seats for twenty more games', async ({ server, openApp }) => {
  const seller = await server.newSeller();
  const page = await openApp({ user: seller });
  await pickSeats(page);
  await page.getByRole('checkbox', { name: 'Parking' }).tap();
  await publishAt(page, '50');
  await button(page, 'List these seats for more games').tap();
  await button(page, 'Select all').tap();
  await page.getByRole('checkbox', { name: /Charlotte Hornets/ }).tap();
  await page.getByLabel(/Price per ticket for Golden State/).fill('1,200');
  await expectAccessible(page);
  await button(page, 'Publish 20').tap();

  await expect(heading(page, 'My activity')).toBeVisible();
  const listings = await listingsOf(seller);
  expect(listings).toHaveLength(21);
  expect(listings.filter(({ pricePerTicketCents }) => pricePerTicketCents !== 5000)).toMatchObject([
    {
      game: { opponent: 'Golden State Warriors' },
      pricePerTicketCents: 120_000,
      perks: [{ type: 'parking' }],
    },
  ]);
});

test('a listing is repriced beside comparable ones, paused, resumed and deleted', async ({
  server,
  openApp,
}) => {
  const [seller, neighbor, game] = [
    await server.newSeller(),
    await server.newSeller(),
    await server.newGame(),
  ];
  for (const pricePerTicketCents of [4500, 6000, 6800])
    await server.list(neighbor, game, { pricePerTicketCents });
  await server.list(seller, game);
  const page = await openApp({ user: seller, path: '/activity?tab=listings' });

  await button(page, 'Edit price').tap();
  await expect(shown(page, 'listings for this game ask $45–$68')).toBeVisible();
  await field(page, 'Price per ticket').fill('19.99');
  await button(page, 'Save price').tap();
  await expect(shown(page, '2 tickets at $19.99 · you get $39.98')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Pause').tap();
  await button(page, 'Resume').tap();
  await expect(shown(page, 'For sale')).toBeVisible();
  await actAndConfirm(page, 'Delete', 'Delete listing');
  await expect(heading(page, 'Nothing listed')).toBeVisible();
});

test('general admission needs no row, and a section off the map can be typed', async ({
  server,
  openApp,
}) => {
  const seller = await server.newSeller();
  const game = await server.newGame({ teamId: 'utah-state-football' });
  const page = await openApp({ user: seller, path: `/sell/${game.id}` });
  await expect(shown(page, /Student tickets can’t be transferred/)).toBeVisible();
  await tapSection(page, '119');
  await expect(field(page, 'Row')).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Next: set your price').tap();
  await publishAt(page, '20');
  await expect(heading(page, 'Your seats are live')).toBeVisible();

  await page.goto(`/sell/${game.id}`);
  await field(page, 'Section').fill('suite 4');
  await field(page, 'Row').fill('b');
  await field(page, 'First seat').fill('1');
  await button(page, 'Next: set your price').tap();
  await publishAt(page, '300');
  await expect(shown(page, 'Section SUITE 4 · Row B · Seats 1–2', { exact: true })).toBeVisible();
  expect(await listingsOf(seller)).toContainEqual(
    expect.objectContaining({ row: null, quantityAvailable: 2 }),
  );
});

test('a team with no dates yet leads a seller back to the others', async ({ openApp }) => {
  const page = await openApp({ path: '/sell' });
  await page.getByRole('button', { name: /^Utah football/ }).tap();
  await button(page, 'Pick another team').tap();
  await expectAccessible(page);

  await page.getByRole('button', { name: /^Utah Jazz/ }).tap();
  await expect(shown(page, 'vs Chicago Bulls')).toBeVisible();
  await expectAccessible(page);
});

test('on a short phone, picking a row brings the quantity into view', async ({ server, openApp }) => {
  const game = await server.newGame();
  const page = await openApp({ path: `/sell/${game.id}`, viewport: { width: 375, height: 667 } });
  const quantity = page.getByRole('radio', { name: '2 tickets' });
  await tapSection(page, '7');
  await expect(quantity).not.toBeInViewport();

  await page.getByRole('radio', { name: 'Row 12' }).tap();

  await expect(quantity).toBeInViewport({ ratio: 1 });
});
