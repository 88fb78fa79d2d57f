import { found } from '../http/api-error.js';

const ROW_COLUMNS = `
  l.id, l.seller_id, l.game_id, l.section_label, l."row", l.seats_left, l.quantity_available,
  l.price_per_ticket_cents, l.split_rule, l.perks, l.confirmed_today_at,
  u.display_name, u.fulfilled_sales_count, u.last_active_at,
  EXISTS (
    SELECT FROM season_verifications v
    WHERE v.user_id = l.seller_id AND v.status = 'approved'
      AND v.team_id = g.team_id AND v.section_label = l.section_label AND v."row" = l."row"
  ) AS season_verified`;

const LISTING_COLUMNS = `${ROW_COLUMNS}, l.status, l.price_history, l.as_listed, l.created_at, g.starts_at,
  EXISTS (SELECT FROM orders o WHERE o.listing_id = l.id AND o.closed_at IS NULL) AS has_open_order`;

const TABLES = 'listings l JOIN users u ON u.id = l.seller_id JOIN games g ON g.id = l.game_id';

/** Active listings, with what a row of a game's list shows. */
export const selectActiveRows = (queries, condition, parameters) =>
  queries.rows(`SELECT ${ROW_COLUMNS} FROM ${TABLES} WHERE l.status = 'active' AND ${condition}`, parameters);

/** Whole listings; never a removed one. `clauses` starts with a condition and may go on to order and limit. */
export const selectListings = (queries, clauses, parameters) =>
  queries.rows(
    `SELECT ${LISTING_COLUMNS} FROM ${TABLES} WHERE l.status <> 'removed' AND ${clauses}`,
    parameters,
  );

export async function getListing(queries, id) {
  const [listing] = await selectListings(queries, 'l.id = $1', [id]);
  return found(listing, 'listing');
}

export async function getOwnListing(queries, seller, id) {
  const listing = await getListing(queries, id);
  return found(listing.sellerId === seller.id && listing, 'listing');
}

// Two statements, so that the read sees the order of a checkout that held the lock first.
export async function lockOwnListing(tx, seller, id) {
  await tx.row('SELECT FROM listings WHERE id = $1 AND seller_id = $2 FOR NO KEY UPDATE', [id, seller.id]);
  return getOwnListing(tx, seller, id);
}
