import { MINUTE } from '@beehive-seats/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { createLogger } from '../src/platform/logger.js';
import { startTestServer } from './support/test-server.js';

const NEW_PASSWORD = 'battery staple';

let server;
let log = '';
beforeAll(async () => {
  server = await startTestServer({ logger: createLogger('info', { write: (line) => (log += line) }) });
});
afterAll(() => server.close());

const signIn = ({ email }, password) => server.guest.post('/api/sessions', { email, password });
const askToReset = ({ email }) => server.guest.post('/api/password-resets', { email });
const reset = ({ email }, code) =>
  server.guest.post('/api/password-resets/confirm', { email, code, password: NEW_PASSWORD });

async function resetCodeOf(fan) {
  await askToReset(fan);
  return server.lastCode(fan.phone);
}

async function startPhoneChange(fan, phone) {
  await fan.ok.post('/api/me/phone', { phone, password: fan.password });
  return server.lastCode(phone);
}

test('a change takes the present password, and ends other sessions and pending codes', async () => {
  const fan = await server.newBuyer();
  const elsewhere = apiClient(server.url, (await signIn(fan, fan.password)).body.token);
  const resetCode = await resetCodeOf(fan);
  const phoneCode = await startPhoneChange(fan, '+13855550101');
  const change = (currentPassword) =>
    fan.put('/api/me/password', { currentPassword, password: NEW_PASSWORD });

  expect(await change('wrong horse')).toMatchObject({ status: 403, body: { code: 'wrong_password' } });
  expect((await elsewhere.get('/api/me')).status).toBe(200);
  expect((await change(fan.password)).status).toBe(204);

  expect((await elsewhere.get('/api/me')).status).toBe(401);
  expect((await reset(fan, resetCode)).body.code).toBe('code_expired');
  expect((await fan.post('/api/me/phone/verify', { code: phoneCode })).body.code).toBe('code_expired');
  expect((await signIn(fan, fan.password)).status).toBe(401);
  expect((await signIn(fan, NEW_PASSWORD)).status).toBe(201);
});

test('no sign-in with the old password outlives a simultaneous change', async () => {
  const fan = await server.signUp();
  async function keepSigningIn() {
    while ((await signIn(fan, fan.password)).status === 201);
  }
  await Promise.all([
    fan.ok.put('/api/me/password', { currentPassword: fan.password, password: NEW_PASSWORD }),
    keepSigningIn(),
    keepSigningIn(),
  ]);
  expect((await fan.ok.get('/api/sessions')).items).toMatchObject([{ current: true }]);
});

test('a reset by texted code signs in, ends the other sessions, and works once', async () => {
  const fan = await server.newBuyer();
  const code = await resetCodeOf(fan);
  const { status, body } = await reset(fan, code);
  expect([status, body.user.id]).toEqual([200, fan.id]);

  expect((await apiClient(server.url, body.token).get('/api/me')).status).toBe(200);
  expect((await fan.get('/api/me')).status).toBe(401);
  expect((await signIn(fan, NEW_PASSWORD)).status).toBe(201);
  expect((await reset(fan, code)).body.code).toBe('code_expired');
});

test('a reset answers alike for an account, one with no phone, and an unknown email', async () => {
  const [known, phoneless] = [await server.newBuyer(), await server.signUp()];
  async function answersFor(user) {
    const answers = [await reset(user, '000000'), await askToReset(user), await askToReset(user)];
    const guess = (await server.lastCode(known.phone)) === '000000' ? '111111' : '000000';
    for (let count = 0; count < 6; count++) answers.push(await reset(user, guess));
    return [...answers, await askToReset(user)].map(({ status, body }) => ({ status, body }));
  }
  const textsBefore = server.texts.sent.length;

  const answers = await answersFor(known);
  expect(answers.map(({ status }) => status)).toEqual([400, 204, 204, 400, 400, 400, 400, 429, 429, 204]);
  expect(await answersFor(phoneless)).toEqual(answers);
  expect(await answersFor({ email: 'nobody@example.com' })).toEqual(answers);
  expect(server.texts.sent.slice(textsBefore)).toMatchObject([{ to: known.phone }]);
});

test('a reset neither waits for the gateway nor shows its failure', async () => {
  const fan = await server.newBuyer();
  const send = vi
    .spyOn(server.texts, 'send')
    .mockReturnValueOnce(new Promise(() => {}))
    .mockRejectedValueOnce(new Error('Down'));
  expect((await askToReset(fan)).status).toBe(204);
  await server.advance(MINUTE);
  expect((await askToReset(fan)).status).toBe(204);
  expect(send).toHaveBeenCalledTimes(2);
});

test('only a reset code sent to the present number resets', async () => {
  const fan = await server.newBuyer();
  const phoneCode = await startPhoneChange(fan, '+13855550102');
  expect((await reset(fan, phoneCode)).body.code).toBe('code_expired');

  const sentToOldNumber = await resetCodeOf(fan);
  await fan.ok.post('/api/me/phone/verify', { code: phoneCode });
  expect((await reset(fan, sentToOldNumber)).body.code).toBe('code_expired');
});

test('the log holds no token, code, password, email or phone number', async () => {
  const fan = await server.newBuyer();
  const code = await resetCodeOf(fan);
  const { body } = await reset(fan, code);
  await signIn(fan, NEW_PASSWORD);

  expect(log).toContain('/api/password-resets/confirm');
  for (const secret of [fan.token, body.token, fan.password, NEW_PASSWORD, fan.email, fan.phone.slice(2)]) {
    expect(log).not.toContain(secret);
  }
  expect(log).not.toMatch(new RegExp(`\\b${code}\\b`));
});
