import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import type { Pool } from 'pg';

import { formatDueDate } from '@tapsake/data/loans/formatDueDate';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { type NotificationText, notifyAboutLoan } from './notifications.ts';
import { claimReminders, listOpenLoanTimeZones, type Reminder } from './reminderQueries.ts';

dayjs.extend(utc);
dayjs.extend(timezone);

const DAYTIME_START_HOUR = 9;
const DAYTIME_END_HOUR = 20;

function buildReminderText(reminder: Reminder, now: Date): NotificationText {
  const { itemName, lenderName, borrowerName, isOverdue } = reminder;
  const request = reminder.notifiableBorrowerId
    ? `Please return it to ${lenderName}.`
    : `${borrowerName} has it.`;
  return {
    title: `${itemName} is ${isOverdue ? 'overdue' : 'due tomorrow'}`,
    body: isOverdue ? `It was due on ${formatDueDate(reminder.dueAt, now)}. ${request}` : request,
  };
}

/** Returns the size of the batch, which is 0 once the time zone has no reminder left for today. */
function sendReminderBatch(pool: Pool, timeZone: string, now: Date): Promise<number> {
  const today = dayjs(now).tz(timeZone).format('YYYY-MM-DD');
  const tomorrow = dayjs(today).add(1, 'day').format('YYYY-MM-DD');
  return runTransaction(pool, async (transaction) => {
    const reminders = await claimReminders(transaction, { timeZone, today, tomorrow }, now);
    for (const reminder of reminders) {
      const recipientId = reminder.notifiableBorrowerId ?? reminder.lenderId;
      await notifyAboutLoan(
        transaction,
        recipientId,
        reminder.loanId,
        buildReminderText(reminder, now),
      );
    }
    return reminders.length;
  });
}

function isDaytime(timeZone: string, now: Date): boolean {
  const hour = dayjs(now).tz(timeZone).hour();
  return hour >= DAYTIME_START_HOUR && hour < DAYTIME_END_HOUR;
}

/**
 * Sends a reminder for each loan that is due tomorrow or overdue, and returns their number.
 * A loan gets at most one on each of the lender's calendar days, however many runs overlap.
 */
export async function sendLoanReminders(
  { pool, clock }: ServerContext,
  { isDaytimeOnly }: { isDaytimeOnly: boolean },
): Promise<number> {
  const now = clock.getCurrentTime();
  let reminderCount = 0;
  for (const timeZone of await listOpenLoanTimeZones(pool)) {
    if (isDaytimeOnly && !isDaytime(timeZone, now)) continue;
    let batchSize: number;
    do {
      batchSize = await sendReminderBatch(pool, timeZone, now);
      reminderCount += batchSize;
    } while (batchSize > 0);
  }
  return reminderCount;
}
