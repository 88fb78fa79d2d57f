const FEWEST_TO_COMPARE = 3;

/** What other sellers ask in one zone of the chart, or null where too few do for it to mean anything. */
export function comparables(board, { sections }, zone, viewer) {
  if (!zone) return null;
  const prices = sections
    .filter((section) => section.zone === zone)
    .flatMap(({ label }) => board.section(label).listings)
    .filter(({ sellerId }) => sellerId !== viewer?.id)
    .map(({ pricePerTicketCents }) => pricePerTicketCents)
    .sort((one, other) => one - other);
  if (prices.length < FEWEST_TO_COMPARE) return null;

  const middle = (prices.length - 1) / 2;
  return {
    count: prices.length,
    zone,
    lowCents: prices[0],
    medianCents: Math.round((prices[Math.floor(middle)] + prices[Math.ceil(middle)]) / 2),
    highCents: prices.at(-1),
  };
}
