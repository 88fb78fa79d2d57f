import { measureLabels, shortPrice } from './mapLabels';

it.each([
  [5400, '$54'],
  [5401, '$55'],
  [99_901, '$1k'],
  [124_000, '$1.3k'],
  [999_900, '$10k'],
  [10_000_800, '$101k'],
])('labels %i cents as %s, never less than the price', (cents, label) => {
  expect(shortPrice(cents)).toBe(label);
});

it('letters a chart the same whatever units it was traced in', () => {
  const chart = (unit) => ({
    width: 400 * unit,
    height: 300 * unit,
    sections: [10, 22, 34].map((x) => ({ labelX: x * unit, labelY: 0 })),
  });
  expect(measureLabels(chart(1)).fontSize).toBeCloseTo(5);
  expect(measureLabels(chart(25)).fontSize).toBeCloseTo(125);
});
