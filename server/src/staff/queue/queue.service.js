import { id } from '@beehive-seats/core/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import * as z from 'zod';
import { Catalog } from '../../catalog/catalog.service.js';
import { PAGE_SIZE, readCursor, toPage } from '../../http/paging.js';
import { photoUrl } from '../../photos/photo-url.js';
import { Database } from '../../platform/database.service.js';
import { CLOCK } from '../../platform/tokens.js';
import { QUEUE_COLUMNS, QUEUE_KINDS } from './queue-kinds.js';

const EVERY_KIND = Object.entries(QUEUE_KINDS)
  .map(([kind, { sql }]) => `SELECT '${kind}' AS kind, * FROM (${sql}) found (${QUEUE_COLUMNS})`)
  .join(' UNION ALL ');

// Soonest game first. What has no game comes last, oldest first.
const PAGE = `
  SELECT queue.*, o.code AS order_code, u.display_name, u.email FROM (
    SELECT item.*, game.id IS NULL AS gameless, coalesce(game.starts_at, item.since) AS due_at,
           count(*) OVER () AS total
    FROM (${EVERY_KIND}) item LEFT JOIN games game ON game.id = item.game_id
  ) queue LEFT JOIN users u ON u.id = queue.user_id LEFT JOIN orders o ON o.id = queue.id
  WHERE $2::boolean IS NULL OR (gameless, queue.due_at, kind, queue.id) > ($2, $3::timestamptz, $4::text, $5::uuid)
  ORDER BY gameless, queue.due_at, kind, queue.id LIMIT ${PAGE_SIZE + 1}`;

const CURSOR = z.tuple([z.boolean(), z.iso.datetime().startsWith('2'), z.enum(Object.keys(QUEUE_KINDS)), id]);

const itemView = (row, games) => ({
  kind: row.kind,
  id: row.id,
  since: row.since,
  game: games.get(row.gameId) ?? null,
  orderCode: row.orderCode,
  user: row.userId && { id: row.userId, displayName: row.displayName, email: row.email },
  amountCents: row.amountCents,
  note: row.note,
  imageUrl: row.photoId && photoUrl(row.photoId),
  commands: QUEUE_KINDS[row.kind].commands(row),
});

@Injectable()
@Dependencies(Database, Catalog, CLOCK)
export class StaffQueue {
  constructor(database, catalog, clock) {
    this.database = database;
    this.catalog = catalog;
    this.clock = clock;
  }

  async list({ cursor }) {
    const [gameless, dueAt, kind, lastId] = readCursor(cursor, CURSOR);
    const rows = await this.database.rows(PAGE, [this.clock.now(), gameless, dueAt, kind, lastId]);
    const { games } = await this.catalog.current();
    const sortKey = (row) => [row.gameless, row.dueAt, row.kind, row.id];
    return { ...toPage(rows, sortKey, (row) => itemView(row, games)), total: rows[0]?.total ?? 0 };
  }
}
