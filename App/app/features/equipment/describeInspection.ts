import dayjs from 'dayjs';

import { INSPECTION_DUE_SOON_DAYS } from '@tapsake/data/equipment/schemas';

import { formatQuantity } from '@app/utils/formatCounts';
import { countDaysUntil } from '@app/utils/formatDates';

interface InspectionWarning {
  tone: 'danger' | 'warning';
  /** "5 days overdue", "due today" or "due in 3 days". */
  summary: string;
  advice: string;
}

function formatRelativeDay(dayCount: number): string {
  if (dayCount === 0) return 'today';
  return dayCount === 1 ? 'tomorrow' : `in ${dayCount} days`;
}

/** Null unless the inspection on `date` is overdue or due within INSPECTION_DUE_SOON_DAYS. */
export function describeInspection(
  date: string,
  dayCount = countDaysUntil(date),
): InspectionWarning | null {
  if (dayCount > INSPECTION_DUE_SOON_DAYS) return null;
  if (dayCount < 0) {
    return {
      tone: 'danger',
      summary: `${formatQuantity(-dayCount, 'day')} overdue`,
      advice: 'Have it checked before it’s used.',
    };
  }
  const deadline = dayCount === 0 ? 'today' : `by ${dayjs(date).format('dddd D MMMM')}`;
  return {
    tone: 'warning',
    summary: `due ${formatRelativeDay(dayCount)}`,
    advice: `Have it checked ${deadline}.`,
  };
}
