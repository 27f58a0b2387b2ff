import { z } from 'zod';

import { emailSchema, nameSchema } from '@tapsake/data/fields';
import type { BorrowerFields, BorrowerMatch } from '@tapsake/data/loans/borrowers';

export type BorrowerAccount = Pick<BorrowerMatch, 'id' | 'displayName'> & Partial<BorrowerMatch>;

/** The borrower is `account` when one is chosen, and otherwise someone whose name is `text`. */
export interface BorrowerChoice {
  text: string;
  account: BorrowerAccount | null;
}

export const EMPTY_BORROWER_CHOICE: BorrowerChoice = { text: '', account: null };

export function isEmailAddress(text: string): boolean {
  return emailSchema.safeParse(text).success;
}

/** Converts the field's value to the borrower fields of a request. */
export const borrowerChoiceSchema = z
  .custom<BorrowerChoice>()
  .transform(({ text, account }, context): BorrowerFields => {
    if (account) return { borrowerUserId: account.id };

    const name = nameSchema.safeParse(text);
    for (const { message } of name.error?.issues ?? []) context.addIssue(message);
    if (isEmailAddress(text)) context.addIssue('Choose their account, or enter their name.');
    return { borrowerName: name.data };
  });
