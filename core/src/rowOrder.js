/** A game's rows go "Confirmed today" first, then by all-in price each. The id keeps ties in one order. */
export function compareRows(one, other) {
  if (one.confirmedToday !== other.confirmedToday) return one.confirmedToday ? -1 : 1;
  if (one.eachCents !== other.eachCents) return one.eachCents - other.eachCents;
  return Number(one.id > other.id) - Number(one.id < other.id);
}
