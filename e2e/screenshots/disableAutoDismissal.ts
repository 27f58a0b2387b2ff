import type { Page } from '@playwright/test';

/** Keeps later toasts and success sheets on screen, by dropping timers of over a second. */
export function disableAutoDismissal(page: Page): Promise<void> {
  return page.evaluate(() => {
    const scheduleTimer = window.setTimeout.bind(window);
    const setTimeout = (callback: () => void, delayMs = 0) =>
      delayMs > 1_000 ? 0 : scheduleTimer(callback, delayMs);
    Object.assign(window, { setTimeout });
  });
}
