import { z } from 'zod';

import { createTextSchema, idSchema, nameSchema } from '../fields.ts';

/** The length of the longest email address. */
export const MAX_BORROWER_SEARCH_LENGTH = 254;

/** An account, or the name of someone without one. */
export const borrowerFieldsSchema = z
  .object({ borrowerUserId: idSchema.nullish(), borrowerName: nameSchema.nullish() })
  .refine(({ borrowerUserId, borrowerName }) => Boolean(borrowerUserId) !== Boolean(borrowerName), {
    path: ['borrowerName'],
    error: 'Either choose a person or enter a name.',
  });
export type BorrowerFields = z.infer<typeof borrowerFieldsSchema>;

export const borrowerSearchQuerySchema = z.object({
  search: createTextSchema(MAX_BORROWER_SEARCH_LENGTH).default(''),
});

const borrowerMatchSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  hasBorrowed: z.boolean(),
  isColleague: z.boolean(),
});
export type BorrowerMatch = z.infer<typeof borrowerMatchSchema>;

export const borrowerMatchListSchema = z.object({ users: z.array(borrowerMatchSchema) });
export type BorrowerMatchList = z.infer<typeof borrowerMatchListSchema>;
