import { z } from 'zod';

import { idSchema, nextCursorSchema, pageQuerySchema, timestampSchema } from '../fields.ts';
import { borrowerFieldsSchema } from './borrowers.ts';

export const LOAN_EXPORT_FILE_NAME = 'tapsake-lending-history.csv';

const MAX_DURATION_DAYS = 365;
const INVALID_DURATION_MESSAGE = `Enter a number of days from 1 to ${MAX_DURATION_DAYS}.`;

export const durationDaysSchema = z
  .int(INVALID_DURATION_MESSAGE)
  .min(1, INVALID_DURATION_MESSAGE)
  .max(MAX_DURATION_DAYS, INVALID_DURATION_MESSAGE);

/** Without `orgId`, a lending tool works on the caller's personal items. */
export const lendingScopeSchema = z.object({ orgId: idSchema.nullish() });

const loanTemplateSchema = z.object({
  id: idSchema,
  borrowerUserId: idSchema.nullable(),
  borrowerName: z.string(),
  durationDays: z.int(),
  createdAt: timestampSchema,
});
export type LoanTemplate = z.infer<typeof loanTemplateSchema>;

export const loanTemplatePageSchema = z.object({
  loanTemplates: z.array(loanTemplateSchema),
  nextCursor: nextCursorSchema,
});
export type LoanTemplatePage = z.infer<typeof loanTemplatePageSchema>;

export const loanTemplateQuerySchema = pageQuerySchema.extend(lendingScopeSchema.shape);
export type LoanTemplateQuery = z.infer<typeof loanTemplateQuerySchema>;

export const createLoanTemplateRequestSchema = borrowerFieldsSchema.safeExtend({
  ...lendingScopeSchema.shape,
  id: idSchema,
  durationDays: durationDaysSchema,
});
export type CreateLoanTemplateRequest = z.infer<typeof createLoanTemplateRequestSchema>;
