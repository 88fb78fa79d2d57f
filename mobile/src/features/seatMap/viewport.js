// A view is `{ scale, x, y }`: how far the chart is enlarged, and where its top left corner is in the frame.

const MAX_SCALE = 4;

export const WHOLE_CHART = { scale: 1, x: 0, y: 0 };

/** Moves the chart as far as it can go without leaving a gap at an edge of the frame. */
export function panBy({ scale, x, y }, frame, changeX, changeY) {
  'worklet';
  return {
    scale,
    x: Math.min(0, Math.max(frame.width * (1 - scale), x + changeX)),
    y: Math.min(0, Math.max(frame.height * (1 - scale), y + changeY)),
  };
}

/** Zooms by `factor`, so that the part of the chart that was at `from` in the frame ends up at `to`. */
export function zoomAbout(view, frame, factor, from, to) {
  'worklet';
  const scale = Math.min(MAX_SCALE, Math.max(1, view.scale * factor));
  const growth = scale / view.scale;
  return panBy({ scale, x: to.x, y: to.y }, frame, (view.x - from.x) * growth, (view.y - from.y) * growth);
}

/** A tall chart is centered in a square, so that it never pushes the rest of the screen away. */
export const frameAspectRatio = ({ width, height }) => Math.max(1, width / height);

/** Where a section is on the whole chart, in fractions of the frame. */
export const spotOf = ({ width, height }, { labelX, labelY }) => ({
  x: 0.5 + (labelX - width / 2) / Math.max(width, height),
  y: labelY / height,
});
