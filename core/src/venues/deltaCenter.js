import { lettered, numbered } from './labels.js';
import { building } from './landmarks.js';
import { basketballCourt, hockeyRink } from './surfaces.js';

const LOWER = { zone: 'Lower bowl', depth: [21, 65], rows: numbered(1, 29) };
const UPPER = { zone: 'Upper bowl', depth: [71, 106], rows: numbered(1, 20) };
const TERRACE = { ...UPPER, zone: 'Terrace', depth: [71, 101] };

const ARENA = {
  name: 'Delta Center',
  width: 360,
  height: 280,
  bowl: { x: 182, y: 140, halfWidth: 70, halfHeight: 32 },
};

const stands = ({ lower, farEnd }) => [
  { ...lower, side: 'right', labels: numbered(1, 2) },
  { ...lower, side: 'bottomRight', labels: numbered(3, 4) },
  { ...lower, side: 'bottom', labels: numbered(5, 9) },
  { ...lower, side: 'bottomLeft', labels: numbered(10, 11) },
  { ...lower, side: 'left', labels: numbered(12, 13) },
  { ...lower, side: 'topLeft', labels: numbered(14, 15) },
  { ...lower, side: 'top', labels: numbered(16, 20) },
  { ...lower, side: 'topRight', labels: numbered(21, 22) },
  { ...TERRACE, side: 'right', labels: numbered(101, 103) },
  { ...TERRACE, side: 'bottomRight', span: [0, 0.5], labels: numbered(104, 106) },
  { ...UPPER, side: 'bottomRight', span: [0.5, 1], labels: numbered(107, 109) },
  { ...UPPER, side: 'bottom', labels: numbered(110, 114) },
  { ...UPPER, side: 'bottomLeft', span: [0, 0.5], labels: numbered(115, 117) },
  { ...farEnd, side: 'bottomLeft', span: [0.5, 1], labels: numbered(118, 120) },
  { ...farEnd, side: 'left', labels: numbered(121, 123) },
  { ...farEnd, side: 'topLeft', span: [0, 0.5], labels: numbered(124, 126) },
  { ...UPPER, side: 'topLeft', span: [0.5, 1], labels: numbered(127, 129) },
  { ...UPPER, side: 'top', labels: numbered(130, 134) },
  { ...UPPER, side: 'topRight', span: [0, 0.5], labels: numbered(135, 137) },
  { ...TERRACE, side: 'topRight', span: [0.5, 1], labels: numbered(138, 140) },
];

export const DELTA_CENTER_BASKETBALL = {
  ...ARENA,
  id: 'delta-center-basketball',
  stands: stands({ lower: { ...LOWER, rows: [...lettered('A', 'D'), ...LOWER.rows] }, farEnd: UPPER }),
  scenery: [
    basketballCourt({ length: 130, paint: '#5B34A8' }),
    building({ x: 31, y: 46, length: 40, depth: 9, name: 'Home' }),
    building({ x: -31, y: 46, length: 40, depth: 9, name: 'Visitors' }),
  ],
};

export const DELTA_CENTER_HOCKEY = {
  ...ARENA,
  id: 'delta-center-hockey',
  stands: stands({ lower: LOWER, farEnd: { ...UPPER, zone: 'Limited view' } }),
  scenery: [hockeyRink({ length: 172 })],
};
