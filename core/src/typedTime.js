import moment from 'moment';

const WEEKDAY = /^(sun|mon|tue|wed|thu|fri|sat)[a-z]*\.?,? /i;
const NUMERIC_DATE = /^(\d\d?) (\d\d?) (\d{4}|\d\d)$/;
const withYears = (formats) => formats.flatMap((format) => [`${format} YYYY`, `${format} YY`]);
const DATE_FORMATS = [
  'YYYY M D',
  'YYYY MMM D',
  'YYYYMMDD',
  ...withYears(['M D', 'D M', 'MMM D', 'MMMM D', 'D MMM', 'D MMMM']),
];

const UNANNOUNCED = /^(|(time ?)?tb[adc]|to be (announced|determined)|n\/a|[-–—?]+)$/;
const CLOCK = /^(\d\d?)(?::?([0-5]\d)(?::00)?)? ?(?:([ap])m?)?(?: ?\(?(?:m[sd]?t|mountain)\)?)?$/;

const dateWords = (text) =>
  text
    .replace(WEEKDAY, '')
    .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
    .replace(/\bsept\b/i, 'Sep')
    .replace(/[\s,./\p{Pd}]+/gu, ' ')
    .replace(/\b0(?=\d\b)/g, '')
    .trim();

/** Whether a file's dates prove that it writes the month first, as 1/15/2027 does. */
export function provesMonthFirst(dates) {
  const numeric = dates.map((text) => NUMERIC_DATE.exec(dateWords(text))).filter(Boolean);
  return numeric.some(([, , second]) => second > 12) && !numeric.some(([, first]) => first > 12);
}

/** Reads a date as people write it, and gives YYYY-MM-DD. `refuse(problem)` makes the error to throw. */
export function readDate(text, refuse, { monthFirst = false } = {}) {
  const words = dateWords(text);
  const date = DATE_FORMATS.map((format) => moment.utc(words, format, true)).find((each) => each.isValid());
  if (!date || date.year() < 2020 || date.year() > 2099) {
    throw refuse('is not a date from 2020 to 2099. Write it like 2027-01-15 or Jan 15 2027.');
  }

  const [, first, second] = NUMERIC_DATE.exec(words) ?? [];
  if (!monthFirst && first <= 12 && second <= 12 && first !== second) {
    const [one, other] = [date, moment.utc([date.year(), second - 1, first])].map((each) =>
      each.format('MMM D YYYY'),
    );
    throw refuse(`can be read two ways. Write ${one} or ${other}.`);
  }
  const weekday = WEEKDAY.exec(text)?.[1].toLowerCase();
  if (weekday && weekday !== date.format('ddd').toLowerCase()) {
    throw refuse(`falls on a ${date.format('dddd')}. Correct the date or the weekday.`);
  }
  return date.format('YYYY-MM-DD');
}

/** Reads a Denver time as people write it, and gives HH:mm, or null if it is not announced. */
export function readTime(text, refuse) {
  const plain = text
    .toLowerCase()
    .replaceAll('.', '')
    .replace(/^(12 )?noon/, '12pm');
  if (UNANNOUNCED.test(plain)) return null;

  const [, hour, minute = '00', half] = CLOCK.exec(plain) ?? [];
  if (!hour || hour > (half ? 12 : 23)) {
    throw refuse('is not a time in Denver. Write it like 7:00 PM or 19:00, or write TBA.');
  }
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : Number(hour);
  if (hourOfDay === 0) throw refuse('is midnight. Write the real start, or TBA if there is none yet.');
  if (!half && hourOfDay < 10) {
    throw refuse(
      `could be morning or evening. Write ${hourOfDay}:${minute} AM or ${hourOfDay}:${minute} PM.`,
    );
  }
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}
