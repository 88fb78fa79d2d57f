/** Each alert type and the toggle that silences its push. Null: it is about money at risk, and always shows. */
const ALERT_TOGGLES = {
  sale: 'sales',
  transfer_due: 'sales',
  order_completed: 'sales',
  payout_paid: 'sales',
  order_confirmed: 'transfers',
  transfer_sent: 'transfers',
  report_answered: 'transfers',
  report_withdrawn: 'transfers',
  price_drop: 'priceDrops',
  reminder: 'reminders',
  report: null,
  report_rejected: null,
  order_failed: null,
  payout_failed: null,
  game_changed: null,
  listing_removed: null,
  verification: null,
  standing: null,
};

export const wantsPush = (alerts, type) => alerts[ALERT_TOGGLES[type]] ?? true;
