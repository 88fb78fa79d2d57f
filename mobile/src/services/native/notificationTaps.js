import notifee, { EventType } from 'react-native-notify-kit';

/**
 * Starts listening for taps and returns the function that subscribes to them. The tap that starts the app can be
 * reported twice, as an event and as the initial notification, and before anyone has subscribed.
 */
export function listenForTaps() {
  const handlers = new Set();
  const seenIds = new Set();
  let waiting = null;

  function flush() {
    if (!waiting || handlers.size === 0) return;
    const tapped = waiting;
    waiting = null;
    handlers.forEach((handler) => handler(tapped));
  }

  function receive(tapped) {
    if (seenIds.has(tapped.id)) return;
    seenIds.add(tapped.id);
    waiting = tapped;
    flush();
  }

  async function onEvent({ type, detail }) {
    if (type === EventType.PRESS) receive(detail.notification);
  }

  notifee.onForegroundEvent(onEvent);
  notifee.onBackgroundEvent(onEvent);

  return function onTap(handler) {
    handlers.add(handler);
    flush();
    notifee.getInitialNotification().then((initial) => initial && receive(initial.notification));
    return () => {
      handlers.delete(handler);
    };
  };
}
