import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../../test/actions';
import { aListing, aRow, GAME } from '../../test/browseFixtures';
import { API_URL, aUser, disk, listOf, renderApp, SAVED_TOKEN } from '../../test/renderApp';

const GAME_ROUTE = ['Game', { gameId: GAME.id }];
const ROW = 'Section 7 · Row 12';

const savedState = () => disk.getItem('persist:state');

const renderGame = (answers) =>
  renderApp({
    user: aUser(),
    route: GAME_ROUTE,
    answers: {
      'GET /games/g1': GAME,
      'GET /games/g1/sections': listOf([]),
      'GET /games/g1/listings': listOf([aRow()], { total: 1 }),
      'GET /listings/l1': aListing(),
      ...answers,
    },
  });

async function openGame() {
  const app = await renderGame();
  await screen.findByText(ROW);
  return app;
}

test('reachability is judged by our own server, from before the first probe', async () => {
  await renderApp();
  expect(NetInfo.configure).toHaveBeenLastCalledWith(
    expect.objectContaining({ reachabilityUrl: `${API_URL}/api/health`, useNativeReachability: false }),
  );
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('a phone that has internet is still offline while our server is away', async () => {
  const app = await renderApp();
  await app.setOffline(true);
  await act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isInternetReachable: true }));
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('listings already seen outlast an invalidation and two restarts offline, then refresh', async () => {
  const app = await openGame();
  await press('Back');
  await app.emit('listings', { gameId: GAME.id });
  await app.setOffline(true);

  for (let restarts = 0; restarts < 2; restarts++) {
    await app.restart();
    await app.navigate(...GAME_ROUTE);
    expect(await screen.findByText(ROW)).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  }

  app.answers['GET /games/g1/listings'] = listOf([aRow({ row: '3' })], { total: 1 });
  await app.setOffline(false);
  expect(await screen.findByText('Section 7 · Row 3')).toBeOnTheScreen();
  expect(screen.queryByText('Offline')).toBeNull();
});

test('answers saved by another version of the app are dropped, and the user stays signed in', async () => {
  const app = await openGame();
  await app.setOffline(true);
  screen.unmount();
  const outdated = { ...JSON.parse(await savedState()), _persist: JSON.stringify({ version: 0 }) };
  await disk.setItem('persist:state', JSON.stringify(outdated));

  await app.restart();
  await app.navigate(...GAME_ROUTE);
  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  await app.navigate('Account');
  expect(await screen.findByText('Test Buyer')).toBeOnTheScreen();
});

test('the token never reaches the disk, and signing out leaves nothing of the user there', async () => {
  const app = await openGame();
  await waitFor(async () => expect(await savedState()).toMatch(/Test S\./));
  expect(await savedState()).toContain('buyer@example.com');
  expect(await savedState()).not.toContain(SAVED_TOKEN);

  await app.navigate('Account');
  await press('Sign out');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));

  await screen.findByRole('button', { name: 'Sign in or join' });
  expect(await savedState()).not.toMatch(/buyer@example\.com|Test S\./);
  expect(await app.services.tokenStore.load()).toBeNull();
  expect(app.requests('DELETE /sessions/current')[0].headers.Authorization).toBe(`Bearer ${SAVED_TOKEN}`);
  expect(app.socket.auth).toEqual({});
});

test('a burst of changes to a game is fetched twice: at once, and after it', async () => {
  const app = await openGame();
  const fetches = () => app.requests('GET /games/g1/listings').length;
  const before = fetches();

  for (let change = 0; change < 20; change++) await app.emit('listings', { gameId: GAME.id });
  expect(fetches()).toBe(before + 1);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(fetches()).toBe(before + 2);
});

test('a change announced while the game is still loading is fetched once that answer is in', async () => {
  let sendStaleAnswer;
  const app = await renderGame({
    'GET /games/g1/listings': new Promise((resolve) => (sendStaleAnswer = resolve)),
  });
  await waitFor(() => expect(app.requests('GET /games/g1/listings')).toHaveLength(1));

  await app.emit('listings', { gameId: GAME.id });
  app.answers['GET /games/g1/listings'] = listOf([aRow({ row: '3' })], { total: 1 });
  await act(async () => sendStaleAnswer(listOf([aRow()], { total: 1 })));

  expect(await screen.findByText('Section 7 · Row 3')).toBeOnTheScreen();
});

test('a socket that reconnects follows the open game again and catches up', async () => {
  const app = await openGame();
  app.socket.emit.mockClear();
  app.answers['GET /games/g1/listings'] = listOf([aRow({ row: '3' })], { total: 1 });
  await app.emit('connect');

  expect(await screen.findByText('Section 7 · Row 3')).toBeOnTheScreen();
  await press('Back');
  expect(app.socket.emit.mock.calls).toEqual([
    ['follow', { gameId: GAME.id }],
    ['unfollow', { gameId: GAME.id }],
  ]);
});

test('a new fee credit reprices the open game', async () => {
  const app = await openGame();
  app.answers['GET /me'] = aUser({ feeCreditCount: 1 });
  app.answers['GET /games/g1/listings'] = listOf([aRow({ eachCents: 5000, totalCents: 10000 })], {
    total: 1,
  });
  await app.emit('order', { orderId: 'o1' });
  expect(await screen.findByText('$100 for 2')).toBeOnTheScreen();
});
