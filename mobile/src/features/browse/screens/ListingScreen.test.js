import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GAME, aListing, watchAnswers } from '../../../../test/browseFixtures';
import { aUser, refusal, renderApp } from '../../../../test/renderApp';
import { keepTogether } from '../../../components/keepTogether';

const FOUR_IN_PAIRS = { seats: ['5', '6', '7', '8'], splitRule: 'pairs' };

const openListing = ({ listing, quantity, answers, ...options } = {}) =>
  renderApp({
    user: aUser(),
    route: ['Listing', { listingId: 'l1', quantity }],
    answers: { 'GET /listings/l1': aListing(listing), ...answers },
    ...options,
  });

const buyButton = () => screen.queryByRole('button', { name: /^Buy/ });

it('offers the quantities that the split rule allows, with their seats and total', async () => {
  const app = await openListing({ listing: FOUR_IN_PAIRS });
  await screen.findByText(keepTogether('Sold in pairs · you get seats 5–8'));
  expect(screen.getAllByText('$208.00')).toHaveLength(2);
  expect(screen.getAllByRole('radio')).toHaveLength(2);

  fireEvent.press(screen.getByRole('radio', { name: '2 tickets' }));
  await screen.findByText(keepTogether('Sold in pairs · you get seats 5–6'));
  expect(screen.getAllByText('$108.00')).toHaveLength(2);

  fireEvent.press(buyButton());
  await waitFor(() =>
    expect(app.currentRoute()).toMatchObject({ name: 'Checkout', params: { listingId: 'l1', quantity: 2 } }),
  );
});

it('leaves the fee out of the total for a buyer with a credit', async () => {
  await openListing({ user: aUser({ feeCreditCount: 1 }) });

  expect(await screen.findAllByText(/waived/i)).not.toHaveLength(0);
  expect(screen.getAllByText('$100.00')).toHaveLength(3);
});

it.each([
  ['a guest', undefined, 'SignIn'],
  ['a buyer with no verified phone', aUser({ phoneVerifiedAt: null }), 'PhoneVerify'],
])('stops %s on the way to checkout', async (who, user, gate) => {
  const app = await openListing({ user });
  fireEvent.press(await screen.findByRole('button', { name: 'Buy 2 tickets' }));
  await waitFor(() => expect(app.currentRoute().name).toBe(gate));
});

it('follows the listing as others buy from it', async () => {
  const app = await openListing({ listing: FOUR_IN_PAIRS, quantity: 4 });
  await screen.findByRole('button', { name: 'Buy 4 tickets' });

  app.answers['GET /listings/l1'] = aListing({ seats: ['7', '8'], splitRule: 'pairs' });
  await app.emit('listings', { gameId: GAME.id });
  await screen.findByRole('button', { name: 'Buy 2 tickets' });

  app.answers['GET /listings/l1'] = aListing({ seats: [], status: 'sold' });
  await app.emit('listings', { gameId: GAME.id });
  await screen.findByText('These seats have sold.');
  expect(buyButton()).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'See other seats' }));
  await waitFor(() =>
    expect(app.currentRoute()).toMatchObject({ name: 'Game', params: { gameId: GAME.id } }),
  );
});

it.each([
  [{ listing: { status: 'paused' } }, 'This listing is paused.'],
  [{ listing: { game: { ...GAME, status: 'cancelled' } } }, 'This game was canceled.'],
  [{ user: aUser({ id: 's1', feeCreditCount: 1 }) }, 'A buyer pays $108.00, and you receive $100.00.'],
])('says why it has no Buy button (%#)', async (options, reason) => {
  await openListing(options);
  await screen.findByText(reason);
  expect(buyButton()).toBeNull();
});

it('stops offering a listing that its seller takes down', async () => {
  const app = await openListing();
  await screen.findByRole('button', { name: 'Buy 2 tickets' });

  app.answers['GET /listings/l1'] = refusal(404, 'not_found', 'We couldn’t find that listing.');
  await app.emit('listings', { gameId: GAME.id });

  await screen.findByText('This listing was taken down');
  expect(buyButton()).toBeNull();
  expect(screen.getByRole('button', { name: 'See other seats' })).toBeOnTheScreen();
});

it('highlights the section on the map, or says that the chart lacks it', async () => {
  const app = await openListing();
  await screen.findByLabelText('Seat map of Delta Center, section 7 highlighted');

  app.answers['GET /listings/l1'] = aListing({ sectionLabel: 'T4', sectionId: null });
  await app.emit('listings', { gameId: GAME.id });

  await screen.findByText(/Section T4 isn’t on our chart/);
  expect(screen.getByLabelText('Seat map of Delta Center')).toBeOnTheScreen();
});

it('turns a watch on and off, and shows why one could not be saved', async () => {
  const app = await openListing({ answers: watchAnswers() });
  const toggle = (checked) =>
    screen.findByRole('switch', { name: 'Watch this listing', checked, disabled: false });

  fireEvent.press(await toggle(false));
  fireEvent.press(await toggle(true));
  app.answers['POST /watches'] = refusal(429, 'too_many_requests', 'Slow down a little.');
  fireEvent.press(await toggle(false));

  await screen.findByText('Slow down a little.');
  expect(app.requests('POST /watches')[0].body).toEqual({ listingId: 'l1' });
  expect(app.requests('DELETE /watches/w1')).toHaveLength(1);
});

it('reports the listing through feedback', async () => {
  const app = await openListing();
  fireEvent.press(await screen.findByRole('button', { name: 'Report this listing' }));
  await waitFor(() =>
    expect(app.currentRoute()).toMatchObject({
      name: 'Feedback',
      params: { screen: 'listing', listingId: 'l1' },
    }),
  );
});
