import { User } from '../accounts/user.entity.js';

// In this order, as a verification refers to its photo.
const PERSONAL_TABLES = ['season_verifications', 'photos', 'codes', 'watches', 'notifications'];

const NOBODY = {
  email: null,
  passwordHash: null,
  // One word, as others see only the initial of a second.
  displayName: 'Anonymous',
  role: 'fan',
  phoneE164: null,
  phoneVerifiedAt: null,
  // The provider's account and its status stay, so that a payout that a bank sends back can go out again.
  bankLabel: null,
};

/** The user's row stays, emptied, for the orders and payouts that refer to it. */
export async function erasePersonalData(tx, userId, now) {
  for (const table of PERSONAL_TABLES) await tx.rows(`DELETE FROM ${table} WHERE user_id = $1`, [userId]);
  await tx.rows('UPDATE orders SET buyer_ticket_email = NULL WHERE buyer_id = $1', [userId]);
  await tx.rows('UPDATE orders SET answer_note = NULL WHERE seller_id = $1', [userId]);
  await tx.rows('UPDATE feedback SET user_id = NULL WHERE user_id = $1', [userId]);
  await tx.of(User).update(userId, { ...NOBODY, deletedAt: now });
}
