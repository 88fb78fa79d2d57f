import { DAY, HOUR } from '@beehive-seats/core/time';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from './support/test-server.js';

let server, staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

const edit = (game, changes) => staff.ok.patch(`/api/staff/games/${game.id}`, changes);
const logOf = async ({ id }) => (await staff.ok.get(`/api/staff/log?subjectId=${id}`)).items;
const revisionOf = async ({ id }) =>
  (await server.database.row('SELECT revision FROM games WHERE id = $1', [id])).revision;

test('a new game is at its team’s venue, and fans see it at once', async () => {
  const game = await server.newGame({ opponent: ' Reno  Aces ', startsAt: '2027-05-01T19:00:00-06:00' });

  expect(game).toMatchObject({
    opponent: 'Reno Aces',
    startsAt: '2027-05-02T01:00:00.000Z',
    timeTba: false,
    status: 'scheduled',
    venueId: 'delta-center-basketball',
  });
  expect(await server.guest.ok.get(`/api/games/${game.id}`)).toEqual(game);
});

test('a date alone is an unannounced time until staff set one', async () => {
  const game = await server.newGame({ teamId: 'utah-football', startsAt: '2027-09-04' });
  expect(game).toMatchObject({ startsAt: '2027-09-05T05:59:00.000Z', timeTba: true });

  expect(await edit(game, { startsAt: '2027-09-04T19:30:00Z' })).toMatchObject({
    startsAt: '2027-09-04T19:30:00.000Z',
    timeTba: false,
  });
});

test('only a change of time or status raises the revision, and a no-op is not even logged', async () => {
  const game = await server.newGame();
  await edit(game, { opponent: game.opponent, startsAt: game.startsAt, status: 'scheduled' });
  expect(await logOf(game)).toHaveLength(1);

  await edit(game, { opponent: 'Boise Hawks' });
  expect(await revisionOf(game)).toBe(0);
  await edit(game, { status: 'postponed' });
  await edit(game, { status: 'postponed' });
  expect(await revisionOf(game)).toBe(1);

  expect((await logOf(game))[0]).toMatchObject({
    staffEmail: staff.email,
    action: 'game.edit',
    details: { from: { status: 'scheduled' }, to: { status: 'postponed' } },
  });
});

test.each(['postponed', 'final'])('a new start makes a %s game scheduled again', async (status) => {
  const game = await server.newGame();
  await edit(game, { status });
  const revision = await revisionOf(game);

  expect(await edit(game, { startsAt: game.startsAt })).toMatchObject({ status });
  expect(await edit(game, { startsAt: '2027-06-01' })).toMatchObject({ status: 'scheduled' });
  expect(await revisionOf(game)).toBe(revision + 1);
});

test('a canceled game stays canceled', async () => {
  const game = await server.newGame();
  await edit(game, { status: 'cancelled' });

  for (const changes of [{ status: 'scheduled' }, { startsAt: '2027-06-01' }]) {
    const { status, body } = await staff.patch(`/api/staff/games/${game.id}`, changes);
    expect([status, body.code]).toEqual([409, 'game_cancelled']);
  }
  expect(await edit(game, { status: 'cancelled' })).toEqual({ ...game, status: 'cancelled' });
});

test.each([
  {},
  { starts: '2027-06-01' },
  { startsAt: '2027-02-30' },
  { startsAt: '2027-06-01T19:00:00' },
  { startsAt: '0027-06-01' },
  { status: 'delayed' },
])('the change %j is refused', async (changes) => {
  const game = await server.newGame();
  expect((await staff.patch(`/api/staff/games/${game.id}`, changes)).status).toBe(400);
});

test('staff list a team’s games of any status, and its past ones latest first', async () => {
  const teamId = 'utah-state-football';
  const over = await server.newGame({ teamId, startsIn: -5 * HOUR });
  const canceled = await edit(await server.newGame({ teamId, startsIn: DAY }), { status: 'cancelled' });

  const coming = await staff.ok.get(`/api/staff/games?teamId=${teamId}`);
  const past = await staff.ok.get(`/api/staff/games?teamId=${teamId}&past`);
  expect(coming.items.map(({ opponent }) => opponent)).toEqual([canceled.opponent, 'Nevada']);
  expect(past.items.slice(0, 2).map(({ opponent }) => opponent)).toEqual([over.opponent, 'Texas State']);
});
