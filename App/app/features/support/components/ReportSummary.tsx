import type { Report } from '@tapsake/data/support/schemas';

import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { NoticeCard } from '@app/components/NoticeCard';
import { StatusCard } from '@app/components/StatusCard';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { formatDayAndTime } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

import { RESOLUTION_STYLES } from '../describeReport';

export function ReportSummary({ report }: { report: Report }) {
  const navigation = useAppNavigation();
  const { outcome, threadId } = report;
  return (
    <>
      {outcome && (
        <NoticeCard
          tone="success"
          title={RESOLUTION_STYLES[outcome.resolution].label}
          message={joinDetails(outcome.resolverName, formatDayAndTime(outcome.resolvedAt))}
        />
      )}
      <StatusCard
        leading={<ToneIcon icon="flag" tone={outcome ? 'neutral' : 'danger'} />}
        title={report.itemName}
        detail={`Reported ${formatDayAndTime(report.createdAt)}`}
      >
        <AppText selectable>“{report.reason}”</AppText>
        <AppButton
          label="Read conversation"
          icon="message-text-outline"
          variant="tonal"
          isCompact
          onPress={() => navigation.navigate('Thread', { threadId })}
        />
      </StatusCard>
    </>
  );
}
