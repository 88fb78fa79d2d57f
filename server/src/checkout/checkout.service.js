import { Dependencies, Injectable } from '@nestjs/common';
import { lockAccount, requireBuyer } from '../accounts/standing.js';
import { User } from '../accounts/user.entity.js';
import { ApiError, found } from '../http/api-error.js';
import { OrderFlow } from '../orders/order-flow.service.js';
import { Orders } from '../orders/orders.service.js';
import { takeSeats } from '../orders/seat-stock.js';
import { Provider } from '../payments/provider.service.js';
import { Database } from '../platform/database.service.js';
import { SharedTransactions } from '../platform/shared-transactions.js';
import { CLOCK } from '../platform/tokens.js';
import { Attempts } from './attempts.service.js';
import { agreeTerms, lockOffer, offerFinder, quoteOffer } from './offer.js';
import { newOrderCode } from './order-code.js';

/** Records the attempt, authorizes the card, then takes the seats and writes the order. */
@Injectable()
@Dependencies(Database, Attempts, Provider, OrderFlow, Orders, CLOCK)
export class Checkout {
  constructor(database, attempts, provider, flow, orders, clock) {
    this.findOffer = offerFinder(database);
    this.placements = new SharedTransactions(database);
    this.attempts = attempts;
    this.provider = provider;
    this.flow = flow;
    this.orders = orders;
    this.clock = clock;
  }

  async quote(viewer, listingId, quantity) {
    const offer = found(await this.findOffer(listingId), 'listing');
    return quoteOffer(offer, viewer, quantity ?? offer.quantityAvailable, this.clock.now());
  }

  /** Safe to repeat under one key, at any point and on any server: every repeat ends the same way. */
  async place(buyer, key, request) {
    const begun = await this.#begin(buyer, key, request);
    const { order, attempt } =
      begun.status === 'open' ? await this.#pay(begun, buyer.id, request) : { attempt: begun };
    if (order) return this.orders.viewJustPlaced(order);
    if (attempt.status === 'placed') return this.orders.view(buyer, attempt.id);
    const { status, code, message, details } = attempt.refusal;
    throw new ApiError(status, code, message, details);
  }

  async outcome(buyer, key) {
    const { id, status, refusal } = found(await this.attempts.find(buyer.id, key), 'checkout');
    const error = refusal && { code: refusal.code, message: refusal.message };
    return { status, orderId: status === 'placed' ? id : null, error };
  }

  async #begin(buyer, key, request) {
    const offer = await this.findOffer(request.listingId);
    try {
      requireBuyer(buyer);
      agreeTerms(found(offer, 'listing'), buyer, request, this.clock.now());
    } catch (refusal) {
      // The seats may be gone because this very request bought them the first time it was sent.
      const earlier = refusal instanceof ApiError && (await this.attempts.resume(buyer.id, key, request));
      if (!earlier) throw refusal;
      return earlier.status === 'open'
        ? this.attempts.fail(earlier.id, { refusal, unanswered: true })
        : earlier;
    }
    return this.attempts.open(buyer.id, key, request);
  }

  /** Gives the `order` if this request placed it, or else the `attempt` as it ended. */
  async #pay({ id, totalCents }, buyerId, request) {
    const authorization = { key: id, reference: id, amountCents: totalCents, cardToken: request.cardToken };
    const { status, reason, ref: paymentRef } = await this.provider.move('authorize', authorization);
    const fail = async (why) => ({ attempt: await this.attempts.fail(id, why) });
    if (status === 'failed') return fail({ refusal: new ApiError(402, 'card_declined', reason) });

    try {
      const order = await this.placements.run([request.listingId, buyerId], (tx) =>
        this.#writeOrder(tx, { id, buyerId, paymentRef }, request),
      );
      return order ? { order } : fail({ paymentRef });
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      return fail({ refusal: error, paymentRef });
    }
  }

  // The terms are agreed again under locks: the price, the seats or the credit may have gone meanwhile.
  async #writeOrder(tx, payment, request) {
    const [stillOpen, offer, buyer] = await Promise.all([
      this.attempts.markPlaced(tx, payment.id),
      lockOffer(tx, request.listingId),
      lockAccount(tx, payment.buyerId),
    ]);
    if (!stillOpen) return null;
    const now = this.clock.now();
    requireBuyer(buyer);
    const order = {
      ...agreeTerms(offer, buyer, request, now),
      ...payment,
      code: newOrderCode(),
      buyerName: buyer.displayName,
      buyerTicketEmail: request.buyerTicketEmail,
      listingId: offer.id,
      sellerId: offer.sellerId,
      sellerName: offer.sellerName,
      sellerFault: false,
      sectionLabel: offer.sectionLabel,
      row: offer.row,
      gameId: offer.gameId,
      gameRevision: offer.game.revision,
      game: offer.game,
    };

    if (order.feeWaived) {
      tx.update(User, buyer.id, { feeCreditCount: buyer.feeCreditCount - 1 });
      tx.announce('account', { userId: buyer.id });
    }
    takeSeats(tx, offer, order);
    return this.flow.step(tx, order, 'place', { now });
  }
}
