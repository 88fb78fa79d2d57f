import { firstInOrder, thatSell } from './row-order.js';

/** Each section of the chart that has listings. Its `first` row lets the app answer a tap without waiting. */
export function sectionPrices(board, view, { sections }, quantity) {
  return sections.flatMap(({ id, label }) => {
    const listings = thatSell(board.section(label).listings, quantity);
    if (listings.length === 0) return [];
    const [first] = firstInOrder(1, listings, view, { quantity });
    return {
      sectionId: id,
      listingCount: listings.length,
      lowest: view.lowestPrice(listings, quantity),
      first: view.row(first.listing, quantity),
    };
  });
}
