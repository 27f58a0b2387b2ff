const { configure } = require('@testing-library/react-native');
const { AppState } = require('react-native');

// Screens call a loopback server, and the first render loads React Native's lazy modules.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => {
  // The preset mocks `currentState` as a function; on a device it is a string.
  AppState.currentState = 'active';
});
