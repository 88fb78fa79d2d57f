import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { io } from 'socket.io-client';
import { App } from '../src/App';
import { navigationRef } from '../src/navigation/navigationRef';
import { createCannedApi, defaultAnswers, NOW } from './cannedApi';
import { createStandInServices } from './standInServices';
import { createStandInSocket } from './standInSocket';

export { aUser, listOf, NO_ANSWER, NOW, refusal } from './cannedApi';

jest.mock('socket.io-client', () => ({ io: jest.fn() }));

export const API_URL = 'https://api.beehiveseats.test';
export const SAVED_TOKEN = 'saved-session-token';
export const disk = createAsyncStorage('beehive-seats');

beforeEach(() => disk.clear());

/** Renders the real app over stand-in services and canned answers, signed in as `user` and opened at `route`. */
export async function renderApp({ user, route, now = NOW, ...overrides } = {}) {
  const answers = { ...defaultAnswers(user), ...overrides.answers };
  const services = { ...createStandInServices(user ? SAVED_TOKEN : null), ...overrides.services };
  const server = createCannedApi({ answers, now });
  const socket = createStandInSocket();
  axios.defaults.adapter = server.adapter;
  io.mockReturnValue(socket);

  const settle = (action) => act(async () => void action());
  const lastArgument = (spy) => spy.mock.lastCall[0];
  const reportReachability = () =>
    settle(() =>
      server.reachable
        ? lastArgument(NetInfo.configure).reachabilityTest({ ok: true })
        : lastArgument(NetInfo.addEventListener)({ isInternetReachable: false }),
    );

  async function launch() {
    render(<App apiUrl={API_URL} services={services} />);
    await reportReachability();
    await waitFor(() => expect(navigationRef.isReady()).toBe(true));
  }

  const app = {
    answers,
    services,
    socket,
    requests: (wanted) => server.requests.filter((it) => it.route === wanted).map((it) => it.request),
    currentRoute: () => navigationRef.getCurrentRoute(),
    navigate: (name, params) =>
      settle(() =>
        navigationRef.getRootState().routeNames.includes(name)
          ? navigationRef.navigate(name, params)
          : navigationRef.navigate('Tabs', { screen: name, params }, { pop: true }),
      ),
    emit: (event, data) => settle(() => socket.receive(event, data)),
    tapNotification: (notification) => settle(() => lastArgument(services.push.onNotification)(notification)),
    async postHostedMessage(message) {
      const page = await screen.findByTestId('hosted-page');
      await settle(() => page.props.onMessage(message));
    },
    setOffline(offline) {
      server.reachable = !offline;
      return reportReachability();
    },
    restart() {
      screen.unmount();
      return launch();
    },
  };

  await launch();
  if (route) await app.navigate(...route);
  return app;
}
