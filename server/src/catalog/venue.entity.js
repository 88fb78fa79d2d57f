import { entity } from '../platform/entity.js';

export const Venue = entity('venues', {
  id: { type: 'text', primary: true },
  name: 'text',
  approximate: 'boolean',
  chartVersion: 'int',
  width: 'double precision',
  height: 'double precision',
  chartSvg: 'text',
  sections: 'jsonb',
});
