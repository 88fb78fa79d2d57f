import { Dependencies, Injectable } from '@nestjs/common';
import { Catalog } from '../catalog/catalog.service.js';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging.js';
import { Database } from '../platform/database.service.js';

const STATES = ['held', 'on_its_way', 'paid', 'failed', 'stopped', 'owed_back'];

const SALES = `
  SELECT o.id, o.created_at, o.game_id, o.quantity, o.price_per_ticket_cents, o.seller_amount_cents AS amount_cents,
    coalesce(p.paid_at, p.created_at, o.created_at) AS at,
    CASE
      WHEN p.id IS NULL THEN 'held'
      WHEN p.status = 'scheduled' THEN 'on_its_way'
      WHEN p.status = 'paid' AND p.reclaim = 'open' THEN 'owed_back'
      WHEN p.status = 'paid' AND p.reclaim = 'settled' THEN 'stopped'
      ELSE p.status
    END AS state
  FROM orders o LEFT JOIN payouts p ON p.order_id = o.id
  WHERE o.seller_id = $1 AND (p.id IS NOT NULL OR (o.closed_at IS NULL AND o.captured_at IS NOT NULL))`;

const PAYOUTS = `
  SELECT id, order_id, seller_id, amount_cents, status, paid_at, created_at FROM payouts WHERE seller_id = $1`;

/** A seller's view of their money. */
@Injectable()
@Dependencies(Database, Catalog)
export class Earnings {
  constructor(database, catalog) {
    this.database = database;
    this.catalog = catalog;
  }

  payouts(sellerId, cursor) {
    return this.#newestFirst(PAYOUTS, sellerId, cursor);
  }

  async sales(sellerId, cursor) {
    const { games } = await this.catalog.current();
    const present = ({ id, createdAt, gameId, ...sale }) => ({
      orderId: id,
      game: games.get(gameId),
      ...sale,
    });
    const page = await this.#newestFirst(SALES, sellerId, cursor, present);
    const sums = await this.database.rows(
      `SELECT state, count(*), sum(amount_cents) AS cents FROM (${SALES}) sales GROUP BY state`,
      [sellerId],
    );
    const totals = Object.fromEntries(STATES.map((state) => [state, { count: 0, cents: 0 }]));
    for (const { state, ...sum } of sums) totals[state] = sum;
    return { ...page, totals };
  }

  async #newestFirst(sql, sellerId, cursor, present) {
    const [before = 'infinity', id] = readCursor(cursor);
    const rows = await this.database.rows(
      `SELECT * FROM (${sql}) mine WHERE (created_at, id) < ($2, $3)
       ORDER BY created_at DESC, id DESC LIMIT ${PAGE_SIZE + 1}`,
      [sellerId, before, id],
    );
    return toPage(rows, (row) => [row.createdAt, row.id], present);
  }
}
