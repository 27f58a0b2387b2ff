export interface LinkService {
  /** The URL that launched the app, if any. */
  getInitialUrl: () => Promise<string | null>;
  /** Reports each URL that opens the running app. Returns the unsubscribe function. */
  subscribe: (listener: (url: string) => void) => () => void;
  openUrl: (url: string) => Promise<void>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
}
