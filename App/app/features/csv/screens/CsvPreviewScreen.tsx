import { useState } from 'react';

import type { DateOrder } from '@tapsake/data/csv/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { Footnote } from '@app/components/Footnote';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';
import { formatQuantity } from '@app/utils/formatCounts';

import { DateOrderSection } from '../components/DateOrderSection';
import { IgnoredColumnsSection } from '../components/IgnoredColumnsSection';
import { ImportCounts } from '../components/ImportCounts';
import { ImportProgressView } from '../components/ImportProgressView';
import { PlannedChanges } from '../components/PlannedChanges';
import { PreviewErrorCard } from '../components/PreviewErrorCard';
import { SkippedRowsSection } from '../components/SkippedRowsSection';
import { useImportMutation } from '../hooks/useImportMutation';
import { usePreviewMutation } from '../hooks/usePreviewMutation';

export function CsvPreviewScreen({ route, navigation }: ScreenProps<'CsvPreview'>) {
  const { orgId, file } = route.params;
  const [report, setReport] = useState(route.params.report);
  const previewMutation = usePreviewMutation(orgId);
  const { startImport, isImporting, uploadedFraction } = useImportMutation(orgId);

  if (isImporting) {
    return (
      <ScreenLayout title="Importing">
        <ImportProgressView orgId={orgId} uploadedFraction={uploadedFraction} />
      </ScreenLayout>
    );
  }

  const input = {
    file,
    columnMapping: report.columnMapping,
    dateOrder: report.dateOrder ?? undefined,
  };
  const pendingOrder = previewMutation.isPending ? previewMutation.variables.dateOrder : undefined;
  const needsDateOrder = report.ambiguousDate !== null && report.dateOrder === null;
  const changeCount = report.createdCount + report.updatedCount;

  function selectDateOrder(dateOrder: DateOrder) {
    previewMutation.mutate(
      { ...input, dateOrder },
      { onSuccess: (newReport) => setReport(newReport) },
    );
  }

  return (
    <ScreenLayout title="Preview">
      <ScrollContent>
        <ImportCounts report={report} />
        {report.ambiguousDate && (
          <DateOrderSection
            ambiguousDate={report.ambiguousDate}
            selectedOrder={pendingOrder ?? input.dateOrder}
            onSelect={selectDateOrder}
          />
        )}
        <SkippedRowsSection report={report} />
        <PlannedChanges report={report} />
        <IgnoredColumnsSection headers={report.ignoredColumns} />
      </ScrollContent>
      <BottomBar>
        <PreviewErrorCard error={previewMutation.error} />
        {needsDateOrder && (
          <Footnote icon="calendar-question" text="Answer the date question first." isCentered />
        )}
        <AppButton
          label={
            changeCount > 0 ? `Import ${formatQuantity(changeCount, 'item')}` : 'Nothing to import'
          }
          isDisabled={needsDateOrder || changeCount === 0}
          isPending={previewMutation.isPending}
          onPress={() => startImport(input)}
        />
        {changeCount === 0 && (
          <AppButton
            label="Choose another file"
            variant="text"
            onPress={() => navigation.popTo('CsvImport', { orgId })}
          />
        )}
      </BottomBar>
    </ScreenLayout>
  );
}
