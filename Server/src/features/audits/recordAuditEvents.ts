import { isDeepStrictEqual } from 'node:util';

import type { PoolClient } from 'pg';

import { applyAuditEvent, buildUnknownLine } from '@tapsake/data/audits/lineRules';
import type {
  Audit,
  AuditEvent,
  AuditEventsRequest,
  AuditEventsResult,
  AuditLine,
} from '@tapsake/data/audits/schemas';
import { updateTally } from '@tapsake/data/audits/tally';
import { hasPermission } from '@tapsake/data/orgs/permissions';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { correctClientTime } from '../offline/correctClientTime.ts';
import { alertIfLost } from '../scans/lostAlerts.ts';
import { type AuditAccess, type AuditCaller, lockAudit } from './access.ts';
import { saveAuditRevision } from './auditQueries.ts';
import {
  type AuditedItem,
  insertItemScans,
  insertNewEvents,
  listEventIdsAfterFinish,
  lockAuditedItems,
} from './eventQueries.ts';
import { insertUnexpectedLines, listLinesById, upsertLines } from './lineQueries.ts';
import { recordEventActivities } from './recordEventActivities.ts';

/** The stored lines of `lineIds` and `items`. An item without a line gets an unexpected one. */
async function listOrInsertLines(
  transaction: PoolClient,
  audit: Audit,
  lineIds: string[],
  items: AuditedItem[],
): Promise<AuditLine[]> {
  const itemIds = items.map(({ id }) => id);
  const lines = await listLinesById(transaction, audit.id, [...new Set([...lineIds, ...itemIds])]);
  const storedIds = new Set(lines.map(({ id }) => id));
  const unexpectedItemIds = itemIds.filter((id) => !storedIds.has(id));
  if (unexpectedItemIds.length === 0) return lines;
  return [...lines, ...(await insertUnexpectedLines(transaction, audit, unexpectedItemIds))];
}

/**
 * A phone names a tag that it does not know by its UID. This replaces the UID with the id of the
 * tag's item, unless the tag got a line of its own before it was linked.
 */
function resolveTagUids(
  events: AuditEvent[],
  items: AuditedItem[],
  lines: AuditLine[],
): AuditEvent[] {
  const itemIdsByTagUid = new Map(items.map(({ tagUid, id }) => [tagUid, id]));
  for (const line of lines) itemIdsByTagUid.delete(line.id);
  return events.map((event) => ({
    ...event,
    lineId: itemIdsByTagUid.get(event.lineId) ?? event.lineId,
  }));
}

/** `effectiveEvents` omits an event that leaves its line as it was. */
function applyEventsToLines(
  { audit, userId }: AuditAccess,
  lines: AuditLine[],
  events: AuditEvent[],
): { newLines: AuditLine[]; effectiveEvents: AuditEvent[] } {
  const linesById = new Map(lines.map((line) => [line.id, line]));
  const effectiveEvents: AuditEvent[] = [];
  for (const event of events) {
    const line = linesById.get(event.lineId) ?? buildUnknownLine(audit.id, event.lineId);
    const newLine = applyAuditEvent(line, event, userId);
    linesById.set(line.id, newLine);
    if (!isDeepStrictEqual(newLine, line)) effectiveEvents.push(event);
  }
  return { newLines: [...linesById.values()], effectiveEvents };
}

/** As outside an audit, every scan is logged and a Member's scan of a lost item raises an alert. */
async function logItemScans(
  transaction: PoolClient,
  { userId, role }: AuditAccess,
  events: AuditEvent[],
  itemsById: Map<string, AuditedItem>,
  now: Date,
): Promise<void> {
  const scans = events.filter(({ type, lineId }) => type === 'scan' && itemsById.has(lineId));
  await insertItemScans(transaction, userId, scans);
  if (hasPermission(role, 'manageItems')) return;
  for (const { lineId } of scans) {
    if (itemsById.get(lineId)?.isLost) await alertIfLost(transaction, lineId, now);
  }
}

async function saveEvents(
  transaction: PoolClient,
  access: AuditAccess,
  events: AuditEvent[],
  now: Date,
): Promise<void> {
  const { audit, userId } = access;
  const lineIds = [...new Set(events.map(({ lineId }) => lineId))];
  const items = await lockAuditedItems(transaction, audit.orgId, lineIds);
  const oldLines = await listOrInsertLines(transaction, audit, lineIds, items);

  const resolvedEvents = resolveTagUids(events, items, oldLines);
  const { newLines, effectiveEvents } = applyEventsToLines(access, oldLines, resolvedEvents);
  const tally = updateTally(audit.tally, oldLines, newLines);
  await upsertLines(transaction, audit, newLines);
  await saveAuditRevision(transaction, audit.id, userId, tally);

  const itemsById = new Map(items.map((item) => [item.id, item]));
  await logItemScans(transaction, access, resolvedEvents, itemsById, now);
  await recordEventActivities(transaction, access, effectiveEvents, itemsById);
}

/** Applies, in order, the events that are new and were not made after the finish. */
export function recordAuditEvents(
  { pool, clock }: ServerContext,
  caller: AuditCaller,
  request: AuditEventsRequest,
): Promise<AuditEventsResult> {
  const now = clock.getCurrentTime();
  const events = request.events.map((event) => ({
    ...event,
    occurredAt: correctClientTime(event.occurredAt, request.sentAt, now),
  }));
  return runTransaction(pool, async (transaction) => {
    const access = await lockAudit(transaction, caller, 'scanInAudit');
    const { audit } = access;
    const newEvents = await insertNewEvents(transaction, audit.id, events);
    const countedEvents = newEvents.filter(
      ({ occurredAt }) => !audit.finishedAt || occurredAt <= audit.finishedAt,
    );
    if (countedEvents.length > 0) await saveEvents(transaction, access, countedEvents, now);
    return { ignoredEventIds: await listEventIdsAfterFinish(transaction, audit, events) };
  });
}
