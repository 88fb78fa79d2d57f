import { Dependencies, Injectable } from '@nestjs/common';
import { lockAccount, requireSeller } from '../accounts/standing.js';
import { Database } from '../platform/database.service.js';
import { lockOwnListing } from './listing-queries.js';
import { requireAction } from './listing-rules.js';
import { Listing } from './listing.entity.js';
import { Listings } from './listings.service.js';
import { queuePriceDrop } from './price-drop-job.js';
import { Viewpoints } from './viewpoints.service.js';

const MAX_PRICE_HISTORY = 100;
const ACTION_FOR_STATUS = { active: 'resume', paused: 'pause' };

function repriced({ pricePerTicketCents, priceHistory }, cents, at) {
  if (!cents || cents === pricePerTicketCents) return {};
  return {
    pricePerTicketCents: cents,
    priceHistory: [...priceHistory, { cents, at }].slice(-MAX_PRICE_HISTORY),
  };
}

async function save(tx, listing, changes) {
  await tx.of(Listing).update(listing.id, changes);
  tx.announce('listing', { gameId: listing.gameId, listingId: listing.id });
  return { ...listing, ...changes };
}

/** What a seller does to a listing of their own. */
@Injectable()
@Dependencies(Database, Viewpoints, Listings)
export class Editing {
  constructor(database, viewpoints, listings) {
    this.database = database;
    this.viewpoints = viewpoints;
    this.listings = listings;
  }

  change(seller, id, { pricePerTicketCents, status }) {
    return this.#act(seller, id, ACTION_FOR_STATUS[status] ?? 'edit-price', async (tx, before, view) => {
      const resumes = before.status === 'paused' && status === 'active';
      if (resumes) requireSeller(await lockAccount(tx, seller.id));
      const listing = await save(tx, before, {
        status: status ?? before.status,
        ...repriced(before, pricePerTicketCents, view.now),
      });
      if (resumes || listing.pricePerTicketCents < before.pricePerTicketCents) queuePriceDrop(tx, id);
      return view.listing(listing);
    });
  }

  confirmToday(seller, id) {
    return this.#act(seller, id, 'confirm-today', async (tx, listing, view) =>
      view.listing(await save(tx, listing, { confirmedTodayAt: view.now })),
    );
  }

  delete(seller, id) {
    return this.#act(seller, id, 'delete', (tx) => this.listings.remove(tx, id));
  }

  async #act(seller, id, action, apply) {
    const view = await this.viewpoints.of(seller);
    return this.database.transaction(async (tx) => {
      const listing = await lockOwnListing(tx, seller, id);
      requireAction(action, listing, view.game(listing.gameId), view.now);
      return apply(tx, listing, view);
    });
  }
}
