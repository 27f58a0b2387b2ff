import type { OrgSummary } from '@tapsake/data/orgs/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { StatusChip } from '@app/components/StatusChip';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatInteger, formatQuantity } from '@app/utils/formatCounts';

import { useOrgSummaryQuery } from '../hooks/useOrgSummaryQuery';

function InspectionCountChip({ summary }: { summary: OrgSummary }) {
  const { overdueInspectionCount, dueSoonInspectionCount } = summary;
  if (overdueInspectionCount > 0) {
    return <StatusChip label={`${formatInteger(overdueInspectionCount)} overdue`} tone="danger" />;
  }
  if (dueSoonInspectionCount === 0) return null;
  return <StatusChip label={`${formatInteger(dueSoonInspectionCount)} due soon`} tone="warning" />;
}

/** The screens that every role can open. */
export function OrgMenuSection({ orgId }: { orgId: string }) {
  const navigation = useAppNavigation();
  const { data: summary } = useOrgSummaryQuery(orgId);
  return (
    <ListSection leadingWidth={30}>
      <ListRow
        title="Who has what"
        value={
          summary?.holderCount ? formatQuantity(summary.holderCount, 'person', 'people') : undefined
        }
        leading={<IconTile icon="account-arrow-right" color="indigo" />}
        onPress={() => navigation.navigate('HolderList', { orgId })}
      />
      <ListRow
        title="Members"
        value={summary && formatInteger(summary.memberCount)}
        leading={<IconTile icon="account-multiple" color="blue" />}
        onPress={() => navigation.navigate('MemberList', { orgId })}
      />
      <ListRow
        title="Sites"
        value={summary && formatInteger(summary.siteCount)}
        leading={<IconTile icon="warehouse" color="teal" />}
        onPress={() => navigation.navigate('SiteList', { orgId })}
      />
      <ListRow
        title="Audits"
        value={
          summary?.openAuditCount
            ? `${formatInteger(summary.openAuditCount)} in progress`
            : undefined
        }
        leading={<IconTile icon="clipboard-check" color="green" />}
        onPress={() => navigation.navigate('AuditList', { orgId })}
      />
      <ListRow
        title="Inspections"
        trailing={summary && <InspectionCountChip summary={summary} />}
        leading={<IconTile icon="calendar-clock" color="orange" />}
        onPress={() => navigation.navigate('InspectionList', { orgId })}
      />
      <ListRow
        title="Activity"
        leading={<IconTile icon="history" color="slate" />}
        onPress={() => navigation.navigate('ActivityLog', { orgId })}
      />
    </ListSection>
  );
}
