import { previewQuery } from '@beehive-seats/core/schemas/staff';
import { Bind, Controller, Dependencies, HttpCode, Post, Query } from '@nestjs/common';
import { StaffOnly, Viewer } from '../../http/access.js';
import { SlugParam } from '../../http/params.js';
import { CALENDAR, CSV, FileBody, TakesFile } from '../file-body.js';
import { ScheduleImport } from './schedule-import.service.js';

@StaffOnly()
@Controller('api/staff/teams/:id/schedule')
@Dependencies(ScheduleImport)
export class ScheduleImportController {
  constructor(scheduleImport) {
    this.scheduleImport = scheduleImport;
  }

  @Post()
  @HttpCode(200)
  @TakesFile(CSV, CALENDAR)
  @Bind(Viewer(), SlugParam(), FileBody(), Query({ schema: previewQuery }))
  run(staff, teamId, file, query) {
    return this.scheduleImport.run(staff, teamId, file, query);
  }
}
