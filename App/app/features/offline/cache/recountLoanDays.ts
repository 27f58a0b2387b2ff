import dayjs from 'dayjs';

import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { getLocalCalendarDate } from '@app/utils/formatDates';

/** A cached `daysUntilDue` was counted on the day of the download. This counts it from today. */
export function recountLoanDays(item: ItemSnapshot): ItemSnapshot {
  if (!item.loan) return item;
  const daysUntilDue = dayjs(item.loan.dueAt).diff(getLocalCalendarDate(), 'day');
  return { ...item, loan: { ...item.loan, daysUntilDue } };
}
