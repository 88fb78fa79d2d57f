import { randomUUID } from 'node:crypto';
import { wantsPush } from '@beehive-seats/core/alerts';
import { Dependencies, Injectable } from '@nestjs/common';
import { CLOCK } from '../platform/tokens.js';
import { Delivery } from './delivery.service.js';
import { notificationView } from './notification-view.js';

const SAVE = `
  WITH addressed AS (
    SELECT a.*, u.alerts AS toggles,
           EXISTS (SELECT FROM sessions s WHERE s.user_id = u.id AND s.push_token IS NOT NULL) AS has_push_token
    FROM json_to_recordset($1) AS a(
      index int, id uuid, "userId" uuid, type text, title text, body text,
      "orderId" uuid, "listingId" uuid, "gameId" uuid, text boolean
    )
    CROSS JOIN LATERAL (SELECT id, alerts FROM users WHERE id = a."userId" AND deleted_at IS NULL LIMIT 1) u
  ), saved AS (
    INSERT INTO notifications (id, user_id, type, title, body, order_id, listing_id, game_id, created_at)
    SELECT id, "userId", type, title, body, "orderId", "listingId", "gameId", $2 FROM addressed ORDER BY index
    RETURNING *
  )
  SELECT saved.*, text, toggles, has_push_token FROM saved JOIN addressed USING (id) ORDER BY position`;

@Injectable()
@Dependencies(Delivery, CLOCK)
export class Alerts {
  constructor(delivery, clock) {
    this.delivery = delivery;
    this.clock = clock;
  }

  /**
   * Puts each `{userId, type, title, body, orderId?, listingId?, gameId?, text?}` in its user's inbox and, once
   * `tx` commits, on their phone; as a text too where `text` is true. One statement, as checkout waits for it.
   */
  async send(tx, alerts) {
    if (alerts.length === 0) return;
    const saved = await tx.rows(SAVE, [
      JSON.stringify(alerts.map((alert, index) => ({ ...alert, index, id: randomUUID() }))),
      this.clock.now(),
    ]);
    for (const alert of saved) {
      const push = wantsPush(alert.toggles, alert.type);
      tx.announce('notification', {
        userId: alert.userId,
        notification: { ...notificationView(alert), push },
      });
      if (push && alert.hasPushToken) this.delivery.queuePush(tx, alert);
      if (alert.text) this.delivery.queueText(tx, alert);
    }
  }
}
