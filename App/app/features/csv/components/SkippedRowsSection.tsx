import type { ImportReport } from '@tapsake/data/csv/schemas';

import { ListRow } from '@app/components/ListRow';
import { ToneIcon } from '@app/components/ToneIcon';

import { ExpandableSection } from './ExpandableSection';

export function SkippedRowsSection({ report }: { report: ImportReport }) {
  return (
    <ExpandableSection title="Skipped rows" totalCount={report.skippedCount} leadingWidth={30}>
      {report.rowErrors.map(({ rowNumber, message }) => (
        <ListRow
          key={rowNumber}
          leading={<ToneIcon icon="alert" tone="warning" size={30} />}
          title={`Row ${rowNumber}`}
          detail={message}
          isDetailExpanded
        />
      ))}
    </ExpandableSection>
  );
}
