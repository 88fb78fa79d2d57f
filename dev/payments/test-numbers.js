export const TEST_CARDS = [
  { number: '4242424242424242', label: 'Succeeds' },
  { number: '4000000000000002', label: 'Declined', declines: 'Your card was declined.' },
  { number: '4000000000009995', label: 'Insufficient funds', declines: 'Your card has insufficient funds.' },
  { number: '4000000000000341', label: 'Declined when charged', declinesCapture: true },
  { number: '4000000000000119', label: 'Times out, then succeeds', timesOut: true },
];

export const TEST_BANKS = [
  { number: '000123456789', label: 'Pays at once' },
  { number: '000222222227', label: 'Under review for 2 minutes', reviewMinutes: 2 },
  { number: '000333333335', label: 'Pays after a day', outcome: 'slow' },
  { number: '000111111113', label: 'Refuses payouts', outcome: 'refused' },
  { number: '000111111116', label: 'Bounces after a day', outcome: 'bounced' },
];

export const bankThat = (outcome) => TEST_BANKS.find((bank) => bank.outcome === outcome).number;
