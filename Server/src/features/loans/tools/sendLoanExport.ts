import type { Response } from 'express';

import { LOAN_EXPORT_FILE_NAME } from '@tapsake/data/loans/lendingTools';
import { getLoanStatus } from '@tapsake/data/loans/loanStatus';
import type { Loan } from '@tapsake/data/loans/schemas';

import type { ServerContext } from '../../../context.ts';
import { recordActivity } from '../../activity/recordActivity.ts';
import type { SessionUser } from '../../auth/queries.ts';
import { createTimestampFormatter } from '../../csv/createTimestampFormatter.ts';
import { sendCsv } from '../../csv/sendCsv.ts';
import { getOrg } from '../../orgs/queries.ts';
import { SELECT_VISIBLE_LOANS_SQL } from '../loanColumns.ts';
import { requireLendingTools } from './requireLendingTools.ts';

/** Sends every loan of the organization's items or, without `orgId`, of the user's own. */
export async function sendLoanExport(
  context: ServerContext,
  user: SessionUser,
  orgId: string | null,
  response: Response,
): Promise<void> {
  const { pool, clock } = context;
  const userId = user.id;
  const now = clock.getCurrentTime();
  await requireLendingTools(context, userId, orgId);

  const { timeZone } = orgId ? await getOrg(pool, { userId, orgId }, now) : user;
  const formatTimestamp = createTimestampFormatter(timeZone);
  await recordActivity(pool, { orgId, userId, action: 'loans.exported' });
  await sendCsv<Loan>(pool, response, {
    fileName: LOAN_EXPORT_FILE_NAME,
    sql: `${SELECT_VISIBLE_LOANS_SQL} AND (items.org_id = $3 OR items.owner_user_id = $3)
          ORDER BY loans.start_at DESC, loans.id DESC`,
    parameters: [userId, now, orgId ?? userId],
    columns: {
      Item: (loan) => loan.item.name,
      Category: (loan) => loan.item.category,
      Borrower: (loan) => loan.borrowerName,
      Status: (loan) => getLoanStatus(loan).label,
      Lent: (loan) => formatTimestamp(loan.startAt),
      Due: (loan) => loan.dueAt,
      Returned: (loan) => formatTimestamp(loan.returnedAt),
    },
  });
}
