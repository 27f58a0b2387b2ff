import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { OrgLoader } from '../components/OrgLoader';
import { SiteListRow } from '../components/SiteListRow';
import { useSitesQuery } from '../hooks/useSitesQuery';

const TITLE = 'Sites';

function SiteList({ org }: { org: Org }) {
  const navigation = useAppNavigation();
  const sitesQuery = useSitesQuery(org.id, { includeItemCount: true });
  const canManage = hasPermission(org.role, 'manageSites');
  const openSiteForm = () => navigation.navigate('SiteForm', { orgId: org.id });

  return (
    <ScreenLayout
      title={TITLE}
      rightAction={canManage ? { label: 'Add', onPress: openSiteForm } : undefined}
    >
      <PagedList
        query={sitesQuery}
        renderRow={(site) => <SiteListRow site={site} canManage={canManage} />}
        emptyState={
          <EmptyState
            icon="warehouse"
            title="No sites yet"
            message={
              canManage
                ? 'Add the sites, vans and warehouses where your items belong.'
                : 'The Owner or an Admin can add sites, vans and warehouses.'
            }
          >
            {canManage && <AppButton label="Add your first site" onPress={openSiteForm} />}
          </EmptyState>
        }
      />
    </ScreenLayout>
  );
}

export function SiteListScreen({ route }: ScreenProps<'SiteList'>) {
  return (
    <OrgLoader orgId={route.params.orgId} title={TITLE}>
      {(org) => <SiteList org={org} />}
    </OrgLoader>
  );
}
