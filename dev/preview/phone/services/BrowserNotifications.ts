import type { SystemNotification } from '@app/services/SystemNotifications';

import { FakeSystemNotifications } from '../../../fakes/devices/FakeSystemNotifications.ts';
import { ListenerSet } from '../../../fakes/devices/ListenerSet.ts';

export class BrowserNotifications extends FakeSystemNotifications {
  /** Receives the notification to show in the banner, or null to hide the banner. */
  readonly bannerListeners = new ListenerSet<SystemNotification | null>();

  override showNotification = (notification: SystemNotification) => {
    if (this.permission === 'granted') {
      this.shownNotifications.push(notification);
      this.bannerListeners.emit(notification);
    }
    return Promise.resolve();
  };

  pressLatestNotification(): void {
    const notification = this.shownNotifications.at(-1);
    if (!notification) throw new Error('shownNotifications is empty');
    this.bannerListeners.emit(null);
    this.emitPress(notification.data);
  }
}
