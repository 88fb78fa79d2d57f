const FEWEST_TO_COMPARE = 3;

// A zone is sorted again only once the game's listings or its chart have changed.
const sortedZones = new WeakMap();

function sortedZone(board, venue, zone) {
  if (sortedZones.get(board.all)?.venue !== venue) sortedZones.set(board.all, { venue, zones: new Map() });
  const { zones } = sortedZones.get(board.all);
  if (!zones.has(zone)) {
    const listings = venue.sections
      .filter((section) => section.zone === zone)
      .flatMap(({ label }) => board.section(label).listings)
      .sort((one, other) => one.pricePerTicketCents - other.pricePerTicketCents);
    zones.set(zone, { listings, sellerIds: new Set(listings.map(({ sellerId }) => sellerId)) });
  }
  return zones.get(zone);
}

/** What other sellers ask in one zone of the chart, or null where too few do for it to mean anything. */
export function comparables(board, venue, zone, viewer) {
  if (!zone) return null;
  const { listings, sellerIds } = sortedZone(board, venue, zone);
  const others = sellerIds.has(viewer?.id)
    ? listings.filter(({ sellerId }) => sellerId !== viewer.id)
    : listings;
  if (others.length < FEWEST_TO_COMPARE) return null;

  const priceAt = (index) => others.at(index).pricePerTicketCents;
  const middle = (others.length - 1) / 2;
  return {
    count: others.length,
    zone,
    lowCents: priceAt(0),
    medianCents: Math.round((priceAt(Math.floor(middle)) + priceAt(Math.ceil(middle))) / 2),
    highCents: priceAt(-1),
  };
}
