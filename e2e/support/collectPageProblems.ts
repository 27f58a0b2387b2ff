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

/** Appends each uncaught error, console error and console warning of `context` to `problems`. */
export function collectPageProblems(context: BrowserContext, problems: string[]): void {
  context.on('weberror', (webError) => {
    problems.push(webError.error().stack ?? webError.error().message);
  });
  context.on('console', (message) => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGES.some((pattern) => pattern.test(message.text()))) {
      problems.push(message.text());
    }
  });
}
