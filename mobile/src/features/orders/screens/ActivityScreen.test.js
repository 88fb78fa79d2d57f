import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { anOrder } from '../../../../test/orderFixtures';
import { aUser, listOf, renderApp } from '../../../../test/renderApp';

it('lists purchases and sales, and past ones on request', async () => {
  const upcoming = [anOrder(), anOrder({ id: 'o2', role: 'seller' })];
  const past = [anOrder({ id: 'o3', status: 'completed', row: '30' })];
  const app = await renderApp({
    user: aUser(),
    route: ['Activity'],
    answers: { 'GET /orders': ({ params }) => listOf(params.past ? past : upcoming) },
  });
  await screen.findByText('Bought 2 · $108.00');
  expect(screen.getByText('Sold 2 · $100.00')).toBeOnTheScreen();
  expect(screen.queryByText(/Row 30/)).toBeNull();

  fireEvent.press(screen.getByRole('button', { name: 'Show past' }));
  fireEvent.press(await screen.findByText(/Row 30/));
  await waitFor(() => expect(app.currentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'o3' } }));
});

it('asks a guest to sign in, and asks the server nothing', async () => {
  const app = await renderApp({ route: ['Activity'] });
  await screen.findByText('Your tickets live here');
  expect(app.requests('GET /orders')).toEqual([]);
});
