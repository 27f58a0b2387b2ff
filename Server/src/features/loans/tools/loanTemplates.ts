import type {
  CreateLoanTemplateRequest,
  LoanTemplate,
  LoanTemplatePage,
  LoanTemplateQuery,
} from '@tapsake/data/loans/lendingTools';

import type { ServerContext } from '../../../context.ts';
import {
  buildPage,
  decodeNewestFirstCursor,
  PAGE_QUERY_LIMIT,
} from '../../../database/pagination.ts';
import { executeStatement, queryOptionalRow, queryRows } from '../../../database/query.ts';
import { runTransaction } from '../../../database/runTransaction.ts';
import { RequestError } from '../../../http/RequestError.ts';
import { requireAvailableBorrower } from '../borrowers.ts';
import { requireLendingTools } from './requireLendingTools.ts';

const SELECT_USER_TEMPLATES_SQL = `
  SELECT id, borrower_user_id AS "borrowerUserId", duration_days AS "durationDays",
         coalesce(borrower_name, (SELECT display_name FROM users WHERE id = borrower_user_id))
           AS "borrowerName",
         created_at AS "createdAt"
  FROM loan_templates WHERE user_id = $1`;

export async function listLoanTemplates(
  context: ServerContext,
  userId: string,
  { orgId, cursor }: LoanTemplateQuery,
): Promise<LoanTemplatePage> {
  await requireLendingTools(context, userId, orgId);
  const templates = await queryRows<LoanTemplate>(
    context.pool,
    `${SELECT_USER_TEMPLATES_SQL} AND org_id IS NOT DISTINCT FROM $2 AND (created_at, id) < ($3, $4)
     ORDER BY created_at DESC, id DESC LIMIT ${PAGE_QUERY_LIMIT}`,
    [userId, orgId, ...decodeNewestFirstCursor(cursor)],
  );
  const { rows, nextCursor } = buildPage(templates, ({ createdAt, id }) => [createdAt, id]);
  return { loanTemplates: rows, nextCursor };
}

/** A repeated request returns the stored template. */
export async function createLoanTemplate(
  context: ServerContext,
  userId: string,
  { id, orgId, borrowerUserId, borrowerName, durationDays }: CreateLoanTemplateRequest,
): Promise<LoanTemplate> {
  await requireLendingTools(context, userId, orgId);
  return runTransaction(context.pool, async (transaction) => {
    if (borrowerUserId) {
      await requireAvailableBorrower(transaction, { userId, orgId }, borrowerUserId);
    }
    await executeStatement(
      transaction,
      `INSERT INTO loan_templates (id, user_id, org_id, borrower_user_id, borrower_name, duration_days)
       VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (id) DO NOTHING`,
      [id, userId, orgId, borrowerUserId, borrowerName, durationDays],
    );
    const sql = `${SELECT_USER_TEMPLATES_SQL} AND id = $2`;
    const template = await queryOptionalRow<LoanTemplate>(transaction, sql, [userId, id]);
    if (!template) throw new RequestError('ID_ALREADY_USED');
    return template;
  });
}

/** Needs no plan, so that a user can always remove their data. */
export async function deleteLoanTemplate(
  { pool }: ServerContext,
  userId: string,
  loanTemplateId: string,
): Promise<void> {
  const sql = 'DELETE FROM loan_templates WHERE user_id = $1 AND id = $2';
  const rowCount = await executeStatement(pool, sql, [userId, loanTemplateId]);
  if (rowCount === 0) throw new RequestError('NOT_FOUND');
}
