import { useSession } from '@app/api/useSession';

import { useEmailLinkListener } from './hooks/useEmailLinkListener';
import { usePushNotifications } from './hooks/usePushNotifications';
import { usePushTokenRegistration } from './hooks/usePushTokenRegistration';

function PushListener({ userId }: { userId: string }) {
  usePushTokenRegistration();
  usePushNotifications(userId);
  return null;
}

/** Handles pushes and email links. It navigates, so it must follow the root navigator. */
export function NotificationListener() {
  const { session } = useSession();
  useEmailLinkListener(session !== null);
  return session && <PushListener userId={session.user.id} />;
}
