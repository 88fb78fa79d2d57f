import { DAY, HOUR, MINUTE } from '@beehive-seats/core/time';

/** How often one subject may do each thing. A whole stadium can share an address, so those limits are wide. */
export const LIMITS = {
  signInsFromAddress: { most: 600, per: MINUTE, what: 'sign-ins from this network' },
  signUpsFromAddress: { most: 3000, per: HOUR, what: 'new accounts from this network' },
  resetsFromAddress: { most: 1000, per: HOUR, what: 'password resets from this network' },
  feedbackFromAddress: { most: 200, per: HOUR, what: 'messages from this network' },
  failedSignIns: { most: 10, per: 15 * MINUTE, what: 'wrong passwords' },
  failedPasswordChecks: { most: 10, per: 15 * MINUTE, what: 'wrong passwords' },
  codesForAccount: { most: 15, per: DAY, what: 'codes requested' },
  codesToNumber: { most: 10, per: HOUR, what: 'codes sent to that number' },
  photoUploads: { most: 20, per: HOUR, what: 'photos' },
  feedbackFromAccount: { most: 10, per: HOUR, what: 'messages' },
};
