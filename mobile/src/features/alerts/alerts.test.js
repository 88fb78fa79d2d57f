import { screen, waitFor } from '@testing-library/react-native';
import { fill, press } from '../../../test/actions';
import { anOrder } from '../../../test/orderFixtures';
import { aUser, listOf, NO_ANSWER, NOW, renderApp } from '../../../test/renderApp';
import { createStandInServices } from '../../../test/standInServices';
import { navigationRef } from '../../navigation/navigationRef';

const PUSH_TOKEN = 'PUT /sessions/current/push-token';

const anAlert = (changes) => ({
  id: 'n1',
  type: 'sale',
  title: 'Your tickets sold',
  body: 'Transfer them by tomorrow.',
  orderId: null,
  listingId: null,
  gameId: null,
  readAt: null,
  createdAt: NOW.toISOString(),
  ...changes,
});
const SALE = anAlert({ orderId: 'o1', listingId: 'l1', gameId: 'g1' });

const withPush = (changes) => ({ push: { ...createStandInServices().push, ...changes } });
const stack = () => navigationRef.getRootState().routes.map(({ name }) => name);

describe('a tapped alert', () => {
  test.each(
    [
      [SALE, { name: 'Order', params: { orderId: 'o1' } }],
      [
        { type: 'price_drop', listingId: 'l1', gameId: 'g1' },
        { name: 'Listing', params: { listingId: 'l1' } },
      ],
      [
        { type: 'game_changed', gameId: 'g1' },
        { name: 'Game', params: { gameId: 'g1' } },
      ],
      [
        { type: 'listing_removed', listingId: 'l1' },
        { name: 'Activity', params: { tab: 'listings' } },
      ],
      [{ type: 'payout_failed', orderId: 'o1' }, { name: 'Earnings' }],
      [{ type: 'verification' }, { name: 'SeasonSeats' }],
      [{ type: 'standing' }, { name: 'Account' }],
    ].map(([alert, route]) => ({ alert, route })),
  )('$alert.type opens $route.name', async ({ alert, route }) => {
    const app = await renderApp({ user: aUser() });
    await app.tapNotification(anAlert(alert));
    expect(app.currentRoute()).toMatchObject(route);
  });

  test('that cold-starts the app opens its order above My activity', async () => {
    const onNotification = jest.fn((handler) => {
      handler(SALE);
      return () => {};
    });
    const app = await renderApp({
      user: aUser(),
      answers: { 'GET /orders/o1': anOrder() },
      services: withPush({ onNotification }),
    });

    await screen.findByText('Order 7K4M-2Q');
    expect(stack()).toEqual(['Tabs', 'Order']);
    await press('Back');
    expect(app.currentRoute().name).toBe('Activity');
    expect(onNotification).toHaveBeenCalledTimes(1);
  });

  test('asks before it closes an unsent message', async () => {
    const app = await renderApp({ user: aUser(), route: ['Feedback', { screen: 'home' }] });
    await fill('Your message', 'Half a thought');

    await app.tapNotification(SALE);
    await press('Keep editing');
    expect(stack()).toEqual(['Tabs', 'Feedback']);

    await app.tapNotification(SALE);
    await press('Discard');
    expect(stack()).toEqual(['Tabs', 'Order']);
  });

  test('shows its order to a signed-out user once they sign in', async () => {
    const user = aUser();
    const app = await renderApp({
      answers: { 'POST /sessions': { token: 't', user }, 'GET /me': user, 'GET /orders/o1': anOrder() },
    });

    await app.tapNotification(SALE);
    await press('Sign in');
    await fill('Email', user.email);
    await fill('Password', 'correct horse');
    await press('Sign in');

    await screen.findByText('Order 7K4M-2Q');
    await waitFor(() => expect(stack()).toEqual(['Tabs', 'Order']));
  });
});

test('only alerts whose toggle is on are shown as notifications', async () => {
  const app = await renderApp({ user: aUser() });
  await app.emit('notification', { ...SALE, push: false });
  await app.emit('notification', { ...SALE, id: 'n2', push: true });
  expect(app.services.push.show.mock.calls).toMatchObject([[{ id: 'n2' }]]);
});

test('a guest is not asked for permission', async () => {
  const app = await renderApp({ route: ['Alerts'] });
  await screen.findByText('Never miss a seat');
  expect(app.services.push.registerToken).not.toHaveBeenCalled();
});

test('a push token that could not be saved is sent again once the connection is back', async () => {
  const app = await renderApp({ user: aUser(), answers: { [PUSH_TOKEN]: NO_ANSWER } });
  await waitFor(() => expect(app.requests(PUSH_TOKEN)).toHaveLength(1));

  await app.setOffline(true);
  app.answers[PUSH_TOKEN] = null;
  await app.setOffline(false);

  await waitFor(() => expect(app.requests(PUSH_TOKEN)).toHaveLength(2));
  expect(app.requests(PUSH_TOKEN)[1].body).toEqual({ token: 'push-token' });
});

test('a refused permission shows in Account, with a way to Settings', async () => {
  const app = await renderApp({
    user: aUser(),
    route: ['Account'],
    services: withPush({ registerToken: async () => null }),
  });

  await screen.findByText('Notifications are off');
  await press('Open Settings');

  expect(app.services.push.openSettings).toHaveBeenCalled();
  expect(app.requests(PUSH_TOKEN)).toEqual([]);
});

test('the inbox marks alerts as read, and still shows which were new', async () => {
  let readAt = null;
  const app = await renderApp({
    user: aUser(),
    answers: {
      'GET /me/notifications': () =>
        listOf([{ ...SALE, readAt }, anAlert({ id: 'n0', title: 'Price drop', readAt: NOW })], {
          unreadCount: readAt ? 0 : 1,
        }),
      'POST /me/notifications/read': () => {
        readAt = NOW;
        return null;
      },
    },
  });

  await press('Alerts, 1 unread');
  await screen.findByLabelText('Alerts', { includeHiddenElements: true });

  expect(screen.getByRole('button', { name: /Your tickets sold/ })).toHaveTextContent(/New/);
  expect(screen.getByRole('button', { name: /Price drop/ })).not.toHaveTextContent(/New/);
  expect(app.requests('POST /me/notifications/read')).toHaveLength(1);
});
