import type {
  NotificationPermission,
  SystemNotification,
  SystemNotifications,
} from '@app/services/SystemNotifications';

import { ListenerSet } from './ListenerSet.ts';

export class FakeSystemNotifications implements SystemNotifications {
  permission: NotificationPermission = 'granted';
  /** The result of the prompt, which appears only while `permission` is undetermined. */
  promptResult: NotificationPermission = 'granted';
  readonly shownNotifications: SystemNotification[] = [];

  private readonly pressListeners = new ListenerSet<SystemNotification['data']>();

  getPermission = () => Promise.resolve(this.permission);

  requestPermission = () => {
    if (this.permission === 'undetermined') this.permission = this.promptResult;
    return Promise.resolve(this.permission);
  };

  showNotification = (notification: SystemNotification) => {
    if (this.permission === 'granted') this.shownNotifications.push(notification);
    return Promise.resolve();
  };

  subscribeToPresses = this.pressListeners.subscribe;

  emitPress(data: SystemNotification['data']): void {
    this.pressListeners.emit(data);
  }
}
