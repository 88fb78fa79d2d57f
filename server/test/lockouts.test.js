import { DAY, HOUR, MINUTE, SECOND } from '@beehive-seats/core/time';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { atOnce } from './support/at-once.js';
import { startTestServer } from './support/test-server.js';

const [STRANGER, HOME] = ['192.0.2.1', '198.51.100.1'];

let server;
let owner;
beforeAll(async () => {
  // The test plays the proxy, and so names each caller's address.
  server = await startTestServer({ environment: { TRUSTED_PROXIES: '127.0.0.1' } });
});
afterAll(() => server.close());

beforeEach(async () => {
  // Every window starts afresh at midnight UTC.
  await server.advance(DAY - (server.clock.now() % DAY));
  owner = await server.newBuyer();
});

const post = (address, path, body) =>
  server.guest.post(path, { email: owner.email, ...body }, { 'x-forwarded-for': address });
const signIn = (address, { email, password } = owner) => post(address, '/api/sessions', { email, password });
const guess = (address) => post(address, '/api/sessions', { password: 'wrong' });
const askToReset = (address) => post(address, '/api/password-resets');
const reset = (address, code) =>
  post(address, '/api/password-resets/confirm', { code, password: 'battery staple' });

async function resetByText(address) {
  await askToReset(address);
  return reset(address, await server.lastCode(owner.phone));
}

const countWith = (status, answers) => answers.filter((answer) => answer.status === status).length;

test('a stranger’s wrong passwords lock only that email, and only at their own address', async () => {
  expect(countWith(401, await atOnce(120, () => guess(STRANGER)))).toBe(10);

  expect((await signIn(STRANGER)).status).toBe(429);
  expect((await signIn(HOME)).status).toBe(201);
  expect((await signIn(STRANGER, await server.signUp())).status).toBe(201);
});

test('an owner who shares the stranger’s address gets in by text', async () => {
  await atOnce(10, () => guess(STRANGER));
  expect((await signIn(STRANGER)).body.message).toContain('or reset your password');
  expect((await resetByText(STRANGER)).status).toBe(200);
});

test('many addresses together get a hundred guesses an hour, and the owner still gets in by text', async () => {
  expect(countWith(401, await atOnce(120, (index) => guess(`203.0.113.${index}`)))).toBe(100);
  expect((await signIn(HOME)).status).toBe(429);
  expect((await resetByText(HOME)).status).toBe(200);

  await server.advance(HOUR);
  expect((await guess(HOME)).status).toBe(401);
});

test('a stranger can’t use up the owner’s reset codes', async () => {
  for (let asked = 0; asked < 20; asked++) {
    expect((await askToReset(STRANGER)).status).toBe(204);
    await server.advance(30 * SECOND);
  }
  await server.advance(10 * MINUTE);
  expect((await resetByText(HOME)).status).toBe(200);
});

test('a stranger can’t keep the owner’s reset locked with wrong codes', async () => {
  async function resetWhileStrangerGuesses() {
    await askToReset(HOME);
    const code = await server.lastCode(owner.phone);
    await atOnce(5, () => reset(STRANGER, code === '000000' ? '111111' : '000000'));
    return (await reset(HOME, code)).status;
  }
  for (let locks = 0; locks < 3; locks++) {
    expect(await resetWhileStrangerGuesses()).toBe(429);
    await server.advance(15 * MINUTE);
  }
  expect(await resetWhileStrangerGuesses()).toBe(200);
});
