import { Children } from 'react';

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';

/** Stops a line from breaking inside "Row 12", "Seats 5–6" or "$45–$68". */
export function keepTogether(words) {
  if (Array.isArray(words)) return Children.map(words, keepTogether);
  if (typeof words !== 'string') return words;
  return words
    .replace(/\b(Row|[Ss]eats?) (?=[\dA-Z])/g, `$1${NO_BREAK_SPACE}`)
    .replace(/–(?=[$\d])/g, `–${WORD_JOINER}`);
}
