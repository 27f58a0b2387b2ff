import { canIdentifyItems } from '@tapsake/data/csv/importFields';
import type { ImportReport } from '@tapsake/data/csv/schemas';

import type { ServerContext } from '../../context.ts';
import type { Database } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { recordActivity } from '../activity/recordActivity.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import type { ImportFile } from './parsing/readImportFile.ts';
import { buildImportReport } from './planning/buildImportReport.ts';
import { planImport } from './planning/planImport.ts';
import { planSites } from './planning/planSites.ts';
import { listSiteNames, listStoredItems, lockSites, tryLockImport } from './queries.ts';
import { saveImportPlan } from './saveImportPlan.ts';

async function planChanges(database: Database, orgId: string, file: ImportFile) {
  const plan = await planImport(file.rows, await listStoredItems(database, orgId), file);
  const changedRows = [...plan.creations, ...plan.updates].map(({ row }) => row);
  const sitePlan = await planSites(changedRows, await listSiteNames(database, orgId));
  return { plan, sitePlan };
}

/** Throws while a question that the preview asks is unanswered. */
function requireCompleteOptions({ columnMapping, ambiguousDate, dateOrder }: ImportFile): void {
  if (!canIdentifyItems(columnMapping)) throw new RequestError('NAME_COLUMN_REQUIRED');
  if (ambiguousDate && !dateOrder) {
    const { rowNumber, text } = ambiguousDate;
    throw new RequestError(
      'DATE_ORDER_REQUIRED',
      `Row ${rowNumber} has the date “${text}”. Choose whether the day or the month comes first.`,
    );
  }
}

export async function previewImport(
  { pool }: ServerContext,
  orgId: string,
  file: ImportFile,
): Promise<ImportReport> {
  const { plan, sitePlan } = await planChanges(pool, orgId, file);
  return buildImportReport(file, plan, sitePlan);
}

export async function importItems(
  context: ServerContext,
  userId: string,
  orgId: string,
  file: ImportFile,
): Promise<ImportReport> {
  requireCompleteOptions(file);
  return runTransaction(context.pool, async (transaction) => {
    // The role may have changed during a long upload.
    await requireOrgPermission(transaction, userId, orgId, 'importAndExport');
    if (!(await tryLockImport(transaction, orgId))) throw new RequestError('IMPORT_IN_PROGRESS');
    await lockSites(transaction, orgId);

    const { plan, sitePlan } = await planChanges(transaction, orgId, file);
    const itemCount = plan.creations.length + plan.updates.length;
    if (itemCount > 0) {
      await saveImportPlan(context, transaction, orgId, plan, sitePlan);
      await recordActivity(transaction, {
        orgId,
        userId,
        action: 'items.imported',
        details: { itemCount },
      });
    }
    return buildImportReport(file, plan, sitePlan);
  });
}
