import { INSPECTION_DUE_SOON_DAYS, type InspectionItem } from '@tapsake/data/equipment/schemas';

import { AppText } from '@app/components/AppText';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ItemRow } from '@app/features/items/components/ItemRow';
import type { ScreenProps } from '@app/navigation/RootStack';
import { capitalizeFirstLetter } from '@app/utils/formatText';

import { describeInspection } from '../describeInspection';
import { useInspectionListQuery } from '../hooks/useInspectionListQuery';

function InspectionRow({ item }: { item: InspectionItem }) {
  const warning = describeInspection(item.nextInspection, item.daysUntilInspection);
  const location = item.checkout ? `Held by ${item.checkout.holderName}` : item.siteName;
  // A chip at the right would leave too little width for the name on a small phone.
  const detail = (
    <>
      {warning && (
        <AppText variant="detail" tone={warning.tone}>
          {capitalizeFirstLetter(warning.summary)}
        </AppText>
      )}
      {location !== null && ` · ${location}`}
    </>
  );
  return <ItemRow item={item} detail={detail} trailing={null} hasChevron />;
}

export function InspectionListScreen({ route }: ScreenProps<'InspectionList'>) {
  const { orgId } = route.params;
  const inspectionQuery = useInspectionListQuery(orgId);
  return (
    <ScreenLayout title="Inspections">
      <PagedList
        query={inspectionQuery}
        renderRow={(item) => <InspectionRow item={item} />}
        footer={
          <Footnote
            icon="calendar-clock"
            text={`Overdue, or due within ${INSPECTION_DUE_SOON_DAYS} days. After an inspection, set the next date on the item.`}
          />
        }
        emptyState={
          <EmptyState
            icon="calendar-check"
            tone="success"
            title="No inspections due"
            message={`${orgId ? 'Items' : 'Your personal items'} appear here ${INSPECTION_DUE_SOON_DAYS} days before the next inspection in their equipment record.`}
          />
        }
      />
    </ScreenLayout>
  );
}
