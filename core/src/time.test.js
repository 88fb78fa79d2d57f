import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  HOUR,
  SECOND,
  TIME_ZONE,
  after,
  denverDate,
  formatCountdown,
  formatDay,
  inDenver,
  startOfDenverDay,
} from './time.js';

test('the packed zone agrees with the runtime’s own until 2099', () => {
  const reference = new Intl.DateTimeFormat('sv', {
    timeZone: TIME_ZONE,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const anyInstant = fc.integer({ min: Date.UTC(2026, 0), max: Date.UTC(2099, 0) });
  fc.assert(
    fc.property(anyInstant, (instant) => {
      expect(inDenver(instant).format('YYYY-MM-DD HH:mm')).toBe(reference.format(instant));
      expect(reference.format(startOfDenverDay(instant))).toBe(`${denverDate(instant)} 00:00`);
      expect(reference.format(instant)).toContain(denverDate(instant));
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('today ends at midnight in Denver, not in UTC', () => {
  const evening = '2027-01-16T02:00:00Z';
  expect(formatDay('2027-01-16T06:59:00Z', evening)).toBe('Today');
  expect(formatDay('2027-01-16T07:00:00Z', evening)).toBe('Tomorrow');
  expect(formatDay(evening)).toBe('Fri, Jan 15');
});

test.each([
  [51 * HOUR, '2d 3h'],
  [3.2 * HOUR, '3h 12m'],
  [2879 * SECOND, '47:59'],
  [-SECOND, '0:00'],
])('%i ms left counts down as %s', (left, text) => expect(formatCountdown(after(0, left), 0)).toBe(text));
