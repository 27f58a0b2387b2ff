const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    [
      'module-resolver',
      { alias: { '@app': path.join(__dirname, 'app') }, extensions: ['.ts', '.tsx'] },
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
  env: {
    // Loads a module at its first use, as Metro's inline requires do on a phone.
    test: {
      presets: [['module:@react-native/babel-preset', { lazyImportExportTransform: () => true }]],
    },
  },
};
