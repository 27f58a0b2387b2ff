import { v4 as generateUuid } from 'uuid';

import type { Audit, AuditLine } from '@tapsake/data/audits/schemas';
import { buildInitialTally } from '@tapsake/data/audits/tally';
import type { Site } from '@tapsake/data/orgs/schemas';

import { auditStartKind, buildAuditReference } from '../operationKinds';
import type { AuditContext } from './AuditContext';
import { AuditReplica } from './AuditReplica';
import type { AuditRecord } from './AuditStorage';
import { buildItemLine } from './buildItemLine';
import { mapById } from './mapById';
import { getPendingOperations } from './queuedOperations';
import { ReplicaLines } from './ReplicaLines';

/** Resolves to the server's audit, or to one at revision 0 while its start is in the queue. */
export async function startAudit(
  { auditor, auditStorage, queue }: AuditContext,
  orgName: string,
  site: Site,
): Promise<Audit> {
  const localAudit: Audit = {
    id: generateUuid(),
    orgId: site.orgId,
    siteId: site.id,
    orgName,
    siteName: site.name,
    startedAt: new Date().toISOString(),
    finishedAt: null,
    pdfUrl: null,
    revision: 0,
    auditors: [auditor],
    tally: buildInitialTally(0),
  };
  const payload = { ...buildAuditReference(localAudit), audit: localAudit };
  const outcome = await queue.submitOperation(auditStartKind, payload);
  if (outcome?.status === 'rejected') throw outcome.error;

  const audit = outcome?.result ?? localAudit;
  await auditStorage.saveRecord({ audit, lineRevision: 0, localFinishedAt: null });
  return audit;
}

/** Before the first download, an open audit expects the cached items of its site. */
async function loadBaseLines(
  { auditStorage, itemCache }: AuditContext,
  { audit, lineRevision, localFinishedAt }: AuditRecord,
): Promise<AuditLine[]> {
  if (lineRevision > 0) return auditStorage.listLines(audit.id);
  if (audit.finishedAt && !localFinishedAt) return [];
  return itemCache
    .listItems()
    .filter(({ siteId }) => siteId !== null && siteId === audit.siteId)
    .map((item) => buildItemLine(audit.id, item, { isExpected: true }));
}

/** Restores `audit` from the cache and from the queue, which outlives the cache at a sign-out. */
export async function loadAuditReplica(context: AuditContext, audit: Audit): Promise<AuditReplica> {
  const { auditStorage, itemCache, queue } = context;
  await Promise.all([itemCache.loadItems(), queue.loadEntries()]);
  const pending = getPendingOperations(queue, audit.id);
  const storedRecord = await auditStorage.findRecord(audit.id);
  const record = storedRecord ?? { audit, lineRevision: 0, localFinishedAt: null };
  record.localFinishedAt ??= pending.finishedAt;
  const localEvents = [...(await auditStorage.listEvents(audit.id)), ...pending.events];
  const baseLines = await loadBaseLines(context, record);
  const lines = new ReplicaLines(context, audit.id, baseLines, localEvents);
  return new AuditReplica(context, record, lines);
}

/** The audits of `orgId` that are on this phone, with its changes. */
export async function listLocalAudits(context: AuditContext, orgId: string): Promise<Audit[]> {
  const { auditStorage, queue } = context;
  await queue.loadEntries();
  const queuedStarts = queue.listPendingPayloads(auditStartKind);
  const audits = [...queuedStarts, ...(await auditStorage.listRecords())]
    .map(({ audit }) => audit)
    .filter((audit) => audit.orgId === orgId);
  return Promise.all(
    [...mapById(audits).values()].map(async (audit) =>
      audit.finishedAt ? audit : (await loadAuditReplica(context, audit)).getState().audit,
    ),
  );
}
