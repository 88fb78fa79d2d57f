const status = (tone, icon, title, message) => ({ tone, icon, title, message });

const PAYMENTS = {
  authorized: ({ total, closedAt }) =>
    closedAt
      ? status(
          'info',
          'credit-card-clock-outline',
          `Releasing the ${total} hold`,
          'If a charge was already under way, it’s refunded in full.',
        )
      : status(
          'info',
          'credit-card-clock-outline',
          `${total} is on hold on your card`,
          'It hasn’t been charged yet.',
        ),
  held: ({ total }) =>
    status(
      'good',
      'shield-check',
      `We’re holding your ${total}`,
      'The seller isn’t paid until this order is complete.',
    ),
  released: ({ total }) =>
    status(
      'good',
      'credit-card-check-outline',
      'Your card was never charged',
      `We released the ${total} hold. Your bank may take a few days to show that.`,
    ),
  refunding: ({ total }) =>
    status(
      'info',
      'cash-refund',
      `Your ${total} refund is on its way`,
      'It goes back to the card you paid with.',
    ),
  refunded: ({ total }) =>
    status(
      'good',
      'cash-refund',
      `${total} refunded to your card`,
      'Your bank may take a few days to show it.',
    ),
  settled: ({ total, proceeds }) =>
    status(
      'good',
      'check-decagram',
      `You paid ${total}`,
      `The seller gets ${proceeds}, their full asking price.`,
    ),
};

const PAYOUTS = {
  scheduled: ({ proceeds }) =>
    status('info', 'bank-transfer-in', `${proceeds} is on its way to your bank`, 'Nothing is taken out.'),
  paid: ({ proceeds, payout, when }) =>
    status('good', 'bank-check', `${proceeds} paid to your bank`, `Sent at ${when(payout.paidAt)}.`),
  owed_back: ({ proceeds }) =>
    status(
      'warning',
      'cash-refund',
      `${proceeds} is owed back`,
      'It reached your bank before the buyer was refunded. Our team will settle it with you, and it’s never taken from another sale.',
    ),
  squared: ({ proceeds }) =>
    status(
      'secondary',
      'check-circle-outline',
      'You owe nothing',
      `Our team has settled the ${proceeds} that was paid to you.`,
    ),
  failed: ({ proceeds }) =>
    status(
      'warning',
      'bank-remove',
      `We still owe you ${proceeds}`,
      'It goes out by itself once your bank is fixed.',
    ),
  stopped: () =>
    status(
      'secondary',
      'bank-off-outline',
      'The payout was stopped',
      'The buyer was refunded before it left, so you owe nothing.',
    ),
};

function payoutState({ payout, cancelReason }) {
  if (payout.owedBack) return 'owed_back';
  return payout.status === 'paid' && cancelReason ? 'squared' : payout.status;
}

/** Where the money is, or null for a seller whose buyer has none with us. */
export function moneyStatus(facts) {
  const { isBuyer, payment, payout, proceeds } = facts;
  if (isBuyer) return PAYMENTS[payment](facts);
  if (payout) return PAYOUTS[payoutState(facts)](facts);
  if (payment !== 'held') return null;
  return status(
    'good',
    'shield-check',
    `We’re holding ${proceeds} for you`,
    'It goes to your bank when the sale is complete.',
  );
}
