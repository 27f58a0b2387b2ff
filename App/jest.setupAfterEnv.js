const { configure } = require('@testing-library/react-native');
const { act } = require('react');
const { AppState } = require('react-native');

// Screens call a loopback server, and the first render loads modules.
configure({ asyncUtilTimeout: 15_000 });

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

/** Renders the updates of `callback` at once. `waitFor` clears the flag that `act` requires. */
function runInAct(callback) {
  const wasActEnvironment = globalThis.IS_REACT_ACT_ENVIRONMENT;
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  act(() => void callback());
  globalThis.IS_REACT_ACT_ENVIRONMENT = wasActEnvironment;
}

// React Query, FlashList and the tab bar set state from timers, which fire between a test's steps.
const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) =>
  setRealTimeout(() => runInAct(() => callback(...args)), delayMs);

beforeEach(() => {
  // The preset mocks `currentState` as a function; on a device it is a string.
  AppState.currentState = 'active';
});
