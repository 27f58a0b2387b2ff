import type { NetworkMonitor } from '@app/services/NetworkMonitor';

import { ListenerSet } from './ListenerSet.ts';

export class FakeNetworkMonitor implements NetworkMonitor {
  private isOnline = true;
  private readonly listeners = new ListenerSet<boolean>();

  subscribe = (listener: (isOnline: boolean) => void) => {
    listener(this.isOnline);
    return this.listeners.subscribe(listener);
  };

  setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.listeners.emit(isOnline);
  }
}
