const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const apiUrl = process.env.BEEHIVE_API_URL ?? '';

if (!/^https?:\/\/[^\s/]+$/.test(apiUrl)) {
  console.error(
    "Set BEEHIVE_API_URL to the server's address, with no path or final slash: https://api.example.com",
  );
  process.exit(1);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel inlines the address, and Metro's cache knows nothing of the environment.
  cacheVersion: apiUrl,
  // core/ and the hoisted node_modules are in the workspace's root.
  watchFolders: [path.resolve(__dirname, '..')],
});
