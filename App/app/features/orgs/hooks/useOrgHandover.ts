import type { Member } from '@tapsake/data/orgs/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

/** Hands over after a confirmation, and after a second one if the organization would lapse. */
export function useOrgHandover(orgId: string) {
  const api = useApi();
  const navigation = useAppNavigation();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const path = `/api/orgs/${orgId}/owner`;

  /** Resolves to false when the user does not accept the lapse. */
  async function sendHandover({ id: userId, displayName }: Member): Promise<boolean> {
    try {
      await api.put(path, { userId });
      return true;
    } catch (error) {
      if (!hasErrorCode(error, 'HANDOVER_LAPSES_PLAN')) throw error;
    }
    const allowPlanLapse = await requestConfirmation({
      title: `${displayName} has no Business plan`,
      message: 'New tags, invitations, audits, import and export will pause until they subscribe.',
      confirmLabel: 'Hand over anyway',
      isDestructive: true,
    });
    if (allowPlanLapse) await api.put(path, { userId, allowPlanLapse });
    return allowPlanLapse;
  }
  const mutation = useApiMutation({ mutationFn: sendHandover });

  async function handOverOrg(member: Member) {
    const isConfirmed = await requestConfirmation({
      title: `Make ${member.displayName} the Owner?`,
      message: 'You become an Admin. Only the new Owner can undo this.',
      confirmLabel: 'Make Owner',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    mutation.mutate(member, {
      onSuccess(isHandedOver) {
        if (!isHandedOver) return;
        showToast({ tone: 'success', title: `${member.displayName} is now the Owner` });
        navigation.goBack();
      },
    });
  }

  return { handOverOrg, isPending: mutation.isPending };
}
