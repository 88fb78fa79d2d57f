import { logQuery } from '@beehive-seats/core/schemas/staff';
import { Bind, Controller, Dependencies, Get, Query } from '@nestjs/common';
import { StaffOnly } from '../../http/access.js';
import { StaffLog } from './staff-log.service.js';

@StaffOnly()
@Controller('api/staff/log')
@Dependencies(StaffLog)
export class StaffLogController {
  constructor(log) {
    this.log = log;
  }

  @Get()
  @Bind(Query({ schema: logQuery }))
  list(query) {
    return this.log.list(query);
  }
}
