import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { aUser, disk, NO_ANSWER, refusal, renderApp, SAVED_TOKEN } from '../../../test/renderApp';

const END_SESSION = 'DELETE /sessions/current';

async function signOut() {
  await press('Sign out');
  await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
  expect(screen.getByRole('button', { name: 'Sign in or join' })).toBeOnTheScreen();
}

async function signIn(app, token) {
  app.answers['POST /sessions'] = { token, user: aUser() };
  await press('Sign in or join');
  await fill('Email', 'buyer@example.com');
  await fill('Password', 'correct horse');
  await press('Sign in');
  await screen.findByText('Test Buyer');
}

const openAccount = (answers) => renderApp({ user: aUser(), route: ['Account'], answers });
const tokensSent = (app) => app.requests(END_SESSION).map(({ headers }) => headers.Authorization);
const expectWaiting = (app, tokens) =>
  waitFor(async () => expect(await app.services.tokenStore.loadSignedOut()).toEqual(tokens));

test('a sign-out with no signal reaches the server when the signal returns', async () => {
  const app = await openAccount();
  await app.setOffline(true);
  await signOut();
  await expectWaiting(app, [SAVED_TOKEN]);

  await app.setOffline(false);
  await expectWaiting(app, []);
  expect(tokensSent(app)).toEqual([`Bearer ${SAVED_TOKEN}`]);
});

test('it outlasts a restart in the keychain alone, and signs nobody back in', async () => {
  const app = await openAccount();
  await app.setOffline(true);
  await signOut();

  await app.restart();
  await app.navigate('Account');
  expect(screen.getByRole('button', { name: 'Sign in or join' })).toBeOnTheScreen();
  expect(JSON.stringify(await disk.getMany(await disk.getAllKeys()))).not.toContain(SAVED_TOKEN);

  await app.setOffline(false);
  await expectWaiting(app, []);
  expect(tokensSent(app)).toEqual([`Bearer ${SAVED_TOKEN}`]);
  expect(app.requests('GET /teams').at(-1).headers.Authorization).toBeUndefined();
});

test.each([
  ['no answer', NO_ANSWER],
  ['a failure', refusal(503, 'unavailable', 'Try again.')],
])('sign-outs that get %s all wait for the next connection', async (_, answer) => {
  const app = await openAccount({ [END_SESSION]: answer });
  await signOut();
  await signIn(app, 'second-token');
  await signOut();
  await expectWaiting(app, [SAVED_TOKEN, 'second-token']);

  app.answers[END_SESSION] = null;
  await app.emit('connect');
  await expectWaiting(app, []);
  expect(tokensSent(app).slice(-2)).toEqual([`Bearer ${SAVED_TOKEN}`, 'Bearer second-token']);
});

test('a session that has ended meanwhile is forgotten, and the next one is left alone', async () => {
  const app = await openAccount({ [END_SESSION]: NO_ANSWER });
  await signOut();
  await signIn(app, 'second-token');
  await expectWaiting(app, [SAVED_TOKEN]);

  app.answers[END_SESSION] = refusal(401, 'sign_in_required', 'Sign in to continue.');
  await app.emit('connect');
  await expectWaiting(app, []);
  expect(tokensSent(app)).not.toContain('Bearer second-token');
  expect(await app.services.tokenStore.load()).toBe('second-token');
  expect(screen.getByText('Test Buyer')).toBeOnTheScreen();
});
