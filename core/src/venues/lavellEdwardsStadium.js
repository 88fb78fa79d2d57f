import { numbered } from './labels.js';
import { building, northArrow } from './landmarks.js';
import { footballField } from './surfaces.js';

const rows = numbered(1, 40);

// Four separate stands: the wings of each end stop short of the sidelines.
const tier = (base, sideline, end) => [
  { ...sideline, side: 'top', labels: numbered(base + 1, base + 9) },
  { ...end, side: 'topRight', span: [0.22, 1], labels: numbered(base + 18, base + 19) },
  { ...end, side: 'right', labels: numbered(base + 20, base + 26) },
  { ...end, side: 'bottomRight', span: [0, 0.78], labels: numbered(base + 27, base + 28) },
  { ...sideline, side: 'bottom', labels: numbered(base + 30, base + 38) },
  { ...end, side: 'bottomLeft', span: [0.22, 1], labels: numbered(base + 40, base + 41) },
  { ...end, side: 'left', labels: numbered(base + 42, base + 48) },
  { ...end, side: 'topLeft', span: [0, 0.78], labels: numbered(base + 49, base + 50) },
];

export const LAVELL_EDWARDS_STADIUM = {
  id: 'lavell-edwards-stadium',
  name: 'LaVell Edwards Stadium',
  width: 360,
  height: 296,
  bowl: { x: 180, y: 151, halfWidth: 101, halfHeight: 70 },
  stands: [
    ...tier(
      0,
      { zone: 'Lower sideline', depth: [-8, 28], rows },
      { zone: 'Lower end zone', depth: [17, 46], rows },
    ),
    ...tier(
      100,
      { zone: 'Upper sideline', depth: [31, 65], rows },
      { zone: 'Upper end zone', depth: [49, 76], rows },
    ),
  ],
  scenery: [
    footballField({ length: 212, paint: '#0B3FA3' }),
    building({ x: 0, y: -143, length: 130, name: 'Press box' }),
    northArrow({ x: 163, y: -140 }),
  ],
};
