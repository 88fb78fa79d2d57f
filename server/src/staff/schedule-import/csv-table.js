import { parse } from 'csv-parse/sync';
import { badFile, quoted } from '../file-body.js';

const MAX_ROWS = 2000;
const MAX_TITLE_LINES = 20;
const MAX_LINE_LENGTH = 2000;
const SEPARATORS = [',', ';', '\t', '|'];

const HEADINGS = {
  opponent: /^(opponents?|opponentname|opp|visitor|awayteam)$/,
  date: /^(game|start)?date$/,
  time: /^((game|start|local|kickoff)?time|start|kickoff|tipoff)(m[sd]?t|mountain|local)?$/,
  side: /^(home(or)?away|ha)$/,
  place: /^(location|venue|site)$/,
};

const tidy = (cell) =>
  cell
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();

function columnOf(heading) {
  const letters = heading.toLowerCase().replace(/[^a-z]/g, '');
  return Object.keys(HEADINGS).find((column) => HEADINGS[column].test(letters));
}

function findHeader(lines) {
  for (const [index, line] of lines.slice(0, MAX_TITLE_LINES).entries()) {
    const separator = SEPARATORS.find((each) => {
      const columns = line.split(each).map(columnOf);
      return columns.includes('opponent') && columns.includes('date');
    });
    if (separator) return { index, separator };
  }
  throw badFile(
    null,
    'This file has no header row with both an opponent and a date. Start it with the line: opponent,date,time',
  );
}

function readRecords(lines, { index, separator }) {
  try {
    return parse(lines.slice(index).join('\n'), {
      delimiter: separator,
      trim: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      max_record_size: 4 * MAX_LINE_LENGTH,
      to: MAX_ROWS + 2,
      on_record: (cells, context) => ({ line: index + context.lines, cells: cells.map(tidy) }),
    });
  } catch {
    const unclosed = lines.findIndex((line, at) => at >= index && line.split('"').length % 2 === 0);
    throw badFile(unclosed + 1 || null, 'A quotation mark is out of place. Close it or remove it.');
  }
}

function readColumns({ line, cells }) {
  const columns = cells.map(columnOf);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated) throw badFile(line, `Two columns give the ${repeated}. Remove one.`);
  // Times under a heading that we don't know would be lost, and every game would become TBA.
  const unknown = cells.find((heading) => heading && !columnOf(heading));
  if (unknown && !columns.includes('time')) {
    throw badFile(
      line,
      `There is a column ${quoted(unknown)} but no “time”. Give Denver times under “time”.`,
    );
  }
  return columns;
}

/** A spreadsheet's rows as `{line, opponent, date, time, side, place}`, all text, whatever is above its header. */
export function readCsvTable(text) {
  const lines = text.split('\n');
  const tooLong = lines.findIndex((line) => line.length > MAX_LINE_LENGTH);
  if (tooLong >= 0) throw badFile(tooLong + 1, `A line may have ${MAX_LINE_LENGTH} characters at most.`);

  const [header, ...records] = readRecords(lines, findHeader(lines));
  if (records.length > MAX_ROWS) throw badFile(null, `A schedule may have ${MAX_ROWS} rows at most.`);
  const columns = readColumns(header);

  return records
    .filter(({ cells }) => cells.join() !== header.cells.join())
    .map(({ line, cells }) => {
      const extra = cells.slice(columns.length).find(Boolean);
      if (extra) {
        throw badFile(line, `${quoted(extra)} is under no heading. Put quotes around a value with a comma.`);
      }
      const values = Object.keys(HEADINGS).map((column) => [column, cells[columns.indexOf(column)] ?? '']);
      return { line, ...Object.fromEntries(values) };
    });
}
