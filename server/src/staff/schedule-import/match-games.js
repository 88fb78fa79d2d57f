import { DAY, denverDate } from '@beehive-seats/core/time';
import { isUpcoming } from '../../catalog/snapshot.js';
import { sameOpponent } from './names.js';

const NEARBY = 7.5 * DAY;
const SAME_SEASON = 180 * DAY;

/**
 * Tells a moved game from a second meeting. A game that a file leaves out has moved only if the file would
 * otherwise list it: the file has most of the games around it, or every other game still to come.
 */
function wouldBeListed(game, { entries, listed, unlisted }) {
  if (listed.length === 0) return false;
  const isWithinFile = ({ startsAt }) => startsAt > entries[0].startsAt && startsAt < entries.at(-1).startsAt;
  return (
    unlisted.length === 0 || (isWithinFile(game) && unlisted.filter(isWithinFile).length < listed.length)
  );
}

/** Pairs a file's entries, which are in date order, with the games that they describe. Gives a Map by entry. */
export function matchGames(entries, games, team, now) {
  const matches = new Map();
  const free = new Set(games);
  const dates = new Map([...entries, ...games].map((each) => [each, denverDate(each.startsAt)]));
  const sameDate = (entry, game) => dates.get(entry) === dates.get(game);
  const sameTeams = (entry, game) => sameOpponent(entry.opponent, game.opponent, team);
  const gap = (entry, game) => Math.abs(entry.startsAt - game.startsAt);
  const unmatched = () => entries.filter((entry) => !matches.has(entry));

  function pairClosest(fits) {
    const pairs = unmatched().flatMap((entry) =>
      [...free].filter((game) => fits(entry, game)).map((game) => [entry, game]),
    );
    for (const [entry, game] of pairs.sort((one, other) => gap(...one) - gap(...other))) {
      if (!matches.has(entry) && free.delete(game)) matches.set(entry, game);
    }
  }

  const isLive = (game) => game.status !== 'cancelled';
  pairClosest((entry, game) => sameDate(entry, game) && isLive(game) && sameTeams(entry, game));
  pairClosest((entry, game) => sameDate(entry, game) && sameTeams(entry, game));

  const couldHaveMoved = (entry, game) =>
    isUpcoming(game, now) && entry.startsAt > now && gap(entry, game) < SAME_SEASON && sameTeams(entry, game);
  const file = {
    entries,
    listed: [...matches.values()],
    unlisted: [...free].filter(
      (game) => isUpcoming(game, now) && !unmatched().some((entry) => couldHaveMoved(entry, game)),
    ),
  };
  // College teams host each other once a season at most.
  const hasMoved = (entry, game) =>
    game.status === 'postponed' ||
    team.sport === 'ncaaf' ||
    gap(entry, game) < NEARBY ||
    wouldBeListed(game, file);
  pairClosest((entry, game) => couldHaveMoved(entry, game) && hasMoved(entry, game));

  // Renames come last, so that two games that swap dates each keep their own orders.
  pairClosest((entry, game) => sameDate(entry, game) && isLive(game));
  return matches;
}
