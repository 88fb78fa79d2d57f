import { GENERATED_ID, entity } from '../platform/entity.js';

export const Photo = entity('photos', {
  id: GENERATED_ID,
  userId: 'uuid',
  jpeg: 'bytea',
  createdAt: 'timestamptz',
});
