import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { DetailSkeleton } from '@app/components/Skeleton';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ReportActions } from '../components/ReportActions';
import { ReportParticipants } from '../components/ReportParticipants';
import { ReportSummary } from '../components/ReportSummary';
import { useReportQuery } from '../hooks/useReportQuery';

export function ReportDetailScreen({ route }: ScreenProps<'ReportDetail'>) {
  const reportQuery = useReportQuery(route.params.reportId);
  const report = reportQuery.data;

  return (
    <ScreenLayout title="Report">
      <ScrollContent onRefresh={reportQuery.refetch}>
        {report ? (
          <>
            <ReportSummary report={report} />
            <ReportParticipants report={report} />
            {!report.outcome && <ReportActions report={report} />}
          </>
        ) : (
          <QueryPlaceholder query={reportQuery} skeleton={<DetailSkeleton />} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
