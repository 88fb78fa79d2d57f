import { isDeepStrictEqual } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { Database } from '../platform/database.service.js';
import { mismatchesOf } from './mismatches.js';
import { Provider } from './provider.service.js';

const BATCH_SIZE = 1000;

// One statement, so that an order, its ledger and its calls are seen at the same moment.
const BOOKS = `
  SELECT c.id, c.status AS checkout_status, c.total_cents, o.status, o.seller_amount_cents, o.captured_at,
    o.closed_at, p.status AS payout_status, p.reclaim,
    ARRAY(SELECT kind FROM provider_calls
          WHERE checkout_id = c.id AND status <> 'failed' AND status <> 'succeeded') AS in_flight,
    ARRAY(SELECT json_build_array(kind, account, amount_cents) FROM ledger_entries WHERE order_id = c.id) AS entries
  FROM (SELECT * FROM checkouts WHERE id > $1 ORDER BY id LIMIT ${BATCH_SIZE}) c
  LEFT JOIN orders o ON o.id = c.id LEFT JOIN payouts p ON p.order_id = c.id
  ORDER BY c.id`;

/** Compares orders, the ledger and the provider's own records, to the cent. */
@Injectable()
@Dependencies(Database, Provider)
export class Reconciliation {
  constructor(database, provider) {
    this.database = database;
    this.provider = provider;
  }

  async run() {
    const moved = await this.#providerTotals();
    const unknown = new Set(moved.keys());
    const suspects = [];
    let checkedCount = 0;
    for await (const books of this.#books()) {
      suspects.push(...mismatchesOf(books, moved.get(books.id)));
      unknown.delete(books.id);
      checkedCount += 1;
    }
    for (const id of unknown)
      suspects.push(...mismatchesOf({ id, inFlight: [], entries: [] }, moved.get(id)));

    // Money that moved while we were reading is not a mismatch.
    const movedSince = suspects.length > 0 ? await this.#providerTotals() : moved;
    const stoodStill = ({ orderId }) => isDeepStrictEqual(moved.get(orderId), movedSince.get(orderId));
    return { checkedCount, mismatches: suspects.filter(stoodStill) };
  }

  async *#books() {
    let batch = [];
    do {
      batch = await this.database.rows(BOOKS, [batch.at(-1)?.id ?? '00000000-0000-0000-0000-000000000000']);
      yield* batch;
    } while (batch.length === BATCH_SIZE);
  }

  /** For each checkout, the cents that the provider moved, by kind. */
  async #providerTotals() {
    const totals = new Map();
    let cursor = null;
    do {
      const page = await this.provider.ask('operations', { cursor });
      for (const { reference, kind, status, amountCents } of page.items) {
        if (status !== 'succeeded') continue;
        const sums = totals.get(reference) ?? {};
        totals.set(reference, { ...sums, [kind]: (sums[kind] ?? 0) + amountCents });
      }
      cursor = page.nextCursor;
    } while (cursor);
    return totals;
  }
}
