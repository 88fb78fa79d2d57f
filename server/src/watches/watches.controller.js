import { newWatch } from '@beehive-seats/core/schemas/listings';
import { Bind, Body, Controller, Delete, Dependencies, Get, HttpCode, Post } from '@nestjs/common';
import { Viewer } from '../http/access.js';
import { wholeList } from '../http/paging.js';
import { IdParam } from '../http/params.js';
import { Watches } from './watches.service.js';

@Controller('api/watches')
@Dependencies(Watches)
export class WatchesController {
  constructor(watches) {
    this.watches = watches;
  }

  @Get()
  @Bind(Viewer())
  async list(viewer) {
    return wholeList(await this.watches.list(viewer));
  }

  @Post()
  @Bind(Viewer(), Body({ schema: newWatch }))
  add(viewer, target) {
    return this.watches.add(viewer, target);
  }

  @Delete(':id')
  @HttpCode(204)
  @Bind(Viewer(), IdParam())
  remove(viewer, id) {
    return this.watches.remove(viewer, id);
  }
}
