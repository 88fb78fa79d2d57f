import { ApiError } from '../http/api-error.js';

export const signInRequired = () => new ApiError(401, 'sign_in_required', 'Sign in to continue.');

export const isStaff = (user) => user.role === 'staff' && !user.suspendedAt;

export function requireBuyer(user) {
  if (user.deletedAt) throw signInRequired();
  if (user.suspendedAt) {
    throw new ApiError(
      403,
      'suspended',
      'Your account can’t buy or sell right now. Contact support for help.',
    );
  }
  if (!user.phoneVerifiedAt) throw new ApiError(403, 'phone_required', 'Verify your mobile number first.');
}

export function requireSeller(user) {
  requireBuyer(user);
  if (user.payoutStatus === 'active') return;
  const message =
    user.payoutStatus === 'pending'
      ? 'Your bank isn’t ready for payouts yet. Check it in Account.'
      : 'Add a bank account so we can pay you.';
  throw new ApiError(403, 'bank_required', message);
}

/** Locks the user's row and gives it as it is now, so that nothing is written for an account deleted meanwhile. */
export async function lockAccount(tx, userId) {
  const user = await tx.row('SELECT * FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
  if (user.deletedAt) throw signInRequired();
  return user;
}
