import { gameTitle } from '@beehive-seats/core/games';
import { formatPerk, formatPlace } from '@beehive-seats/core/wording';
import { api, list, route } from '../api.js';
import { limitOption } from '../arguments.js';
import { aligned, answering, dollars, startOf, table, when, wrapped } from '../output.js';

const REASON = ['--reason <text>', 'what the user is told'];

const describeUsers = table(
  {
    Id: ({ id }) => id,
    Name: ({ displayName }) => displayName,
    Contact: ({ email, phoneE164 }) => [email, phoneE164],
    Standing: ({ role, suspended }) => (suspended ? 'suspended' : role),
    Bank: ({ payoutStatus }) => payoutStatus,
    Sales: ({ fulfilledSalesCount }) => fulfilledSalesCount,
  },
  'Nobody matches.',
);

const describeFeedback = table(
  {
    When: ({ createdAt }) => when(createdAt),
    From: ({ email }) => email ?? 'a guest',
    Screen: ({ screen }) => screen,
    Feedback: ({ text, listingId }) => [listingId && `About listing ${listingId}`, wrapped(text)],
  },
  'There is no feedback.',
);

const describeListing = (listing) =>
  aligned([
    ['Status', listing.status],
    ['Game', [gameTitle(listing.game), startOf(listing.game)]],
    ['Tickets', [formatPlace(listing), listing.seats.join(', '), listing.perks.map(formatPerk)]],
    ['Asking', `${listing.quantityAvailable} at ${dollars(listing.pricePerTicketCents)}`],
    ['Seller', [listing.seller.displayName, listing.sellerId]],
  ]);

/** Adds `<group> <verb> <id>`, which posts its options to /api/staff/<group>s/<id>/<verb>. */
function addDecision(group, verb, description, outcome) {
  const post = (id, json) => api('POST', route`/staff/${group.name()}s/${id}/${verb}`, { json });
  return group
    .command(`${verb} <id>`)
    .description(description)
    .action(answering(post, () => outcome));
}

export function addModerationCommands(program) {
  const verification = program.command('verification').description('decide season-seat verifications');
  addDecision(verification, 'approve', 'give those seats the badge', 'Approved.');
  addDecision(verification, 'reject', 'refuse or take back the badge', 'Rejected.').requiredOption(...REASON);

  const listing = program.command('listing').description('look at a listing or remove it');
  listing
    .command('show <id>')
    .description('its seats, price and seller')
    .action(answering((id) => api('GET', route`/listings/${id}`), describeListing));
  addDecision(listing, 'remove', 'take it down; its open orders go on', 'Removed.').requiredOption(...REASON);

  const user = program.command('user').description('find, suspend and reinstate users');
  user
    .command('find <search>')
    .description('by part of a name or an email, or by phone number or id')
    .addOption(limitOption())
    .action(answering((search, options) => list('/staff/users', { search, ...options }), describeUsers));
  addDecision(user, 'suspend', 'stop them buying and selling', 'Suspended.').requiredOption(...REASON);
  addDecision(user, 'reinstate', 'let them buy and sell again', 'Reinstated.');

  program
    .command('feedback')
    .description('what fans wrote, latest first')
    .addOption(limitOption())
    .action(answering((options) => list('/staff/feedback', options), describeFeedback));
}
