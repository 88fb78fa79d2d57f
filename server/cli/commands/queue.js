import { writeFile } from 'node:fs/promises';
import { gameTitle } from '@beehive-seats/core/games';
import { api, list, route } from '../api.js';
import { limitOption, typedPath } from '../arguments.js';
import { BLANK_LINE, answering, dollars, photoCommand, startOf, table, when, wrapped } from '../output.js';

const KINDS = {
  report: 'Answered report',
  verification: 'Season seats',
  failed_payout: 'Failed payout',
  failed_refund: 'Failed refund',
  failed_release: 'Card still held',
  stuck_payment: 'Stuck payment',
  cancelled_game_order: 'Game canceled',
  debt: 'Seller owes',
  postponed_game: 'Postponed',
  unannounced_time: 'No start time',
};

const describeQueue = table(
  {
    What: ({ kind, amountCents }) => [KINDS[kind], dollars(amountCents)],
    Game: ({ game }) => game && [wrapped(gameTitle(game)), startOf(game), BLANK_LINE],
    'Details and commands': ({ user, note, imageUrl, commands }) => [
      user && `Fan: ${user.displayName} <${user.email ?? 'deleted'}>`,
      // Marked, so that nothing a fan wrote can pass for one of the commands.
      wrapped(note).map((line) => `| ${line}`),
      [photoCommand(imageUrl), ...commands].filter(Boolean).map((command) => `> ${command}`),
      BLANK_LINE,
    ],
  },
  'Nothing needs a person.',
);

const describeLog = table(
  {
    When: ({ createdAt }) => when(createdAt),
    Who: ({ staffId, staffEmail }) => staffEmail ?? staffId ?? 'the server',
    Did: ({ action }) => action,
    To: ({ subjectId, details }) => [
      subjectId,
      ...Object.entries(details).map(([name, value]) => wrapped(`${name}: ${JSON.stringify(value)}`)),
    ],
  },
  'Nothing has been logged.',
);

async function savePhoto(id, file = `${id}.jpg`) {
  const jpeg = await api('GET', route`/photos/${id}`);
  const path = typedPath(file);
  await writeFile(path, jpeg, { flag: 'wx', mode: 0o600 });
  return { path };
}

export function addQueueCommands(program) {
  program
    .command('queue')
    .description('what needs a person, soonest game first')
    .addOption(limitOption())
    .action(answering((options) => list('/staff/queue', options), describeQueue));

  program
    .command('photo <id> [file]')
    .description('download a photo given as evidence')
    .action(answering(savePhoto, ({ path }) => `Saved ${path}`));

  program
    .command('log [id]')
    .description('what staff did, latest first; to one thing if its id is given')
    .addOption(limitOption())
    .action(answering((subjectId, options) => list('/staff/log', { subjectId, ...options }), describeLog));
}
