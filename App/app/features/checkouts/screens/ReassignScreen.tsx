import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { ReassignmentRequest } from '@tapsake/data/checkouts/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ListHeader } from '@app/components/ListHeader';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemIdentityCard } from '@app/features/equipment/components/ItemIdentityCard';
import { useItemQuery } from '@app/features/items/hooks/useItemQuery';
import { useOfflineStore } from '@app/features/offline/hooks/useOfflineStore';
import { MemberRow } from '@app/features/orgs/components/MemberRow';
import { useMembersQuery } from '@app/features/orgs/hooks/useMembersQuery';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';

export function ReassignScreen({ route, navigation }: ScreenProps<'Reassign'>) {
  const { orgId, itemId, checkout } = route.params;
  const { api, saveItem } = useOfflineStore();
  const showToast = useToast();
  const item = useItemQuery(itemId).data;
  const membersQuery = useMembersQuery(orgId);
  const otherMembers = membersQuery.data?.filter(({ id }) => id !== checkout.holderUserId);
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
      leftAction={{
        label: 'Cancel',
        isDisabled: reassignMutation.isPending,
        onPress: () => navigation.goBack(),
      }}
      rightAction={{
        label: 'Save',
        isEmphasized: true,
        isDisabled: !request,
        isPending: reassignMutation.isPending,
        onPress: () => reassignMutation.mutate(undefined, { onSuccess: () => navigation.goBack() }),
      }}
    >
      <PagedList
        query={{ ...membersQuery, data: otherMembers }}
        header={
          <ListHeader
            label={otherMembers?.length ? `Who takes it from ${checkout.holderName}?` : undefined}
          >
            {item && <ItemIdentityCard item={item} />}
          </ListHeader>
        }
        renderRow={(member) => (
          <MemberRow
            member={member}
            selection={{ role: 'radio', isSelected: request?.holderUserId === member.id }}
            onPress={() =>
              setRequest({ id: generateUuid(), checkoutId: checkout.id, holderUserId: member.id })
            }
          />
        )}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title="No one else is here yet"
            message="You can reassign tools once someone has joined."
          >
            <AppButton
              label="Invite someone"
              onPress={() => navigation.replace('InvitationForm', { orgId })}
            />
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
}
