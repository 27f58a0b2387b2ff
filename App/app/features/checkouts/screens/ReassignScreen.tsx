import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { ReassignmentRequest } from '@tapsake/data/checkouts/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';
import { ROLE_NAMES } from '@tapsake/data/orgs/permissions';

import { useApiMutation } from '@app/api/useApiMutation';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { ListRow } from '@app/components/ListRow';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { UserAvatar } from '@app/components/UserAvatar';
import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';
import { useMembersQuery } from '@app/features/orgs/hooks/useMembersQuery';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

export function ReassignScreen({ route, navigation }: ScreenProps<'Reassign'>) {
  const { orgId, itemId, checkout } = route.params;
  const { api, saveItem } = useOfflineStore();
  const showToast = useToast();
  const { data: members, error, isPaused, refetch } = useMembersQuery(orgId);
  const otherMembers = members?.filter(({ id }) => id !== checkout.holderUserId);
  // Each choice has its own request id, so that saving it again is a retry.
  const [request, setRequest] = useState<ReassignmentRequest>();

  const reassignMutation = useApiMutation({
    mutationFn: () =>
      api.post<ItemSnapshot>(`/api/items/${itemId}/reassignments`, request).then(saveItem),
    onSuccess: () => showToast({ tone: 'success', title: 'Reassigned' }),
  });

  return (
    <ScreenLayout
      title="Reassign"
      leftAction={{ label: 'Cancel', onPress: () => navigation.goBack() }}
      rightAction={{
        label: 'Save',
        isEmphasized: true,
        isDisabled: !request,
        isPending: reassignMutation.isPending,
        onPress: () => reassignMutation.mutate(undefined, { onSuccess: () => navigation.goBack() }),
      }}
    >
      <PagedList
        query={{ data: otherMembers, error, isPaused, refetch }}
        header={
          <Footnote
            icon="account-arrow-right-outline"
            text={`Choose who takes it over from ${checkout.holderName}.`}
          />
        }
        renderRow={({ id: holderUserId, displayName, role }) => (
          <ListRow
            title={displayName}
            detail={ROLE_NAMES[role]}
            leading={<UserAvatar name={displayName} />}
            selection={{ role: 'radio', isSelected: request?.holderUserId === holderUserId }}
            onPress={() =>
              setRequest({ id: generateUuid(), checkoutId: checkout.id, holderUserId })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title="No one else is here yet"
            message="Invite your team from the Organization tab."
          />
        }
      />
    </ScreenLayout>
  );
}
