import { isOnSale } from '@beehive-seats/core/games';

const REASONS = {
  declined: { buyer: 'The seller couldn’t deliver', seller: 'You couldn’t deliver' },
  seller_no_confirm: { buyer: 'The seller didn’t confirm in time', seller: 'You didn’t confirm in time' },
  seller_no_transfer: {
    buyer: 'The seller didn’t send the tickets in time',
    seller: 'You didn’t send the tickets in time',
  },
  not_received: { buyer: 'You didn’t get working tickets', seller: 'The buyer didn’t get working tickets' },
  game_cancelled: { buyer: 'The game was canceled', seller: 'The game was canceled' },
  buyer_request: { buyer: 'You canceled this order', seller: 'The buyer canceled' },
  payment_failed: {
    buyer: 'Your payment didn’t go through',
    seller: 'The buyer’s payment didn’t go through',
  },
};

const forBuyer = ({ capturedAt, sellerFault, feeWaived, total }) => [
  capturedAt ? `You get all ${total} back.` : 'You pay nothing.',
  sellerFault && 'Your next service fee is on us, automatically.',
  feeWaived && 'The fee credit you used is back in your account.',
];

function forSeller({ capturedAt, transferSentAt, receivedAt, sellerFault, game, now }) {
  const unsent = !transferSentAt && !receivedAt;
  return [
    unsent && 'Don’t transfer the tickets.',
    capturedAt ? 'The buyer is refunded in full.' : 'The sale is off.',
    !sellerFault && 'This doesn’t count against you.',
    sellerFault &&
      unsent &&
      isOnSale(game, now) &&
      'We paused your listing, so resume it if you still want to sell.',
  ];
}

export function whyItFailed(facts) {
  const declined = facts.timeline.some(({ action }) => action === 'decline');
  return {
    title: REASONS[declined ? 'declined' : facts.cancelReason][facts.role],
    message: (facts.isBuyer ? forBuyer : forSeller)(facts).filter(Boolean).join(' '),
  };
}
