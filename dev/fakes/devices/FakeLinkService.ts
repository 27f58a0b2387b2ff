import type { LinkService } from '@app/services/LinkService';

import { ListenerSet } from './ListenerSet.ts';

export class FakeLinkService implements LinkService {
  initialUrl: string | null = null;
  settingsOpenCount = 0;
  /** URLs that the app asked the system to open. */
  readonly openedUrls: string[] = [];

  private readonly listeners = new ListenerSet<string>();

  getInitialUrl = () => Promise.resolve(this.initialUrl);

  subscribe = this.listeners.subscribe;

  openUrl = (url: string) => {
    this.openedUrls.push(url);
    return Promise.resolve();
  };

  openSettings = () => {
    this.settingsOpenCount += 1;
    return Promise.resolve();
  };

  /** Delivers `url` to the running app, as a universal link does. */
  emitUrl(url: string): void {
    this.listeners.emit(url);
  }
}
