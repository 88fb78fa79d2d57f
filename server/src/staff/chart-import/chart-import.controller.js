import { previewQuery } from '@beehive-seats/core/schemas/staff';
import { Bind, Controller, Dependencies, Put, Query } from '@nestjs/common';
import { StaffOnly, Viewer } from '../../http/access.js';
import { SlugParam } from '../../http/params.js';
import { FileBody, SVG, TakesFile } from '../file-body.js';
import { ChartImport } from './chart-import.service.js';

@StaffOnly()
@Controller('api/staff/venues/:id/chart')
@Dependencies(ChartImport)
export class ChartImportController {
  constructor(chartImport) {
    this.chartImport = chartImport;
  }

  @Put()
  @TakesFile(SVG)
  @Bind(Viewer(), SlugParam(), FileBody(), Query({ schema: previewQuery }))
  run(staff, teamId, file, query) {
    return this.chartImport.run(staff, teamId, file, query);
  }
}
