import type { ActivityPage } from '@tapsake/data/activity/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import { usePagedQuery } from '@app/api/usePagedQuery';
import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { OrgLoader } from '@app/features/orgs/components/OrgLoader';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ActivityFilterBar } from '../components/ActivityFilterBar';
import { ACTIVITY_AVATAR_SIZE, ActivityRow } from '../components/ActivityRow';

const getActivityRows = (page: ActivityPage) => page.activities;

interface Props extends ScreenProps<'ActivityLog'> {
  canViewAll: boolean;
}

function ActivityList({ route, navigation, canViewAll }: Props) {
  const { orgId, userId, itemId } = route.params;
  const activityQuery = usePagedQuery({
    path: `/api/orgs/${orgId}/activity`,
    params: { userId, itemId },
    getRows: getActivityRows,
  });

  const isFiltered = userId !== undefined || itemId !== undefined;
  const clearFilters = () => navigation.setParams({ userId: undefined, itemId: undefined });
  const emptyState = isFiltered ? (
    <EmptyState
      icon="magnify"
      tone="neutral"
      title="No results"
      message="No activity matches these filters."
    >
      <AppButton label="Clear filters" variant="tonal" onPress={clearFilters} />
    </EmptyState>
  ) : (
    <EmptyState
      icon="history"
      title="No activity yet"
      message="Checkouts, returns and other changes appear here."
    />
  );

  return (
    <ScreenLayout title={canViewAll ? 'Activity' : 'Your Activity'}>
      <PagedList
        query={activityQuery}
        header={
          <ActivityFilterBar
            filter={route.params}
            hasUserFilter={canViewAll}
            onChange={(changes) => navigation.setParams(changes)}
          />
        }
        renderRow={(activity) => <ActivityRow activity={activity} />}
        leadingWidth={ACTIVITY_AVATAR_SIZE}
        emptyState={emptyState}
      />
    </ScreenLayout>
  );
}

export function ActivityLogScreen(props: ScreenProps<'ActivityLog'>) {
  return (
    <OrgLoader orgId={props.route.params.orgId} title="Activity">
      {({ role }) => (
        <ActivityList {...props} canViewAll={hasPermission(role, 'viewAllActivity')} />
      )}
    </OrgLoader>
  );
}
