import { expect, test } from 'vitest';
import { confirmWindow, rescheduleDeadlines, timingOfNewOrder } from './deadlines.js';
import { DAY, HOUR, MINUTE, after, denverInstant } from './time.js';

const gameAt = (startsAt) => ({ status: 'scheduled', startsAt });
const TIP_OFF = denverInstant('2027-01-15', '19:00');

test.each([
  [10 * HOUR, 90],
  [6 * HOUR, 90],
  [3.5 * HOUR, 55],
  [3 * HOUR, 48],
  [HOUR, 20],
  [5 * MINUTE, 20],
])('%i ms before the start, the seller has %i minutes to confirm', (timeToStart, minutes) =>
  expect(confirmWindow(timeToStart)).toBe(minutes * MINUTE),
);

test('no game-day deadline runs past the start', () => {
  const timing = timingOfNewOrder({ game: gameAt(TIP_OFF), now: after(TIP_OFF, -10 * MINUTE) });
  expect(timing).toMatchObject({ confirmByAt: TIP_OFF, transferByAt: TIP_OFF });
});

test('the night before, the transfer is due two hours before the start', () => {
  const timing = timingOfNewOrder({ game: gameAt(TIP_OFF), now: denverInstant('2027-01-14', '23:59') });
  expect(timing).toMatchObject({
    gameDay: false,
    confirmByAt: null,
    transferByAt: after(TIP_OFF, -2 * HOUR),
  });
});

test('a game brought forward leaves the seller half an hour, not a deadline already missed', () => {
  const now = after(TIP_OFF, -5 * DAY);
  const order = timingOfNewOrder({ game: gameAt(TIP_OFF), now });
  expect(rescheduleDeadlines(order, { game: gameAt(after(now, HOUR)), now })).toEqual({
    confirmByAt: null,
    transferByAt: after(now, 30 * MINUTE),
    reportByAt: after(now, 5 * HOUR),
  });
});
