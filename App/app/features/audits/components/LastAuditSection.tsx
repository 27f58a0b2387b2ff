import { useQuery } from '@tanstack/react-query';

import type { LastAuditResult } from '@tapsake/data/audits/schemas';
import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatCalendarDate } from '@app/utils/formatDates';

import { LineDetail } from './LineDetail';
import { LineStatusChip } from './LineStatusChip';

function LastAuditRow({ audit, line }: NonNullable<LastAuditResult['lastAudit']>) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      title={formatCalendarDate(audit.finishedAt ?? audit.startedAt)}
      detail={<LineDetail line={line} text={audit.siteName} />}
      leading={<IconTile icon="clipboard-check" color="green" />}
      trailing={<LineStatusChip line={line} />}
      onPress={() => navigation.push('Audit', { audit })}
    />
  );
}

export function LastAuditSection({ item }: { item: Item }) {
  const api = useApi();
  const path = `/api/items/${item.id}/last-audit`;
  const resultQuery = useQuery({
    queryKey: [path],
    queryFn: () => api.get<LastAuditResult>(path),
    enabled: item.orgId !== null,
  });
  const lastAudit = resultQuery.data?.lastAudit;
  if (!item.orgId) return null;

  return (
    <ListSection title="Last audit" leadingWidth={30}>
      {lastAudit === undefined && <SectionPlaceholder query={resultQuery} />}
      {lastAudit === null && (
        <ListRow
          title="Not audited yet"
          leading={<IconTile icon="clipboard-check" color="gray" />}
        />
      )}
      {lastAudit && <LastAuditRow {...lastAudit} />}
    </ListSection>
  );
}
