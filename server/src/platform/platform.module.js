import { Module } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { Changes } from './changes.service.js';
import { openDataSource } from './data-source.js';
import { Database } from './database.service.js';
import { HealthController } from './health.controller.js';
import { Jobs } from './jobs.service.js';
import { Sweeper } from './sweeper.service.js';
import { CLOCK, LOGGER, PAYMENTS, PUSH, SETTINGS, TEXTS } from './tokens.js';

@Module({})
export class PlatformModule {
  static using({ settings, logger, clock, payments, texts, push }) {
    const providers = [
      { provide: SETTINGS, useValue: settings },
      { provide: LOGGER, useValue: logger },
      { provide: CLOCK, useValue: clock },
      { provide: PAYMENTS, useValue: payments },
      { provide: TEXTS, useValue: texts },
      { provide: PUSH, useValue: push },
      { provide: DataSource, useFactory: () => openDataSource(settings, logger) },
      Changes,
      Database,
      Sweeper,
      Jobs,
    ];
    return {
      module: PlatformModule,
      global: true,
      controllers: [HealthController],
      providers,
      exports: providers,
    };
  }
}
