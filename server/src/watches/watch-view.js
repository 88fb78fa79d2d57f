import { isOnSale } from '@beehive-seats/core/games';
import { cheapestOffers } from './cheapest-offers.js';

const WATCHES = `
  SELECT w.id, w.user_id, w.game_id, w.listing_id, w.last_notified_cents, l."row",
         coalesce(w.section_label, l.section_label) AS section_label,
         ARRAY(
           SELECT json_build_object(
             'quantityAvailable', quantity_available, 'pricePerTicketCents', price_per_ticket_cents
           )
           FROM (
             SELECT l.quantity_available, l.price_per_ticket_cents WHERE l.status = 'active'
             UNION ALL
             ${cheapestOffers('w.game_id', 'w.section_label')} WHERE w.listing_id IS NULL
           ) covered
         ) AS offers
  FROM watches w JOIN games g ON g.id = w.game_id LEFT JOIN listings l ON l.id = w.listing_id
  WHERE w.id = ANY($1)
  ORDER BY g.starts_at, g.id, section_label NULLS FIRST, l."row" NULLS FIRST, w.id`;

/** These watches as the API gives them, soonest game first. */
export async function viewWatches(queries, view, watches) {
  const rows = await queries.rows(WATCHES, [watches.map(({ id }) => id)]);
  return rows.map(({ offers, ...watch }) => {
    const game = view.game(watch.gameId);
    const lowest = isOnSale(game, view.now) ? view.lowestPrice(offers) : null;
    return { ...watch, sectionId: watch.sectionLabel && view.sectionId(watch), game, lowest };
  });
}
