import type { Report } from '@tapsake/data/support/schemas';

import { ListRow } from '@app/components/ListRow';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatTimeOrDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

import { getReportRoles, RESOLUTION_STYLES } from '../describeReport';

export function ReportRow({ report }: { report: Report }) {
  const navigation = useAppNavigation();
  const { outcome } = report;
  const { icon, label } = outcome
    ? RESOLUTION_STYLES[outcome.resolution]
    : { icon: 'flag' as const, label: `${getReportRoles(report).reportedRole} was reported` };
  const statusLine = joinDetails(label, formatTimeOrDay(outcome?.resolvedAt ?? report.createdAt));

  return (
    <ListRow
      title={report.itemName}
      detail={`${statusLine}\n${report.reason}`}
      leading={<ToneIcon icon={icon} tone={outcome ? 'neutral' : 'danger'} />}
      onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
    />
  );
}
