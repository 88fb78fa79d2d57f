import { entity } from '../../platform/entity.js';

export const StaffAction = entity('staff_actions', {
  id: { type: 'bigint', primary: true, generated: 'increment' },
  staffId: 'uuid',
  action: 'text',
  subjectId: 'text',
  details: 'jsonb',
  createdAt: 'timestamptz',
});
