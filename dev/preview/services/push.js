import { showBanner } from './banner.js';
import { STORAGE_KEYS } from './storageKeys.js';

const isRefused = () => localStorage.getItem(STORAGE_KEYS.pushRefused) === 'true';

function takeLaunchAlert() {
  const alert = JSON.parse(localStorage.getItem(STORAGE_KEYS.launchAlert));
  localStorage.removeItem(STORAGE_KEYS.launchAlert);
  return alert;
}

export function createPush() {
  const handlers = new Set();
  const token = `preview-${crypto.randomUUID()}`;

  return {
    registerToken: async () => (isRefused() ? null : token),

    show(notification) {
      if (isRefused()) return;
      localStorage.setItem(STORAGE_KEYS.lastAlert, JSON.stringify(notification));
      showBanner(notification, () => handlers.forEach((handler) => handler(notification)));
    },

    onNotification(handler) {
      handlers.add(handler);
      const launchAlert = takeLaunchAlert();
      if (launchAlert) handler(launchAlert);
      return () => handlers.delete(handler);
    },

    openSettings() {
      showBanner({ title: 'Settings', body: 'Tap to allow notifications and return to the app.' }, () => {
        localStorage.removeItem(STORAGE_KEYS.pushRefused);
        // React Native for Web reports this as the app coming back to the foreground.
        document.dispatchEvent(new Event('visibilitychange'));
      });
    },
  };
}
