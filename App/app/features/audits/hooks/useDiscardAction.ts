import { useApiMutation } from '@app/api/useApiMutation';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import type { AuditReplica } from '../replica/AuditReplica';

/** The header action that deletes an audit that was started by mistake. */
export function useDiscardAction(replica: AuditReplica) {
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const { mutate: discardAudit, isPending } = useApiMutation({
    mutationFn: () => replica.discardAudit(),
    onSuccess: () => showToast({ tone: 'success', title: 'Audit discarded' }),
  });

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: 'Discard this audit?',
      message: 'Its results and flags will be deleted for everyone. This can’t be undone.',
      confirmLabel: 'Discard',
      isDestructive: true,
    });
    if (isConfirmed) discardAudit(undefined, { onSuccess: () => navigation.goBack() });
  }

  return {
    label: 'Discard audit',
    icon: 'trash-can-outline',
    isPending,
    onPress: () => void confirmDiscard(),
  } as const;
}
