import type { Audit } from '@tapsake/data/audits/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { StatusChip } from '@app/components/StatusChip';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatInteger } from '@app/utils/formatCounts';
import { formatDay } from '@app/utils/formatDates';
import { capitalizeFirstLetter, joinDetails } from '@app/utils/formatText';

import { formatProgress } from '../formatProgress';

function AuditStatusChip({ audit: { finishedAt, tally } }: { audit: Audit }) {
  if (!finishedAt) return <StatusChip label="In progress" tone="primary" />;
  if (tally.missingCount > 0)
    return <StatusChip label={`${formatInteger(tally.missingCount)} missing`} tone="danger" />;
  if (tally.flaggedCount > 0)
    return <StatusChip label={`${formatInteger(tally.flaggedCount)} flagged`} tone="warning" />;
  return <StatusChip label="All present" tone="success" />;
}

export function AuditRow({ audit }: { audit: Audit }) {
  const navigation = useAppNavigation();
  const day = capitalizeFirstLetter(formatDay(audit.finishedAt ?? audit.startedAt));
  return (
    <ListRow
      title={audit.siteName}
      detail={joinDetails(day, formatProgress(audit.tally))}
      leading={
        audit.finishedAt ? (
          <IconTile icon="clipboard-check" color="green" size={44} />
        ) : (
          <IconTile icon="clipboard-text-clock" color="blue" size={44} />
        )
      }
      trailing={<AuditStatusChip audit={audit} />}
      hasChevron={false}
      onPress={() => navigation.navigate('Audit', { audit })}
    />
  );
}
