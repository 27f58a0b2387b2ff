import { z } from 'zod';

import { ACCOUNT_ERRORS } from './account/errors.ts';
import { AUDIT_ERRORS } from './audits/errors.ts';
import { BILLING_ERRORS } from './billing/errors.ts';
import { CHAT_ERRORS } from './chat/errors.ts';
import { CHECKOUT_ERRORS } from './checkouts/errors.ts';
import { CSV_ERRORS } from './csv/errors.ts';
import { EQUIPMENT_ERRORS } from './equipment/errors.ts';
import { ITEM_ERRORS } from './items/errors.ts';
import { LOAN_ERRORS } from './loans/errors.ts';
import { ORG_ERRORS } from './orgs/errors.ts';
import { SUPPORT_ERRORS } from './support/errors.ts';
import { TAG_ERRORS } from './tags/errors.ts';
import { TRANSFER_ERRORS } from './transfers/errors.ts';

/** The HTTP status and the default user-facing message of each error code. */
export const ERROR_DEFINITIONS = {
  INVALID_REQUEST: { status: 400, message: 'That request could not be read.' },
  UNAUTHENTICATED: { status: 401, message: 'Please sign in again.' },
  FORBIDDEN: { status: 403, message: 'Your role doesn’t allow this.' },
  NOT_FOUND: { status: 404, message: 'This is no longer available.' },
  ID_ALREADY_USED: { status: 409, message: 'This could not be saved. Please start again.' },
  PAYLOAD_TOO_LARGE: { status: 413, message: 'This is too large to send.' },
  UNSUPPORTED_FILE: { status: 415, message: 'This kind of file isn’t supported.' },
  RATE_LIMITED: { status: 429, message: 'Too many attempts. Try again later.' },
  INTERNAL_ERROR: { status: 500, message: 'Something went wrong on our side.' },
  STORAGE_UNAVAILABLE: { status: 507, message: 'We can’t store files right now. Try again later.' },
  ...ACCOUNT_ERRORS,
  ...AUDIT_ERRORS,
  ...BILLING_ERRORS,
  ...CHAT_ERRORS,
  ...CHECKOUT_ERRORS,
  ...CSV_ERRORS,
  ...EQUIPMENT_ERRORS,
  ...ITEM_ERRORS,
  ...LOAN_ERRORS,
  ...ORG_ERRORS,
  ...SUPPORT_ERRORS,
  ...TAG_ERRORS,
  ...TRANSFER_ERRORS,
} satisfies Record<string, { status: number; message: string }>;

export type ErrorCode = keyof typeof ERROR_DEFINITIONS;

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});
