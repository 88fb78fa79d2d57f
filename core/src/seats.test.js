import { expect, test } from 'vitest';
import { longestRun, normalizeLabel, seatsForOrder, sellableQuantities } from './seats.js';

test.each([
  ['any', [1, 2, 3, 4]],
  ['pairs', [2, 4]],
  ['all', [4]],
])('four seats split %s sell as %j', (splitRule, quantities) =>
  expect(sellableQuantities({ splitRule, quantityAvailable: 4 })).toEqual(quantities),
);

test('with a gap, the longest run is offered and an order takes its lowest seats', () => {
  expect(longestRun(['11', '1', '9', '10'])).toEqual(['9', '10', '11']);
  expect(longestRun(['5', '6', '1', '2'])).toEqual(['1', '2']);
  expect(seatsForOrder(['1', '9', '10', '11'], 2)).toEqual(['9', '10']);
});

test.each([
  [' sec. 07 ', '7'],
  ['Section 101', '101'],
  ['w-08', 'W8'],
  ['Row aa', 'AA'],
  ['\u202a１２\u202c', '12'],
  ['Second deck', 'SECOND DECK'],
])('%j is the label %s', (typed, label) => expect(normalizeLabel(typed)).toBe(label));
