import { id as idSchema } from '@beehive-seats/core/schemas/fields';
import { Dependencies, Injectable } from '@nestjs/common';
import { found } from '../../http/api-error.js';
import { Orders } from '../../orders/orders.service.js';
import { Payouts } from '../../payments/payouts.service.js';
import { ProviderCalls } from '../../payments/provider-calls.service.js';
import { Database } from '../../platform/database.service.js';
import { requireImpartial } from '../impartial.js';
import { StaffLog } from '../log/staff-log.service.js';

// A hold can be stuck on a checkout that never became an order.
const PARTIES = 'SELECT c.id, c.buyer_id, o.seller_id FROM checkouts c LEFT JOIN orders o ON o.id = c.id';

/** `reference` is always an order's id or its code. */
@Injectable()
@Dependencies(Database, Orders, Payouts, ProviderCalls, StaffLog)
export class StaffOrders {
  constructor(database, orders, payouts, providerCalls, log) {
    this.database = database;
    this.orders = orders;
    this.payouts = payouts;
    this.providerCalls = providerCalls;
    this.log = log;
  }

  async view(reference) {
    const { id } = await this.#find(reference);
    return this.orders.viewAsStaff(id);
  }

  async decide(staff, reference, action, details) {
    const id = await this.#findToDecide(staff, reference);
    return this.orders.decide(id, action, (tx) => this.log.record(tx, staff, `order.${action}`, id, details));
  }

  retryPayout(staff, reference) {
    return this.#moveMoney(staff, reference, 'payout.retry', (tx, id) => this.payouts.retry(tx, id));
  }

  retryPayment(staff, reference) {
    return this.#moveMoney(staff, reference, 'payment.retry', (tx, id) => this.providerCalls.hurry(tx, id));
  }

  closeDebt(staff, reference, outcome, details) {
    const close = (tx, id) => this.payouts.closeDebt(tx, id, outcome);
    return this.#moveMoney(staff, reference, 'debt.close', close, { outcome, ...details });
  }

  async #moveMoney(staff, reference, action, work, details) {
    const id = await this.#findToDecide(staff, reference);
    await this.database.transaction(async (tx) => {
      await work(tx, id);
      await this.log.record(tx, staff, action, id, details);
    });
  }

  async #findToDecide(staff, reference) {
    const { id, buyerId, sellerId } = await this.#find(reference);
    requireImpartial(staff, buyerId, sellerId);
    return id;
  }

  async #find(reference) {
    const condition = idSchema.safeParse(reference).success ? 'c.id = $1' : 'o.code = $1';
    return found(await this.database.row(`${PARTIES} WHERE ${condition}`, [reference]), 'order');
  }
}
