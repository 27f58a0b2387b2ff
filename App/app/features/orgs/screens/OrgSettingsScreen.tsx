import { hasPermission, ROLE_NAMES } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { OrgLoader } from '../components/OrgLoader';
import { RemoveMemberRow } from '../components/RemoveMemberRow';
import { formatTimeZone } from '../formatTimeZone';
import { useMemberQuery } from '../hooks/useMemberQuery';

const TITLE = 'Settings';

function OwnerActions({ orgId }: { orgId: string }) {
  const navigation = useAppNavigation();
  return (
    <>
      <ListSection footer="To leave, first make someone else the Owner.">
        <ListRow
          title="Hand over organization"
          titleColor="primary"
          onPress={() => navigation.navigate('OrgHandover', { orgId })}
        />
      </ListSection>
      <ListSection>
        <ListRow
          title="Delete organization"
          titleColor="error"
          onPress={() => navigation.navigate('OrgDeletion', { orgId })}
        />
      </ListSection>
    </>
  );
}

function LeaveSection({ org }: { org: Org }) {
  const memberQuery = useMemberQuery(org.id, useCurrentUser().id);
  return (
    <ListSection>
      {memberQuery.data ? (
        <RemoveMemberRow org={org} member={memberQuery.data} />
      ) : (
        <SectionPlaceholder query={memberQuery} />
      )}
    </ListSection>
  );
}

function OrgSettings({ org }: { org: Org }) {
  const navigation = useAppNavigation();
  const canManageOrg = hasPermission(org.role, 'manageOrg');
  const openForm = canManageOrg ? () => navigation.navigate('OrgForm', { org }) : undefined;
  const openPlans = canManageOrg ? () => navigation.navigate('Plans') : undefined;
  return (
    <ScreenLayout title={TITLE}>
      <ScrollContent>
        <ListSection leadingWidth={30}>
          <ListRow
            title="Name"
            leading={<IconTile icon="office-building" color="blue" />}
            detail={org.name}
            onPress={openForm}
          />
          <ListRow
            title="Time zone"
            leading={<IconTile icon="earth" color="teal" />}
            detail={formatTimeZone(org.timeZone)}
            onPress={openForm}
          />
        </ListSection>
        <ListSection
          leadingWidth={30}
          footer="The organization uses its Owner’s plan. Members need none."
        >
          <ListRow
            title="Your role"
            leading={<IconTile icon="account" color="indigo" />}
            value={ROLE_NAMES[org.role]}
          />
          <ListRow
            title="Plan"
            leading={<IconTile icon="star" color="purple" />}
            value={org.isPlanLapsed ? 'Ended' : 'Business'}
            onPress={openPlans}
          />
        </ListSection>
        {canManageOrg ? <OwnerActions orgId={org.id} /> : <LeaveSection org={org} />}
      </ScrollContent>
    </ScreenLayout>
  );
}

export function OrgSettingsScreen({ route }: ScreenProps<'OrgSettings'>) {
  return (
    <OrgLoader orgId={route.params.orgId} title={TITLE}>
      {(org) => <OrgSettings org={org} />}
    </OrgLoader>
  );
}
