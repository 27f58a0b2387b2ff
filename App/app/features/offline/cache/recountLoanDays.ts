import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { countDaysUntil } from '@app/utils/formatDates';

/** A cached `daysUntilDue` was counted on the day of the download. This counts it from today. */
export function recountLoanDays(item: ItemSnapshot): ItemSnapshot {
  if (!item.loan) return item;
  return { ...item, loan: { ...item.loan, daysUntilDue: countDaysUntil(item.loan.dueAt) } };
}
