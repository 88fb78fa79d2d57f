import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { press } from '../../test/actions';
import { expectLogged } from '../../test/failOnConsole';
import { listOf, renderApp } from '../../test/renderApp';

test.each([
  ['games/g1', { name: 'Game', params: { gameId: 'g1' } }],
  ['listings/l1?quantity=2', { name: 'Listing', params: { listingId: 'l1', quantity: 2 } }],
  ['orders/o1', { name: 'Order', params: { orderId: 'o1' } }],
])('the link to %s opens its screen above Home', async (path, route) => {
  Linking.getInitialURL.mockResolvedValueOnce(`beehiveseats://${path}`);
  const app = await renderApp();
  expect(app.currentRoute()).toMatchObject(route);

  await press('Back');
  expect(app.currentRoute().name).toBe('Home');
});

test('the tab bar marks the open tab', async () => {
  await renderApp();
  await press('My activity', 'tab');
  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('My activity');
});

test('a screen that fails to draw leaves a way back', async () => {
  const app = await renderApp({
    route: ['Team', { teamId: 'utah-jazz' }],
    answers: { 'GET /teams/utah-jazz/games': listOf(null) },
  });

  await screen.findByText('Something went wrong');
  await press('Back');

  expect(app.currentRoute().name).toBe('Home');
  expectLogged(/TypeError/);
});
