import { Module } from '@nestjs/common';
import { OrdersModule } from '../orders/orders.module.js';
import { PaymentsModule } from '../payments/payments.module.js';
import { Attempts } from './attempts.service.js';
import { CheckoutController } from './checkout.controller.js';
import { Checkout } from './checkout.service.js';

@Module({
  imports: [OrdersModule, PaymentsModule],
  controllers: [CheckoutController],
  providers: [Checkout, Attempts],
})
export class CheckoutModule {}
