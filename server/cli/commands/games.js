import { gameTitle } from '@beehive-seats/core/games';
import { denverDate } from '@beehive-seats/core/time';
import { api, list, route } from '../api.js';
import { fileOf, limitOption, saveOption, savedOrNot, toStart } from '../arguments.js';
import { EXIT, Failure } from '../failure.js';
import { answering, startOf, table } from '../output.js';

const TEAM = ['<team>', 'a team’s id, like utah-jazz'];
const DATE = ['<date>', 'like 2027-01-15'];
const TIME = ['<time>', 'in Denver, like 7:00pm or 19:00; or TBA'];
const OUTCOMES = ['added', 'moved', 'renamed', 'skipped'];

const describeGame = (game) => `${gameTitle(game)}, ${startOf(game)}: ${game.status} (${game.id})`;

const describeGames = table(
  { Id: ({ id }) => id, Start: startOf, Game: gameTitle, Status: ({ status }) => status },
  'There are no games.',
);

const describeChanges = table(
  {
    Line: ({ line }) => line,
    Change: ({ outcome }) => outcome,
    Opponent: ({ opponent }) => opponent,
    Start: (entry) => entry.startsAt && startOf(entry),
    Note: ({ reason, was }) => (was ? `Was ${was.opponent}, ${startOf(was)}` : reason),
  },
  'No changes.',
);

function describeImport(plan) {
  const items = OUTCOMES.flatMap((outcome) => plan[outcome].map((entry) => ({ outcome, ...entry })));
  const counts = [...OUTCOMES, 'unchanged'].map((outcome) => `${plan[outcome].length} ${outcome}`);
  return `${describeChanges({ items })}\n\n${counts.join(', ')}. ${savedOrNot(plan.preview)}`;
}

const toStartsAt = ({ startsAt, timeTba }) => (timeTba ? denverDate(startsAt) : startsAt);

const add = (teamId, opponent, date, time) =>
  api('POST', '/staff/games', { json: { teamId, opponent, startsAt: toStartsAt(toStart(date, time)) } });

const change = (id, json) => api('PATCH', route`/staff/games/${id}`, { json });

function move(id, date, time, { yes }) {
  const start = toStart(date, time);
  if (start.startsAt < Date.now() && !yes) {
    const warning = 'has passed, so the game’s listings would end. Add --yes to go ahead.';
    throw new Failure(EXIT.usage, `${startOf(start)} ${warning}`);
  }
  return change(id, { startsAt: toStartsAt(start), status: 'scheduled' });
}

async function cancel(id, { yes }) {
  if (yes) return change(id, { status: 'cancelled' });
  const game = await api('GET', route`/games/${id}`);
  const warning = 'Canceling refunds its open orders and can’t be undone. Add --yes to go ahead.';
  throw new Failure(EXIT.usage, `${describeGame(game)}\n${warning}`);
}

async function importSchedule(teamId, path, { save }) {
  const file = await fileOf(path, /\.(ics|ical)$/i.test(path) ? 'text/calendar' : 'text/csv');
  return api('POST', route`/staff/teams/${teamId}/schedule`, { file, query: { preview: !save } });
}

export function addGameCommands(program) {
  const game = program.command('game').description('list, add, change and import games');
  game
    .command('list [team]')
    .description('games to come, soonest first')
    .option('--past', 'games that are over instead, latest first')
    .addOption(limitOption())
    .action(answering((teamId, options) => list('/staff/games', { teamId, ...options }), describeGames));
  game
    .command('add')
    .description('add a home game')
    .argument(...TEAM)
    .argument('<opponent>')
    .argument(...DATE)
    .argument(...TIME)
    .action(answering(add, describeGame));
  game
    .command('move <id>')
    .description('set its start; a postponed game goes back on sale')
    .argument(...DATE)
    .argument(...TIME)
    .option('--yes', 'go ahead even if that start has passed')
    .action(answering(move, describeGame));
  game
    .command('rename <id> <opponent>')
    .description('correct its opponent')
    .action(answering((id, opponent) => change(id, { opponent }), describeGame));
  game
    .command('postpone <id>')
    .description('stop its sales until it is moved; its orders stay')
    .action(answering((id) => change(id, { status: 'postponed' }), describeGame));
  game
    .command('cancel <id>')
    .description('call it off for good and refund its open orders')
    .option('--yes', 'go ahead')
    .action(answering(cancel, describeGame));
  game
    .command('import')
    .description('add and move games to match a schedule')
    .argument(...TEAM)
    .argument('<file>', 'a .csv of opponent, date and time, or an .ics calendar')
    .addOption(saveOption())
    .action(answering(importSchedule, describeImport));
}
