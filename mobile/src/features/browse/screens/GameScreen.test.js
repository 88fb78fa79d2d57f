import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { GAME, aRow, watchAnswers } from '../../../../test/browseFixtures';
import { NO_ANSWER, aUser, listOf, refusal, renderApp } from '../../../../test/renderApp';
import { keepTogether } from '../../../components/keepTogether';

const LOWER = aRow({
  confirmedToday: true,
  seasonVerified: true,
  perks: [{ type: 'parking' }, { type: 'club_cash', amountCents: 2000 }],
});
const UPPER = aRow({
  id: 'l2',
  sectionLabel: '112',
  row: '3',
  seats: ['1', '2', '3'],
  pricePerTicketCents: 1999,
});

const shownPlaces = () =>
  screen.queryAllByTestId('listing-row').map((row) =>
    within(row)
      .getByText(/^Section/)
      .props.children.replace(/\s/g, ' '),
  );

const openGame = ({ rows = [LOWER, UPPER], game = GAME, answers, ...options } = {}) =>
  renderApp({
    route: ['Game', { gameId: 'g1' }],
    answers: {
      'GET /games/g1': game,
      'GET /games/g1/listings': ({ params: { sectionId } }) =>
        listOf(rows.filter((row) => !sectionId || row.sectionId === sectionId)),
      'GET /games/g1/sections': listOf(
        rows.map((row) => ({ sectionId: row.sectionId, listingCount: 1, lowest: row, first: row })),
      ),
      ...answers,
    },
    ...options,
  });

it('shows each listing’s seats, all-in price, badges, perks and seller', async () => {
  await openGame();
  const row = within((await screen.findAllByTestId('listing-row'))[0]);

  for (const text of [
    'Section 7 · Row 12',
    'Seats 5–6 · 2 tickets',
    '$54 each',
    '$108 for 2',
    'Confirmed today',
    'Season verified',
    'Parking',
    '$20 club cash',
    '14 fulfilled sales · active 2h ago',
  ]) {
    expect(row.getByText(keepTogether(text))).toBeOnTheScreen();
  }
});

it('filters by a tapped section before its page has loaded, and clears on a second tap', async () => {
  const app = await openGame();
  await screen.findByText('Section 112 · Row 3');
  let answerSection;
  app.answers['GET /games/g1/listings'] = ({ params }) =>
    params.sectionId ? new Promise((resolve) => (answerSection = resolve)) : listOf([LOWER, UPPER]);

  fireEvent.press(screen.getByTestId('section-7'));
  await waitFor(() => expect(answerSection).toBeDefined());
  expect(shownPlaces()).toEqual(['Section 7 · Row 12']);

  await act(async () => answerSection(listOf([LOWER, aRow({ id: 'l3', row: '20' })])));
  await screen.findByText('Section 7 · Row 20');

  fireEvent.press(screen.getByTestId('section-7'));
  expect(await screen.findByText('Section 112 · Row 3')).toBeOnTheScreen();
});

it('shows the first row of a section that is beyond the loaded pages, also offline', async () => {
  const app = await openGame({
    answers: {
      'GET /games/g1/listings': ({ params }) =>
        params.cursor ? NO_ANSWER : listOf([LOWER], { nextCursor: 'next' }),
    },
  });
  await screen.findByText('Price each, with fee');
  await app.setOffline(true);

  fireEvent.press(screen.getByTestId('section-112'));

  await screen.findByText('There may be more seats');
  expect(shownPlaces()).toEqual(['Section 112 · Row 3']);
});

it('offers the sections as a list, with the lowest price of those that have seats', async () => {
  await openGame();
  fireEvent.press(await screen.findByRole('button', { name: 'Section list' }));

  fireEvent.press(await screen.findByRole('radio', { name: /Section 112.*\$67\.97 for 3/ }));

  await waitFor(() => expect(shownPlaces()).toEqual(['Section 112 · Row 3']));
});

