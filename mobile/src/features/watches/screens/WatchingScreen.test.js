import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { GAME, aWatch, watchAnswers } from '../../../../test/browseFixtures';
import { aUser, renderApp } from '../../../../test/renderApp';

const lowest = { quantity: 2, eachCents: 5400, totalCents: 10800 };

const openWatching = (watches) =>
  renderApp({ user: aUser(), route: ['Watching'], answers: watchAnswers(watches) });

it('lists each watch with its all-in price, and opens a section’s on that section', async () => {
  const sectionId = `${GAME.venueId}:112`;
  const app = await openWatching([
    aWatch(),
    aWatch({ id: 'w2', sectionId, sectionLabel: '112', lowest }),
    aWatch({ id: 'w3', listingId: 'l1', sectionLabel: '7', row: '12', lowest }),
  ]);

  await screen.findByText('No seats listed yet');
  expect(screen.getByText('From $54 each, $108 for 2')).toBeOnTheScreen();
  expect(screen.getByText('$54 each, $108 for 2')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Section 112'));
  await waitFor(() =>
    expect(app.currentRoute()).toMatchObject({ name: 'Game', params: { gameId: 'g1', sectionId } }),
  );
});

it('removes a watch, and then says how to start one', async () => {
  await openWatching([aWatch()]);

  fireEvent.press(await screen.findByRole('button', { name: /^Stop watching/ }));

  expect(await screen.findByText('Nothing watched yet')).toBeOnTheScreen();
});
