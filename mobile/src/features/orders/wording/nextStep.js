import { millis } from '@beehive-seats/core/time';
import { whyItFailed } from './whyItFailed';

const FOR_BUYER = {
  awaiting_seller_confirm: ({ confirmByAt, when }) => ({
    title: `Seller confirms by ${when(confirmByAt)}`,
    message:
      'It’s game day, so we’re checking that they still have the tickets. If they don’t confirm, the order cancels and your card is never charged.',
    deadline: confirmByAt,
  }),
  charging: ({ total }) => ({
    title: 'Finishing your payment',
    message: `We’re charging ${total} to your card. Then we ask the seller to send your tickets.`,
  }),
  awaiting_transfer: ({ sellerName, buyerTicketEmail, transferByAt, when }) => ({
    title: `Expect your tickets by ${when(transferByAt)}`,
    message: `${sellerName} will transfer them to ${buyerTicketEmail}. If they aren’t sent in time, you’re refunded in full, automatically.`,
    deadline: transferByAt,
    footnote: 'Nothing to do until they’re in your ticket account.',
  }),
  transfer_sent: ({ buyerTicketEmail, reportByAt, when }) => ({
    title: 'Accept your tickets',
    message: `Open the transfer sent to ${buyerTicketEmail}, accept it, then tell us here.`,
    footnote: reportByAt
      ? `You can report until ${when(reportByAt)}.`
      : 'You can report at any time while the game is postponed.',
  }),
  reported: ({ answerByAt, total, when }) => ({
    title: `Seller answers by ${when(answerByAt)}`,
    message: `We told them your tickets are missing. If they don’t answer, all ${total} is refunded automatically.`,
    deadline: answerByAt,
  }),
  in_review: ({ buyerTicketEmail }) => ({
    title: 'We’re reviewing your report',
    message: `The seller answered, and your money stays held while our team decides. Look for the transfer at ${buyerTicketEmail} once more, in spam too.`,
  }),
  completed: ({ receivedAt, game, now }) => ({
    title:
      receivedAt && game.status !== 'cancelled' && millis(now) < millis(game.startsAt)
        ? 'Enjoy the game'
        : 'Order complete',
    message:
      game.status === 'cancelled'
        ? 'The game was canceled after this order was complete. Our team is reviewing it for a refund.'
        : 'There’s nothing more to do. If the tickets don’t work at the gate, tell us and we’ll look into a refund.',
  }),
  failed: whyItFailed,
};

const FOR_SELLER = {
  awaiting_seller_confirm: ({ confirmByAt, proceeds, when }) => ({
    title: `Confirm by ${when(confirmByAt)}`,
    message: `Still have these tickets? Confirm to sell them for ${proceeds}. Don’t transfer yet: we’ll tell you once the buyer has paid.`,
    deadline: confirmByAt,
  }),
  charging: () => ({
    title: 'Don’t transfer yet',
    message: 'We’re charging the buyer’s card. Their name and email appear here as soon as it goes through.',
  }),
  awaiting_transfer: ({ transferByAt, proceeds, when }) => ({
    title: `Transfer by ${when(transferByAt)}`,
    message: `The buyer has paid. You receive ${proceeds} once they have the tickets.`,
    deadline: transferByAt,
    footnote: 'Tap Transfer sent before the deadline, or the buyer is refunded.',
  }),
  transfer_sent: ({ reportByAt, proceeds, when }) => ({
    title: 'Waiting for the buyer',
    message: `You receive ${proceeds} as soon as they confirm they have the tickets.`,
    footnote: reportByAt
      ? `If they say nothing, the sale completes at ${when(reportByAt)}.`
      : 'If they say nothing, the sale completes once the game has been played.',
  }),
  reported: ({ answerByAt, when }) => ({
    title: `Answer by ${when(answerByAt)}`,
    message:
      'The buyer says the tickets haven’t arrived. Check your transfer, then tell us what happened. With no answer, they’re refunded.',
    deadline: answerByAt,
  }),
  in_review: ({ proceeds }) => ({
    title: 'We’re reviewing the report',
    message: `Our team has your answer. Your ${proceeds} stays held until they decide or the buyer finds the tickets.`,
  }),
  completed: ({ proceeds, payout }) =>
    payout.status === 'failed'
      ? {
          title: 'Fix your bank to get paid',
          message: `The sale is complete and the ${proceeds} is yours, but your bank turned it away.`,
        }
      : { title: 'Sale complete', message: `You receive ${proceeds}, which is 100% of your asking price.` },
  failed: whyItFailed,
};

/** `{title, message, deadline?, footnote?}`: what happens next, and by when. */
export const nextStep = (facts) => (facts.isBuyer ? FOR_BUYER : FOR_SELLER)[facts.stage](facts);
