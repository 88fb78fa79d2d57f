import { GENERATED_ID, entity } from '../platform/entity.js';

export const Verification = entity('season_verifications', {
  id: GENERATED_ID,
  userId: 'uuid',
  teamId: 'text',
  sectionLabel: 'text',
  row: 'text',
  photoId: 'uuid',
  status: 'text',
  reason: 'text',
  createdAt: 'timestamptz',
});
