import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { isGameDay } from '@beehive-seats/core/games';
import { DAY, after, denverDate, denverInstant } from '@beehive-seats/core/time';
import { expect, onTestFinished, test } from 'vitest';
import { freePort } from '../server/test/support/production.js';
import { DEMO_LOGINS } from './demo/logins.js';
import { apiClient } from './server/api-client.js';
import { dropDatabase, siblingDatabaseUrl } from './server/database.js';

function spawnDev(DATABASE_URL) {
  const child = spawn(process.execPath, ['--import', './server/compile/register.js', 'dev/start.js'], {
    env: { ...process.env, DATABASE_URL, PORT: 0, PREVIEW_PORT: 0, DEMO: 1 },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  return child;
}

async function startDev(databaseUrl) {
  const child = spawnDev(databaseUrl);
  const errors = text(child.stderr);
  const addresses = [];
  for await (const line of createInterface(child.stdout)) {
    if (addresses.push(...(line.match(/http\S+/) ?? [])) === 2) break;
  }
  const [preview, api] = addresses;
  if (!api) throw new Error(await errors);
  const signIn = async (login) =>
    apiClient(api, (await apiClient(api).ok.post('/api/sessions', login)).token).ok;
  const [buyer, seller, staff] = await Promise.all(DEMO_LOGINS.map(signIn));
  return { preview, buyer, seller, staff, kill: () => child.kill('SIGKILL') && once(child, 'exit') };
}

test(
  'an order and the clock outlast a restart, which brings a game for the new day',
  { timeout: 300_000 },
  async () => {
    const databaseUrl = siblingDatabaseUrl(`beehive_test_${randomUUID().replaceAll('-', '')}`);
    onTestFinished(() => dropDatabase(databaseUrl));
    // Read first: were midnight to pass during the start, it would lie beyond the demo order's game.
    const tomorrow = denverInstant(denverDate(after(Date.now(), DAY)), '09:00');
    const first = await startDev(databaseUrl);
    expect(await (await fetch(first.preview)).text()).toContain('<title>Beehive Seats');
    await first.staff.post('/dev/clock', { now: tomorrow });
    await first.kill();

    const { buyer, seller, staff } = await startDev(databaseUrl);
    const { items: games } = await buyer.get('/api/teams/utah-jazz/games');
    expect(games.filter((game) => isGameDay(game, tomorrow)).map((game) => game.opponent)).toContain(
      'Demo Visitors',
    );
    const order = (await buyer.get('/api/orders')).items.find(({ status }) => status === 'transfer_sent');
    await buyer.post(`/api/orders/${order.id}/receive`);
    await staff.post('/dev/clock');
    expect((await seller.get(`/api/orders/${order.id}`)).payout).toMatchObject({
      status: 'paid',
      amountCents: 10000,
    });
    expect((await staff.get('/api/staff/reconciliation')).mismatches).toEqual([]);
  },
);

test('without PostgreSQL it says in one line what to set', async () => {
  const child = spawnDev(`postgres://127.0.0.1:${await freePort()}/beehive_seats`);
  expect(await text(child.stderr)).toMatch(/^Can't use PostgreSQL .*set DATABASE_URL.*\n$/);
});
