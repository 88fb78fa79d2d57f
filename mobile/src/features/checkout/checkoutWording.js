import { formatMoney } from '@beehive-seats/core/money';
import { formatDeadline } from '../orders/wording/formatDeadline';

const OR_REFUND = 'If they aren’t sent by then, you’re refunded in full, automatically.';

/** What happens to the buyer's money once they order, which differs on game day. */
export function paymentNotice({ gameDay, confirmByAt, transferByAt }, now) {
  if (confirmByAt) {
    return {
      tone: 'warning',
      icon: 'clock-alert-outline',
      title: `Seller confirms by ${formatDeadline(confirmByAt, now)}`,
      message:
        'If they don’t, the order cancels, your card is never charged and your next service fee is on us.',
    };
  }
  const title = `Tickets sent by ${formatDeadline(transferByAt, now)}`;
  return gameDay
    ? {
        tone: 'good',
        icon: 'check-circle',
        title,
        message: `The seller confirmed these seats today, so your card is charged now. ${OR_REFUND}`,
      }
    : {
        tone: 'good',
        icon: 'shield-check',
        title,
        message: `You pay now, and we hold the money until you have the tickets. ${OR_REFUND}`,
      };
}

export const newTotalQuestion = (seenCents, totalCents) => ({
  title: `The total is now ${formatMoney(totalCents)}`,
  message: `It changed from ${formatMoney(seenCents)} while you were checking out. You haven’t been charged.`,
  confirmLabel: `Pay ${formatMoney(totalCents)}`,
  cancelLabel: 'Not now',
});

const DEAD_ENDS = {
  sold_out: {
    title: 'These seats just sold',
    message: 'Another fan got there first, or the seller took them down.',
  },
  not_found: { title: 'This listing is gone', message: 'The seller took these seats down.' },
  quantity_unavailable: { title: 'This listing has changed' },
  sales_closed: { title: 'Sales are closed' },
  own_listing: { title: 'These are your seats' },
};

/** `{title, message}` for a refusal that no other card or second try would get past. */
export const deadEndOf = (error) =>
  DEAD_ENDS[error?.code] && { message: error.message, ...DEAD_ENDS[error.code] };

export const ATTEMPT_WORDING = {
  unknown: {
    tone: 'info',
    icon: 'progress-clock',
    title: 'Checking on your order',
    message: 'We didn’t hear back, so we’re finding out whether it went through. You won’t be charged twice.',
    link: 'See order status',
  },
  open: {
    tone: 'warning',
    icon: 'timer-sand',
    title: 'Your order isn’t finished',
    message:
      'The payment took too long. Trying again is safe: you can only be charged once. If you leave it, any hold on your card is released in about 10 minutes.',
    link: 'Finish order',
  },
  missing: {
    tone: 'warning',
    icon: 'wifi-alert',
    title: 'Your order didn’t reach us',
    message: 'You haven’t been charged. Trying again is safe: you can only be charged once.',
    link: 'Finish order',
  },
  placed: {
    tone: 'good',
    icon: 'check-circle',
    title: 'Your order went through',
    message: 'There’s no need to buy these seats again.',
    link: 'View order',
  },
  failed: {
    tone: 'warning',
    icon: 'alert-outline',
    title: 'Your order wasn’t placed',
    message: 'You haven’t been charged.',
    link: 'See why',
  },
};
