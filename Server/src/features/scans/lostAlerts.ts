import type { PoolClient } from 'pg';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { enqueueJob } from '../../jobs/enqueueJob.ts';
import { listItemManagerIds } from '../items/access.ts';
import { enqueueNotification } from '../notifications/enqueueNotification.ts';
import {
  findLatestAlert,
  incrementPendingScanCount,
  lockLostItem,
  type LostItem,
  upsertAlert,
} from './lostAlertQueries.ts';

const ALERT_INTERVAL_MS = 10 * 60_000;

async function alertManagers(transaction: PoolClient, item: LostItem, body: string, now: Date) {
  await upsertAlert(transaction, item.id, now);
  for (const userId of await listItemManagerIds(transaction, item.id)) {
    await enqueueNotification(transaction, {
      userId,
      category: 'lost',
      title: `${item.name} was scanned`,
      body,
      target: { type: 'item', itemId: item.id },
    });
  }
}

/** Alerts at once, unless an alert went out within ALERT_INTERVAL_MS: then when that ends. */
export async function alertIfLost(
  transaction: PoolClient,
  itemId: string,
  now: Date,
): Promise<void> {
  const item = await lockLostItem(transaction, itemId);
  if (!item) return;

  const alert = await findLatestAlert(transaction, item);
  const intervalEnd = alert && new Date(Date.parse(alert.sentAt) + ALERT_INTERVAL_MS);
  if (!intervalEnd || intervalEnd <= now) {
    await alertManagers(transaction, item, 'Someone scanned the tag of your lost item.', now);
    return;
  }

  await incrementPendingScanCount(transaction, itemId);
  if (alert.pendingScanCount === 0) {
    const payload = { itemId, previousSentAt: alert.sentAt };
    await enqueueJob(transaction, 'sendDeferredLostAlert', payload, { runAt: intervalEnd });
  }
}

/** Sends nothing if the item was found, or another alert went out, after `previousSentAt`. */
export function sendDeferredLostAlert(
  { pool, clock }: ServerContext,
  { itemId, previousSentAt }: { itemId: string; previousSentAt: string },
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockLostItem(transaction, itemId);
    if (!item) return;
    const alert = await findLatestAlert(transaction, item);
    if (alert?.sentAt !== previousSentAt) return;

    const frequency =
      alert.pendingScanCount === 1 ? 'again' : `${alert.pendingScanCount} more times`;
    const body = `The tag of your lost item was scanned ${frequency}.`;
    await alertManagers(transaction, item, body, clock.getCurrentTime());
  });
}
