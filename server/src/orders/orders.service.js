import { GAME_LENGTH } from '@beehive-seats/core/games';
import { actionsFor } from '@beehive-seats/core/orderSteps';
import { after } from '@beehive-seats/core/time';
import { Dependencies, Injectable } from '@nestjs/common';
import { Catalog } from '../catalog/catalog.service.js';
import { ApiError, found } from '../http/api-error.js';
import { PAGE_SIZE, readCursor, toPage } from '../http/paging.js';
import { Photos } from '../photos/photos.service.js';
import { Database } from '../platform/database.service.js';
import { CLOCK } from '../platform/tokens.js';
import { OrderFlow } from './order-flow.service.js';
import { orderView, roleOf, selectForView } from './order-view.js';

const historySql = ({ past }) => {
  const order = past ? 'DESC' : 'ASC';
  const page = `(
    SELECT o.*, game.starts_at FROM orders o JOIN games game ON game.id = o.game_id
    WHERE $1 IN (o.buyer_id, o.seller_id)
      AND (o.closed_at IS NOT NULL AND game.status <> 'postponed' AND game.starts_at <= $2) = ${past}
      AND (game.starts_at, o.id) ${past ? '<' : '>'} ($3, $4)
    ORDER BY game.starts_at ${order}, o.id ${order} LIMIT ${PAGE_SIZE + 1})`;
  return `${selectForView(page)} ORDER BY o.starts_at ${order}, o.id ${order}`;
};

/** What buyers, sellers and staff can see of orders and do to them. */
@Injectable()
@Dependencies(Database, OrderFlow, Catalog, Photos, CLOCK)
export class Orders {
  constructor(database, flow, catalog, photos, clock) {
    this.database = database;
    this.flow = flow;
    this.catalog = catalog;
    this.photos = photos;
    this.clock = clock;
  }

  async list(viewer, { past, cursor }) {
    const [startsAt = past ? 'infinity' : '-infinity', id] = readCursor(cursor);
    const overIfStartedBy = after(this.clock.now(), -GAME_LENGTH);
    const orders = await this.database.rows(historySql({ past }), [viewer.id, overIfStartedBy, startsAt, id]);
    const catalog = await this.catalog.current();
    const present = (order) => orderView(order, roleOf(viewer, order), catalog);
    return toPage(orders, (order) => [order.startsAt, order.id], present);
  }

  view(viewer, orderId) {
    return this.#view(orderId, (order) => found(roleOf(viewer, order), 'order'));
  }

  /** Spares checkout from reading back what it has just written. */
  async viewJustPlaced(order) {
    const events = [['place', order.status, order.createdAt]];
    return orderView({ ...order, events }, 'buyer', await this.catalog.current());
  }

  viewAsStaff(orderId) {
    return this.#view(orderId, () => 'staff');
  }

  async act(viewer, orderId, action, input) {
    if (input?.photoId) await this.photos.requireOwn(this.database, viewer.id, input.photoId);
    await this.#apply(orderId, action, { input, roleIn: (order) => found(roleOf(viewer, order), 'order') });
    return this.view(viewer, orderId);
  }

  /** A staff action. `alongside(tx, order)` runs in its transaction. */
  async decide(orderId, action, alongside) {
    await this.#apply(orderId, action, { alongside, roleIn: () => 'staff' });
    return this.viewAsStaff(orderId);
  }

  async #apply(orderId, action, { roleIn, input, alongside }) {
    // A refusal is raised after the commit, which keeps any deadline that the lock applied.
    const applied = await this.database.transaction(async (tx) => {
      const { order, now } = await this.flow.lock(tx, orderId);
      if (!actionsFor(order, roleIn(order)).includes(action)) return false;
      const changed = await this.flow.step(tx, order, action, { now, input });
      await alongside?.(tx, changed);
      return true;
    });
    if (!applied) throw new ApiError(409, 'action_unavailable', 'That can’t be done to this order now.');
  }

  async #view(orderId, roleIn) {
    const order = found(
      await this.database.row(`${selectForView('orders')} WHERE o.id = $1`, [orderId]),
      'order',
    );
    const role = roleIn(order);
    if (order.dueAt && order.dueAt <= this.clock.now()) {
      await this.database.transaction((tx) => this.flow.tend(tx, orderId));
      return this.#view(orderId, roleIn);
    }
    return orderView(order, role, await this.catalog.current());
  }
}
