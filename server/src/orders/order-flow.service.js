import { actionsFor, nextDueAt, overdueAction, planStep } from '@beehive-seats/core/orderSteps';
import { pendingReminders } from '@beehive-seats/core/reminders';
import { Dependencies, Injectable } from '@nestjs/common';
import { Alerts } from '../alerts/alerts.service.js';
import { found } from '../http/api-error.js';
import { ProviderCalls } from '../payments/provider-calls.service.js';
import { CLOCK } from '../platform/tokens.js';
import { gameColumn } from './game-column.js';
import { OrderEffects } from './order-effects.service.js';
import { noticesAfter, reminderNotices } from './order-notices.js';
import { Order } from './order.entity.js';

/** Applies the order table. Every change to an order goes through here, with the order locked. */
@Injectable()
@Dependencies(OrderEffects, Alerts, ProviderCalls, CLOCK)
export class OrderFlow {
  constructor(effects, alerts, calls, clock) {
    this.effects = effects;
    this.alerts = alerts;
    this.clock = clock;
    calls.onResult('capture', (tx, call, succeeded) => this.#recordCapture(tx, call.checkoutId, succeeded));
  }

  /** Locks an order and applies whatever is overdue, so a deadline holds however late the sweep is. */
  async lock(tx, orderId) {
    const row = await tx.row(
      `SELECT o.*, ${gameColumn('o.game_id')} FROM orders o WHERE o.id = $1 FOR NO KEY UPDATE`,
      [orderId],
    );
    const now = this.clock.now();
    let order = found(row, 'order');
    for (let action; (action = overdueAction(order, order.game, now));) {
      order = await this.step(tx, order, action, { now });
    }
    return { order, now };
  }

  /** Writes one action with its timeline row, money, seats and alerts, and gives the order as it leaves it. */
  async step(tx, before, action, { now, input }) {
    const { id, game, buyerId, sellerId } = before;
    const { changes, effects } = planStep(before, action, { game, now, input });
    const order = { ...before, ...changes };

    if (action === 'place') tx.insert(Order, order);
    else tx.update(Order, id, changes);
    tx.write('INSERT INTO order_events (order_id, action, status, at) VALUES ($1, $2, $3, $4)', [
      id,
      action,
      order.status,
      now,
    ]);
    for (const effect of effects) await this.effects[effect](tx, order, now);
    await this.alerts.send(tx, noticesAfter(action, order, game));
    tx.announce('order', { orderId: id, userIds: [buyerId, sellerId] });
    return order;
  }

  /** Applies what is overdue, then sends the reminder that is due, if any. */
  async tend(tx, orderId) {
    const { order, now } = await this.lock(tx, orderId);
    if (!order.dueAt || order.dueAt > now) return;

    const reminder = pendingReminders(order, order.game, now).findLast(({ at }) => at <= now);
    if (reminder) await this.alerts.send(tx, reminderNotices(reminder.name, order, order.game));
    const dueAt = nextDueAt({ ...order, remindedAt: now }, order.game, now);
    tx.update(Order, orderId, { remindedAt: now, dueAt });
  }

  async #recordCapture(tx, orderId, succeeded) {
    const { order, now } = await this.lock(tx, orderId);
    const stillOpen = actionsFor(order, 'provider').includes('capture');
    if (succeeded) await this.step(tx, order, stillOpen ? 'capture' : 'late-capture', { now });
    else if (stillOpen) await this.step(tx, order, 'capture-declined', { now });
    else this.effects.release(tx, order);
  }
}
