import { MAX_QUANTITY } from '@beehive-seats/core/seats';

/**
 * SQL for the lowest asking price at each quantity in a game, or in one section of it. The lowest all-in price is
 * among them, and each is the start of an index range however many listings the game has.
 */
export const cheapestOffers = (gameId, sectionLabel) => `
  SELECT offer.* FROM generate_series(1, ${MAX_QUANTITY}) quantity, LATERAL (
    SELECT quantity_available, price_per_ticket_cents FROM listings
    WHERE game_id = ${gameId} AND status = 'active' AND quantity_available = quantity
      AND coalesce(section_label = ${sectionLabel}, true)
    ORDER BY price_per_ticket_cents LIMIT 1
  ) offer`;
