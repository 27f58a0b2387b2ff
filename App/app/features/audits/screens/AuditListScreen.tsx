import { useState } from 'react';

import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { FilterChipRow } from '@app/components/FilterChip';
import { ListHeader } from '@app/components/ListHeader';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { LapsedPlanCard } from '@app/features/orgs/components/LapsedPlanCard';
import { OrgLoader } from '@app/features/orgs/components/OrgLoader';
import { SiteFilterChip } from '@app/features/tags/components/SiteFilterChip';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { AuditRow } from '../components/AuditRow';
import { useAuditListQuery } from '../hooks/useAuditListQuery';

const TITLE = 'Audits';

function AuditList({ org }: { org: Org }) {
  const navigation = useAppNavigation();
  const [siteId, setSiteId] = useState<string>();
  const auditsQuery = useAuditListQuery(org.id, siteId);
  const canManage = hasPermission(org.role, 'manageAudits');
  const hasFilter = siteId !== undefined || auditsQuery.data?.length !== 0;

  return (
    <ScreenLayout title={TITLE}>
      <PagedList
        query={auditsQuery}
        renderRow={(audit) => <AuditRow audit={audit} />}
        header={
          <>
            {org.isPlanLapsed && (
              <ListHeader>
                <LapsedPlanCard org={org} />
              </ListHeader>
            )}
            {hasFilter && (
              <FilterChipRow>
                <SiteFilterChip orgId={org.id} siteId={siteId} onChange={setSiteId} />
              </FilterChipRow>
            )}
          </>
        }
        emptyState={
          <EmptyState
            icon="clipboard-check-outline"
            title={siteId ? 'No audits of this site' : 'No audits yet'}
            message={
              canManage
                ? 'Walk a site and scan its tags to see what’s there and what’s missing.'
                : 'Once the Owner or an Admin starts an audit, you can join it here.'
            }
          />
        }
      />
      {canManage && !org.isPlanLapsed && (
        <BottomBar>
          <AppButton
            label="New audit"
            onPress={() => navigation.navigate('AuditStart', { orgId: org.id, siteId })}
          />
        </BottomBar>
      )}
    </ScreenLayout>
  );
}

export function AuditListScreen({ route }: ScreenProps<'AuditList'>) {
  return (
    <OrgLoader orgId={route.params.orgId} title={TITLE}>
      {(org) => <AuditList org={org} />}
    </OrgLoader>
  );
}
