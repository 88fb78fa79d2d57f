import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { io } from 'socket.io-client';
import { navigationRef } from '../../src/navigation/navigationRef';
import { aUser, createCannedApi, defaultAnswers, NOW } from '../cannedApi';
import { createStandInSocket } from '../standInSocket';
import { keychainItems, loadEntryPoint } from './phone';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

const { Root } = loadEntryPoint();

test("the phone app starts from the keychain's session, and a sale's notification opens its order", async () => {
  const { default: notifee, EventType } = jest.requireMock('react-native-notify-kit');
  const server = createCannedApi({ answers: defaultAnswers(aUser()), now: NOW });
  const socket = createStandInSocket();
  axios.defaults.adapter = server.adapter;
  io.mockReturnValue(socket);
  notifee.getInitialNotification.mockResolvedValue(null);
  keychainItems.set('com.beehiveseats.app.session', { password: 'saved-token' });

  render(<Root />);

  expect(await screen.findByText('Beehive Seats')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.requests.find(({ route }) => route.endsWith('/push-token'))?.request).toMatchObject({
      headers: { Authorization: 'Bearer saved-token' },
      body: { token: expect.stringMatching(/^installation:/) },
    }),
  );

  const sale = {
    id: 'alert-1',
    type: 'sale',
    title: 'Sold',
    body: 'Send them.',
    orderId: 'order-1',
    push: true,
  };
  await act(async () => socket.receive('notification', sale));
  const [notification] = notifee.displayNotification.mock.lastCall;
  const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;
  await act(() => inBackground({ type: EventType.PRESS, detail: { notification } }));

  expect(navigationRef.getCurrentRoute()).toMatchObject({ name: 'Order', params: { orderId: 'order-1' } });
  expect(navigationRef.canGoBack()).toBe(true);
});
