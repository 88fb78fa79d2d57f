import { screen, waitFor } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { aUser, NO_ANSWER, refusal, renderApp } from '../../../test/renderApp';

const SESSION = { token: 'new-token', user: aUser() };
const EXPIRED = refusal(401, 'sign_in_required', 'Sign in to continue.');

const openSignIn = (answers) =>
  renderApp({ route: ['SignIn'], answers: { 'GET /me': SESSION.user, ...answers } });
const expectRoute = (app, name) => waitFor(() => expect(app.currentRoute().name).toBe(name));

async function signIn() {
  await fill('Email', ' Buyer@Example.com ');
  await fill('Password', 'correct horse');
  await press('Sign in');
}

test('signing in keeps the token in the keystore and uses it for requests and the socket', async () => {
  const app = await openSignIn({ 'POST /sessions': SESSION });
  await signIn();

  await expectRoute(app, 'Home');
  expect(app.requests('POST /sessions')[0].body).toEqual({
    email: 'buyer@example.com',
    password: 'correct horse',
  });
  expect(await app.services.tokenStore.load()).toBe('new-token');
  expect(app.socket.auth).toEqual({ token: 'new-token' });
  await waitFor(() =>
    expect(app.requests('GET /teams').at(-1).headers.Authorization).toBe('Bearer new-token'),
  );
});

test.each([
  [refusal(401, 'wrong_credentials', 'That email and password don’t match.'), /don’t match/],
  [NO_ANSWER, /taking longer than it should/],
])('a failed sign-in says why and keeps what was typed', async (answer, reason) => {
  await openSignIn({ 'POST /sessions': answer });
  await signIn();

  expect(await screen.findByText(reason)).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('correct horse');
  expect(screen.queryByText(/You were signed out/)).toBeNull();
});

test('creating an account checks each field before asking the server', async () => {
  const app = await openSignIn({
    'POST /accounts': refusal(409, 'email_taken', 'That email has an account.'),
  });
  await fill('Email', 'buyer@example.com');
  await press('Create account', 'tab');
  await fill('Password', 'short');
  await press('Create account');

  expect(screen.getByText('Enter your name.')).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters.')).toBeOnTheScreen();
  expect(app.requests('POST /accounts')).toEqual([]);

  await fill('Full name', 'Test Buyer');
  await fill('Password', 'correct horse');
  await press('Create account');
  expect(await screen.findByText('That email has an account.')).toBeOnTheScreen();
});

test('a token that is refused at launch is forgotten, and sign-in opens', async () => {
  const app = await renderApp({ user: aUser(), answers: { 'GET /me': EXPIRED } });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(await app.services.tokenStore.load()).toBeNull();
  await press('Close');
  await expectRoute(app, 'Home');
});

test('a late refusal of the previous token leaves the new session alone', async () => {
  let refuse;
  const app = await renderApp({
    user: aUser(),
    route: ['Devices'],
    answers: {
      'GET /sessions': new Promise((resolve) => (refuse = () => resolve(EXPIRED))),
      'POST /sessions': SESSION,
    },
  });
  app.answers['GET /me'] = EXPIRED;
  await app.emit('account', {});
  await expectRoute(app, 'SignIn');

  Object.assign(app.answers, { 'GET /me': SESSION.user, 'GET /sessions': { items: [] } });
  await signIn();
  refuse();
  await app.navigate('Account');

  expect(await screen.findByText('Test Buyer')).toBeOnTheScreen();
  expect(await app.services.tokenStore.load()).toBe('new-token');
});
