import { Dependencies, Injectable } from '@nestjs/common';
import * as z from 'zod';
import { PAGE_SIZE, readCursor, toPage } from '../../http/paging.js';
import { Database } from '../../platform/database.service.js';
import { CLOCK } from '../../platform/tokens.js';
import { StaffAction } from './staff-action.entity.js';

const CURSOR = z.tuple([z.int()]);

@Injectable()
@Dependencies(Database, CLOCK)
export class StaffLog {
  constructor(database, clock) {
    this.database = database;
    this.clock = clock;
  }

  /** Written in the action's own transaction, so the log holds what happened and nothing else. */
  async record(tx, staff, action, subjectId, details = {}) {
    await tx
      .of(StaffAction)
      .insert({ staffId: staff.id, action, subjectId, details, createdAt: this.clock.now() });
  }

  async list({ subjectId, cursor }) {
    const [beforeId] = readCursor(cursor, CURSOR);
    const rows = await this.database.rows(
      `SELECT a.*, u.email AS staff_email
       FROM staff_actions a LEFT JOIN users u ON u.id = a.staff_id
       WHERE ($1::text IS NULL OR a.subject_id = $1) AND ($2::bigint IS NULL OR a.id < $2)
       ORDER BY a.id DESC LIMIT ${PAGE_SIZE + 1}`,
      [subjectId, beforeId],
    );
    return toPage(rows, ({ id }) => [id]);
  }
}
