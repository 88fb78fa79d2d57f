import { gameStart } from '@beehive-seats/core/games';
import { denverDate, inDenver } from '@beehive-seats/core/time';
import { readDate } from '@beehive-seats/core/typedTime';
import { badFile, badValue, quoted } from '../file-body.js';
import { readCalendarEvents } from './calendar-events.js';
import { readMatchup, readOpponent, whyNotHome } from './matchup.js';

const WRITTEN_START = /^(\d{8})(?:T((?:[01]\d|2[0-3])[0-5]\d[0-5]\dZ?))?$/;
// "Jazz vs TBD" has a time and no opponent, so a bare TBD doesn't count.
const TIME_TBA = / ?(?:[([](?:time:? )?TB[AD][)\]]|[-–] (?:time:? )?TB[AD]$|\b(?:time|kickoff):? TB[AD]\b)/i;
// Feeds hold an unannounced game's place at midnight: their own, UTC's or New York's.
const PLACEHOLDER_TIME = /^(000000Z?|0[45]0000Z)$/;

function isKnownZone(timeZone) {
  try {
    return Boolean(timeZone && new Intl.DateTimeFormat('en-US', { timeZone }));
  } catch {
    return false;
  }
}

function readStart({ line, summary, description, start, writtenStart, repeats }) {
  if (repeats) throw badFile(line, `${quoted(summary)} repeats. Give each game an event of its own.`);
  const [, day, time] = WRITTEN_START.exec(writtenStart) ?? [];
  if (!day) {
    throw badFile(line, `${quoted(writtenStart)} is not a start. Write it like DTSTART:20270116T020000Z.`);
  }
  const date = readDate(day, badValue(line, day));
  if (!time) return gameStart(date);
  if (!isKnownZone(start.tz)) {
    throw badFile(line, `We don’t know the time zone of ${quoted(summary)}. Use one like America/Denver.`);
  }

  const saysTba = TIME_TBA.test(summary) || /\b(time|kickoff):? TB[AD]\b/i.test(description);
  if (saysTba && PLACEHOLDER_TIME.test(time)) return gameStart(date);
  if (saysTba || inDenver(start).hour() === 0) return gameStart(denverDate(start));
  return { startsAt: new Date(start), timeTba: false };
}

function whySkipped(event, matchup, team) {
  if (/\b(cancell?ed|postponed)\b/i.test(`${event.status} ${event.summary}`)) return 'Called off in the file';
  return whyNotHome(matchup, /\bneutral site\b/i.test(event.description) ? 'Neutral' : event.location, team);
}

/** Gives the team's home `games`, and its other games as `skipped`. A league's feed may hold any others. */
export function readCalendar(text, team) {
  const schedule = { games: [], skipped: [] };
  for (const event of readCalendarEvents(text)) {
    const { line } = event;
    const matchup = readMatchup(event.summary.replace(TIME_TBA, '').trim(), team);
    if (!matchup) continue;
    const reason = whySkipped(event, matchup, team);
    if (reason) schedule.skipped.push({ line, opponent: matchup.opponent, reason });
    else schedule.games.push({ line, opponent: readOpponent(matchup, line), ...readStart(event) });
  }
  return schedule;
}
