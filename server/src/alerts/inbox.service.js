import { Dependencies, Injectable } from '@nestjs/common';
import { IsNull, LessThan } from 'typeorm';
import * as z from 'zod';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging.js';
import { Database } from '../platform/database.service.js';
import { CLOCK } from '../platform/tokens.js';
import { notificationView } from './notification-view.js';
import { Notification } from './notification.entity.js';

const POSITION = z.tuple([z.int().positive()]);

const unreadBy = (userId) => ({ userId, readAt: IsNull() });

@Injectable()
@Dependencies(Database, CLOCK)
export class Inbox {
  constructor(database, clock) {
    this.notifications = database.of(Notification);
    this.clock = clock;
  }

  async page(userId, cursor) {
    const [before] = readCursor(cursor, POSITION);
    const [notifications, unreadCount] = await Promise.all([
      this.notifications.find({
        where: { userId, ...(before && { position: LessThan(before) }) },
        order: { position: 'DESC' },
        take: PAGE_SIZE + 1,
      }),
      this.notifications.countBy(unreadBy(userId)),
    ]);
    return { ...toPage(notifications, ({ position }) => [position], notificationView), unreadCount };
  }

  async markRead(userId) {
    await this.notifications.update(unreadBy(userId), { readAt: this.clock.now() });
  }
}
