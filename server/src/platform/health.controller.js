import { Controller, Dependencies, Get } from '@nestjs/common';
import { Public } from '../http/access.js';
import { Database } from './database.service.js';

@Public()
@Controller('api')
@Dependencies(Database)
export class HealthController {
  constructor(database) {
    this.database = database;
  }

  @Get('health')
  health() {
    return { status: 'ok' };
  }

  @Get('ready')
  async ready() {
    await this.database.row('SELECT 1');
    return { status: 'ok' };
  }
}
