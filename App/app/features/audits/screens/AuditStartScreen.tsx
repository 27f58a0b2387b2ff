import { useState } from 'react';

import type { Audit } from '@tapsake/data/audits/schemas';
import type { Org, Site } from '@tapsake/data/orgs/schemas';

import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { OrgLoader } from '@app/features/orgs/components/OrgLoader';
import { SITE_KIND_STYLES } from '@app/features/orgs/siteKindStyles';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatQuantity } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { useAuditableSitesQuery } from '../hooks/useAuditableSitesQuery';
import { useAuditContext } from '../hooks/useAuditContext';
import { useAuditListQuery } from '../hooks/useAuditListQuery';
import { startAudit } from '../replica/localAudits';

const TITLE = 'Choose a Site';

function SitePicker({ org, initialSiteId }: { org: Org; initialSiteId: string | undefined }) {
  const navigation = useAppNavigation();
  const context = useAuditContext(org.id);
  const sitesQuery = useAuditableSitesQuery(org.id);
  const { data: audits = [] } = useAuditListQuery(org.id);
  const [siteId, setSiteId] = useState(initialSiteId);
  const hasSites = Boolean(sitesQuery.data?.length);
  const selectedSite = sitesQuery.data?.find(({ id }) => id === siteId);
  const startMutation = useApiMutation({
    mutationFn: (site: Site) => startAudit(context, org.name, site),
  });

  const findOpenAudit = (site: Site) =>
    audits.find((audit) => audit.siteId === site.id && !audit.finishedAt);
  const showAudit = (audit: Audit) => navigation.replace('Audit', { audit });

  function startOrContinueAudit(site: Site) {
    const openAudit = findOpenAudit(site);
    if (openAudit) showAudit(openAudit);
    else startMutation.mutate(site, { onSuccess: showAudit });
  }

  function renderSite(site: Site) {
    const { icon, color } = SITE_KIND_STYLES[site.kind];
    return (
      <ListRow
        title={site.name}
        detail={joinDetails(
          formatQuantity(site.itemCount ?? 0, 'item'),
          findOpenAudit(site) && 'Audit in progress',
        )}
        leading={<IconTile icon={icon} color={color} size={44} />}
        selection={{ role: 'radio', isSelected: site.id === siteId }}
        onPress={() => setSiteId(site.id)}
      />
    );
  }

  return (
    <ScreenLayout title={TITLE}>
      <PagedList
        query={sitesQuery}
        renderRow={renderSite}
        footer={
          <Footnote
            icon="account-multiple-outline"
            text="Everyone in the organization can scan into the audit, with or without a signal."
          />
        }
        emptyState={
          <EmptyState
            icon="warehouse"
            title="No sites yet"
            message="An audit checks the items of one site, van or warehouse."
          >
            <AppButton
              label="Add your first site"
              onPress={() => navigation.navigate('SiteForm', { orgId: org.id })}
            />
          </EmptyState>
        }
      />
      {hasSites && (
        <BottomBar>
          <AppButton
            label={selectedSite && findOpenAudit(selectedSite) ? 'Continue audit' : 'Start audit'}
            isDisabled={!selectedSite}
            isPending={startMutation.isPending}
            onPress={() => selectedSite && startOrContinueAudit(selectedSite)}
          />
        </BottomBar>
      )}
    </ScreenLayout>
  );
}

export function AuditStartScreen({ route }: ScreenProps<'AuditStart'>) {
  const { orgId, siteId } = route.params;
  return (
    <OrgLoader orgId={orgId} title={TITLE}>
      {(org) => <SitePicker org={org} initialSiteId={siteId} />}
    </OrgLoader>
  );
}
