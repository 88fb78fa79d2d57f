import { formatGameClock } from '@beehive-seats/core/games';
import { formatMoney } from '@beehive-seats/core/money';
import { formatClock, inDenver } from '@beehive-seats/core/time';
import Table from 'cli-table3';

// What could move the cursor, retitle the window or turn the text around.
const UNSAFE = /(?!\n)[\p{Cc}\p{Bidi_Control}\u2028\u2029]/gu;
const UP_TO_A_LINE = /\S.{0,59}(?=\s|$)|\S{60}/gu;
const BORDERS = `top top-mid top-left top-right bottom bottom-mid bottom-left bottom-right
  left left-mid mid mid-mid right right-mid middle`.split(/\s+/);

export const BLANK_LINE = ' ';

export const printable = (text) => text.replace(UNSAFE, ' ');

const toJson = (answer) =>
  JSON.stringify(answer, null, 2).replace(
    UNSAFE,
    (sign) => `\\u${sign.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

/** A command's action: prints what `ask(...arguments)` answers, as JSON or in the words of `describe(answer)`. */
export const answering = (ask, describe) =>
  async function (...values) {
    const answer = await ask(...values);
    console.log(this.optsWithGlobals().json ? toJson(answer) : printable(describe(answer)));
  };

/** Aligns rows of cells. A cell is a value, or a list of lines from which the empty ones are dropped. */
export function aligned(rows) {
  const layout = new Table({
    chars: Object.fromEntries(BORDERS.map((border) => [border, ''])),
    style: { border: [], 'padding-left': 0, 'padding-right': 2 },
  });
  const toText = (cell) =>
    printable(Array.isArray(cell) ? cell.flat().filter(Boolean).join('\n') : `${cell ?? ''}`);
  layout.push(...rows.map((row) => row.map(toText)));
  return layout.toString().replace(/ +$/gm, '');
}

/** Describes a list as a table. `columns` gives each heading a function of the item. */
export const table =
  (columns, whenEmpty) =>
  ({ items, more }) => {
    if (items.length === 0) return whenEmpty;
    const headings = Object.keys(columns).map((heading) => heading.toUpperCase());
    const rows = items.map((item) => Object.values(columns).map((cell) => cell(item)));
    return aligned([headings, ...rows]) + (more ? '\n\nThere are more. Raise --limit to see them.' : '');
  };

export const wrapped = (text) => text?.match(UP_TO_A_LINE) ?? [];
export const inWords = (code) => code?.replace(/[_-]/g, ' ');
export const dollars = (cents) => (cents == null ? '' : formatMoney(cents));

const day = (instant) => inDenver(instant).format('ddd MMM D YYYY');
export const when = (instant) => instant && `${day(instant)}, ${formatClock(instant)}`;
export const startOf = (game) => `${day(game.startsAt)}, ${formatGameClock(game)}`;

export const photoCommand = (imageUrl) => imageUrl && `photo ${imageUrl.split('/').at(-1)}`;
