/** The count and lowest all-in price of each section of the chart that has listings, in the chart's order. */
export function sectionPrices(listings, view, { sections }, quantity) {
  const byLabel = new Map(sections.map(({ label }) => [label, []]));
  for (const listing of listings) byLabel.get(listing.sectionLabel)?.push(listing);

  return sections
    .map(({ id, label }) => ({
      sectionId: id,
      listingCount: byLabel.get(label).length,
      lowest: view.lowestPrice(byLabel.get(label), quantity),
    }))
    .filter(({ listingCount }) => listingCount > 0);
}
