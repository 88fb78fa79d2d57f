import { formatPrice } from './money.js';

export const countOf = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;

export function formatSeatNumbers(seats) {
  if (seats.length === 0) return 'General admission';
  return seats.length === 1 ? `Seat ${seats[0]}` : `Seats ${seats[0]}–${seats.at(-1)}`;
}

/** "Section 7 · Row 12" */
export const formatPlace = ({ sectionLabel, row }, separator = ' · ') =>
  row ? `Section ${sectionLabel}${separator}Row ${row}` : `Section ${sectionLabel}`;

/** "Section 7 · Row 12 · Seats 5–6" */
export const formatSeats = (tickets) => `${formatPlace(tickets)} · ${formatSeatNumbers(tickets.seats)}`;

export function formatPerk({ type, amountCents, note }) {
  if (type === 'parking') return 'Parking';
  return type === 'club_cash' ? `${formatPrice(amountCents)} club cash` : note;
}

/** How a user appears to others: a first name and a last initial. */
export function publicName(displayName) {
  const [first, ...rest] = displayName.split(' ');
  return rest.length === 0 ? first : `${first} ${[...rest.at(-1)][0].toUpperCase()}.`;
}
