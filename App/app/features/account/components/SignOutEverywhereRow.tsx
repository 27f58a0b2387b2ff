import { useApiMutation } from '@app/api/useApiMutation';
import { useSession } from '@app/api/useSession';
import { ListRow } from '@app/components/ListRow';
import { useConfirmation } from '@app/hooks/useConfirmation';

export function SignOutEverywhereRow() {
  const { api, setSession } = useSession();
  const requestConfirmation = useConfirmation();
  const signOutMutation = useApiMutation({
    mutationFn: () => api.delete('/api/sessions'),
    onSuccess: () => setSession(null),
  });

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out everywhere?',
      message: 'You’ll need your password to sign in again on each phone, including this one.',
      confirmLabel: 'Sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOutMutation.mutate();
  }

  return (
    <ListRow
      title="Sign out everywhere"
      titleColor="primary"
      isPending={signOutMutation.isPending}
      onPress={() => void confirmSignOut()}
    />
  );
}
