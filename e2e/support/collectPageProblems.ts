import type { BrowserContext } from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium logs each rejected request and closed socket, which tests cause on purpose.
  /^Failed to load resource/,
  /^WebSocket connection to/,
  // Libraries log these about the test environment.
  /^\[Reanimated\] Reduced motion setting is enabled/,
  /^Animated: `useNativeDriver` is not supported/,
  /^BackHandler is not supported on web/,
];

// React Native Web reads a view's onLayout before its asynchronous measurement. When a list shrinks
// in between, FlashList receives the previous index of a row and throws; the list is unaffected.
const STALE_LAYOUT_ERROR_MESSAGE = 'index out of bounds, not enough layouts';

/** Appends each uncaught error, console error and console warning of `context` to `problems`. */
export function collectPageProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => {
    const { message, stack } = webError.error();
    if (message !== STALE_LAYOUT_ERROR_MESSAGE) problems.push(stack ?? message);
  });
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
}
