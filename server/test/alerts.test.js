import { afterEach, expect, vi } from 'vitest';
import { Alerts } from '../src/alerts/alerts.service.js';
import { LOGGER } from '../src/platform/tokens.js';
import { alertTypesOf, textsTo } from './support/sale.js';
import { allPages, test } from './support/shared-server.js';
import { startTestServer } from './support/test-server.js';

const SALE = { type: 'sale', title: 'Your seats sold', body: 'Transfer them today.' };

const send = (server, tx, user, alerts) =>
  server.app.get(Alerts).send(
    tx,
    alerts.map((alert) => ({ ...SALE, userId: user.id, ...alert })),
  );

async function alert(server, user, ...alerts) {
  await server.database.transaction((tx) => send(server, tx, user, alerts));
  await server.settle();
}

const registerPhone = (user) => user.ok.put('/api/sessions/current/push-token', { token: user.id });
const pushesTo = (server, user) =>
  server.push.sent
    .filter(({ tokens }) => tokens.includes(user.id))
    .map(({ notification }) => notification.type);

async function retryJobsNow(server) {
  await server.database.rows(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), now())',
  );
  await server.database.rows(`SELECT pg_notify('jobs:insert', '{"count": 1}')`);
  await server.settle();
}

afterEach(() => vi.restoreAllMocks());

test('the inbox pages newest first and counts what is unread', async ({ server, buyer, staff }) => {
  const titles = Array.from({ length: 60 }, (_, index) => `Alert ${index}`);
  await alert(server, buyer, ...titles.map((title) => ({ title })));
  await alert(server, staff, {});
  const inbox = await allPages(buyer, '/api/me/notifications?');
  expect(inbox.map(({ title }) => title)).toEqual(titles.toReversed());

  const unread = async (user) => (await user.ok.get('/api/me/notifications')).unreadCount;
  expect(await unread(buyer)).toBe(60);
  await buyer.ok.post('/api/me/notifications/read');
  expect([await unread(buyer), await unread(staff)]).toEqual([0, 1]);
});

test('a toggle silences the push, but not the inbox, the text or an alert about money', async ({
  server,
  buyer,
}) => {
  await registerPhone(buyer);
  await buyer.ok.patch('/api/me', { alerts: { sales: false } });
  await alert(server, buyer, { text: true }, { type: 'payout_failed' });
  expect(pushesTo(server, buyer)).toEqual(['payout_failed']);
  expect(await alertTypesOf(buyer)).toEqual(['sale', 'payout_failed']);
  expect(textsTo(server, buyer)).toEqual(['Beehive Seats: Your seats sold. Transfer them today.']);
});

test('nothing goes to a phone that signed out or was never verified', async ({ server }) => {
  const user = await server.signUp();
  await registerPhone(user);
  await user.ok.delete('/api/sessions/current');
  const gateway = vi.spyOn(server.texts, 'send');
  await alert(server, user, { text: true });
  expect([pushesTo(server, user), gateway.mock.calls]).toEqual([[], []]);
});

test('an alert whose transaction fails is never sent', async ({ server, buyer }) => {
  const failing = server.database.transaction(async (tx) => {
    await send(server, tx, buyer, [{ text: true }]);
    throw new Error('Sold out');
  });
  await expect(failing).rejects.toThrow('Sold out');
  await server.settle();
  expect([await alertTypesOf(buyer), textsTo(server, buyer)]).toEqual([[], []]);
});

test('a gateway’s refusal is final', async ({ server, buyer }) => {
  const gateway = vi.spyOn(server.texts, 'send').mockResolvedValue({ accepted: false });
  await alert(server, buyer, { text: true });
  await retryJobsNow(server);
  expect(gateway).toHaveBeenCalledOnce();
});

test('a failing text is tried eight times under one key, and its number is not logged or queued', async ({
  server,
  buyer,
}) => {
  const log = vi.spyOn(server.app.get(LOGGER), 'error').mockImplementation(() => {});
  const gateway = vi.spyOn(server.texts, 'send').mockRejectedValue(new Error(`No route to ${buyer.phone}`));
  await alert(server, buyer, { text: true });
  for (let round = 0; round < 9; round++) await retryJobsNow(server);

  const keys = gateway.mock.calls.map(([{ key }]) => key);
  expect(keys).toEqual(Array(8).fill(keys[0]));
  const kept = JSON.stringify([
    log.mock.calls,
    await server.database.rows('TABLE graphile_worker._private_jobs'),
  ]);
  expect(kept).toMatch('No route to [hidden]');
  expect(kept).not.toMatch(buyer.phone);
});

test('without a push provider no push is queued', async ({ onTestFinished }) => {
  const server = await startTestServer({ push: null });
  onTestFinished(server.close);
  const user = await server.signUp();
  await registerPhone(user);
  await alert(server, user, {});
  expect(await alertTypesOf(user)).toEqual(['sale']);
  expect(await server.database.rows('TABLE graphile_worker.jobs')).toEqual([]);
});
