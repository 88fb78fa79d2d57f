import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { ListingsModule } from '../listings/listings.module.js';
import { PriceDrops } from './price-drops.service.js';
import { WatchesController } from './watches.controller.js';
import { Watches } from './watches.service.js';

@Module({
  imports: [AlertsModule, CatalogModule, ListingsModule],
  controllers: [WatchesController],
  providers: [Watches, PriceDrops],
})
export class WatchesModule {}
