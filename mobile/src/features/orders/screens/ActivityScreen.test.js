import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { press } from '../../../../test/actions';
import { anOrder } from '../../../../test/orderFixtures';
import { aUser, listOf, NO_ANSWER, renderApp } from '../../../../test/renderApp';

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

it('says when a later page didn’t load, and fetches it on request', async () => {
  let secondPage = NO_ANSWER;
  await renderApp({
    user: aUser(),
    route: ['Activity'],
    answers: {
      'GET /orders': ({ params }) =>
        params.cursor ? secondPage : listOf([anOrder()], { nextCursor: 'next' }),
    },
  });
  await screen.findByText('The rest didn’t load');

  secondPage = listOf([anOrder({ id: 'o2', row: '30' })]);
  await press(/The rest didn’t load/);

  expect(await screen.findByText(/Row 30/)).toBeOnTheScreen();
  expect(screen.queryByText('The rest didn’t load')).toBeNull();
});

it('asks a guest to sign in, and asks the server nothing', async () => {
  const app = await renderApp({ route: ['Activity'] });
  await screen.findByText('Your tickets live here');
  expect(app.requests('GET /orders')).toEqual([]);
});
