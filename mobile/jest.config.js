const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@reduxjs',
  '@shopify/flash-list',
  'immer',
  'react-redux',
];

// Babel inlines this into index.js.
process.env.BEEHIVE_API_URL = 'https://api.beehiveseats.test';

module.exports = {
  preset: '@react-native/jest-preset',
  // Timers fire only while a test waits, so nothing depends on the machine's speed or today's date. The phone's
  // clock is a week behind the canned server's, which exposes any screen that trusts it.
  fakeTimers: { enableGlobally: true, now: Date.parse('2026-12-31T19:00:00Z') },
  // Each worker would compile the whole app again, and grow too large to exit in the half second that Jest allows.
  maxWorkers: 1,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFilesAfterEnv: ['<rootDir>/test/setup.js', '<rootDir>/test/failOnConsole.js'],
  testTimeout: 120_000,
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`],
};
