import type { HeldItemsChoice, Member, Org } from '@tapsake/data/orgs/schemas';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useCurrentUser } from '@app/api/useCurrentUser';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { getMemberPath } from './useMemberQuery';

/** Removes `member`, or leaves when that is the user, and closes the screens that depend on them. */
export function useMemberRemoval(org: Org, member: Member) {
  const api = useApi();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isLeaving = member.id === useCurrentUser().id;

  function openHeldItemsChoice() {
    navigation.navigate('MemberRemoval', { orgId: org.id, userId: member.id });
  }

  const mutation = useApiMutation({
    mutationFn: (heldItems: HeldItemsChoice | undefined) =>
      api.delete(getMemberPath(org.id, member.id), { heldItems }),
    onSuccess() {
      const title = isLeaving ? `You left ${org.name}` : `Removed ${member.displayName}`;
      showToast({ tone: 'success', title });
    },
    onError(error) {
      if (hasErrorCode(error, 'MEMBER_HOLDS_ITEMS')) openHeldItemsChoice();
      else showToast({ tone: 'danger', title: getErrorMessage(error) });
    },
  });

  function closeScreens() {
    if (isLeaving) navigation.popToTop();
    else navigation.popTo('MemberList', { orgId: org.id });
  }

  function removeMember(heldItems?: HeldItemsChoice) {
    mutation.mutate(heldItems, { onSuccess: closeScreens });
  }

  return { isLeaving, isPending: mutation.isPending, removeMember, openHeldItemsChoice };
}
