import { v4 as generateUuid } from 'uuid';

import type { Audit, AuditLine } from '@tapsake/data/audits/schemas';
import { buildInitialTally } from '@tapsake/data/audits/tally';
import type { Site } from '@tapsake/data/orgs/schemas';

import { auditStartKind } from '../operationKinds';
import type { AuditContext } from './AuditContext';
import { AuditReplica } from './AuditReplica';
import type { AuditRecord } from './AuditStorage';
import { buildItemLine } from './buildItemLine';
import { getPendingOperations } from './getPendingOperations';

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
  const outcome = await queue.submitOperation(auditStartKind, localAudit);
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
  const record = (await auditStorage.findRecord(audit.id)) ?? {
    audit,
    lineRevision: 0,
    localFinishedAt: null,
  };
  record.localFinishedAt ??= pending.finishedAt;
  const localEvents = [...(await auditStorage.listEvents(audit.id)), ...pending.events];
  return new AuditReplica(context, record, await loadBaseLines(context, record), localEvents);
}

/** The audits of `orgId` that are on this phone, with its changes. Deletes the expired ones. */
export async function listLocalAudits(context: AuditContext, orgId: string): Promise<Audit[]> {
  const { auditStorage, queue } = context;
  await Promise.all([auditStorage.removeExpiredAudits(), queue.loadEntries()]);
  const queuedAudits = queue
    .listPendingPayloads(auditStartKind)
    .filter((audit) => audit.orgId === orgId);
  const storedAudits = (await auditStorage.listRecords()).map(({ audit }) => audit);
  return Promise.all(
    [...queuedAudits, ...storedAudits].map(async (audit) =>
      audit.finishedAt ? audit : (await loadAuditReplica(context, audit)).getState().audit,
    ),
  );
}
