import { useQueryClient } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

import type { Org } from '@tapsake/data/orgs/schemas';

import { useRefetchOnFocus } from '@app/api/useRefetchOnFocus';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { InvitationCards } from '../components/InvitationCards';
import { LapsedPlanCard } from '../components/LapsedPlanCard';
import { ManagerSections } from '../home/ManagerSections';
import { OrgCountTiles } from '../home/OrgCountTiles';
import { OrgIntroduction } from '../home/OrgIntroduction';
import { OrgMenuSection } from '../home/OrgMenuSection';
import { OrgSwitcher } from '../home/OrgSwitcher';
import { useOrgSelection } from '../hooks/useOrgSelection';
import { ORGS_PATH, useOrgsQuery } from '../hooks/useOrgsQuery';

function OrgOverview({ org }: { org: Org }) {
  return (
    <>
      <View style={styles.summary}>
        <OrgSwitcher selectedOrg={org} />
        <LapsedPlanCard org={org} />
        <OrgCountTiles orgId={org.id} />
      </View>
      <OrgMenuSection orgId={org.id} />
      <ManagerSections org={org} />
    </>
  );
}

export function OrgHomeScreen() {
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const orgsQuery = useOrgsQuery();
  const { selectedOrgId, isSelectionLoaded } = useOrgSelection();
  useRefetchOnFocus(ORGS_PATH);

  const orgs = isSelectionLoaded ? orgsQuery.data : undefined;
  const org = orgs?.find(({ id }) => id === selectedOrgId) ?? orgs?.[0];

  return (
    <ScreenLayout
      title="Organization"
      hasLargeTitle
      rightAction={
        org && {
          label: 'Organization settings',
          icon: 'cog-outline',
          onPress: () => navigation.navigate('OrgSettings', { orgId: org.id }),
        }
      }
    >
      <ScrollContent onRefresh={() => queryClient.invalidateQueries()}>
        <InvitationCards />
        {!orgs && <QueryPlaceholder query={orgsQuery} />}
        {orgs?.length === 0 && <OrgIntroduction />}
        {org && <OrgOverview org={org} />}
      </ScrollContent>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginTop: -spacing.sm },
});
