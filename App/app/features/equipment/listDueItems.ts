import { INSPECTION_DUE_SOON_DAYS, type InspectionItem } from '@tapsake/data/equipment/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { countDaysUntil, getLocalCalendarDate } from '@app/utils/formatDates';

/** Filters and sorts cached items as `GET /api/inspections` does. */
export function listDueItems(items: ItemSnapshot[]): InspectionItem[] {
  const lastDate = getLocalCalendarDate(INSPECTION_DUE_SOON_DAYS);
  return items
    .flatMap((item) => {
      const { nextInspection } = item.equipmentRecord;
      if (nextInspection === null || nextInspection > lastDate) return [];
      return [{ ...item, nextInspection, daysUntilInspection: countDaysUntil(nextInspection) }];
    })
    .sort((first, second) => first.daysUntilInspection - second.daysUntilInspection);
}
