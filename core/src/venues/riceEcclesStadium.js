import { numbered } from './labels.js';
import { building, northArrow } from './landmarks.js';
import { footballField } from './surfaces.js';

const SIDELINE = { zone: 'Sideline', depth: [6, 72], rows: numbered(1, 70) };
const NORTH = { ...SIDELINE, zone: 'North end zone' };
const SOUTH = { ...SIDELINE, zone: 'Ken Garff Red Zone' };

export const RICE_ECCLES_STADIUM = {
  id: 'rice-eccles-stadium',
  name: 'Rice-Eccles Stadium',
  width: 360,
  height: 284,
  bowl: { x: 180, y: 150, halfWidth: 104, halfHeight: 60 },
  stands: [
    { ...SOUTH, side: 'bottomLeft', span: [2 / 3, 1], labels: ['S1'] },
    { ...SOUTH, side: 'left', depth: [6, 54], labels: numbered(2, 6, 'S') },
    { ...SOUTH, side: 'topLeft', span: [0, 1 / 3], labels: ['S7'] },
    { ...SIDELINE, side: 'topLeft', span: [1 / 3, 1], labels: numbered(8, 9, 'W') },
    { ...SIDELINE, side: 'top', labels: numbered(10, 18, 'W') },
    { ...NORTH, side: 'topRight', labels: numbered(19, 21, 'N') },
    { ...NORTH, side: 'right', labels: numbered(22, 27, 'N') },
    { ...NORTH, side: 'bottomRight', labels: numbered(28, 30, 'N') },
    { ...SIDELINE, side: 'bottom', labels: numbered(31, 39, 'E') },
    { ...SIDELINE, side: 'bottomLeft', span: [0, 2 / 3], labels: numbered(40, 41, 'E') },
  ],
  scenery: [
    footballField({ length: 204, paint: '#BE0000' }),
    building({ x: 0, y: -141, length: 170, depth: 14, name: 'Stadium tower' }),
    building({ x: -168, y: 0, length: 116, depth: 15, turn: -90, name: 'Ken Garff Red Zone' }),
    northArrow({ x: 163, y: -138 }),
  ],
};
