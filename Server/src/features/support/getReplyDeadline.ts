import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const SUNDAY = 0;
const SATURDAY = 6;

const isWeekend = (time: dayjs.Dayjs) => time.day() === SATURDAY || time.day() === SUNDAY;

/**
 * One business day after `sentAt`: the same time of day in `timeZone` on the next weekday.
 * A message sent on a weekend is due by the end of Monday.
 */
export function getReplyDeadline(sentAt: string, timeZone: string): string {
  const localSentAt = dayjs(sentAt).tz(timeZone);
  const dueTime = isWeekend(localSentAt) ? '23:59' : localSentAt.format('HH:mm');

  let dueDate = dayjs.utc(localSentAt.format('YYYY-MM-DD')).add(1, 'day');
  while (isWeekend(dueDate)) dueDate = dueDate.add(1, 'day');

  return dayjs.tz(`${dueDate.format('YYYY-MM-DD')} ${dueTime}`, timeZone).toISOString();
}
