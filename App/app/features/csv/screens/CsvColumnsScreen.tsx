import { useState } from 'react';

import { canIdentifyItems, findMappedField } from '@tapsake/data/csv/importFields';
import type { ImportReport } from '@tapsake/data/csv/schemas';

import { AppButton } from '@app/components/AppButton';
import { BottomBar } from '@app/components/BottomBar';
import { Footnote } from '@app/components/Footnote';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { ScreenProps } from '@app/navigation/RootStack';
import { formatQuantity } from '@app/utils/formatCounts';
import { joinDetails } from '@app/utils/formatText';

import { assignColumn } from '../assignColumn';
import { ColumnRow } from '../components/ColumnRow';
import { PreviewErrorCard } from '../components/PreviewErrorCard';
import { usePreviewMutation } from '../hooks/usePreviewMutation';

function describeFile(report: ImportReport): string {
  const rowCount =
    report.createdCount + report.updatedCount + report.unchangedCount + report.skippedCount;
  return joinDetails(formatQuantity(rowCount, 'row'), `Titles in row ${report.headerRowNumber}`);
}

export function CsvColumnsScreen({ route, navigation }: ScreenProps<'CsvColumns'>) {
  const { orgId, file, report } = route.params;
  const [columnMapping, setColumnMapping] = useState(report.columnMapping);
  const previewMutation = usePreviewMutation(orgId);
  const canContinue = canIdentifyItems(columnMapping);

  function openPreview(currentReport: ImportReport) {
    navigation.navigate('CsvPreview', { orgId, file, report: currentReport });
  }

  function submitMapping() {
    const isMappingUnchanged = columnMapping === report.columnMapping;
    if (isMappingUnchanged) openPreview(report);
    else previewMutation.mutate({ file, columnMapping }, { onSuccess: openPreview });
  }

  return (
    <ScreenLayout title="Match Columns">
      <ScrollContent>
        <ListSection>
          <ListRow
            leading={<IconTile icon="file-table" color="green" size={44} />}
            title={file.name}
            detail={describeFile(report)}
          />
        </ListSection>
        <ListSection
          label="Tap a column to change where it goes"
          footer="For rows without a name, you can set another column, such as the model, to Backup name."
        >
          {report.columns.map((column, columnIndex) => (
            <ColumnRow
              key={columnIndex}
              column={column}
              columnIndex={columnIndex}
              field={findMappedField(columnMapping, columnIndex)}
              onChange={(field) =>
                setColumnMapping(assignColumn(columnMapping, columnIndex, field))
              }
            />
          ))}
        </ListSection>
      </ScrollContent>
      <BottomBar>
        <PreviewErrorCard error={previewMutation.error} />
        {!canContinue && (
          <Footnote icon="information-outline" text="Choose a column for Name first." isCentered />
        )}
        <AppButton
          label="Show preview"
          isDisabled={!canContinue}
          isPending={previewMutation.isPending}
          onPress={submitMapping}
        />
      </BottomBar>
    </ScreenLayout>
  );
}
