import { countDaysUntil } from '@app/utils/formatDates';

/** "Expires today", "Expires tomorrow" or "Expires in 13 days". */
export function describeExpiry(expiresAt: string): string {
  const dayCount = countDaysUntil(expiresAt);
  if (dayCount > 1) return `Expires in ${dayCount} days`;
  return dayCount === 1 ? 'Expires tomorrow' : 'Expires today';
}
