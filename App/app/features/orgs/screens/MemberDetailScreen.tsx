import { StyleSheet, View } from 'react-native';

import { canManageRole, hasPermission } from '@tapsake/data/orgs/permissions';
import type { MemberDetail, Org } from '@tapsake/data/orgs/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useCurrentUser } from '@app/api/useCurrentUser';
import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { DetailSkeleton } from '@app/components/Skeleton';
import { UserAvatar } from '@app/components/UserAvatar';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';
import { formatQuantity } from '@app/utils/formatCounts';
import { formatDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

import { MemberRoleSection } from '../components/MemberRoleSection';
import { OrgLoader } from '../components/OrgLoader';
import { RemoveMemberRow } from '../components/RemoveMemberRow';
import { useMemberQuery } from '../hooks/useMemberQuery';

function MemberHeading({ member }: { member: MemberDetail }) {
  return (
    <View style={styles.heading}>
      <UserAvatar name={member.displayName} size={80} />
      <AppText role="heading" variant="title" isCentered style={styles.name}>
        {member.displayName}
      </AppText>
      <AppText variant="detail" color="textSecondary" isCentered selectable>
        {joinDetails(member.email, `Joined ${formatDay(member.joinedAt)}`)}
      </AppText>
    </View>
  );
}

function MemberSections({ org, member }: { org: Org; member: MemberDetail }) {
  const navigation = useAppNavigation();
  const isCurrentUser = member.id === useCurrentUser().id;
  const canRemove = isCurrentUser ? member.role !== 'owner' : canManageRole(org.role, member.role);

  function openHeldItems() {
    const filter = { orgId: org.id, holderUserId: member.id };
    navigation.navigate('FilteredItemList', { title: member.displayName, filter });
  }

  return (
    <>
      <MemberHeading member={member} />
      <MemberRoleSection org={org} member={member} />
      <ListSection leadingWidth={30}>
        <ListRow
          title="Checked out"
          value={formatQuantity(member.heldItemCount, 'item')}
          leading={<IconTile icon="account-arrow-right" color="indigo" />}
          onPress={member.heldItemCount > 0 ? openHeldItems : undefined}
        />
        {(isCurrentUser || hasPermission(org.role, 'viewAllActivity')) && (
          <ListRow
            title="Activity"
            leading={<IconTile icon="history" color="slate" />}
            onPress={() => navigation.navigate('ActivityLog', { orgId: org.id, userId: member.id })}
          />
        )}
      </ListSection>
      {canRemove && (
        <ListSection>
          <RemoveMemberRow org={org} member={member} />
        </ListSection>
      )}
    </>
  );
}

export function MemberDetailScreen({ route }: ScreenProps<'MemberDetail'>) {
  const { orgId, userId } = route.params;
  const memberQuery = useMemberQuery(orgId, userId);
  const member = hasErrorCode(memberQuery.error, 'NOT_FOUND') ? undefined : memberQuery.data;
  return (
    <OrgLoader orgId={orgId} title="">
      {(org) => (
        <ScreenLayout title="">
          <ScrollContent onRefresh={memberQuery.refetch}>
            {member ? (
              <MemberSections org={org} member={member} />
            ) : (
              <QueryPlaceholder query={memberQuery} skeleton={<DetailSkeleton />} />
            )}
          </ScrollContent>
        </ScreenLayout>
      )}
    </OrgLoader>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm, maxWidth: '100%' },
});
