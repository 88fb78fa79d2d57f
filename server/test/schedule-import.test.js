import { inDenver } from '@beehive-seats/core/time';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { atOnce } from './support/at-once.js';
import { startTestServer } from './support/test-server.js';

let server, staff;

beforeAll(async () => {
  server = await startTestServer();
  staff = await server.newStaff();
});
afterAll(() => server.close());

const csv = (...rows) => ['opponent,date,time', ...rows].join('\n');
const send = (teamId, text, query = '') =>
  staff.post(`/api/staff/teams/${teamId}/schedule${query}`, text, { 'content-type': 'text/csv' });
const save = async (teamId, ...rows) => (await send(teamId, csv(...rows))).body;
const preview = async (teamId, ...rows) => (await send(teamId, csv(...rows), '?preview')).body;

const gamesOf = async (teamId) => (await staff.ok.get(`/api/staff/games?teamId=${teamId}`)).items;
const gameAgainst = async (teamId, name) => (await gamesOf(teamId)).find(({ opponent }) => opponent === name);
const rowOf = ({ opponent, startsAt }) => `${opponent},${inDenver(startsAt).format('YYYY-MM-DD,HH:mm')}`;
const NO_CHANGES = { added: [], moved: [], renamed: [] };

test('a preview saves nothing, and importing twice changes nothing', async () => {
  const rows = ['Weber State,2027-09-02,19:00', 'Wyoming,2027-09-11,TBA'];
  const added = [
    { line: 2, opponent: 'Weber State', startsAt: '2027-09-03T01:00:00.000Z', timeTba: false },
    { line: 3, opponent: 'Wyoming', startsAt: '2027-09-12T05:59:00.000Z', timeTba: true },
  ];
  expect(await preview('utah-football', ...rows)).toMatchObject({ preview: true, added });
  expect(await gamesOf('utah-football')).toEqual([]);

  expect(await save('utah-football', ...rows)).toMatchObject({ preview: false, added });
  const [games, log] = [await gamesOf('utah-football'), await staff.ok.get('/api/staff/log')];
  expect(games).toMatchObject(added.map(({ line, ...game }) => game));

  expect(await save('utah-football', ...rows)).toMatchObject(NO_CHANGES);
  expect([await gamesOf('utah-football'), await staff.ok.get('/api/staff/log')]).toEqual([games, log]);
});

test('one file imported five times at once adds its game once', async () => {
  const plans = await atOnce(5, () => save('byu-football', 'Rice,2027-10-09,'));
  expect(plans.flatMap(({ added }) => added)).toHaveLength(1);
});

test('a bad line is named and nothing is saved', async () => {
  const before = await gamesOf('byu-football');
  const { status, body } = await send('byu-football', csv('Army,2027-10-16,', '', 'Navy,2027-02-30,'));

  expect([status, body.code, body.line]).toEqual([400, 'invalid_file', 4]);
  expect(body.message).toContain('Line 4: “2027-02-30” is not a date');
  expect(await gamesOf('byu-football')).toEqual(before);
});

test('a game that is moved and then renamed keeps its order', async () => {
  await save('real-salt-lake', 'Boise Athletic,2027-08-07,19:30');
  const game = await gameAgainst('real-salt-lake', 'Boise Athletic');
  const buyer = await server.newBuyer();
  const order = await server.buy(buyer, await server.list(await server.newSeller(), game));

  expect((await save('real-salt-lake', 'Boise Athletic,2027-08-08,18:00')).moved).toMatchObject([
    { gameId: game.id, was: { startsAt: game.startsAt } },
  ]);
  expect((await save('real-salt-lake', 'Idaho United,2027-08-08,18:00')).renamed).toHaveLength(1);
  await server.settle();

  expect(await buyer.ok.get(`/api/orders/${order.id}`)).toMatchObject({
    status: 'awaiting_transfer',
    game: { id: game.id, opponent: 'Idaho United', startsAt: '2027-08-09T00:00:00.000Z' },
  });
  expect((await buyer.ok.get('/api/me/notifications')).items[0].type).toBe('game_changed');
});

