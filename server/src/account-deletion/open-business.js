import { ApiError } from '../http/api-error.js';

const OPEN_BUSINESS = [
  {
    reason: 'You have an open order. You can delete your account once it’s finished.',
    sql: 'SELECT FROM orders WHERE (buyer_id = $1 OR seller_id = $1) AND closed_at IS NULL',
  },
  {
    reason: 'We’re still checking a payment of yours. Try again in a few minutes.',
    sql: `SELECT FROM checkouts WHERE buyer_id = $1 AND status = 'open'`,
  },
  {
    reason: 'We still owe you a payout. You can delete your account once it reaches your bank.',
    sql: `SELECT FROM payouts WHERE seller_id = $1 AND status IN ('scheduled', 'failed')`,
  },
  {
    reason: 'You owe back the payout of a refunded sale. Contact support to settle it first.',
    sql: `SELECT FROM payouts WHERE seller_id = $1 AND status = 'paid' AND reclaim = 'open'`,
  },
  {
    reason: 'Money is still on its way back to your card. You can delete your account once it arrives.',
    sql: `SELECT FROM checkouts JOIN provider_calls calls ON calls.checkout_id = checkouts.id
          WHERE checkouts.buyer_id = $1 AND calls.kind <> 'payout' AND calls.status IN ('queued', 'pending')`,
  },
  {
    reason: 'We still owe you a refund. You can delete your account once it reaches your card.',
    sql: `SELECT FROM orders WHERE buyer_id = $1 AND status = 'refunded' AND NOT EXISTS (
            SELECT FROM provider_calls WHERE checkout_id = orders.id AND kind = 'refund' AND status = 'succeeded')`,
  },
];

/** One statement sees one moment, so money that is passing from one state to the next can't slip between checks. */
export async function requireNothingOpen(tx, userId) {
  const checks = OPEN_BUSINESS.map(({ sql }) => `EXISTS (${sql})`);
  const { isOpen } = await tx.row(`SELECT ARRAY[${checks.join(', ')}] AS is_open`, [userId]);
  const open = OPEN_BUSINESS[isOpen.indexOf(true)];
  if (open) throw new ApiError(409, 'account_in_use', open.reason);
}
