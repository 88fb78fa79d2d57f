import { denverDate } from '@beehive-seats/core/time';
import { differences } from '../differences.js';
import { badFile } from '../file-body.js';
import { matchGames } from './match-games.js';
import { sameOpponent, standsFor } from './names.js';

const MAX_HOME_GAMES = 200;

const startOf = ({ startsAt, timeTba }) => ({ startsAt, timeTba });

/** The file's games in date order, one a date. A game given twice goes to `skip`; two that clash are refused. */
function onePerDate(entries, team, skip) {
  const byDate = new Map();
  for (const entry of entries) {
    const date = denverDate(entry.startsAt);
    const earlier = byDate.get(date);
    if (!earlier) {
      byDate.set(date, entry);
    } else if (
      sameOpponent(entry.opponent, earlier.opponent, team) &&
      !differences(earlier, startOf(entry))
    ) {
      skip(entry, `Repeats line ${earlier.line}`);
    } else {
      throw badFile(
        entry.line,
        `Line ${earlier.line} has a different home game on ${date}. Remove one of them.`,
      );
    }
  }
  if (byDate.size > MAX_HOME_GAMES) {
    throw badFile(null, `A schedule may have ${MAX_HOME_GAMES} home games at most.`);
  }
  return [...byDate.values()].sort((one, other) => one.startsAt - other.startsAt);
}

/** What importing a file's `schedule` would do to a team's `games`. It never removes or cancels one. */
export function planImport(schedule, games, team, now) {
  const plan = { added: [], moved: [], renamed: [], unchanged: [], skipped: [...schedule.skipped] };
  const skip = ({ line, opponent }, reason) => plan.skipped.push({ line, opponent, reason });
  const entries = onePerDate(schedule.games, team, skip);
  const matches = matchGames(entries, games, team, now);

  for (const entry of entries) {
    const game = matches.get(entry);
    if (!game) {
      plan.added.push(entry);
      continue;
    }
    const opponent = standsFor(entry.opponent, game.opponent, team) ? game.opponent : entry.opponent;
    const match = { ...entry, opponent, gameId: game.id };
    const was = { opponent: game.opponent, ...startOf(game) };
    const moved = differences(game, startOf(entry));

    if (game.status === 'cancelled') skip(entry, 'This game was canceled');
    else if (moved && entry.startsAt <= now) skip(entry, 'Its new start has already passed');
    else if (moved) plan.moved.push({ ...match, was });
    else if (opponent !== game.opponent) plan.renamed.push({ ...match, was });
    else plan.unchanged.push(match);
  }
  return plan;
}
