import { Linking, Platform } from 'react-native';
import { launch } from './launch';

const { push } = launch().services;
const { default: notifee, AuthorizationStatus, EventType } = jest.requireMock('react-native-notify-kit');
const [inForeground] = notifee.onForegroundEvent.mock.lastCall;
const [inBackground] = notifee.onBackgroundEvent.mock.lastCall;

const handler = jest.fn();
let unsubscribe;
let lastId = 0;

async function subscribe() {
  unsubscribe = push.onNotification(handler);
  await notifee.getInitialNotification.mock.results.at(-1).value;
}

async function showSale(body = 'Send 2 tickets by 7:00 PM.') {
  const id = `alert-${++lastId}`;
  const sale = {
    id,
    type: 'sale',
    title: 'Your seats sold',
    body,
    orderId: 'order-1',
    listingId: null,
    gameId: null,
  };
  await push.show(sale);
  return { sale, notification: notifee.displayNotification.mock.lastCall[0] };
}

const press = (notification) => ({ type: EventType.PRESS, detail: { notification } });

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  notifee.getInitialNotification.mockResolvedValue(null);
});
afterEach(() => unsubscribe?.());

test('an installation keeps one token', async () => {
  const token = await push.registerToken();

  expect(token).toMatch(/^installation:.{21}$/);
  expect(await push.registerToken()).toBe(token);
});

test.each(['DENIED', 'NOT_DETERMINED'])('there is no token while the permission is %s', async (status) => {
  notifee.requestPermission.mockResolvedValueOnce({ authorizationStatus: AuthorizationStatus[status] });

  expect(await push.registerToken()).toBeNull();
});

test('an alert is shown in a channel that exists', async () => {
  const { sale, notification } = await showSale();

  const [channel] = notifee.createChannel.mock.lastCall;
  expect(notification).toMatchObject({
    title: sale.title,
    body: sale.body,
    android: { channelId: channel.id },
  });
});

test.each([
  ['ios', 'Section <b>A & B'],
  ['android', 'Section &lt;b>A &amp; B'],
])("a seller's words stay text on %s", async (platform, body) => {
  jest.replaceProperty(Platform, 'OS', platform);

  const { notification } = await showSale('Section <b>A & B');

  expect(notification).toMatchObject({ body, android: { style: { text: body } } });
});

test.each([
  ['foreground', inForeground],
  ['background', inBackground],
])('a tap in the %s opens the alert, and nothing else does', async (_, report) => {
  await subscribe();
  const { sale, notification } = await showSale();

  await report({ type: EventType.DELIVERED, detail: { notification } });
  await report({ type: EventType.DISMISSED, detail: { notification } });
  expect(handler).not.toHaveBeenCalled();

  await report(press(notification));
  expect(handler.mock.calls).toEqual([[sale]]);
});

test.each([
  ['an early event', { early: true, initial: false }],
  ['the initial notification', { early: false, initial: true }],
  ['both', { early: true, initial: true }],
])('the tap that started the app opens its alert once when reported as %s', async (_, { early, initial }) => {
  const { sale, notification } = await showSale();
  if (early) await inBackground(press(notification));
  if (initial) notifee.getInitialNotification.mockResolvedValue({ notification });

  await subscribe();
  unsubscribe();
  await subscribe();

  expect(handler.mock.calls).toEqual([[sale]]);
});

test('a tap between two subscriptions waits for the second', async () => {
  const { sale, notification } = await showSale();
  await subscribe();
  unsubscribe();

  await inForeground(press(notification));
  expect(handler).not.toHaveBeenCalled();

  await subscribe();
  expect(handler.mock.calls).toEqual([[sale]]);
});

test.each([
  ['ios', Linking.openSettings],
  ['android', notifee.openNotificationSettings],
])('the settings open on %s', (platform, open) => {
  jest.replaceProperty(Platform, 'OS', platform);

  push.openSettings();

  expect(open).toHaveBeenCalledTimes(1);
});
