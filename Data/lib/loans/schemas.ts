import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields.ts';
import { MAX_NAME_LENGTH } from '../limits.ts';
import { borrowerFieldsSchema } from './borrowers.ts';

export const loanSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  item: z.object({ name: z.string(), category: z.string(), thumbnailUrl: z.string().nullable() }),
  /** `lender` for each manager of the item; null for a Member, who only reads the record. */
  side: z.enum(['lender', 'borrower']).nullable(),
  lenderName: z.string(),
  borrowerUserId: idSchema.nullable(),
  borrowerName: z.string(),
  threadId: idSchema.nullable(),
  startAt: timestampSchema,
  dueAt: calendarDateSchema,
  /** Counted in the lender's time zone; negative after the due date. */
  daysUntilDue: z.int(),
  returnedAt: timestampSchema.nullable(),
  lastReminderAt: timestampSchema.nullable(),
  canReopen: z.boolean(),
  canShareLink: z.boolean(),
});
export type Loan = z.infer<typeof loanSchema>;

export const loanPageSchema = z.object({
  loans: z.array(loanSchema),
  nextCursor: nextCursorSchema,
});
export type LoanPage = z.infer<typeof loanPageSchema>;

export const borrowedLoanQuerySchema = pageQuerySchema.extend({
  search: createTextSchema(MAX_NAME_LENGTH).default(''),
});
export type BorrowedLoanQuery = z.infer<typeof borrowedLoanQuerySchema>;

export const updateLoanRequestSchema = z.object({ dueAt: calendarDateSchema });

export const createLoanRequestSchema = borrowerFieldsSchema.safeExtend({
  id: idSchema,
  dueAt: calendarDateSchema,
});
export type CreateLoanRequest = z.infer<typeof createLoanRequestSchema>;

/** `text` is the message that the lender shares. It ends with `url`. */
export const borrowerLinkSchema = z.object({ url: z.url(), text: z.string() });
export type BorrowerLink = z.infer<typeof borrowerLinkSchema>;
