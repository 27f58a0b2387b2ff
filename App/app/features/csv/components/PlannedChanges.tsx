import { IMPORT_FIELD_LABELS } from '@tapsake/data/csv/importFields';
import type { FieldChange, ImportReport } from '@tapsake/data/csv/schemas';
import { equipmentDatesSchema } from '@tapsake/data/equipment/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { getCategoryStyle } from '@app/features/items/categoryStyles';
import { SITE_KIND_STYLES } from '@app/features/orgs/siteKindStyles';
import { formatCalendarDate } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

import { ExpandableSection } from './ExpandableSection';

const DATE_FIELDS: string[] = equipmentDatesSchema.keyof().options;

function describeChange({ field, value }: FieldChange): string {
  const isDate = DATE_FIELDS.includes(field);
  return `${IMPORT_FIELD_LABELS[field]}: ${isDate ? formatCalendarDate(value) : value}`;
}

export function PlannedChanges({ report }: { report: ImportReport }) {
  return (
    <>
      <ExpandableSection title="New items" totalCount={report.createdCount} leadingWidth={44}>
        {report.createdRows.map(({ rowNumber, name, category, siteName }) => (
          <ListRow
            key={rowNumber}
            leading={<IconTile {...getCategoryStyle(category)} size={44} />}
            title={name}
            detail={joinDetails(category, siteName)}
          />
        ))}
      </ExpandableSection>
      <ExpandableSection title="Updated items" totalCount={report.updatedCount} leadingWidth={44}>
        {report.updatedRows.map(({ rowNumber, name, category, changes }) => (
          <ListRow
            key={rowNumber}
            leading={<IconTile {...getCategoryStyle(category)} size={44} />}
            title={name}
            detail={changes.map(describeChange).join('\n')}
            isDetailExpanded
          />
        ))}
      </ExpandableSection>
      <ExpandableSection title="New sites" totalCount={report.createdSiteCount} leadingWidth={44}>
        {report.createdSites.map(({ name, kind }) => (
          <ListRow
            key={name}
            leading={<IconTile {...SITE_KIND_STYLES[kind]} size={44} />}
            title={name}
            detail={SITE_KIND_STYLES[kind].label}
          />
        ))}
      </ExpandableSection>
    </>
  );
}
