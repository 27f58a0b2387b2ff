import { useState } from 'react';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { ListHeader } from '@app/components/ListHeader';
import { NoticeCard } from '@app/components/NoticeCard';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { MemberRow } from '../components/MemberRow';
import { useMembersQuery } from '../hooks/useMembersQuery';
import { useOrgHandover } from '../hooks/useOrgHandover';

export function OrgHandoverScreen({ route, navigation }: ScreenProps<'OrgHandover'>) {
  const { orgId } = route.params;
  const membersQuery = useMembersQuery(orgId);
  const { handOverOrg, isPending } = useOrgHandover(orgId);
  const [newOwnerId, setNewOwnerId] = useState<string | null>(null);

  const candidates = membersQuery.data?.filter(({ role }) => role !== 'owner');
  const newOwner = candidates?.find(({ id }) => id === newOwnerId);
  const hasCandidates = Boolean(candidates?.length);

  return (
    <ScreenLayout
      title="New Owner"
      leftAction={{ label: 'Cancel', isDisabled: isPending, onPress: () => navigation.goBack() }}
    >
      <PagedList
        query={{ ...membersQuery, data: candidates }}
        header={
          hasCandidates && (
            <ListHeader>
              <NoticeCard
                tone="primary"
                title="The new Owner’s plan applies"
                message="They need Business to keep every feature. Your own subscription continues until you cancel it."
              />
            </ListHeader>
          )
        }
        renderRow={(member) => (
          <MemberRow
            member={member}
            selection={{ role: 'radio', isSelected: member.id === newOwnerId }}
            onPress={() => setNewOwnerId(member.id)}
          />
        )}
        emptyState={
          <EmptyState
            icon="account-plus-outline"
            title="You’re the only member"
            message="Invite someone first. You can hand over once they’ve joined."
          >
            <AppButton
              label="Invite someone"
              onPress={() => navigation.replace('InvitationForm', { orgId })}
            />
          </EmptyState>
        }
      />
      {hasCandidates && (
        <BottomBar>
          <AppButton
            label="Hand over"
            isDisabled={!newOwner}
            isPending={isPending}
            onPress={() => newOwner && void handOverOrg(newOwner)}
          />
        </BottomBar>
      )}
    </ScreenLayout>
  );
}
