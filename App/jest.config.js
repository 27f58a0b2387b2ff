const path = require('node:path');

// These packages publish Flow, JSX, worklets or ES modules. Every other package loads as is.
const TRANSFORMED_PACKAGES = [
  '@react-native',
  '@react-native-vector-icons',
  '@react-navigation',
  '@shopify/flash-list',
  'fast-check',
  'nanoid',
  'react-native',
  'react-native-(gesture-handler|keyboard-controller|reanimated|worklets)',
  'standard-navigation',
  'uuid',
];

function createProject(platform) {
  return {
    displayName: platform,
    rootDir: __dirname,
    roots: ['<rootDir>/app'],
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    transform: {
      '^.+\\.(js|ts|tsx)$': ['babel-jest', { configFile: path.join(__dirname, 'babel.config.js') }],
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/).+\\.js$`,
      // The renderer is large and already compiled.
      'react-native/Libraries/Renderer/implementations/',
    ],
    // React reads these for each element, and a lookup of a global is slow in Jest's sandbox.
    sandboxInjectedGlobals: ['Array', 'Error', 'Function', 'Map', 'Math', 'Object', 'Set'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
    setupFilesAfterEnv: ['<rootDir>/jest.setupAfterEnv.js'],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  maxWorkers: '100%',
  // With an empty cache, the first test of each platform also compiles the app.
  testTimeout: 180_000,
};
