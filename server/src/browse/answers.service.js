import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';

const MAX_BYTES = 8 * 1024 * 1024;

/** Lists as JSON bytes, worked out once for everyone who sees the same prices. */
@Injectable()
export class Answers {
  #known = new LRUCache({ max: 2000, maxSize: MAX_BYTES, sizeCalculation: ({ json }) => json.length });

  /** Calls `answer()` again only once the listings, the catalog or the date have changed. */
  remember(question, view, listingsVersion, answer) {
    const key = JSON.stringify([question, view.feeTerms.feeWaived]);
    const version = `${listingsVersion} ${view.catalog.version} ${view.today}`;
    const known = this.#known.get(key);
    if (known?.version === version) return known.json;
    const json = Buffer.from(JSON.stringify(answer()));
    this.#known.set(key, { version, json });
    return json;
  }
}
