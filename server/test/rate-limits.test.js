import { DAY, HOUR, MINUTE, SECOND } from '@beehive-seats/core/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { LIMITS } from '../src/limits/limits.js';
import { atOnce } from './support/at-once.js';
import { tablesHolding } from './support/stored-text.js';
import { photoForm, uploadPhoto } from './support/photos.js';
import { startTestServer } from './support/test-server.js';

const TOO_MANY = { status: 429, body: { code: 'too_many_requests' } };
const FEEDBACK = { screen: 'home', text: 'Hello' };

let server;
beforeAll(async () => {
  server = await startTestServer({ limitByAddress: true });
});
afterAll(() => server.close());

// Every window starts afresh at midnight UTC.
beforeEach(() => server.advance(DAY - (server.clock.now() % DAY)));

const countWith = (status, answers) => answers.filter((answer) => answer.status === status).length;

test.each(['an account', 'an unknown email'])('%s gets ten wrong sign-ins, across servers', async (who) => {
  const { email } = who === 'an account' ? await server.signUp() : { email: 'nobody@example.com' };
  const twin = await server.startTwin();
  const guests = [server.guest, apiClient(twin.url)];
  const answers = await atOnce(16, (index) =>
    guests[index % 2].post('/api/sessions', { email, password: 'wrong' }),
  );
  await twin.stop();
  expect([countWith(401, answers), countWith(429, answers)]).toEqual([10, 6]);
  expect(await tablesHolding(server.database, email)).not.toContain('rate_limits');
});

test('right sign-ins don’t count, and a lockout ends when it said it would', async () => {
  const { email, password } = await server.signUp();
  const signIn = (typed) => server.guest.post('/api/sessions', { email, password: typed });
  await atOnce(9, () => signIn('wrong'));
  expect([(await signIn(password)).status, (await signIn(password)).status]).toEqual([201, 201]);
  expect((await signIn('wrong')).status).toBe(401);

  await server.advance(5 * MINUTE);
  const { body, headers } = await signIn(password);
  expect(body).toEqual({
    code: 'too_many_requests',
    message: 'Too many wrong passwords. Try again in 10 minutes, or reset your password.',
    retryAfterSeconds: 600,
  });
  expect(headers.get('retry-after')).toBe('600');
  await server.advance(600 * SECOND);
  expect((await signIn(password)).status).toBe(201);
});

test('a session can’t be used to guess its account’s password', async () => {
  const fan = await server.newBuyer();
  await atOnce(5, () => fan.put('/api/me/password', { currentPassword: 'wrong', password: 'another horse' }));
  await atOnce(5, () => fan.post('/api/me/phone', { phone: '3855550100', password: 'wrong' }));
  expect(await fan.post('/api/me/phone', { phone: '3855550100', password: fan.password })).toMatchObject(
    TOO_MANY,
  );
});

test('a number gets ten codes an hour, whoever asks', async () => {
  const ask = async () => (await server.signUp()).post('/api/me/phone', { phone: '3855550101' });
  const answers = await atOnce(12, ask);
  expect([countWith(200, answers), countWith(429, answers)]).toEqual([10, 2]);
  await server.advance(HOUR);
  expect((await ask()).status).toBe(200);
});

test('an account gets fifteen codes a day, and the last still works after a refusal', async () => {
  const fan = await server.signUp();
  const ask = (index) => fan.post('/api/me/phone', { phone: `3855550${110 + index}` });
  for (let index = 0; index < 15; index++) {
    expect((await ask(index)).status).toBe(200);
    expect((await ask(index)).body.code).toBe('resend_too_soon');
    await server.advance(30 * SECOND);
  }
  expect(await ask(15)).toMatchObject(TOO_MANY);
  const user = await fan.ok.post('/api/me/phone/verify', { code: await server.lastCode('+13855550124') });
  expect(user.phoneE164).toBe('+13855550124');
});

test('photos and feedback are limited by account', async () => {
  const [fan, neighbor] = [await server.signUp(), await server.signUp()];
  await atOnce(19, () => fan.post('/api/photos', new FormData()));
  await uploadPhoto(fan);
  await atOnce(10, () => fan.ok.post('/api/feedback', FEEDBACK));
  expect(await fan.post('/api/photos', photoForm('one more'))).toMatchObject(TOO_MANY);
  expect(await fan.post('/api/feedback', FEEDBACK)).toMatchObject(TOO_MANY);
  expect((await neighbor.post('/api/feedback', FEEDBACK)).status).toBe(201);
});

test.each([
  ['signUpsFromAddress', '/api/accounts', 201],
  ['signInsFromAddress', '/api/sessions', 401],
  ['resetsFromAddress', '/api/password-resets', 204],
  ['feedbackFromAddress', '/api/feedback', 201],
])('%s holds on %s, whatever address the caller claims', async (name, path, usualStatus) => {
  const send = (index) =>
    server.guest.post(
      path,
      { email: `${name}${index}@example.com`, password: 'correct horse', displayName: 'Fan', ...FEEDBACK },
      { 'x-forwarded-for': `192.0.2.${index}` },
    );
  await send(1);
  // Stands for the rest of the crowd behind this address.
  await server.database.rows('UPDATE rate_limits SET points = $2 WHERE starts_with(key, $1)', [
    name,
    LIMITS[name].most - 1,
  ]);
  expect((await send(2)).status).toBe(usualStatus);
  expect(await send(3)).toMatchObject(TOO_MANY);
});
