import { screen } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { GAME, aListing } from '../../../test/browseFixtures';
import { aUser, listOf, refusal, renderApp } from '../../../test/renderApp';

const startSelling = (answers) =>
  renderApp({
    user: aUser({ payoutStatus: 'active' }),
    route: ['SellSeats', { gameId: GAME.id }],
    answers: {
      'GET /games/g1': GAME,
      'POST /listings': aListing(),
      'GET /listings/l1': aListing(),
      ...answers,
    },
  });

async function enterSeats() {
  await fill('Section', 'sec 07');
  await fill('Row', '12');
  await fill('First seat', '5');
  await press('Next: set your price');
}

test('three at $19.99 show $59.97 for the seller and $67.97 for buyers, and publish in cents', async () => {
  const app = await startSelling();
  await press('3 tickets', 'radio');
  await enterSeats();
  await fill('Price per ticket', '$19.99');
  await press('Club cash', 'checkbox');
  await fill('Club cash amount', '20');
  expect(screen.getAllByText('$59.97')).toHaveLength(3);
  expect(await screen.findByText('Buyers see $67.97 with the flat service fee.')).toBeOnTheScreen();
  expect(screen.getByRole('radio', { name: 'In pairs' })).toBeDisabled();

  await press('Publish');
  expect(await screen.findByText('Your seats are live')).toBeOnTheScreen();
  expect(app.requests('POST /listings')[0].body).toEqual({
    gameId: GAME.id,
    sectionLabel: '7',
    row: '12',
    seats: ['5', '6', '7'],
    pricePerTicketCents: 1999,
    splitRule: 'any',
    perks: [{ type: 'club_cash', amountCents: 2000 }],
  });
});

test('a bad price or a refusal is explained, and stepping back loses nothing', async () => {
  const app = await startSelling({
    'POST /listings': refusal(409, 'seats_taken', 'Seat 5 is already listed.'),
  });
  await enterSeats();
  await fill('Price per ticket', '0.50');
  await press('Publish');
  expect(await screen.findByText('Enter a price from $1 to $100,000.')).toBeOnTheScreen();
  expect(app.requests('POST /listings')).toEqual([]);

  await fill('Price per ticket', '50');
  await press('Publish');
  expect(await screen.findByText('Seat 5 is already listed.')).toBeOnTheScreen();
  await press('Back');
  await fill('First seat', '7');
  await press('Next: set your price');
  expect(await screen.findByLabelText('Price per ticket')).toHaveDisplayValue('$50');

  await app.setOffline(true);
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});

test('a listing offers only what the server allows', async () => {
  const listings = listOf([aListing({ status: 'paused', actions: ['edit-price', 'resume'] })]);
  await renderApp({
    user: aUser(),
    route: ['Tabs', { screen: 'Activity', params: { tab: 'listings' } }],
    answers: { 'GET /me/listings': listings },
  });
  expect(await screen.findByRole('button', { name: 'Resume' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});
