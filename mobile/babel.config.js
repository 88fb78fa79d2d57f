module.exports = (api) => {
  const apiUrl = api.cache.using(() => process.env.BEEHIVE_API_URL);

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', { 'process.env.BEEHIVE_API_URL': apiUrl }],
      // zod uses `export * as`, which React Native's preset leaves alone.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