describe('telling a moved game from a second meeting', () => {
  let season;
  beforeAll(async () => {
    season = await gamesOf('utah-jazz');
  });

  test('a partial file adds another game against a known opponent', async () => {
    const plan = await preview(
      'utah-jazz',
      ...season.slice(-3).map(rowOf),
      `${season[1].opponent},2027-04-25,19:00`,
    );
    expect(plan).toMatchObject({ added: [{ line: 5 }], moved: [] });
  });

  test('a few scattered games don’t move one that lies between them', async () => {
    const plan = await preview('utah-jazz', rowOf(season[0]), `${season[5].opponent},2027-04-25,19:00`);
    expect(plan).toMatchObject({ added: [{ line: 3 }], moved: [] });
  });

  test.each([0, 5])(
    'a whole schedule that gives game %i another date moves it, however far',
    async (index) => {
      const rows = season.map(rowOf).with(index, `${season[index].opponent},2027-04-25,19:00`);
      expect(await preview('utah-jazz', ...rows)).toMatchObject({
        added: [],
        moved: [{ gameId: season[index].id }],
      });
    },
  );

  test('a second game the next day is added when the file lists the first', async () => {
    const last = season.at(-1);
    const next = { ...last, startsAt: inDenver(last.startsAt).add(1, 'day') };
    expect(await preview('utah-jazz', rowOf(last), rowOf(next))).toMatchObject({
      added: [{ line: 3 }],
      moved: [],
    });
  });

  test('two games that swap dates are both moved, not renamed', async () => {
    const [one, other] = season;
    const rows = [rowOf({ ...one, opponent: other.opponent }), rowOf({ ...other, opponent: one.opponent })];
    expect(await preview('utah-jazz', ...rows, ...season.slice(2).map(rowOf))).toMatchObject({
      ...NO_CHANGES,
      moved: [{ gameId: other.id }, { gameId: one.id }],
    });
  });

  test('next season’s meeting leaves this season’s alone', async () => {
    expect(await preview('utah-state-football', 'Nevada,2028-09-23,')).toMatchObject({
      added: [{}],
      moved: [],
    });
    expect(await preview('utah-state-football', 'Nevada,2027-11-06,')).toMatchObject({
      added: [],
      moved: [{}],
    });
  });
});

test('a postponed game stays postponed until a file gives its new date', async () => {
  const [game] = await gamesOf('utah-mammoth');
  await staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'postponed' });
  expect(await save('utah-mammoth', rowOf(game))).toMatchObject(NO_CHANGES);

  await save('utah-mammoth', `${game.opponent},2027-04-28,19:00`);
  expect(await staff.ok.get(`/api/games/${game.id}`)).toMatchObject({
    status: 'scheduled',
    startsAt: '2027-04-29T01:00:00.000Z',
  });
});

test('a canceled game is not brought back', async () => {
  const game = (await gamesOf('utah-mammoth'))[3];
  await staff.ok.patch(`/api/staff/games/${game.id}`, { status: 'cancelled' });
  expect(await save('utah-mammoth', rowOf(game))).toMatchObject({
    ...NO_CHANGES,
    skipped: [{ reason: 'This game was canceled' }],
  });
});

test('a game that was played is not moved', async () => {
  expect(await preview('utah-football', 'Idaho,2026-09-03,19:05')).toMatchObject({
    ...NO_CHANGES,
    skipped: [{}],
  });
});

test.each([
  ['real-salt-lake', 'Timbers,2026-05-02,14:45', 'unchanged', 'Portland Timbers'],
  ['real-salt-lake', 'Sporting KC,2026-04-04,14:30', 'unchanged', 'Sporting Kansas City'],
  ['real-salt-lake', 'LAFC,2026-09-05,19:30', 'unchanged', 'Los Angeles Football Club'],
  ['byu-football', 'ARIZONA ST.,2026-10-31,13:30', 'unchanged', 'Arizona State'],
  ['byu-football', 'ASU,2026-10-31,13:30', 'unchanged', 'Arizona State'],
  ['utah-jazz', 'vs MIA (NBA Cup),2026-11-10,19:00', 'unchanged', 'Miami Heat'],
  ['byu-football', 'Arizona,2026-10-31,13:30', 'renamed', 'Arizona'],
  ['byu-football', 'Baylor Bears,2026-11-14,17:00', 'renamed', 'Baylor Bears'],
])('for %s, “%s” leaves the game %s as %s', async (teamId, row, outcome, opponent) => {
  expect((await preview(teamId, row))[outcome]).toMatchObject([{ opponent }]);
});
