import { pageQuery } from '@beehive-seats/core/schemas/fields';
import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { StaffOnly } from '../../http/access.js';
import { StaffQueue } from './queue.service.js';

@StaffOnly()
@Controller('api/staff/queue')
@Dependencies(StaffQueue)
export class StaffQueueController {
  constructor(queue) {
    this.queue = queue;
  }

  @Get()
  @Bind(Query({ schema: pageQuery }))
  list(query) {
    return this.queue.list(query);
  }
}
