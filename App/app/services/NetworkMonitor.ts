export interface NetworkMonitor {
  /** Reports the current state and then each change. Returns the unsubscribe function. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}
