import type { Item, ItemSummary } from '@tapsake/data/items/schemas';

import { formatQuantity } from '@app/utils/formatCounts';
import { formatDay, formatElapsedTime, formatTimeOrDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

/** "2 days overdue", "Due today", "Due tomorrow" or "Due 18 May". */
export function describeDueDate({
  dueAt,
  daysUntilDue,
}: {
  dueAt: string;
  daysUntilDue: number;
}): string {
  if (daysUntilDue < 0) return `${formatQuantity(-daysUntilDue, 'day')} overdue`;
  if (daysUntilDue === 0) return 'Due today';
  return daysUntilDue === 1 ? 'Due tomorrow' : `Due ${formatDay(dueAt)}`;
}

/** "Bag · Personal" or "Tool · Example Builders · Van 2". */
export function describeOwnership({ category, orgName, siteName }: Item): string {
  return joinDetails(category, orgName ?? 'Personal', siteName);
}

/** The detail line of an item's row, as the user `userId` reads it. */
export function describeItem(item: ItemSummary, userId: string | undefined): string {
  const siteOrCategory = item.siteName ?? item.category;
  if (item.lostSince)
    return joinDetails(siteOrCategory, `Lost since ${formatTimeOrDay(item.lostSince)}`);
  if (item.loan) return joinDetails(`With ${item.loan.borrowerName}`, describeDueDate(item.loan));
  if (item.checkout) {
    return joinDetails(
      siteOrCategory,
      `Held by ${item.checkout.holderUserId === userId ? 'you' : item.checkout.holderName}`,
    );
  }
  if (!item.tagCode) return joinDetails(siteOrCategory, item.assetNumber, 'No tag yet');
  if (item.lastScannedAt)
    return joinDetails(siteOrCategory, `Scanned ${formatElapsedTime(item.lastScannedAt)}`);
  if (item.siteName) return joinDetails(item.siteName, item.assetNumber ?? item.category);
  return joinDetails(siteOrCategory, item.assetNumber ?? `Added ${formatDay(item.createdAt)}`);
}
