import { pageQuery } from '@beehive-seats/core/schemas/fields';
import { Bind, Controller, Dependencies, Get, HttpCode, Post, Query } from '@nestjs/common';
import { Viewer } from '../http/access.js';
import { Inbox } from './inbox.service.js';

@Controller('api/me/notifications')
@Dependencies(Inbox)
export class InboxController {
  constructor(inbox) {
    this.inbox = inbox;
  }

  @Get()
  @Bind(Viewer(), Query({ schema: pageQuery }))
  list(viewer, { cursor }) {
    return this.inbox.page(viewer.id, cursor);
  }

  @Post('read')
  @HttpCode(204)
  @Bind(Viewer())
  markRead(viewer) {
    return this.inbox.markRead(viewer.id);
  }
}
