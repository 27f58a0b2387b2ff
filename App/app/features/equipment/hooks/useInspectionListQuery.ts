import { useMemo } from 'react';

import {
  INSPECTION_DUE_SOON_DAYS,
  type InspectionItem,
  type InspectionPage,
} from '@tapsake/data/equipment/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import type { RowQuery } from '@app/components/PagedList';
import { useFallbackItems } from '@app/features/offline/hooks/useFallbackItems';
import { getLocalCalendarDate } from '@app/utils/formatDates';

import { countDaysUntil } from '../describeInspection';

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

/** The server's list, or one derived from the cached items while the server has not answered. */
export function useInspectionListQuery(orgId: string | undefined): RowQuery<InspectionItem> {
  const query = usePagedQuery({
    path: '/api/inspections',
    params: { orgId },
    getRows: getInspectionRows,
  });
  const fallbackItems = useFallbackItems({ orgId }, query);
  const dueItems = useMemo(() => fallbackItems && listDueItems(fallbackItems), [fallbackItems]);

  return dueItems
    ? { ...query, data: dueItems, hasNextPage: false, isFetchNextPageError: false }
    : query;
}
