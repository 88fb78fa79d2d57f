import { entity } from '../platform/entity.js';

/** The table has exactly one row, whose id is `true`. */
export const Config = entity('config', {
  id: { type: 'boolean', primary: true },
  serviceFeeCents: 'int',
});
