const STUCK_AFTER_ATTEMPTS = 5;

const onOrder =
  (...verbs) =>
  ({ orderCode, id }) =>
    verbs.map((verb) => `order ${verb} ${orderCode ?? id}`);

const lastFailure = (kind, orderId) => `(
  SELECT reason FROM provider_calls WHERE checkout_id = ${orderId} AND kind = '${kind}' AND status = 'failed'
  ORDER BY created_at DESC LIMIT 1)`;

// A hold can belong to a checkout that never became an order.
const failedReturn = (kind) => ({
  commands: onOrder('retry-payment'),
  sql: `SELECT c.id, o.game_id, c.buyer_id, coalesce(o.closed_at, c.tried_at), c.total_cents,
               ${lastFailure(kind, 'c.id')}, NULL::uuid
        FROM checkouts c LEFT JOIN orders o USING (id)
        WHERE c.id IN (SELECT checkout_id FROM provider_calls WHERE kind = '${kind}' AND status = 'failed')
          AND EXISTS (SELECT FROM provider_calls
                      WHERE checkout_id = c.id AND kind = '${kind}' AND status IN ('queued', 'pending'))`,
});

export const QUEUE_COLUMNS = 'id, game_id, user_id, since, amount_cents, note, photo_id';

/**
 * Everything that needs a person. Nothing is stored: an item is in the queue for as long as its query, which gives
 * QUEUE_COLUMNS, finds it. $1 is now. `commands` are the staff commands that decide it.
 */
export const QUEUE_KINDS = {
  report: {
    commands: onOrder('uphold', 'reject'),
    sql: `SELECT id, game_id, seller_id, greatest(reported_at, answered_at), total_cents, answer_note, answer_photo_id
          FROM orders WHERE status = 'reported' AND answered_at IS NOT NULL`,
  },
  verification: {
    commands: ({ id }) => [`verification approve ${id}`, `verification reject ${id} --reason <text>`],
    sql: `SELECT v.id, NULL::uuid, v.user_id, v.created_at, NULL::int,
                 format('%s, Section %s, Row %s', team.name, v.section_label, v."row"), v.photo_id
          FROM season_verifications v JOIN teams team ON team.id = v.team_id WHERE v.status = 'pending'`,
  },
  failed_payout: {
    commands: onOrder('retry-payout'),
    sql: `SELECT o.id, o.game_id, o.seller_id, p.created_at, p.amount_cents,
                 concat(${lastFailure('payout', 'o.id')}, (
                   SELECT ' The seller deleted their account; the provider knows them as ' || payout_account_id
                   FROM users WHERE id = o.seller_id AND deleted_at IS NOT NULL)), NULL::uuid
          FROM payouts p JOIN orders o ON o.id = p.order_id WHERE p.status = 'failed'`,
  },
  failed_refund: failedReturn('refund'),
  failed_release: failedReturn('release'),
  stuck_payment: {
    commands: onOrder('retry-payment'),
    sql: `SELECT c.id, o.game_id, CASE call.kind WHEN 'payout' THEN o.seller_id ELSE c.buyer_id END,
                 call.created_at, call.amount_cents,
                 format('No answer to the %s after %s tries', call.kind, call.attempts), NULL::uuid
          FROM provider_calls call JOIN checkouts c ON c.id = call.checkout_id LEFT JOIN orders o ON o.id = c.id
          WHERE call.status = 'queued' AND call.next_try_at IS NOT NULL AND call.attempts >= ${STUCK_AFTER_ATTEMPTS}`,
  },
  cancelled_game_order: {
    commands: onOrder('refund'),
    sql: `SELECT o.id, o.game_id, o.buyer_id, game.revised_at, o.total_cents, NULL::text, NULL::uuid
          FROM orders o JOIN games game ON game.id = o.game_id
          WHERE game.status = 'cancelled' AND o.status = 'completed'`,
  },
  debt: {
    commands: onOrder('settle', 'write-off'),
    sql: `SELECT o.id, o.game_id, o.seller_id, o.closed_at, p.amount_cents, NULL::text, NULL::uuid
          FROM payouts p JOIN orders o ON o.id = p.order_id WHERE p.status = 'paid' AND p.reclaim = 'open'`,
  },
  postponed_game: {
    commands: ({ id }) => [`game move ${id} <date> <time>`, `game cancel ${id}`],
    sql: `SELECT id, id, NULL::uuid, revised_at, NULL::int, NULL::text, NULL::uuid
          FROM games WHERE status = 'postponed'`,
  },
  unannounced_time: {
    commands: ({ id }) => [`game move ${id} <date> <time>`],
    sql: `SELECT id, id, NULL::uuid, since, NULL::int, NULL::text, NULL::uuid
          FROM (SELECT *, starts_at - interval '168 hours' AS since FROM games) game
          WHERE status = 'scheduled' AND time_tba AND since <= $1`,
  },
};
