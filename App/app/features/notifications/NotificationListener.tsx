import { useSession } from '@app/api/useSession';

import { usePushNotifications } from './hooks/usePushNotifications';
import { usePushTokenRegistration } from './hooks/usePushTokenRegistration';

function SignedInListener({ userId }: { userId: string }) {
  usePushTokenRegistration();
  usePushNotifications(userId);
  return null;
}

/** Receives the pushes of the signed-in user. It must be rendered after the root navigator. */
export function NotificationListener() {
  const { session } = useSession();
  return session && <SignedInListener userId={session.user.id} />;
}
