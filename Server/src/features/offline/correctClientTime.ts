/** A smaller difference between the two clocks can be the transit time of the request. */
export const CLOCK_TOLERANCE_MS = 60_000;

/**
 * Converts `clientTime` to the server's clock, given that the client's showed `sentAt` at `now`.
 * The result is in UTC and never after `now`, which is also the default.
 */
export function correctClientTime(
  clientTime: string | undefined,
  sentAt: string | undefined,
  now: Date,
): string {
  if (!clientTime) return now.toISOString();
  const offsetMs = sentAt ? now.getTime() - Date.parse(sentAt) : 0;
  const correctionMs = Math.abs(offsetMs) < CLOCK_TOLERANCE_MS ? 0 : offsetMs;
  return new Date(Math.min(Date.parse(clientTime) + correctionMs, now.getTime())).toISOString();
}
