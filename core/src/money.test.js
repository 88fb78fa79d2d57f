import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatMoney, formatPrice, parseDollars } from './money.js';

test.each([
  ['19.99', 1999],
  ['$1,200', 120_000],
  [' 50 ', 5000],
  ['$ 50.5', 5050],
  ['50.', 5000],
  ['1.15', 115],
  ['100,000.00', 10_000_000],
])('%j is %i cents', (typed, cents) => expect(parseDollars(typed)).toBe(cents));

test.each(['', 'fifty', '-5', '1e3', '19.999', '19,99', '1.200,00', '12,34,567'])(
  '%j is not guessed at',
  (typed) => expect(parseDollars(typed)).toBeNull(),
);

test('every amount reads back as it was written', () =>
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 80_010_000 }), (cents) => {
      expect(parseDollars(formatMoney(cents))).toBe(cents);
      expect(parseDollars(formatPrice(cents))).toBe(cents);
    }),
    { seed: 1, numRuns: 2000 },
  ));

test('amounts are written as on a US receipt', () => {
  expect([124_000, 5, -800].map(formatMoney)).toEqual(['$1,240.00', '$0.05', '−$8.00']);
  expect([5400, 2266].map(formatPrice)).toEqual(['$54', '$22.66']);
});
