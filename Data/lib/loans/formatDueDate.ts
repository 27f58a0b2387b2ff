import dayjs from 'dayjs';

/** "Tue 18 May", with the year when it is not that of `now`. The calendar date never shifts. */
export function formatDueDate(dueAt: string, now = new Date()): string {
  const dueDate = dayjs(dueAt);
  return dueDate.format(dueDate.isSame(now, 'year') ? 'ddd D MMM' : 'ddd D MMM YYYY');
}
