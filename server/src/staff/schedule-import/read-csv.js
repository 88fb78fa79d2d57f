import { gameStart } from '@beehive-seats/core/games';
import { provesMonthFirst, readDate, readTime } from '@beehive-seats/core/typedTime';
import { badFile, badValue } from '../file-body.js';
import { readCsvTable } from './csv-table.js';
import { readMatchup, readOpponent, whyNotHome } from './matchup.js';

const DATE_AND_TIME = /^(.+?\d)(?:T|,? (?:at )?)(\d\d?:\d\d.*|\d\d? ?[ap]\.?m.*|TB[AD])$/i;
// A spreadsheet saves a date alone as that date's midnight.
const MIDNIGHT = /^(0?0:00(:00(\.0+)?)?Z?|12:00(:00)? AM)$/i;

function separateTime(row) {
  const [, date, time] = DATE_AND_TIME.exec(row.date) ?? [];
  return date ? { ...row, date, time: row.time || time.replace(MIDNIGHT, '') } : row;
}

/** Gives the file's home `games`, and the rows `skipped` with the reason. */
export function readCsv(text, team) {
  const rows = readCsvTable(text).map(separateTime);
  const monthFirst = provesMonthFirst(rows.map(({ date }) => date));
  const schedule = { games: [], skipped: [] };

  for (const { line, opponent, date, time, side, place } of rows) {
    const matchup = readMatchup(opponent, team) ?? { opponent, side: 'home' };
    const reason = /^(bye|open)( week)?$/i.test(opponent)
      ? 'No game'
      : (whyNotHome(matchup, side, team) ?? whyNotHome(matchup, place, team));
    if (reason) {
      schedule.skipped.push({ line, opponent: matchup.opponent, reason });
    } else {
      if (!opponent || !date)
        throw badFile(line, `This row has no ${opponent ? 'date' : 'opponent'}. Add it or remove the row.`);
      const start = gameStart(
        readDate(date, badValue(line, date), { monthFirst }),
        readTime(time, badValue(line, time)),
      );
      schedule.games.push({ line, opponent: readOpponent(matchup, line), ...start });
    }
  }
  return schedule;
}
