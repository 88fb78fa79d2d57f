import { MINUTE, SECOND, after } from '@beehive-seats/core/time';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { atOnce } from './support/at-once.js';
import { startTestServer } from './support/test-server.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

let serial = 1000;
const newNumber = () => `+1385555${++serial}`;
const otherThan = (code) => (code === '000000' ? '111111' : '000000');
const ask = (user, phone, password) => user.post('/api/me/phone', { phone, password });
const enter = (user, code) => user.post('/api/me/phone/verify', { code });
const refusal = (status, code, rest) => ({ status, body: { code, ...rest } });

async function awaitingCode(phone = newNumber()) {
  const fan = await server.signUp();
  await fan.ok.post('/api/me/phone', { phone });
  return { fan, phone, code: await server.lastCode(phone) };
}

test('the texted code verifies the number, once', async () => {
  const { fan, phone, code } = await awaitingCode();
  expect((await fan.ok.get('/api/me')).phoneE164).toBeNull();
  expect(await enter(fan, ` ${code.slice(0, 3)}-${code.slice(3)} `)).toMatchObject({
    status: 200,
    body: { phoneE164: phone, phoneVerifiedAt: server.clock.now().toISOString() },
  });
  expect(await enter(fan, code)).toMatchObject(refusal(400, 'code_expired'));
});

test('a code never reaches the database', async () => {
  const query = vi.spyOn(server.database.dataSource.logger, 'logQuery');
  const { fan, phone, code } = await awaitingCode();
  await enter(fan, code);
  const sent = JSON.stringify(query.mock.calls.map(([, values]) => values));
  query.mockRestore();
  expect(sent).toContain(phone);
  expect(sent).not.toMatch(new RegExp(`\\b${code}\\b`));
});

test.each([
  '(801) 555-0142',
  '1-801-555-0142',
  '801.555.0142',
  '\u202d+1 (801) 555\u20110142\u202c',
  '\u200e801\u00a0555\u00a00142\u200f',
])('%j is one number', async (typed) => {
  expect((await ask(await server.signUp(), typed)).body).toEqual({
    phoneE164: '+18015550142',
    resendAt: after(server.clock.now(), 30 * SECOND).toISOString(),
  });
});

test.each(['(416) 555-0142', '+44 7700 900142', '555-0142', '801-555-0142 x7', 'call me', 8015550142])(
  '%j is not a US number',
  async (typed) => {
    const { body } = await ask(await server.signUp(), typed);
    expect(body.fields).toEqual({ phone: 'Enter a 10-digit US mobile number.' });
  },
);

test('a code is good for ten minutes', async () => {
  const [early, late] = [await awaitingCode(), await awaitingCode()];
  await server.advance(10 * MINUTE - SECOND);
  expect((await enter(early.fan, early.code)).status).toBe(200);
  await server.advance(SECOND);
  expect(await enter(late.fan, late.code)).toMatchObject(refusal(400, 'code_expired'));
});

test('a resend waits 30 seconds, and simultaneous ones send one text', async () => {
  const { fan, phone } = await awaitingCode();
  await server.advance(29 * SECOND);
  expect(await ask(fan, phone)).toMatchObject(refusal(429, 'resend_too_soon', { retryAfterSeconds: 1 }));
  await server.advance(SECOND);
  const answers = await atOnce(4, () => ask(fan, phone));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  expect(server.texts.sent.filter(({ to }) => to === phone)).toHaveLength(2);
  expect((await enter(fan, await server.lastCode(phone))).status).toBe(200);
});

test('the fifth attempt may still be right', async () => {
  const { fan, code } = await awaitingCode();
  for (const left of ['4 attempts', '3 attempts', '2 attempts', '1 attempt']) {
    const message = `That code isn’t right. You have ${left} left.`;
    expect(await enter(fan, otherThan(code))).toMatchObject(refusal(400, 'wrong_code', { message }));
  }
  expect((await enter(fan, code)).status).toBe(200);
});

test('five wrong attempts lock for 15 minutes, whatever is resent between them', async () => {
  const { fan, code: firstCode } = await awaitingCode();
  for (let count = 0; count < 4; count++) await enter(fan, otherThan(firstCode));
  await server.advance(30 * SECOND);
  const phone = newNumber();
  await ask(fan, phone);
  const code = await server.lastCode(phone);

  expect(await enter(fan, otherThan(code))).toMatchObject(
    refusal(429, 'phone_locked', { retryAfterSeconds: 900 }),
  );
  expect(await enter(fan, code)).toMatchObject(refusal(429, 'phone_locked'));
  await fan.ok.put('/api/me/password', { currentPassword: fan.password, password: 'another horse' });
  await server.advance(15 * MINUTE - SECOND);
  expect(await ask(fan, phone)).toMatchObject(refusal(429, 'phone_locked', { retryAfterSeconds: 1 }));

  await server.advance(SECOND);
  await ask(fan, phone);
  const lastCode = await server.lastCode(phone);
  expect((await enter(fan, otherThan(lastCode))).body.message).toContain('4 attempts');
  expect((await enter(fan, lastCode)).body.phoneE164).toBe(phone);
});

test('thirty simultaneous guesses on two servers get five attempts', async () => {
  const twin = await server.startTwin();
  const { fan, code } = await awaitingCode();
  const clients = [fan, apiClient(twin.url, fan.token)];
  const answers = await atOnce(30, (index) => enter(clients[index % 2], otherThan(code)));
  await twin.stop();
  expect(answers.map(({ body }) => body.code).sort()).toEqual([
    ...Array(26).fill('phone_locked'),
    ...Array(4).fill('wrong_code'),
  ]);
});

test('a number belongs to one account, even when two verify it together', async () => {
  const phone = newNumber();
  const rivals = [await awaitingCode(phone), await awaitingCode(phone)];
  const answers = await Promise.all(rivals.map(({ fan, code }) => enter(fan, code)));
  expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([200, 'phone_taken']);
  expect(await ask(await server.signUp(), phone)).toMatchObject(refusal(409, 'phone_taken'));
});

test('replacing a number takes the password, and the old one stays until the new one is verified', async () => {
  const [fan, phone] = [await server.newBuyer(), newNumber()];
  expect(await ask(fan, phone)).toMatchObject(refusal(403, 'password_required'));
  expect(await ask(fan, phone, 'wrong horse')).toMatchObject(refusal(403, 'wrong_password'));
  await ask(fan, phone, fan.password);
  expect((await fan.ok.get('/api/me')).phoneE164).toBe(fan.phone);
  expect((await enter(fan, await server.lastCode(phone))).body.phoneE164).toBe(phone);
  expect((await ask(await server.signUp(), fan.phone)).status).toBe(200);
});

test('a gateway’s refusal or failure is told apart, and the user may try again at once', async () => {
  const [fan, phone] = [await server.signUp(), newNumber()];
  vi.spyOn(server.texts, 'send')
    .mockResolvedValueOnce({ accepted: false })
    .mockRejectedValueOnce(new Error('Timed out'));
  expect(await ask(fan, phone)).toMatchObject(refusal(422, 'text_refused'));
  expect(await ask(fan, phone)).toMatchObject(refusal(502, 'text_failed'));
  await ask(fan, phone);
  expect((await enter(fan, await server.lastCode(phone))).status).toBe(200);
  expect(server.texts.send).toHaveBeenCalledTimes(3);
});
