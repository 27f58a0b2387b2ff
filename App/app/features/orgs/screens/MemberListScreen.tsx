import { useQueryClient } from '@tanstack/react-query';

import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useSearchText } from '@app/hooks/useSearchText';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { matchesSearch } from '@app/utils/searchText';

import { MemberRow } from '../components/MemberRow';
import { OrgLoader } from '../components/OrgLoader';
import { SentInvitationsSection } from '../components/SentInvitationsSection';
import { useMembersQuery } from '../hooks/useMembersQuery';

const TITLE = 'Members';

function MemberList({ org }: { org: Org }) {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const membersQuery = useMembersQuery(org.id);
  const [search = '', setSearchText] = useSearchText();

  const canInvite = hasPermission(org.role, 'manageMembers');
  const inviteAction = {
    label: 'Invite',
    onPress: () => navigation.navigate('InvitationForm', { orgId: org.id }),
  };

  return (
    <ScreenLayout
      title={TITLE}
      search={{ placeholder: 'Search members', onChangeText: setSearchText }}
      rightAction={canInvite ? inviteAction : undefined}
    >
      <PagedList
        query={{
          ...membersQuery,
          data: membersQuery.data?.filter(({ displayName }) => matchesSearch(displayName, search)),
          // Pull to refresh also refetches the invitations in the footer.
          refetch: () => queryClient.invalidateQueries(),
        }}
        renderRow={(member) => (
          <MemberRow
            member={member}
            onPress={() =>
              navigation.navigate('MemberDetail', { orgId: org.id, userId: member.id })
            }
          />
        )}
        footer={canInvite && !search && <SentInvitationsSection org={org} />}
        emptyState={
          <EmptyState
            icon="magnify"
            tone="neutral"
            title="No results"
            message="Try another name."
          />
        }
      />
    </ScreenLayout>
  );
}

export function MemberListScreen({ route }: ScreenProps<'MemberList'>) {
  return (
    <OrgLoader orgId={route.params.orgId} title={TITLE}>
      {(org) => <MemberList org={org} />}
    </OrgLoader>
  );
}
