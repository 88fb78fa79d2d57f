import { DAY, MINUTE, SECOND } from '@beehive-seats/core/time';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { Changes } from '../src/platform/changes.service.js';
import { tablesHolding } from './support/stored-text.js';
import { startTestServer } from './support/test-server.js';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

async function signIn({ email, password }, headers) {
  const { token } = await server.guest.ok.post('/api/sessions', { email, password }, headers);
  return apiClient(server.url, token);
}
const statusOf = async (client) => (await client.get('/api/me')).status;

describe('signing up and in', () => {
  test('an email is one account however it is typed', async () => {
    const account = {
      email: ' Newcomer@Example.COM ',
      password: 'correct horse',
      displayName: ' Test   Fan ',
    };
    const answers = await Promise.all([
      server.guest.post('/api/accounts', account),
      server.guest.post('/api/accounts', { ...account, email: 'newcomer@example.com' }),
    ]);
    expect(answers.map(({ status, body }) => body.code ?? status).sort()).toEqual([201, 'email_taken']);

    const newcomer = await signIn({ ...account, email: 'NEWCOMER@example.com' });
    const now = server.clock.now().toISOString();
    expect(await newcomer.ok.get('/api/me')).toEqual({
      id: expect.any(String),
      email: 'newcomer@example.com',
      displayName: 'Test Fan',
      role: 'fan',
      phoneE164: null,
      phoneVerifiedAt: null,
      payoutAccountId: null,
      payoutStatus: 'none',
      bankLabel: null,
      feeCreditCount: 0,
      fulfilledSalesCount: 0,
      alerts: { sales: true, transfers: true, priceDrops: true, reminders: true },
      suspended: false,
      lastActiveAt: now,
      createdAt: now,
    });
  });

  test('each bad field is named', async () => {
    const { status, body } = await server.guest.post('/api/accounts', {
      email: 'newcomer',
      password: 'short',
    });
    expect(status).toBe(400);
    expect(Object.keys(body.fields)).toEqual(['email', 'password', 'displayName']);
  });

  test('an unknown email and a wrong password get the same answer', async () => {
    const { email } = await server.signUp();
    const wrong = await server.guest.post('/api/sessions', { email, password: 'wrong horse' });
    const unknown = await server.guest.post('/api/sessions', {
      email: 'no@example.com',
      password: 'wrong horse',
    });
    expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } });
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test('a password works however the keyboard encodes its accents', async () => {
    const { email } = await server.signUp({ password: 'jalape\u00f1o horse' });
    expect(await statusOf(await signIn({ email, password: 'jalapen\u0303o horse' }))).toBe(200);
  });

  test('neither the password nor the token is stored', async () => {
    const { email, password, token } = await server.signUp();
    expect(await tablesHolding(server.database, email)).toEqual(['users']);
    expect(await tablesHolding(server.database, password)).toEqual([]);
    expect(await tablesHolding(server.database, token)).toEqual([]);
  });

  test('a profile edit changes only what it may, and only what it names', async () => {
    const fan = await server.signUp();
    await Promise.all([
      fan.ok.patch('/api/me', { alerts: { priceDrops: false } }),
      fan.ok.patch('/api/me', { alerts: { sales: false } }),
      fan.ok.patch('/api/me', { displayName: 'New Name', role: 'staff', feeCreditCount: 9 }),
    ]);
    expect(await fan.ok.patch('/api/me', {})).toMatchObject({
      displayName: 'New Name',
      role: 'fan',
      feeCreditCount: 0,
      alerts: { sales: false, transfers: true, priceDrops: false, reminders: true },
    });
  });
});

describe('a session', () => {
  test('is needed on a private route, and must be valid on a public one', async () => {
    const refusal = { status: 401, body: { code: 'sign_in_required' } };
    expect(await server.guest.get('/api/me')).toMatchObject(refusal);
    expect((await server.guest.get('/api/health')).status).toBe(200);
    expect(await apiClient(server.url, 'made-up').get('/api/health')).toMatchObject(refusal);
  });

  test('notes activity at most once a minute, across devices', async () => {
    const fan = await server.signUp();
    const lastActiveAt = async (client) => (await client.ok.get('/api/me')).lastActiveAt;
    const start = await lastActiveAt(fan);
    await server.advance(30 * SECOND);
    const tablet = await signIn(fan);
    await server.advance(29 * SECOND);
    expect(await lastActiveAt(fan)).toBe(start);

    await server.advance(SECOND);
    const minuteLater = server.clock.now().toISOString();
    expect(await lastActiveAt(fan)).toBe(minuteLater);
    await server.advance(MINUTE - SECOND);
    expect(await lastActiveAt(tablet)).toBe(minuteLater);
  });

  test('lasts while it is used, and ends after 60 idle days', async () => {
    const used = await server.signUp();
    const idle = await signIn(used);
    await server.advance(60 * DAY - SECOND);
    expect(await statusOf(used)).toBe(200);
    // No sweep runs here: the time alone must end it.
    server.clock.moveTo(server.clock.now().getTime() + SECOND);
    expect([await statusOf(used), await statusOf(idle)]).toEqual([200, 401]);
    expect((await used.ok.get('/api/sessions')).items).toHaveLength(1);
  });

  test('is listed by device, and revoked only by its owner', async () => {
    const [fan, stranger] = [await server.signUp(), await server.signUp()];
    const iPhone = await signIn(fan, { 'user-agent': 'BeehiveSeats/1 CFNetwork/1568 Darwin/24.0.0' });
    const android = await signIn(fan, { 'user-agent': 'okhttp/4.12.0' });
    expect((await fan.delete('/api/sessions/current')).status).toBe(204);

    const { items } = await iPhone.ok.get('/api/sessions');
    expect(items).toMatchObject([
      { device: 'iPhone', current: true },
      { device: 'Android phone', current: false },
    ]);
    const ended = vi.fn();
    server.app.get(Changes).on('session-ended', ended);
    expect((await stranger.delete(`/api/sessions/${items[1].id}`)).status).toBe(404);
    await iPhone.ok.delete(`/api/sessions/${items[1].id}`);

    expect(await Promise.all([fan, iPhone, android].map(statusOf))).toEqual([401, 200, 401]);
    expect(ended.mock.calls).toEqual([[{ sessionId: items[1].id }]]);
  });

  test('gives way to the fifty-first', async () => {
    const first = await server.signUp();
    await server.advance(SECOND);
    for (let count = 1; count < 50; count++) await signIn(first);
    expect(await statusOf(first)).toBe(200);
    const last = await signIn(first);
    expect(await statusOf(first)).toBe(401);
    expect((await last.ok.get('/api/sessions')).items).toHaveLength(50);
  });

  test('holds the phone’s push token until another account takes it or it signs out', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    const register = (user) => user.ok.put('/api/sessions/current/push-token', { token: 'one-phone' });
    const holders = () => server.database.rows(`SELECT user_id FROM sessions WHERE push_token = 'one-phone'`);
    await Promise.all([first, second, first, second].map(register));
    await register(first);
    await register(second);
    expect(await holders()).toEqual([{ userId: second.id }]);
    await second.ok.delete('/api/sessions/current');
    expect(await holders()).toEqual([]);
  });
});
