import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import type { ActivityAction } from '@tapsake/data/activity/actions';
import {
  type EquipmentDates,
  type EquipmentRecord,
  MAX_MANUAL_COUNT,
  type ServiceEntry,
  type ServiceEntryFields,
} from '@tapsake/data/equipment/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import type { Upload } from '../files/receiveUpload.ts';
import { storeUpload } from '../files/storeUpload.ts';
import { type ItemAccess, lockItem } from '../items/access.ts';
import {
  deleteManualRow,
  findManual,
  getEquipmentRecord,
  insertManual,
  upsertEquipmentDates,
} from './queries.ts';
import {
  deleteServiceEntryRow,
  findServiceEntry,
  upsertServiceEntry,
} from './serviceEntryQueries.ts';

export interface ItemCaller {
  userId: string;
  itemId: string;
}

function recordChange(
  transaction: PoolClient,
  userId: string,
  item: ItemAccess,
  action: ActivityAction,
): Promise<void> {
  return recordActivity(transaction, { orgId: item.orgId, userId, action, item });
}

export function updateEquipmentDates(
  { pool }: ServerContext,
  { userId, itemId }: ItemCaller,
  changes: Partial<EquipmentDates>,
): Promise<EquipmentRecord> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const previousRecord = await getEquipmentRecord(transaction, itemId);
    const record = { ...previousRecord, ...changes };
    if (isDeepStrictEqual(record, previousRecord)) return record;

    await upsertEquipmentDates(transaction, itemId, record);
    await recordChange(transaction, userId, item, 'equipment.updated');
    return record;
  });
}

/** Creates the entry or replaces it, so that a retry keeps a correction made after a lost response. */
export function saveServiceEntry(
  { pool }: ServerContext,
  { userId, itemId }: ItemCaller,
  id: string,
  { date, note }: ServiceEntryFields,
): Promise<ServiceEntry> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const previousEntry = await findServiceEntry(transaction, itemId, id);
    if (previousEntry?.date === date && previousEntry.note === note) return previousEntry;

    const entry = await upsertServiceEntry(transaction, {
      id,
      itemId,
      date,
      note,
      byUserId: userId,
    });
    if (!entry) throw new RequestError('ID_ALREADY_USED');
    const action = previousEntry ? 'equipment.updated' : 'service_entry.added';
    await recordChange(transaction, userId, item, action);
    return entry;
  });
}

export function deleteServiceEntry(
  { pool }: ServerContext,
  { userId, itemId }: ItemCaller,
  entryId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const isDeleted = await deleteServiceEntryRow(transaction, itemId, entryId);
    if (isDeleted) await recordChange(transaction, userId, item, 'service_entry.deleted');
  });
}

/** Repeating a request with the same `id` stores nothing. */
export async function addManual(
  context: ServerContext,
  { userId, itemId }: ItemCaller,
  id: string,
  upload: Upload,
): Promise<EquipmentRecord> {
  const existingManual = await findManual(context.pool, id);
  if (existingManual?.itemId === itemId) return getEquipmentRecord(context.pool, itemId);

  return storeUpload(context, upload, ['pdf'], async (transaction, file) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const isInserted = await insertManual(transaction, { id, itemId, fileId: file.id });
    if (!isInserted) throw new RequestError('ID_ALREADY_USED');
    const record = await getEquipmentRecord(transaction, itemId);
    if (record.manuals.length > MAX_MANUAL_COUNT) throw new RequestError('MANUAL_LIMIT_REACHED');
    await recordChange(transaction, userId, item, 'manual.added');
    return record;
  });
}

export function deleteManual(
  { pool }: ServerContext,
  { userId, itemId }: ItemCaller,
  manualId: string,
): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const item = await lockItem(transaction, userId, itemId, 'manageItems');
    const isDeleted = await deleteManualRow(transaction, itemId, manualId);
    if (isDeleted) await recordChange(transaction, userId, item, 'manual.deleted');
  });
}