it('asks for a quantity, and offers everything again when nobody has that many', async () => {
  await openGame({
    answers: { 'GET /games/g1/listings': ({ params }) => listOf(params.quantity === 4 ? [] : [LOWER]) },
  });
  fireEvent.press(await screen.findByRole('button', { name: 'How many' }));
  fireEvent.press(screen.getByRole('radio', { name: '4 tickets' }));
  await screen.findByText('No 4 seats together');

  fireEvent.press(screen.getByRole('button', { name: 'Show all seats' }));

  expect(await screen.findByText('Section 7 · Row 12')).toBeOnTheScreen();
});

it('lets a fan watch an empty game, or sell for it', async () => {
  const app = await openGame({ rows: [], user: aUser(), answers: watchAnswers() });
  await screen.findByText('No seats listed yet — watch this game');

  fireEvent.press(screen.getByRole('button', { name: 'Watch this game' }));
  await screen.findByText(/You’re watching this game/);
  expect(app.requests('POST /watches').map(({ body }) => body)).toEqual([{ gameId: 'g1' }]);

  fireEvent.press(screen.getByRole('button', { name: 'Have tickets? Sell them' }));
  await waitFor(() => expect(app.currentRoute().name).toBe('SellSeats'));
});

it('offers a retry when the seats take too long', async () => {
  const app = await openGame({ answers: { 'GET /games/g1/listings': NO_ANSWER } });
  await screen.findByText('We couldn’t load the seats');

  app.answers['GET /games/g1/listings'] = listOf([LOWER]);
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Section 7 · Row 12')).toBeOnTheScreen();
});

it('retries a game that failed to load, and its rows with it after a failed refresh', async () => {
  const failure = refusal(500, 'internal', 'Something went wrong.');
  const app = await openGame({ answers: { 'GET /games/g1': failure } });
  const answer = (game, rows) =>
    Object.assign(app.answers, { 'GET /games/g1': game, 'GET /games/g1/listings': rows });
  await screen.findByText('We couldn’t load this');
  answer(GAME, listOf([LOWER]));
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  await screen.findByText('Section 7 · Row 12');

  answer(failure, failure);
  await app.emit('game', { gameId: 'g1' });
  const warning = await screen.findByText('May be out of date');
  answer(GAME, listOf([UPPER]));
  fireEvent.press(warning);

  await waitFor(() => expect(shownPlaces()).toEqual(['Section 112 · Row 3']));
});

it('opens a row offline, with buying turned off', async () => {
  const app = await openGame();
  const [row] = await screen.findAllByTestId('listing-row');
  await app.setOffline(true);

  fireEvent.press(row);

  expect(await screen.findByRole('button', { name: 'Buy 2 tickets' })).toBeDisabled();
  expect(screen.getByText('Reconnect to buy')).toBeOnTheScreen();
});

it('draws the chart that staff have replaced the bundled one with, offline too', async () => {
  const section = {
    id: `${GAME.venueId}:T1`,
    label: 'T1',
    pathData: 'M0 0H900V900Z',
    labelX: 600,
    labelY: 300,
  };
  const chart = {
    name: 'Delta Center',
    width: 1000,
    height: 2000,
    chartSvg: '<svg></svg>',
    sections: [section],
  };
  const app = await openGame({
    game: { ...GAME, chartVersion: 1 },
    answers: { [`GET /venues/${GAME.venueId}`]: chart },
  });

  await screen.findByTestId('section-T1');

  await app.setOffline(true);
  await app.restart();
  await app.navigate('Game', { gameId: 'g1' });

  await screen.findByTestId('section-T1');
  expect(screen.queryByTestId('section-7')).toBeNull();
  expect(screen.queryByText('Approximate layout')).toBeNull();
});

it.each([
  [{ status: 'postponed' }, /This game is postponed/],
  [{ status: 'cancelled' }, /This game was canceled/],
  [{ startsAt: '2027-01-07T18:00:00.000Z' }, /This game has started/],
  [{ timeTba: true }, /Start time to be announced/],
  [
    { timeTba: true, startsAt: '2027-01-08T06:59:00.000Z' },
    /Sales reopen as soon as today’s start time is set/,
  ],
])('explains a game that is %j', async (changes, explanation) => {
  await openGame({ game: { ...GAME, ...changes } });
  expect(await screen.findByText(explanation)).toBeOnTheScreen();
});
