const DOLLARS = /^\$?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:\.(\d{0,2}))?$/;

/** Reads what a person types ("19.99", "$1,200", " 50 ") as whole cents, or null. No float is involved. */
export function parseDollars(text) {
  const match = DOLLARS.exec(text.trim());
  if (!match) return null;
  const [, whole, fraction = ''] = match;
  return Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
}

/** "$1,240.00", for bills and payouts. */
export function formatMoney(cents) {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  const whole = digits.slice(0, -2).replace(/\B(?=(\d{3})+$)/g, ',');
  return `${cents < 0 ? '−' : ''}$${whole}.${digits.slice(-2)}`;
}

/** "$54" or "$22.66", for prices in lists and sentences. */
export const formatPrice = (cents) => formatMoney(cents).replace(/\.00$/, '');

/** "$54 each, $108 for 2". The fee is per order, so a price never stands without its quantity. */
export function formatAllIn({ quantity, eachCents, totalCents }) {
  const total = `${formatPrice(totalCents)} for ${quantity}`;
  return quantity === 1 ? total : `${formatPrice(eachCents)} each, ${total}`;
}
