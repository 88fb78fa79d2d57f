import { Dependencies, Injectable } from '@nestjs/common';
import { User } from '../accounts/user.entity.js';
import { Charges } from '../payments/charges.service.js';
import { post } from '../payments/ledger.js';
import { Payouts } from '../payments/payouts.service.js';
import { closeSeats, dropSeats, returnSeats } from './seat-stock.js';

async function addToSalesCount(tx, userId, change) {
  await tx.of(User).increment({ id: userId }, 'fulfilledSalesCount', change);
  tx.announce('seller', { userId });
}

/** The effects that the order table names. Each takes `(tx, order, now)`, with the order as the step left it. */
@Injectable()
@Dependencies(Charges, Payouts)
export class OrderEffects {
  returnSeats = returnSeats;
  dropSeats = dropSeats;
  closeSeats = closeSeats;

  constructor(charges, payouts) {
    this.charges = charges;
    this.payouts = payouts;
  }

  capture(tx, order) {
    this.charges.queue(tx, 'capture', order);
  }

  withdrawCapture(tx, order) {
    return this.charges.withdrawCapture(tx, order);
  }

  release(tx, order) {
    this.charges.queue(tx, 'release', order);
  }

  holdMoney(tx, order, now) {
    post(tx, order.id, 'capture', order.totalCents, now);
  }

  paySeller(tx, order, now) {
    post(tx, order.id, 'sale', order, now);
    this.payouts.schedule(tx, order, now);
  }

  refundHeld(tx, order, now) {
    post(tx, order.id, 'refund_due', order.totalCents, now);
    this.charges.queue(tx, 'refund', order);
  }

  async refundCompleted(tx, order, now) {
    post(tx, order.id, 'sale_reversed', order, now);
    await this.payouts.reclaim(tx, order.id);
    this.charges.queue(tx, 'refund', order);
  }

  /** A spent credit comes back, and a seller's fault earns one. */
  async creditBuyer(tx, { buyerId, feeWaived, sellerFault }) {
    const credits = Number(feeWaived) + Number(sellerFault);
    if (credits === 0) return;
    await tx.of(User).increment({ id: buyerId }, 'feeCreditCount', credits);
    tx.announce('account', { userId: buyerId });
  }

  countSale(tx, order) {
    return addToSalesCount(tx, order.sellerId, 1);
  }

  uncountSale(tx, order) {
    return addToSalesCount(tx, order.sellerId, -1);
  }
}
