const MAX_BADGE_COUNT = 99;

export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}

/** "1 item" or "1,800 items". */
export function formatQuantity(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatBadgeCount(count: number): string {
  return count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(count);
}
