import { WHOLE_CHART, panBy, spotOf, zoomAbout } from './viewport';

const FRAME = { width: 300, height: 200 };
const FINGERS = { x: 100, y: 50 };

it('keeps what is between the fingers there as they spread and move', () => {
  const spread = zoomAbout(WHOLE_CHART, FRAME, 2, FINGERS, FINGERS);
  expect(spread).toEqual({ scale: 2, x: -100, y: -50 });
  expect(zoomAbout(spread, FRAME, 1.5, FINGERS, { x: 120, y: 60 })).toEqual({ scale: 3, x: -180, y: -90 });
});

it('stops at the whole chart and at four times its size, without drifting', () => {
  const closest = zoomAbout(WHOLE_CHART, FRAME, 50, FINGERS, FINGERS);
  expect(closest).toEqual({ scale: 4, x: -300, y: -150 });
  expect(zoomAbout(closest, FRAME, 0.01, FINGERS, { x: 7, y: 180 })).toEqual(WHOLE_CHART);
});

it('never pans past an edge', () => {
  expect(panBy({ scale: 2, x: -100, y: -50 }, FRAME, 999, -999)).toEqual({ scale: 2, x: 0, y: -200 });
});

it('finds a section on a tall chart, which is centered in a square frame', () => {
  expect(spotOf({ width: 1000, height: 2000 }, { labelX: 0, labelY: 500 })).toEqual({ x: 0.25, y: 0.25 });
});
