import {
  INSPECTION_DUE_SOON_DAYS,
  type InspectionItem,
  type InspectionPage,
} from '@tapsake/data/equipment/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import type { RowQuery } from '@app/components/PagedList';
import { useCacheFallback } from '@app/features/offline/hooks/useCacheFallback';
import { countDaysUntil, getLocalCalendarDate } from '@app/utils/formatDates';

const getInspectionRows = (page: InspectionPage) => page.items;

function listDueItems(items: ItemSnapshot[]): InspectionItem[] {
  const lastDate = getLocalCalendarDate(INSPECTION_DUE_SOON_DAYS);
  return items
    .flatMap((item) => {
      const { nextInspection } = item.equipmentRecord;
      if (nextInspection === null || nextInspection > lastDate) return [];
      return [{ ...item, nextInspection, daysUntilInspection: countDaysUntil(nextInspection) }];
    })
    .sort((first, second) => first.daysUntilInspection - second.daysUntilInspection);
}

export function useInspectionListQuery(orgId: string | undefined): RowQuery<InspectionItem> {
  const query = usePagedQuery({
    path: '/api/inspections',
    params: { orgId },
    getRows: getInspectionRows,
  });
  return useCacheFallback(query, { orgId }, listDueItems);
}
