import { Module } from '@nestjs/common';
import { AlertsModule } from '../alerts/alerts.module.js';
import { CatalogModule } from '../catalog/catalog.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { OrderEffects } from './order-effects.service.js';
import { OrderFlow } from './order-flow.service.js';
import { OrderSweep } from './order-sweep.service.js';
import { OrdersController } from './orders.controller.js';
import { Orders } from './orders.service.js';

@Module({
  imports: [AlertsModule, CatalogModule, PaymentsModule, PhotosModule],
  controllers: [OrdersController],
  providers: [Orders, OrderFlow, OrderEffects, OrderSweep],
  exports: [Orders, OrderFlow],
})
export class OrdersModule {}
