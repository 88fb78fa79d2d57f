import { Dependencies, Injectable } from '@nestjs/common';
import { PAGE_SIZE, readCursor, toPage } from '../../http/paging.js';
import { Database } from '../../platform/database.service.js';

const NEWEST = `
  SELECT f.*, u.email FROM feedback f LEFT JOIN users u ON u.id = f.user_id
  WHERE $1::timestamptz IS NULL OR (f.created_at, f.id) < ($1, $2::uuid)
  ORDER BY f.created_at DESC, f.id DESC LIMIT ${PAGE_SIZE + 1}`;

@Injectable()
@Dependencies(Database)
export class StaffFeedback {
  constructor(database) {
    this.database = database;
  }

  async list({ cursor }) {
    const [createdAt, id] = readCursor(cursor);
    return toPage(await this.database.rows(NEWEST, [createdAt, id]), (row) => [row.createdAt, row.id]);
  }
}
