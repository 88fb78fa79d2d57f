import { execFile } from 'node:child_process';
import { cp, mkdtemp, readFile, readdir, rm, symlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { DEMO_LOGINS } from '../../dev/demo/logins.js';
import { TEST_BANKS, TEST_CARDS } from '../../dev/payments/test-numbers.js';
import { apiClient } from '../../dev/server/api-client.js';
import { castFor } from '../../dev/server/cast.js';
import { startOutsideWorld, startProcess } from '../../server/test/support/production.js';

const ROOT = path.join(import.meta.dirname, '../..');
const cwd = await mkdtemp(path.join(tmpdir(), 'beehive-release-'));
const world = await startOutsideWorld();
const npm = (args, settings) =>
  promisify(execFile)('npm', ['--silent', ...args], {
    cwd,
    env: { ...process.env, ...world.settings, ...settings },
  });
const eventually = (check) => vi.waitFor(check, { timeout: 60_000 });
const castOf = ({ url }) =>
  castFor({ url, clock: { now: () => new Date() }, texts: world.gateway, settle() {} });
let servers = [];

// The copy has no dev/, so a build that needed anything from it could not start.
beforeAll(async () => {
  for (const part of ['package.json', 'core', 'server']) {
    await cp(path.join(ROOT, part), path.join(cwd, part), { recursive: true });
  }
  await symlink(path.join(ROOT, 'node_modules'), path.join(cwd, 'node_modules'));
  await npm(['run', 'build']);
  servers = await Promise.all([1, 2].map(() => startProcess(world.settings, { cwd })));
});

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await world.close();
  await rm(cwd, { recursive: true });
});

async function newStaff(cast, email) {
  const staff = await cast.signUp({ email });
  await npm(['run', 'staff-role', '--', 'grant', email]);
  return staff;
}

test.each(['DATABASE_URL', 'PAYMENT_PROVIDER', 'SMS_GATEWAY_URL'])(
  'without %s it refuses in one line',
  (name) =>
    expect(npm(['start'], { [name]: '' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(new RegExp(`^Beehive Seats can't start. Set ${name} to [^\\n]+\\n$`)),
    }),
);

test('the build names nothing in dev/', async () => {
  const dist = path.join(cwd, 'server/dist');
  const files = (await readdir(dist, { recursive: true })).filter((file) => file.endsWith('.js'));
  expect(files).toContain('main.js');
  for (const file of files)
    expect(await readFile(path.join(dist, file), 'utf8'), file).not.toMatch(/['"./]\/dev\//);
});

test('two servers that start together have the real catalog and nothing for development', async () => {
  for (const guest of servers.map(({ url }) => apiClient(url))) {
    expect((await guest.ok.get('/api/teams')).items).toMatchObject(Array(6).fill({ listingCount: 0 }));
    expect((await guest.ok.get('/api/venues/delta-center-basketball')).sections).toHaveLength(62);
    expect((await guest.get('/dev/state')).status).toBe(404);
    expect((await guest.post('/api/sessions', DEMO_LOGINS[0])).status).toBe(401);
    const { paths } = await guest.ok.get('/api/openapi.json');
    expect(JSON.stringify(paths['/api/orders'].post)).toContain('expectedTotalCents');
  }
});

test('a whole sale goes through the provider that the setting names', async () => {
  const cast = castOf(servers[0]);
  const [seller, buyer, staff] = [
    await cast.newBuyer(),
    await cast.newBuyer(),
    await newStaff(cast, 'a@example.com'),
  ];
  const accountId = new URL((await seller.ok.post('/api/me/bank')).url, 'http://127.0.0.1').searchParams.get(
    'account',
  );
  await world.payments.enterBank({ accountId, number: TEST_BANKS[0].number });
  await seller.ok.post('/api/me/bank/refresh');

  const nextYear = `${new Date().getFullYear() + 1}-08-01`;
  const game = await staff.ok.post('/api/staff/games', {
    teamId: 'utah-jazz',
    opponent: 'Visitors',
    startsAt: nextYear,
  });
  const { id: listingId } = await cast.list(seller, game);
  const { cardToken } = await world.payments.enterCard(TEST_CARDS[0]);
  const request = {
    listingId,
    quantity: 2,
    expectedTotalCents: 10800,
    cardToken,
    buyerTicketEmail: buyer.email,
  };
  const { body: order } = await cast.checkOut(buyer, request);
  await eventually(() =>
    apiClient(servers[1].url, seller.token).ok.post(`/api/orders/${order.id}/mark-sent`),
  );
  await buyer.ok.post(`/api/orders/${order.id}/receive`);

  await eventually(async () =>
    expect((await seller.ok.get('/api/me/payouts')).items).toMatchObject([
      { status: 'paid', amountCents: 10000 },
    ]),
  );
  expect((await world.payments.statement()).map(({ amountCents }) => amountCents)).toEqual([
    10800, 10800, 10000,
  ]);
  await eventually(() => expect(world.gateway.sent.at(-1).body).toContain('You receive $100.00'));
});

test('it stops cleanly, and a restart keeps what staff changed', async () => {
  const { token, ok } = await newStaff(castOf(servers[0]), 'b@example.com');
  const GAMES = '/api/staff/games?teamId=utah-football&past=true';
  await ok.patch(`/api/staff/games/${(await ok.get(GAMES)).items[0].id}`, { opponent: 'Renamed' });
  await ok.put('/api/staff/config', { serviceFeeCents: 650 });
  const games = await ok.get(GAMES);

  expect(await Promise.all(servers.map((server) => server.stop()))).toEqual([0, 0]);
  servers = [await startProcess(world.settings, { cwd })];
  const staff = apiClient(servers[0].url, token);
  expect(await staff.ok.get(GAMES)).toEqual(games);
  expect(await staff.ok.get('/api/config')).toMatchObject({ serviceFeeCents: 650 });
});
