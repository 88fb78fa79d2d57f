import { screen } from '@testing-library/react-native';
import { press } from '../../../test/actions';
import { aListing, GAME, watchAnswers } from '../../../test/browseFixtures';
import { anOrder } from '../../../test/orderFixtures';
import { aUser, listOf, NO_ANSWER, NOW, renderApp } from '../../../test/renderApp';

const JAZZ = {
  id: 'utah-jazz',
  name: 'Utah Jazz',
  sport: 'nba',
  color: '#4E2A9B',
  venueName: 'Delta Center',
  listingCount: 3,
  nextGame: GAME,
};
const SCHEDULE = 'GET /teams/utah-jazz/games';
const WITH_SEATS = { ...GAME, listingCount: 3, lowest: { quantity: 2, eachCents: 5400, totalCents: 10800 } };

const aGame = (id, opponent, startsAt) => ({
  ...GAME,
  id,
  opponent,
  startsAt,
  listingCount: 0,
  lowest: null,
});
// Already February in UTC.
const LATE_JANUARY = aGame('g2', 'Miami Heat', '2027-02-01T02:00:00.000Z');
const FEBRUARY = aGame('g3', 'Boston Celtics', '2027-02-03T02:00:00.000Z');

const openTeam = (schedule, options) =>
  renderApp({
    route: ['Team', { teamId: JAZZ.id }],
    answers: { 'GET /teams': listOf([JAZZ]), [SCHEDULE]: schedule, ...watchAnswers() },
    ...options,
  });

describe('Home', () => {
  const received = (game) => anOrder({ game, status: 'completed', closedAt: NOW });
  const refunded = anOrder({ status: 'refunded', cancelReason: 'seller_no_transfer', closedAt: NOW });

  test('shows a guest each team’s next game, and that the marketplace is independent', async () => {
    const app = await renderApp({ answers: { 'GET /teams': listOf([JAZZ]) } });

    expect(await screen.findByRole('button', { name: /Utah Jazz/ })).toHaveTextContent(
      /Fri, Jan 15, 7:00 PM.*vs Phoenix Suns.*3 listings/,
    );
    expect(screen.getByText(/independent resale marketplace/)).toBeOnTheScreen();
    expect(app.requests('GET /orders')).toEqual([]);
  });

  test.each([
    ['an open order before a sooner listing', [anOrder({ game: FEBRUARY })], [aListing()], 'Order'],
    ['a listing before a later game’s tickets', [received(FEBRUARY)], [aListing()], 'Listing'],
    ['tickets before a later game’s listing', [received(GAME)], [aListing({ game: FEBRUARY })], 'Order'],
    ['a listing before a sooner refunded order', [refunded], [aListing({ game: FEBRUARY })], 'Listing'],
  ])('My upcoming puts %s', async (name, orders, listings, opens) => {
    const answers = { 'GET /orders': listOf(orders), 'GET /me/listings': listOf(listings) };
    const app = await renderApp({ user: aUser(), answers });

    await screen.findByText('My upcoming');
    await press(/Jazz vs/);
    expect(app.currentRoute().name).toBe(opens);
  });
});

describe('Team', () => {
  test('groups games by their month in Denver, with all-in prices', async () => {
    await openTeam(listOf([WITH_SEATS, LATE_JANUARY, FEBRUARY]));

    const lines = await screen.findAllByText(/ 2027$|^vs /);
    expect(lines.map(({ children }) => children.join(''))).toEqual([
      'January 2027',
      'vs Phoenix Suns',
      'vs Miami Heat',
      'February 2027',
      'vs Boston Celtics',
    ]);
    expect(screen.getByRole('button', { name: /Suns/ })).toHaveTextContent(
      /3 listings.*\$54 each.*\$108 for 2/,
    );
  });

  test('offers to watch only the games with no seats', async () => {
    const app = await openTeam(listOf([WITH_SEATS, FEBRUARY]), { user: aUser() });

    await press('Watch Boston Celtics, Tue, Feb 2', 'switch');

    await screen.findByText('Watching');
    expect(screen.getAllByRole('switch')).toHaveLength(1);
    expect(app.requests('POST /watches')[0].body).toEqual({ gameId: 'g3' });
  });

  test('has fresh prices on the way back from a game', async () => {
    const app = await openTeam(listOf([WITH_SEATS]));
    await press(/Suns/);

    app.answers[SCHEDULE] = listOf([{ ...WITH_SEATS, listingCount: 0, lowest: null }]);
    await press('Back');

    expect(await screen.findByText('No seats yet')).toBeOnTheScreen();
  });

  test('can be retried after a time-out, and says when no dates are announced', async () => {
    const app = await openTeam(NO_ANSWER);
    await screen.findByText(/taking longer than it should/);

    app.answers[SCHEDULE] = listOf([]);
    await press('Try again');

    expect(await screen.findByText('Not announced yet')).toBeOnTheScreen();
  });
});

test('Home leads with the sale that waits for the seller, not with an earlier game’s', async () => {
  const sent = anOrder({ role: 'seller', status: 'transfer_sent' });
  const due = anOrder({ id: 'o2', role: 'seller' });
  await renderApp({ user: aUser(), answers: { 'GET /orders': listOf([sent, due]) } });

  expect(await screen.findByText('Transfer due')).toBeOnTheScreen();
  expect(screen.queryByText('Transfer sent')).toBeNull();
});
