import { useSession } from '@app/api/useSession';
import { useQueueStatus } from '@app/features/offline/hooks/useQueueStatus';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { formatQuantity } from '@app/utils/formatCounts';

function describeSignOut(pendingCount: number): string {
  if (pendingCount === 0) return 'Your tags keep working, and your items stay in your account.';
  return `${formatQuantity(pendingCount, 'change')} made offline will be sent when you next sign in on this phone.`;
}

/** Returns `signOut`, which asks first and works without a connection. */
export function useSignOut() {
  const { api, setSession } = useSession();
  const { pendingCount } = useQueueStatus();
  const requestConfirmation = useConfirmation();

  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: describeSignOut(pendingCount),
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setSession(null);
    // The phone holds the only copy of the token, so a failed revocation needs no retry.
    await api.delete('/api/sessions/current').catch(() => undefined);
  };
}
