import { lettered, numbered } from './labels.js';
import { canopy, caption, northArrow } from './landmarks.js';
import { soccerPitch } from './surfaces.js';

const rows = lettered('A', 'Z');
const SIDELINE = { zone: 'Lower sideline', depth: [14, 44], rows };
const UPPER = { zone: 'Upper sideline', depth: [47, 71], rows };
const CORNER = { zone: 'Corner', depth: [14, 44], rows };
const END = { zone: 'Goal end', depth: [14, 52], rows };
const SUPPORTERS = { zone: 'Supporters', depth: END.depth, generalAdmission: true };

export const AMERICA_FIRST_FIELD = {
  id: 'america-first-field',
  name: 'America First Field',
  width: 360,
  height: 290,
  bowl: { x: 180, y: 145, halfWidth: 112, halfHeight: 56 },
  stands: [
    { ...SIDELINE, side: 'bottom', span: [0.5, 1], labels: numbered(1, 5) },
    { ...CORNER, side: 'bottomLeft', labels: numbered(6, 7) },
    { ...END, side: 'left', span: [0, 0.2], labels: ['8'] },
    { ...SUPPORTERS, side: 'left', span: [0.2, 0.8], labels: numbered(9, 11) },
    { ...END, side: 'left', span: [0.8, 1], labels: ['12'] },
    { ...CORNER, side: 'topLeft', labels: numbered(13, 14) },
    { ...SIDELINE, side: 'top', labels: numbered(15, 24) },
    { ...CORNER, side: 'topRight', labels: numbered(25, 26) },
    { ...END, side: 'right', labels: numbered(27, 31) },
    { ...CORNER, side: 'bottomRight', labels: numbered(32, 33) },
    { ...SIDELINE, side: 'bottom', span: [0, 0.5], labels: numbered(34, 38) },
    { ...UPPER, side: 'bottom', span: [0.5, 1], labels: numbered(201, 205) },
    { ...UPPER, side: 'top', labels: numbered(215, 224) },
    { ...UPPER, side: 'bottom', span: [0, 0.5], labels: numbered(234, 238) },
  ],
  scenery: [
    soccerPitch({ length: 221 }),
    canopy({ y: -129, length: 232, rise: -14, name: 'West canopy' }),
    canopy({ y: 129, length: 232, rise: 14, name: 'East canopy' }),
    caption({ x: -171, y: 0, turn: -90, name: 'Supporters' }),
    northArrow({ x: 158, y: -132 }),
  ],
};
