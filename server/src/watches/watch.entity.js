import { GENERATED_ID, entity } from '../platform/entity.js';

export const Watch = entity('watches', {
  id: GENERATED_ID,
  userId: 'uuid',
  gameId: 'uuid',
  listingId: 'uuid',
  sectionLabel: 'text',
  lastNotifiedCents: 'int',
});
