import type { Clock } from '@tapsake/server/services/Clock';

/** Follows the system clock until a test fixes the time. */
export class FakeClock implements Clock {
  #fixedTime: Date | null = null;

  getCurrentTime(): Date {
    return this.#fixedTime ?? new Date();
  }

  setTime(time: Date | string): void {
    this.#fixedTime = new Date(time);
  }

  resetTime(): void {
    this.#fixedTime = null;
  }
}
