import type { Report, ReportResolution } from '@tapsake/data/support/schemas';

import type { ServerContext } from '../../context.ts';
import { executeStatement } from '../../database/query.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { RequestError } from '../../http/RequestError.ts';
import { suspendUser } from '../account/suspendUser.ts';
import { enqueueCancellation } from '../billing/jobs.ts';
import { getReport } from './reportQueries.ts';

/** A report is resolved once; repeating its resolution changes nothing. */
export function resolveReport(
  { pool, clock }: ServerContext,
  staffUserId: string,
  reportId: string,
  resolution: ReportResolution,
): Promise<Report> {
  const now = clock.getCurrentTime();
  return runTransaction(pool, async (transaction) => {
    const report = await getReport(transaction, staffUserId, reportId);
    if (report.outcome?.resolution === resolution) return report;

    if (resolution === 'account_suspended') {
      if (!report.reportedUser) throw new RequestError('NO_REPORTED_ACCOUNT');
      const userId = report.reportedUser.id;
      await suspendUser(transaction, userId, now);
      await enqueueCancellation(transaction, { userId, reason: 'Tapsake account suspended' });
    }
    if (resolution !== 'dismissed') {
      await executeStatement(
        transaction,
        'UPDATE threads SET closed_at = $2 WHERE id = $1 AND closed_at IS NULL',
        [report.threadId, now],
      );
    }

    // The report row is locked last, as in an account deletion. The error rolls back the above.
    const rowCount = await executeStatement(
      transaction,
      `UPDATE reports SET resolution = $2, resolved_at = $3, resolver_id = $4
       WHERE id = $1 AND resolution IS NULL`,
      [reportId, resolution, now, staffUserId],
    );
    if (rowCount === 0) throw new RequestError('REPORT_ALREADY_RESOLVED');
    return getReport(transaction, staffUserId, reportId);
  });
}
