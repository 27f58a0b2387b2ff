import dayjs from 'dayjs';

/** Today, or `dayOffset` days from today, in the phone's time zone as `YYYY-MM-DD`. */
export function getLocalCalendarDate(dayOffset = 0): string {
  return dayjs().add(dayOffset, 'day').format('YYYY-MM-DD');
}

/** Counted in the phone's time zone; negative for a past date. */
export function countDaysUntil(date: string): number {
  return dayjs(date).diff(getLocalCalendarDate(), 'day');
}

export function getLocalTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/** "14 May 2027". dayjs reads `YYYY-MM-DD` as a local date, so the day never shifts. */
export function formatCalendarDate(date: string): string {
  return dayjs(date).format('D MMM YYYY');
}

/** "07:42". */
export function formatTimeOfDay(timestamp: string): string {
  return dayjs(timestamp).format('HH:mm');
}

/** "today", "yesterday", "3 May" or, in another year, "3 May 2025". */
export function formatDay(timestamp: string): string {
  const time = dayjs(timestamp);
  const now = dayjs();
  if (time.isSame(now, 'day')) return 'today';
  if (time.isSame(now.subtract(1, 'day'), 'day')) return 'yesterday';
  return time.format(time.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

/** "yesterday, 18:05". */
export function formatDayAndTime(timestamp: string): string {
  return `${formatDay(timestamp)}, ${formatTimeOfDay(timestamp)}`;
}

/** "07:42" for today, and the day otherwise. */
export function formatTimeOrDay(timestamp: string): string {
  return dayjs().isSame(timestamp, 'day') ? formatTimeOfDay(timestamp) : formatDay(timestamp);
}

/** "just now" or "14 min ago" within the last hour, and the day otherwise. */
export function formatElapsedTime(timestamp: string): string {
  const minuteCount = dayjs().diff(timestamp, 'minute');
  if (minuteCount < 1) return 'just now';
  return minuteCount < 60 ? `${minuteCount} min ago` : formatDay(timestamp);
}
