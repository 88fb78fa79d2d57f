import { HOUR, after } from '@beehive-seats/core/time';
import { VENUES } from '@beehive-seats/core/venues';
import { expect } from 'vitest';
import { apiClient } from '../../dev/server/api-client.js';
import { test } from './support/sale.js';
import { idsOf, refusalOf } from './support/shared-server.js';

const teamsOf = async (user) => (await user.ok.get('/api/teams')).items;
const gamesOf = async (user, teamId = 'utah-jazz') => (await user.ok.get(`/api/teams/${teamId}/games`)).items;

test('a new server has the six teams with their schedules and charts', async ({ server: { guest } }) => {
  const teams = await teamsOf(guest);
  const summary = teams.map(async ({ id, nextGame }) => [
    id,
    (await gamesOf(guest, id)).length,
    nextGame?.opponent,
  ]);
  expect(await Promise.all(summary)).toEqual([
    ['utah-jazz', 22, 'Chicago Bulls'],
    ['utah-mammoth', 22, 'Detroit Red Wings'],
    ['real-salt-lake', 7, 'FC Dallas'],
    ['byu-football', 2, 'Weber State'],
    ['utah-football', 0, undefined],
    ['utah-state-football', 1, 'Nevada'],
  ]);
  expect(teams[0].nextGame).toMatchObject({ startsAt: '2027-01-13T02:00:00.000Z', timeTba: false });
  expect(teams[3].nextGame).toMatchObject({ startsAt: '2027-09-05T05:59:00.000Z', timeTba: true });
  expect(await Promise.all(teams.map(({ venueId }) => guest.ok.get(`/api/venues/${venueId}`)))).toEqual(
    VENUES,
  );
  expect(await guest.ok.get('/api/config')).toMatchObject({ serviceFeeCents: 800 });

  const noGame = `games/${crypto.randomUUID()}`;
  for (const path of ['teams/utah-bees/games', 'venues/salt-palace', noGame, `${noGame}/listings`]) {
    expect(refusalOf(await guest.get(`/api/${path}`))).toBe('404 not_found');
  }
});

test('a schedule keeps postponed games and drops started and canceled ones', async ({ server, staff }) => {
  const [started, canceled, postponed, next] = await gamesOf(staff);
  await staff.ok.patch(`/api/staff/games/${canceled.id}`, { status: 'cancelled' });
  await staff.ok.patch(`/api/staff/games/${postponed.id}`, { status: 'postponed' });
  await server.moveClockTo(after(started.startsAt, -1));
  expect([(await gamesOf(staff))[0].id, (await teamsOf(staff))[0].nextGame.id]).toEqual([
    started.id,
    started.id,
  ]);
  await server.advance(1);
  expect(idsOf(await gamesOf(staff)).slice(0, 2)).toEqual([postponed.id, next.id]);
  expect((await teamsOf(staff))[0].nextGame.id).toBe(next.id);

  const statusOf = async ({ id }) => (await staff.ok.get(`/api/games/${id}`)).status;
  expect(await statusOf(started)).toBe('scheduled');
  await server.advance(4 * HOUR);
  expect(await statusOf(started)).toBe('final');
  expect(await server.database.row('SELECT revision FROM games WHERE id = $1', [started.id])).toEqual({
    revision: 0,
  });

  await server.moveClockTo(next.startsAt);
  expect([await statusOf(canceled), (await gamesOf(staff))[0].id]).toEqual(['cancelled', postponed.id]);
});

test('a restart undoes nothing that staff changed, and updates a bundled chart', async ({
  server,
  staff,
}) => {
  await server.database.rows(
    `UPDATE venues SET sections = '[]', chart_version = (id = 'maverik-stadium')::int`,
  );
  const [moved, canceled] = await gamesOf(staff);
  await staff.ok.patch(`/api/staff/games/${moved.id}`, {
    opponent: 'Bulls',
    startsAt: '2027-05-01T01:00:00Z',
  });
  await staff.ok.patch(`/api/staff/games/${canceled.id}`, { status: 'cancelled' });
  await staff.ok.patch('/api/staff/teams/utah-jazz', { ticketSystem: 'Paper' });
  await staff.ok.patch('/api/staff/venues/delta-center-basketball', { name: 'Salt Palace' });
  const before = [await teamsOf(staff), await gamesOf(staff)];

  const restarted = apiClient((await server.startTwin()).url);
  expect([await teamsOf(restarted), await gamesOf(restarted)]).toEqual(before);
  expect((await restarted.ok.get('/api/venues/maverik-stadium')).sections).toEqual([]);
  expect(await restarted.ok.get('/api/venues/delta-center-basketball')).toEqual({
    ...VENUES[0],
    name: 'Salt Palace',
  });
});

test('two servers that start together load each game once', async ({ server }) => {
  await server.settle();
  for (const table of ['games', 'teams', 'venues']) await server.database.rows(`DELETE FROM ${table}`);
  await Promise.all([server.startTwin(), server.startTwin()]);
  expect(await server.database.row('SELECT count(*) FROM games')).toEqual({ count: 130 });
});
