import { DAY, HOUR, MINUTE } from '@beehive-seats/core/time';

const WRONG_SIGN_INS = { what: 'wrong passwords', wayOut: 'reset your password' };

/** How often one subject may do each thing. A whole stadium can share an address, so those limits are wide. */
export const LIMITS = {
  signInsFromAddress: { most: 600, per: MINUTE, what: 'sign-ins from this network' },
  signUpsFromAddress: { most: 3000, per: HOUR, what: 'new accounts from this network' },
  resetsFromAddress: { most: 1000, per: HOUR, what: 'password resets from this network' },
  feedbackFromAddress: { most: 200, per: HOUR, what: 'messages from this network' },
  // A claimant is one email at one address. Their limits are reached first, which leaves the rest to the owner.
  failedSignInsByClaimant: { most: 10, per: 15 * MINUTE, ...WRONG_SIGN_INS },
  resetCodesForClaimant: { most: 5, per: DAY, what: 'codes requested' },
  resetAttemptsByClaimant: { most: 15, per: DAY, what: 'codes tried from this network' },
  failedSignInsForEmail: { most: 100, per: HOUR, ...WRONG_SIGN_INS },
  failedPasswordChecks: { most: 10, per: 15 * MINUTE, what: 'wrong passwords' },
  codesForAccount: { most: 15, per: DAY, what: 'codes requested' },
  codesToNumber: { most: 10, per: HOUR, what: 'codes sent to that number' },
  photoUploads: { most: 20, per: HOUR, what: 'photos' },
  feedbackFromAccount: { most: 10, per: HOUR, what: 'messages' },
};
