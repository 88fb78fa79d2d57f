export const MAX_QUANTITY = 8;
export const SPLIT_RULES = ['any', 'pairs', 'all'];

export function canSell({ splitRule, quantityAvailable }, quantity) {
  if (quantity < 1 || quantity > quantityAvailable) return false;
  if (splitRule === 'all') return quantity === quantityAvailable;
  return splitRule === 'any' || quantity % 2 === 0;
}

export const sellableQuantities = (listing) =>
  Array.from({ length: listing.quantityAvailable }, (_, index) => index + 1).filter((quantity) =>
    canSell(listing, quantity),
  );

/** The longest run of side-by-side seats, in order; the lowest wins a tie. */
export function longestRun(seats) {
  let longest = [];
  let run = [];
  for (const seat of [...seats].sort((one, other) => one - other)) {
    run = seat - run.at(-1) === 1 ? [...run, seat] : [seat];
    if (run.length > longest.length) longest = run;
  }
  return longest;
}

export const seatsForOrder = (seatsLeft, quantity) => longestRun(seatsLeft).slice(0, quantity);

/** "Sec. 07", "section 7" and "7" are one label, as are "w-12" and "W12", so one seat has one name. */
export const normalizeLabel = (text) =>
  text
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toUpperCase()
    .replace(/^(SECTION|SECT|SEC|ROW)([.:# ]+|(?=\d))/, '')
    .replace(/^([A-Z]{1,2})[ -](?=\d)/, '$1')
    .replace(/(^|\D)0+(?=\d)/g, '$1');
