import { afterAll, beforeAll, expect, test } from 'vitest';
import { aSale, aVerification } from './support/staff-cases.js';
import { startTestServer } from './support/test-server.js';

let server, staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

const lastAlert = async (user) => (await user.ok.get('/api/me/notifications')).items[0];
const onSale = async (game) => (await server.guest.ok.get(`/api/games/${game.id}/listings`)).items;

test('rejecting a verification needs a reason, which the seller is told, and takes the badge away', async () => {
  const [seller, game] = [await server.newSeller(), await server.newGame()];
  await server.list(seller, game, { row: '12' });
  const route = `/api/staff/verifications/${(await aVerification(seller)).id}`;
  await staff.ok.post(`${route}/approve`);
  expect(await onSale(game)).toMatchObject([{ seasonVerified: true }]);

  expect((await staff.post(`${route}/reject`, { reason: ' ' })).status).toBe(400);
  await staff.ok.post(`${route}/reject`, { reason: 'That is last season.' });

  expect(await onSale(game)).toMatchObject([{ seasonVerified: false }]);
  expect((await seller.ok.get('/api/me/verifications')).items).toMatchObject([
    { status: 'rejected', reason: 'That is last season.' },
  ]);
  expect(await lastAlert(seller)).toMatchObject({ body: 'Jazz Section 7, Row 12: That is last season.' });
  expect((await staff.post(`${route}/approve`)).status).toBe(409);
});

test('a verification is approved once, and never by its owner', async () => {
  const seller = await server.newSeller();
  await seller.ok.post('/dev/staff');
  const route = `/api/staff/verifications/${(await aVerification(seller)).id}/approve`;
  expect((await seller.post(route)).body.code).toBe('own_case');

  const answers = await Promise.all([staff.post(route), staff.post(route)]);
  expect(answers.map(({ status }) => status).sort()).toEqual([204, 409]);
  expect((await seller.ok.get('/api/me/notifications')).items).toMatchObject([{ type: 'verification' }]);
});

test('a removed listing leaves the game, and its seller is told why', async () => {
  const [seller, game] = [await server.newSeller(), await server.newGame({ opponent: 'Reno' })];
  const route = `/api/staff/listings/${(await server.list(seller, game, { row: '3' })).id}/remove`;
  await staff.ok.post(route, { reason: 'There is no such row.' });

  expect(await onSale(game)).toEqual([]);
  expect(await lastAlert(seller)).toMatchObject({
    type: 'listing_removed',
    body: 'Jazz vs Reno, Section 7, Row 3: There is no such row.',
  });
  expect((await staff.post(route, { reason: 'Again' })).status).toBe(409);
});

test('a suspended seller’s listings come down, but their open sale is still paid in full', async () => {
  const { seller, buyer, order } = await aSale(server);
  await server.list(seller, order.game);
  const route = `/api/staff/users/${seller.id}`;

  expect(await staff.ok.post(`${route}/suspend`, { reason: 'Fake seats.' })).toMatchObject({
    suspended: true,
  });
  expect(await onSale(order.game)).toEqual([]);
  expect((await lastAlert(seller)).body).toContain('Fake seats.');
  await expect(server.list(seller, order.game)).rejects.toThrow('403 suspended');

  await server.act(buyer, order, 'receive');
  expect((await seller.ok.get(`/api/orders/${order.id}`)).payout).toMatchObject({
    status: 'paid',
    amountCents: 10_000,
  });

  await staff.ok.post(`${route}/reinstate`);
  await server.list(seller, order.game);
  expect(await onSale(order.game)).toHaveLength(1);
  expect((await staff.ok.get(`/api/staff/log?subjectId=${seller.id}`)).items).toMatchObject([
    { action: 'user.reinstate', staffId: staff.id },
    { action: 'user.suspend', staffId: staff.id, details: { reason: 'Fake seats.' } },
  ]);
});

test('staff can’t suspend themselves', async () => {
  expect((await staff.post(`/api/staff/users/${staff.id}/suspend`, { reason: 'Oops' })).body.code).toBe(
    'own_case',
  );
});

test('users are found by name, email, phone or id, and a wildcard is just text', async () => {
  const user = await server.newBuyer({ displayName: 'Findable Fan', email: 'ff@example.org' });
  const find = async (search) =>
    (await staff.ok.get(`/api/staff/users?${new URLSearchParams({ search })}`)).items;

  for (const search of ['able fa', 'FF@example', `(801) 555-${user.phone.slice(-4)}`, user.id]) {
    expect(await find(search)).toEqual([await user.ok.get('/api/me')]);
  }
  expect(await find('%')).toEqual([]);
});

test('a new fee prices listings at once and leaves placed orders alone', async () => {
  const { seller, buyer, order } = await aSale(server);
  await server.list(seller, order.game);
  expect((await staff.put('/api/staff/config', { serviceFeeCents: 80_000 })).status).toBe(400);
  await staff.ok.put('/api/staff/config', { serviceFeeCents: 950 });

  expect(await onSale(order.game)).toMatchObject([{ totalCents: 10_950 }]);
  expect(await buyer.ok.get(`/api/orders/${order.id}`)).toMatchObject({ totalCents: 10_800 });
});

test('edited transfer steps reach a seller whose transfer is due', async () => {
  const { seller, order } = await aSale(server);
  await staff.ok.patch('/api/staff/teams/utah-jazz', { ticketSystem: 'AXS', transferSteps: ['Open AXS.'] });
  expect((await seller.ok.get(`/api/orders/${order.id}`)).transfer).toEqual({
    ticketSystem: 'AXS',
    steps: ['Open AXS.'],
  });
});

test('editing a section gives the chart a new version, so that phones fetch it', async () => {
  const edit = (changes) => staff.patch('/api/staff/venues/rice-eccles-stadium', changes);
  expect((await edit({ name: 'Ute Stadium' })).body).toMatchObject({ name: 'Ute Stadium', chartVersion: 0 });
  expect((await edit({ sections: [{ label: 'Z9', zone: 'Roof' }] })).body.message).toContain('no section Z9');

  const { body } = await edit({ sections: [{ label: 'w-12', rows: ['a', '01'] }] });
  expect(body).toMatchObject({ chartVersion: 1, approximate: true });
  expect(body.sections.find(({ label }) => label === 'W12').rows).toEqual(['A', '1']);
});

test('the database refuses to rewrite the log', async () => {
  await expect(server.database.rows('DELETE FROM staff_actions')).rejects.toThrow('append-only');
});
