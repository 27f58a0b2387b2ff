import type { ActivityAction } from '@tapsake/data/activity/actions';
import type {
  Audit,
  FinishAuditRequest,
  LastAuditResult,
  StartAuditRequest,
} from '@tapsake/data/audits/schemas';
import { buildInitialTally } from '@tapsake/data/audits/tally';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { requireOrgPlan } from '../billing/entitlements.ts';
import type { Upload } from '../files/receiveUpload.ts';
import { storeUpload } from '../files/storeUpload.ts';
import { requireItemPermission } from '../items/access.ts';
import { correctClientTime } from '../offline/correctClientTime.ts';
import { lockOrg, requireSite } from '../orgs/access.ts';
import type { OrgCaller } from '../orgs/authenticateOrgRequest.ts';
import { type AuditCaller, lockAudit } from './access.ts';
import {
  deleteAudit,
  findAudit,
  findLastAudit,
  insertAudit,
  saveAuditRevision,
  updateFinishedAt,
  updatePdfFileId,
} from './auditQueries.ts';
import { insertExpectedLines, listLinesById, updateLineHolders } from './lineQueries.ts';

function recordAuditActivity(
  database: Database,
  { orgId, siteName }: Audit,
  activity: { userId: string; action: ActivityAction; at?: string },
): Promise<void> {
  return recordActivity(database, { ...activity, orgId, details: { siteName } });
}

/** A repeated request returns the audit of the first. */
export function startAudit(
  { pool, clock }: ServerContext,
  { userId, orgId }: OrgCaller,
  request: StartAuditRequest,
): Promise<Audit> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    await lockOrg(transaction, userId, orgId, 'manageAudits');
    const existingAudit = await findAudit(transaction, request.id);
    if (existingAudit?.orgId === orgId) return existingAudit;
    await requireOrgPlan(transaction, orgId, now);
    const site = await requireSite(transaction, orgId, request.siteId);

    const startedAt = correctClientTime(request.startedAt, request.sentAt, now);
    const audit = await insertAudit(transaction, request.id, site, startedAt);
    if (!audit) throw new RequestError('ID_ALREADY_USED');
    const expectedCount = await insertExpectedLines(transaction, audit);
    await recordAuditActivity(transaction, audit, {
      userId,
      action: 'audit.started',
      at: startedAt,
    });
    return saveAuditRevision(transaction, audit.id, userId, buildInitialTally(expectedCount));
  });
}

/** The first finish stands; another returns the audit unchanged. */
export function finishAudit(
  { pool, clock }: ServerContext,
  caller: AuditCaller,
  request: FinishAuditRequest,
): Promise<Audit> {
  const finishedAt = correctClientTime(request.finishedAt, request.sentAt, clock.getCurrentTime());
  return runTransaction(pool, async (transaction) => {
    const { audit, userId } = await lockAudit(transaction, caller, 'manageAudits');
    if (audit.finishedAt) return audit;

    await updateFinishedAt(transaction, audit.id, finishedAt);
    await updateLineHolders(transaction, audit);
    await recordAuditActivity(transaction, audit, {
      userId,
      action: 'audit.finished',
      at: finishedAt,
    });
    return saveAuditRevision(transaction, audit.id, userId, audit.tally);
  });
}

export function discardAudit({ pool }: ServerContext, caller: AuditCaller): Promise<void> {
  return runTransaction(pool, async (transaction) => {
    const { audit, userId } = await lockAudit(transaction, caller, 'manageAudits');
    if (audit.finishedAt) throw new RequestError('AUDIT_FINISHED');

    await deleteAudit(transaction, audit.id);
    await recordAuditActivity(transaction, audit, { userId, action: 'audit.discarded' });
  });
}

/** Stores the PDF that a phone rendered from `revision` of the audit. */
export function setAuditPdf(
  context: ServerContext,
  caller: AuditCaller,
  upload: Upload,
  revision: number,
): Promise<Audit> {
  return storeUpload(context, upload, ['pdf'], async (transaction, file) => {
    const { audit, userId } = await lockAudit(transaction, caller, 'manageAudits');
    if (!audit.finishedAt) throw new RequestError('AUDIT_NOT_FINISHED');
    if (audit.revision !== revision) throw new RequestError('AUDIT_CHANGED');

    const isRetry = audit.pdfUrl !== null;
    if (!isRetry)
      await recordAuditActivity(transaction, audit, { userId, action: 'audit.exported' });
    return updatePdfFileId(transaction, audit.id, file.id);
  });
}

export async function getLastAuditResult(
  database: Database,
  userId: string,
  itemId: string,
): Promise<LastAuditResult> {
  const item = await requireItemPermission(database, userId, itemId, 'view');
  const audit = await findLastAudit(database, item);
  const [line] = audit ? await listLinesById(database, audit.id, [item.id]) : [];
  return { lastAudit: audit && line ? { audit, line } : null };
}
