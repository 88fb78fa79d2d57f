import polylabel from 'polylabel';
import svgpath from 'svgpath';

const CURVE_STEPS = [0.25, 0.5, 0.75, 1];

const oval = (cx, cy, rx, ry) =>
  `M${cx - rx} ${cy}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`;

const PATH_DATA = {
  path: ({ d = '' }) => d,
  rect: ({ x = 0, y = 0, width, height }) => `M${x} ${y}h${width}v${height}H${x}z`,
  polygon: ({ points }) => `M${points}z`,
  polyline: ({ points }) => `M${points}z`,
  circle: ({ cx = 0, cy = 0, r }) => oval(cx, cy, r, r),
  ellipse: ({ cx = 0, cy = 0, rx, ry }) => oval(cx, cy, rx, ry),
};

export const isShape = ({ tag }) => tag in PATH_DATA;

/** A shape's path on the page. `transforms` are its groups' and then its own. */
export const outlineOf = ({ tag, attributes }, transforms) =>
  svgpath(PATH_DATA[tag](attributes)).transform(transforms.join(' ')).abs().round(2);

function pointOnCurve(controls, t) {
  if (controls.length === 1) return controls[0];
  const between = ([x, y], index) => [
    (1 - t) * controls[index][0] + t * x,
    (1 - t) * controls[index][1] + t * y,
  ];
  return pointOnCurve(controls.slice(1).map(between), t);
}

/** An outline as polygons, one for each of its parts and holes. */
export function ringsOf(outline) {
  const rings = [];
  const addSegment = ([command, ...numbers], _index, x, y) => {
    if (command === 'M') rings.push([]);
    const ring = rings.at(-1);
    const points = numbers.flatMap((number, index) => (index % 2 ? [] : [[number, numbers[index + 1]]]));
    if (command === 'H') ring.push([numbers[0], y]);
    else if (command === 'V') ring.push([x, numbers[0]]);
    else if (points.length > 1) ring.push(...CURVE_STEPS.map((t) => pointOnCurve([[x, y], ...points], t)));
    else ring.push(...points);
  };
  svgpath.from(outline).unshort().unarc().iterate(addSegment);
  return rings;
}

/** The point farthest inside, or null if there is no inside. The middle of a curved stand can lie outside it. */
export function labelPointOf(rings, precision) {
  // polylabel searches the bounds of the first ring, and a path may give its holes or its smaller parts first.
  const candidates = rings.map((ring) =>
    polylabel([ring, ...rings.filter((other) => other !== ring)], precision),
  );
  const [best] = candidates.sort((one, other) => other.distance - one.distance);
  return best?.distance > 0 ? best.map((coordinate) => Number(coordinate.toFixed(2))) : null;
}
