import { ANSWER_WINDOW, confirmWindow, GAME_DAY_TRANSFER_WINDOW } from '@beehive-seats/core/deadlines';
import { GAME_LENGTH } from '@beehive-seats/core/games';
import { HOUR, MINUTE } from '@beehive-seats/core/time';

const hours = (duration) => `${duration / HOUR} hours`;
const minutes = (duration) => `${duration / MINUTE} minutes`;

export const PROTECTION = [
  {
    icon: 'send',
    tone: 'info',
    title: 'Tickets come by official transfer',
    text: 'The seller sends them through the team’s own ticket system, straight to your account.',
  },
  {
    icon: 'shield-check',
    tone: 'good',
    title: 'We hold the money',
    text: `The seller is paid when you confirm you have the tickets, or ${hours(GAME_LENGTH)} after the game starts if you report no problem.`,
  },
  {
    icon: 'cash-refund',
    tone: 'good',
    title: 'No tickets, full refund',
    text: 'If a seller doesn’t deliver, you get every cent back, and your next service fee is on us.',
  },
];

export const DEADLINES = [
  {
    icon: 'calendar-clock',
    tone: 'info',
    title: 'Before game day',
    text: 'The seller transfers within a day, and sooner if the game is close. Your order shows the exact time; if it passes, you’re refunded automatically.',
  },
  {
    icon: 'clock-fast',
    tone: 'warning',
    title: 'On game day',
    text: `The seller has ${minutes(confirmWindow(Infinity))} to confirm, down to ${minutes(confirmWindow(0))} near the start, then ${minutes(GAME_DAY_TRANSFER_WINDOW)} to transfer. With no confirmation, your card is never charged.`,
  },
  {
    icon: 'flag',
    tone: 'danger',
    title: 'Marked as sent, but not there?',
    text: `Report it on your order. The seller has ${hours(ANSWER_WINDOW)} to answer, and then our staff decide. With no answer, you’re refunded automatically.`,
  },
];
