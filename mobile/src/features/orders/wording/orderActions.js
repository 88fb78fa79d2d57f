import { MINUTE, millis } from '@beehive-seats/core/time';
import { countOf } from '@beehive-seats/core/wording';

// The last moments count too: `now` can be a minute old, and the request takes time to arrive.
const reportingIsOver = ({ reportByAt, now }) => reportByAt && millis(reportByAt) - millis(now) < 2 * MINUTE;

/** How each action reads, in the order of its button. One with a `question` asks it first. */
const wordingFor = (facts) => ({
  confirm: { title: 'I still have these' },
  'mark-sent': {
    title: 'Transfer sent',
    question: {
      title: 'Did you send the tickets?',
      message: `We’ll tell the buyer to look for ${countOf(facts.quantity, 'ticket')} at ${facts.buyerTicketEmail}.`,
      confirmLabel: 'Yes, I sent them',
      cancelLabel: 'Not yet',
    },
  },
  'answer-report': { title: 'Answer the report' },
  receive: {
    title: 'Tickets received',
    variant: facts.status === 'transfer_sent' ? 'primary' : 'secondary',
    question: {
      title: 'Are the tickets in your account?',
      message: `This pays the seller ${facts.proceeds} and can’t be undone. Confirm only once you see the tickets in your own ticket account.`,
      confirmLabel: 'Yes, I have them',
      cancelLabel: 'Not yet',
    },
  },
  report: {
    title: 'Report not received',
    variant: 'secondary',
    question: {
      title: 'Report the tickets as missing?',
      message: `First check ${facts.buyerTicketEmail}, spam included. We’ll keep holding your money and ask the seller to answer. You can withdraw the report.`,
      confirmLabel: 'Send report',
      cancelLabel: 'Keep looking',
    },
  },
  'withdraw-report': {
    title: 'Withdraw report',
    variant: 'secondary',
    question: reportingIsOver(facts) && {
      title: 'Withdraw and complete the order?',
      message: `The time to report is over, so withdrawing pays the seller ${facts.proceeds}. You can’t report again.`,
      confirmLabel: 'Withdraw and complete',
      cancelLabel: 'Keep my report',
    },
  },
  cancel: {
    title: 'Cancel order',
    variant: 'secondary',
    question: {
      title: 'Cancel this order?',
      message: 'The seats go back on sale and your card is never charged.',
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep waiting',
      destructive: true,
    },
  },
  decline: {
    title: 'Can’t deliver',
    variant: 'secondary',
    question: {
      title: 'Call off this sale?',
      message: `You won’t receive the ${facts.proceeds}, the buyer pays nothing and your listing is paused. This can’t be undone.`,
      confirmLabel: 'Yes, call it off',
      cancelLabel: 'Keep the sale',
      destructive: true,
    },
  },
});

/** `{action, title, variant?, question?}` for each action that the server offers now. */
export const orderActions = (facts) =>
  Object.entries(wordingFor(facts))
    .filter(([action]) => facts.actions.includes(action))
    .map(([action, wording]) => ({ action, ...wording }));
