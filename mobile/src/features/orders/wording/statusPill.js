import { stageOf } from './orderFacts';

const pill = (label, tone, icon) => ({ label, tone, icon });
const forBoth = (shared) => ({ buyer: shared, seller: shared });

const PILLS = {
  awaiting_seller_confirm: {
    buyer: pill('Waiting for the seller', 'warning', 'clock-outline'),
    seller: pill('Confirm now', 'warning', 'clock-alert-outline'),
  },
  charging: {
    buyer: pill('Taking payment', 'info', 'credit-card-clock-outline'),
    seller: pill('Waiting for payment', 'info', 'credit-card-clock-outline'),
  },
  awaiting_transfer: {
    buyer: pill('Awaiting transfer', 'info', 'clock-outline'),
    seller: pill('Transfer due', 'warning', 'clock-alert-outline'),
  },
  transfer_sent: forBoth(pill('Transfer sent', 'info', 'send')),
  reported: { buyer: pill('Reported', 'warning', 'flag'), seller: pill('Answer needed', 'danger', 'flag') },
  in_review: forBoth(pill('In review', 'info', 'scale-balance')),
  completed: forBoth(pill('Complete', 'good', 'check-circle')),
};

export function statusPill(order) {
  if (!order.cancelReason) return PILLS[stageOf(order)][order.role];
  return order.status === 'refunded'
    ? pill('Refunded', 'secondary', 'cash-refund')
    : pill('Canceled', 'secondary', 'close-circle-outline');
}
