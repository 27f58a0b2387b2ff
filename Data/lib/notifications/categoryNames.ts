import type { NotificationCategory } from './schemas.ts';

export const NOTIFICATION_CATEGORY_NAMES: Record<NotificationCategory, string> = {
  lost: 'Lost item alerts',
  lending: 'Lending due dates',
  transfer: 'Transfer requests',
  chat: 'Chat messages',
};
