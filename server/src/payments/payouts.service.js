import { formatMoney } from '@beehive-seats/core/money';
import { SECOND } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { IsNull, Not } from 'typeorm';
import { Alerts } from '../alerts/alerts.service.js';
import { ApiError } from '../http/api-error.js';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { CLOCK } from '../platform/tokens.js';
import { post } from './ledger.js';
import { Payout } from './payment.entities.js';
import { ProviderCalls } from './provider-calls.service.js';

const WAITING = { sendAt: Not(IsNull()) };

const NOTICES = {
  paid: (amount) => ({
    type: 'payout_paid',
    title: `${amount} paid to your bank`,
    body: 'That’s 100% of your asking price.',
  }),
  failed: (amount) => ({
    type: 'payout_failed',
    title: `We couldn’t pay you ${amount}`,
    body: 'The money is still yours. Update your bank in Earnings and we’ll send all of it again.',
    text: true,
  }),
};

/** Pays each completed order's seller amount, whole and once. Nothing is ever netted against it. */
@Injectable()
@Dependencies(Database, ProviderCalls, Alerts, Sweeper, CLOCK)
export class Payouts {
  constructor(database, calls, alerts, sweeper, clock) {
    this.calls = calls;
    this.alerts = alerts;
    this.clock = clock;
    calls.onResult('payout', (tx, call, succeeded) => this.#recordResult(tx, call, succeeded));
    sweeper.add('send payouts', (now) => database.transaction((tx) => this.#sendDue(tx, now)));
    sweeper.add('fail payouts with no bank', () => database.transaction((tx) => this.#failBankless(tx)), {
      every: 10 * SECOND,
    });
  }

  schedule(tx, { id: orderId, sellerId, sellerAmountCents: amountCents }, now) {
    tx.insert(Payout, { orderId, sellerId, amountCents, sendAt: now, createdAt: now });
  }

  async sendWaiting(tx, sellerId) {
    await tx.of(Payout).update({ sellerId, ...WAITING }, { sendAt: this.clock.now() });
  }

  async retry(tx, orderId) {
    const payout = await tx.row(
      `UPDATE payouts SET send_at = $2 FROM users seller
       WHERE order_id = $1 AND status = 'failed' AND seller.id = seller_id RETURNING seller.payout_status`,
      [orderId, this.clock.now()],
    );
    if (payout?.payoutStatus === 'active') return;
    const why = payout ? 'The seller has no bank that can be paid yet.' : 'This order has no failed payout.';
    throw new ApiError(409, 'action_unavailable', why);
  }

  /** The completed order was refunded. A payout that has not left stops; one that has is owed back. */
  async reclaim(tx, orderId) {
    const payouts = tx.of(Payout);
    await payouts.update({ orderId }, { reclaim: 'open' });
    await payouts.update({ orderId, ...WAITING }, { status: 'stopped', sendAt: null });
    await this.calls.withdraw(tx, orderId, 'payout');
  }

  async closeDebt(tx, orderId, outcome) {
    const payout = await tx.row(
      `UPDATE payouts SET reclaim = $2 WHERE order_id = $1 AND status = 'paid' AND reclaim = 'open' RETURNING *`,
      [orderId, outcome],
    );
    if (!payout) throw new ApiError(409, 'action_unavailable', 'The seller owes nothing on this order.');
    post(tx, orderId, `debt_${outcome}`, payout.amountCents, this.clock.now());
    tx.announce('order', { orderId, userIds: [payout.sellerId] });
  }

  async #sendDue(tx, now) {
    const due = await tx.rows(
      `WITH due AS MATERIALIZED (
         SELECT p.id, seller.payout_account_id FROM payouts p JOIN users seller ON seller.id = p.seller_id
         WHERE p.send_at <= $1 AND seller.payout_status = 'active'
         ORDER BY p.send_at LIMIT 50 FOR NO KEY UPDATE OF p SKIP LOCKED)
       UPDATE payouts SET status = 'scheduled', send_at = NULL FROM due WHERE payouts.id = due.id
       RETURNING order_id, seller_id, amount_cents, due.payout_account_id AS account_id`,
      [now],
    );
    for (const { orderId, sellerId, ...payout } of due) {
      this.calls.queue(tx, { ...payout, checkoutId: orderId, kind: 'payout' });
      tx.announce('order', { orderId, userIds: [sellerId] });
    }
    return due.length;
  }

  // A bank under review is worth waiting for. One that was closed needs the seller to act.
  async #failBankless(tx) {
    const bankless = await tx.rows(
      `UPDATE payouts SET status = 'failed' FROM users seller
       WHERE send_at IS NOT NULL AND status = 'scheduled' AND seller.id = seller_id AND seller.payout_status = 'none'
       RETURNING payouts.*`,
    );
    for (const payout of bankless) await this.#tellSeller(tx, payout);
    return bankless.length;
  }

  async #recordResult(tx, call, succeeded) {
    const orderId = call.checkoutId;
    const payout = await tx.of(Payout).findOne({ where: { orderId }, lock: { mode: 'for_no_key_update' } });
    const changes = succeeded ? this.#bookPaid(tx, payout) : await this.#bookFailed(tx, payout, call);
    await tx.of(Payout).update({ orderId }, changes);
    await this.#tellSeller(tx, { ...payout, ...changes });
  }

  async #tellSeller(tx, { orderId, sellerId, amountCents, status, reclaim }) {
    tx.announce('order', { orderId, userIds: [sellerId] });
    const notice = NOTICES[status]?.(formatMoney(amountCents));
    if (notice && reclaim !== 'open') await this.alerts.send(tx, [{ ...notice, userId: sellerId, orderId }]);
  }

  #bookPaid(tx, { orderId, amountCents }) {
    const paidAt = this.clock.now();
    post(tx, orderId, 'payout', amountCents, paidAt);
    return { status: 'paid', paidAt };
  }

  async #bookFailed(tx, { orderId, amountCents, status, reclaim }, call) {
    const now = this.clock.now();
    if (status === 'paid') post(tx, orderId, 'payout_returned', amountCents, now);
    if (reclaim === 'written_off') post(tx, orderId, 'write_off_reversed', amountCents, now);
    // A seller who repaid a payout that then bounced is owed it again.
    const stillOwed = !reclaim || reclaim === 'settled';
    return stillOwed
      ? { status: 'failed', paidAt: null, sendAt: await this.calls.retryTime(tx, call) }
      : { status: 'stopped', paidAt: null };
  }
}
