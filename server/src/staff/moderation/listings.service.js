import { gameTitle } from '@beehive-seats/core/games';
import { formatPlace } from '@beehive-seats/core/wording';
import { Dependencies, Injectable } from '@nestjs/common';
import { Alerts } from '../../alerts/alerts.service.js';
import { Catalog } from '../../catalog/catalog.service.js';
import { ApiError } from '../../http/api-error.js';
import { Listing } from '../../listings/listing.entity.js';
import { Listings } from '../../listings/listings.service.js';
import { Database } from '../../platform/database.service.js';
import { lockRow } from '../locking.js';
import { StaffLog } from '../log/staff-log.service.js';

@Injectable()
@Dependencies(Database, Catalog, Listings, Alerts, StaffLog)
export class StaffListings {
  constructor(database, catalog, listings, alerts, log) {
    this.database = database;
    this.catalog = catalog;
    this.listings = listings;
    this.alerts = alerts;
    this.log = log;
  }

  async remove(staff, id, { reason }) {
    const { games } = await this.catalog.current();
    await this.database.transaction(async (tx) => {
      const listing = await lockRow(tx, Listing, id, 'listing');
      if (['removed', 'expired'].includes(listing.status)) {
        throw new ApiError(409, 'action_unavailable', 'This listing is already down.');
      }
      await this.listings.remove(tx, id);
      await this.alerts.send(tx, [
        {
          userId: listing.sellerId,
          type: 'listing_removed',
          title: 'We took down your listing',
          body: `${gameTitle(games.get(listing.gameId))}, ${formatPlace(listing, ', ')}: ${reason}`,
          listingId: id,
          gameId: listing.gameId,
        },
      ]);
      await this.log.record(tx, staff, 'listing.remove', id, { reason });
    });
  }
}
