// Every stand is drawn around a bowl: a rectangle `{ x, y, halfWidth, halfHeight }` centred on the playing
// surface. Stands run straight along its four sides and fan out around its four corners.

// Where each side starts and ends, clockwise: `x` and `y` on the rectangle, and the direction away from
// the field in quarter turns from the right.
const SIDES = {
  top: { x: [-1, 1], y: [-1, -1], turns: [3, 3] },
  topRight: { x: [1, 1], y: [-1, -1], turns: [3, 4] },
  right: { x: [1, 1], y: [-1, 1], turns: [0, 0] },
  bottomRight: { x: [1, 1], y: [1, 1], turns: [0, 1] },
  bottom: { x: [1, -1], y: [1, 1], turns: [1, 1] },
  bottomLeft: { x: [-1, -1], y: [1, 1], turns: [1, 2] },
  left: { x: [-1, -1], y: [1, -1], turns: [2, 2] },
  topLeft: { x: [-1, -1], y: [-1, -1], turns: [2, 3] },
};

const between = ([from, to], fraction) => from + (to - from) * fraction;
const tidy = (value) => Math.round(value * 10) / 10;
const isCorner = (side) => SIDES[side].turns[0] !== SIDES[side].turns[1];

// A wedge is wider at the back, so its centre of area is behind its middle row.
const wedgeCentre = ([front, back]) => (2 * (back ** 3 - front ** 3)) / (3 * (back ** 2 - front ** 2));

function pointAt(bowl, side, along, distance) {
  const { x, y, turns } = SIDES[side];
  const angle = (between(turns, along) * Math.PI) / 2;
  return [
    tidy(bowl.x + between(x, along) * bowl.halfWidth + Math.cos(angle) * distance),
    tidy(bowl.y + between(y, along) * bowl.halfHeight + Math.sin(angle) * distance),
  ];
}

function outline(bowl, side, [start, end], [front, back]) {
  const at = (along, distance) => pointAt(bowl, side, along, distance).join(' ');
  const edge = (radius, sweep) => (isCorner(side) ? `A${radius} ${radius} 0 0 ${sweep} ` : 'L');
  return `M${at(start, back)}${edge(back, 1)}${at(end, back)}L${at(end, front)}${edge(front, 0)}${at(start, front)}Z`;
}

/**
 * Cuts a stand into equal sections, clockwise. `depth` is how far its first and last rows are from the
 * bowl's rectangle, and `span` is the part of its side that it covers.
 */
export function drawStand(bowl, { side, labels, depth, span = [0, 1] }) {
  const along = (index) => between(span, index / labels.length);
  const labelDistance = isCorner(side) ? wedgeCentre(depth) : between(depth, 0.5);

  return labels.map((label, index) => {
    const [labelX, labelY] = pointAt(bowl, side, along(index + 0.5), labelDistance);
    return { label, pathData: outline(bowl, side, [along(index), along(index + 1)], depth), labelX, labelY };
  });
}
