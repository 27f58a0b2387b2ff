module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // The alias is relative because Metro shares its cache between checkouts.
    [
      'module-resolver',
      { cwd: __dirname, alias: { '@app': './app' }, extensions: ['.ts', '.tsx'] },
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
