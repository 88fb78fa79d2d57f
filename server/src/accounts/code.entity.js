import { entity } from '../platform/entity.js';

export const Code = entity('codes', {
  subject: { type: 'text', primary: true },
  userId: 'uuid',
  phoneE164: 'text',
  codeHash: 'text',
  expiresAt: 'timestamptz',
  resendAt: 'timestamptz',
  wrongAttempts: 'int',
  lockedUntil: 'timestamptz',
});
