import { useSession } from '@app/api/useSession';
import { useConfirmation } from '@app/hooks/useConfirmation';

/** Returns `signOut`, which asks first and works without a connection. */
export function useSignOut() {
  const { api, setSession } = useSession();
  const requestConfirmation = useConfirmation();

  return async function signOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your tags keep working, and your items stay in your account.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setSession(null);
    // The phone holds the only copy of the token, so a failed revocation needs no retry.
    await api.delete('/api/sessions/current').catch(() => undefined);
  };
}
