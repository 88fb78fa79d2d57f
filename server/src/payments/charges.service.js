import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK } from '../platform/tokens.js';
import { post } from './ledger.js';
import { NOT_SENT, ProviderCalls } from './provider-calls.service.js';

/** What happens to a buyer's card after its authorization. Giving money back is tried until it works. */
@Injectable()
@Dependencies(ProviderCalls, CLOCK)
export class Charges {
  constructor(calls, clock) {
    this.calls = calls;
    this.clock = clock;
    for (const kind of ['release', 'refund']) {
      calls.onResult(kind, (tx, call, succeeded) => this.#recordReturn(tx, call, succeeded));
    }
  }

  /** Queues a 'capture', 'release' or 'refund' of the whole total of an order or a checkout. */
  queue(tx, kind, { id, totalCents, paymentRef }, notBefore) {
    this.calls.queue(tx, { checkoutId: id, kind, amountCents: totalCents, paymentRef }, notBefore);
  }

  withdrawCapture(tx, { id }) {
    return this.calls.withdraw(tx, id, 'capture');
  }

  async #recordReturn(tx, call, succeeded) {
    const { checkoutId: orderId, kind, amountCents } = call;
    if (kind === 'refund' && (succeeded || call.status === 'succeeded')) {
      post(tx, orderId, succeeded ? 'refund' : 'refund_returned', amountCents, this.clock.now());
    }
    if (!succeeded && call.reason !== NOT_SENT.reason) {
      this.calls.queue(tx, call, await this.calls.retryTime(tx, call));
    }
    const order = await tx.row('SELECT buyer_id FROM orders WHERE id = $1', [orderId]);
    if (order) tx.announce('order', { orderId, userIds: [order.buyerId] });
  }
}
