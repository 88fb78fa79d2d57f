import { expect, expectAccessible, test } from '../support/fixtures.js';
import { listingRows, shown } from '../support/locators.js';

test('"how many" keeps the listings that can sell that many, repriced', async ({ server, openApp }) => {
  const [seller, game] = [await server.newSeller(), await server.newGame()];
  const seats = ['1', '2', '3', '4'];
  await server.list(seller, game, { row: '1', seats, splitRule: 'pairs' });
  await server.list(seller, game, { row: '2', seats, pricePerTicketCents: 1999 });
  const page = await openApp({ path: `/games/${game.id}` });
  await expect(listingRows(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'How many' }).tap();
  await page.getByRole('radio', { name: '3 tickets' }).tap();
  await expect(listingRows(page)).toHaveText([/Row\s2.*\$22\.66 each.*\$67\.97 for 3/]);

  await listingRows(page).tap();
  await expect(shown(page, 'you get seats 1–3')).toBeVisible();
  await expect(shown(page, '$67.97')).toHaveCount(2);
  await expectAccessible(page);
});

test('an open game catches up on what it missed while its connection was down', async ({
  server,
  openApp,
}) => {
  const [seller, buyer, game] = [await server.newSeller(), await server.newBuyer(), await server.newGame()];
  const first = await server.list(seller, game);
  const page = await openApp();
  const sockets = [];
  let signal = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (signal) sockets.push(socket, socket.connectToServer());
    else socket.close();
  });
  await page.goto(`/games/${game.id}`);
  await expect(listingRows(page)).toHaveText([/\$108 for 2/]);
  await seller.ok.patch(`/api/listings/${first.id}`, { pricePerTicketCents: 4000 });
  await expect(listingRows(page)).toHaveText([/\$88 for 2/]);

  signal = false;
  await Promise.all(sockets.map((socket) => socket.close()));
  await server.buy(buyer, first);
  await server.list(seller, game, { sectionLabel: '18' });
  await expect(listingRows(page)).toHaveText([/Section 7 ·/]);

  signal = true;
  await expect(listingRows(page)).toHaveText([/Section 18 ·/]);
  await server.list(seller, game, { sectionLabel: '112' });
  await expect(listingRows(page)).toHaveCount(2);
});

test('a row opens with its bill after the signal is lost', async ({ server, openApp }) => {
  const game = await server.newGame();
  await server.list(await server.newSeller(), game);
  const page = await openApp();
  const fee = page.waitForEvent('requestfinished', (request) => request.url().endsWith('/api/config'));
  await page.goto(`/games/${game.id}`);
  await fee;
  await expect(listingRows(page)).toHaveCount(1);

  await page.context().setOffline(true);
  await listingRows(page).tap();

  await expect(shown(page, '$108.00')).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Buy 2 tickets' })).toBeDisabled();
});
