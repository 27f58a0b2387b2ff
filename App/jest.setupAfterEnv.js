const { cleanup, configure } = require('@testing-library/react-native');
const { act } = require('react');
const { AppState } = require('react-native');

// Screens call a loopback server, and the first render loads modules.
configure({ asyncUtilTimeout: 15_000 });

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// Date starts at noon, so that no test crosses midnight. Timers stay real.
jest.useFakeTimers({
  now: new Date('2027-03-10T12:00'),
  advanceTimers: true,
  doNotFake: [
    'setTimeout',
    'setInterval',
    'setImmediate',
    'requestAnimationFrame',
    'requestIdleCallback',
    'clearTimeout',
    'clearInterval',
    'clearImmediate',
    'cancelAnimationFrame',
    'cancelIdleCallback',
    'hrtime',
    'nextTick',
    'performance',
    'queueMicrotask',
  ],
});

/**
 * React Query, FlashList and the tab bar set state from timers. During `waitFor`, which clears
 * IS_REACT_ACT_ENVIRONMENT, React would defer that render into the test's next step.
 */
function runTimerCallback(callback) {
  if (globalThis.IS_REACT_ACT_ENVIRONMENT) {
    callback();
    return;
  }
  globalThis.IS_REACT_ACT_ENVIRONMENT = true;
  act(() => void callback());
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
}

const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) =>
  setRealTimeout(() => runTimerCallback(() => callback(...args)), delayMs);

beforeEach(() => {
  // The preset mocks `currentState` as a function; on a device it is a string.
  AppState.currentState = 'active';
});

const consoleCalls = [];
console.warn = console.error = (...args) => consoleCalls.push(args);

afterEach(async () => {
  await cleanup();
  // Whether an update falls outside act() depends on when the stub server responds.
  const warnings = consoleCalls.splice(0).filter(([text]) => !/not wrapped in act/.test(text));
  expect(warnings).toEqual([]);
});
