import { keepTogether } from './keepTogether';

it.each([
  ['Section 7 · Row AA · Seats 5–6', 'Section 7 · Row\u00a0AA · Seats\u00a05–\u20606'],
  ['ask $45–$68', 'ask $45–\u2060$68'],
  ['Your seats are live', 'Your seats are live'],
])('lets "%s" break only between its parts', (words, typeset) => {
  expect(keepTogether(words)).toBe(typeset);
});
