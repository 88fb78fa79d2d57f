import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.service.js';
import { Sweeper } from '../platform/sweeper.service.js';
import { OrderFlow } from './order-flow.service.js';

const DUE = 'SELECT id FROM orders WHERE due_at <= $1 ORDER BY due_at LIMIT 50';

const BEHIND_THEIR_GAME = `
  SELECT o.id FROM games game, LATERAL (
    SELECT id FROM orders WHERE game_id = game.id AND closed_at IS NULL AND game_revision < game.revision LIMIT 50
  ) o WHERE game.revision > 0 LIMIT 50`;

/** Finds the orders that nobody is touching but that have a deadline, a reminder or news of their game. */
@Injectable()
@Dependencies(Database, OrderFlow, Sweeper)
export class OrderSweep {
  constructor(database, flow, sweeper) {
    this.database = database;
    this.flow = flow;
    sweeper.add('order deadlines and reminders', (now) => this.#tendAll(DUE, [now]));
    sweeper.add('orders of changed games', () => this.#tendAll(BEHIND_THEIR_GAME));
  }

  // One at a time, which leaves the pool to checkouts. One order's failure doesn't hold up the rest.
  async #tendAll(sql, parameters) {
    const orders = await this.database.rows(sql, parameters);
    let failure;
    for (const { id } of orders) {
      await this.database.transaction((tx) => this.flow.tend(tx, id)).catch((error) => (failure = error));
    }
    if (failure) throw failure;
    return orders.length;
  }
}
