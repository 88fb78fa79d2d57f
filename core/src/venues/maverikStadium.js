import { numbered } from './labels.js';
import { building, northArrow } from './landmarks.js';
import { footballField } from './surfaces.js';

const rows = numbered(1, 40);
const SIDELINE = { zone: 'Lower sideline', depth: [17, 49], rows };
const UPPER = { zone: 'Upper sideline', depth: [52, 82], rows };
const NORTH = { zone: 'North end zone', depth: [19, 47], rows };
const CURVE = { zone: 'South end zone', depth: [17, 76], rows };
const STUDENTS = { zone: 'Student section', generalAdmission: true };

export const MAVERIK_STADIUM = {
  id: 'maverik-stadium',
  name: 'Maverik Stadium',
  width: 360,
  height: 274,
  bowl: { x: 184, y: 145, halfWidth: 101, halfHeight: 45 },
  stands: [
    { ...SIDELINE, side: 'top', labels: numbered(100, 107) },
    { ...NORTH, side: 'right', span: [-0.1, 1.1], labels: numbered(108, 112) },
    { ...SIDELINE, side: 'bottom', span: [0, 4 / 7], labels: numbered(113, 116) },
    { ...STUDENTS, side: 'bottom', span: [4 / 7, 1], depth: SIDELINE.depth, labels: numbered(117, 119) },
    { ...STUDENTS, side: 'bottomLeft', span: [0, 2 / 3], depth: CURVE.depth, labels: numbered(120, 121) },
    { ...CURVE, side: 'bottomLeft', span: [2 / 3, 1], labels: ['122'] },
    { ...CURVE, side: 'left', labels: numbered(123, 125) },
    { ...CURVE, side: 'topLeft', labels: numbered(126, 128) },
    { ...UPPER, side: 'top', labels: numbered(200, 207) },
    { ...UPPER, side: 'bottom', labels: numbered(213, 219) },
  ],
  scenery: [
    footballField({ length: 218, paint: '#16365C' }),
    building({ x: 0, y: -136, length: 160, depth: 14, name: 'West stadium center' }),
    building({ x: 160, y: 0, length: 130, depth: 16, turn: 90, name: 'Athletics complex' }),
    northArrow({ x: 156, y: -132 }),
  ],
};
