import { optionalReason, orderReference } from '@beehive-seats/core/schemas/staff';
import { Bind, Body, Controller, Dependencies, Get, HttpCode, Param, Post } from '@nestjs/common';
import { StaffOnly, Viewer } from '../../http/access.js';
import { Reconciliation } from '../../payments/reconciliation.service.js';
import { StaffOrders } from './orders.service.js';

const Reference = () => Param('id', { schema: orderReference });
const BindDecision = () => Bind(Viewer(), Reference(), Body({ schema: optionalReason }));

@StaffOnly()
@Controller('api/staff')
@Dependencies(StaffOrders, Reconciliation)
export class StaffOrdersController {
  constructor(orders, reconciliation) {
    this.orders = orders;
    this.reconciliation = reconciliation;
  }

  @Get('orders/:id')
  @Bind(Reference())
  view(reference) {
    return this.orders.view(reference);
  }

  @Post('orders/:id/uphold')
  @HttpCode(200)
  @BindDecision()
  uphold(staff, reference, details) {
    return this.orders.decide(staff, reference, 'uphold', details);
  }

  @Post('orders/:id/reject')
  @HttpCode(200)
  @BindDecision()
  reject(staff, reference, details) {
    return this.orders.decide(staff, reference, 'reject', details);
  }

  @Post('orders/:id/refund')
  @HttpCode(200)
  @BindDecision()
  refund(staff, reference, details) {
    return this.orders.decide(staff, reference, 'refund', details);
  }

  @Post('orders/:id/settle')
  @HttpCode(204)
  @BindDecision()
  settle(staff, reference, details) {
    return this.orders.closeDebt(staff, reference, 'settled', details);
  }

  @Post('orders/:id/write-off')
  @HttpCode(204)
  @BindDecision()
  writeOff(staff, reference, details) {
    return this.orders.closeDebt(staff, reference, 'written_off', details);
  }

  @Post('orders/:id/retry-payout')
  @HttpCode(204)
  @Bind(Viewer(), Reference())
  retryPayout(staff, reference) {
    return this.orders.retryPayout(staff, reference);
  }

  @Post('orders/:id/retry-payment')
  @HttpCode(204)
  @Bind(Viewer(), Reference())
  retryPayment(staff, reference) {
    return this.orders.retryPayment(staff, reference);
  }

  @Get('reconciliation')
  reconcile() {
    return this.reconciliation.run();
  }
}
