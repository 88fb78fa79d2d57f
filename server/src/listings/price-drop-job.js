import { PRIORITY } from '../platform/transaction.js';

export const PRICE_DROP_TASK = 'price-drop';

/** Has the listing's watchers told if it beats their price: all of them, or those past `afterUserId`. */
export const queuePriceDrop = (tx, listingId, afterUserId = null) =>
  tx.enqueue(PRICE_DROP_TASK, { listingId, afterUserId }, { priority: PRIORITY.bulk });
