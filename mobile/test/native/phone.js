import { AppRegistry, NativeModules } from 'react-native';

jest.mock('@react-native-clipboard/clipboard', () =>
  require('@react-native-clipboard/clipboard/jest/clipboard-mock'),
);
jest.mock('react-native-notify-kit', () => require('react-native-notify-kit/jest-mock'));

// These three publish no mock, so their real JavaScript runs over a stand-in for the native half.
export const keychainItems = new Map();

NativeModules.RNKeychainManager = {
  setGenericPasswordForOptions: async (options, username, password) => {
    keychainItems.set(options.service, { ...options, username, password });
  },
  getGenericPasswordForOptions: async ({ service }) => keychainItems.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
};
NativeModules.ImagePicker = { launchImageLibrary: jest.fn() };
NativeModules.RNCWebViewModule = { shouldStartLoadWithLockIdentifier: jest.fn() };

/** Runs index.js and returns what it registers. */
export function loadEntryPoint() {
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  const [name, provideRoot] = register.mock.lastCall;
  return { name, Root: provideRoot() };
}
