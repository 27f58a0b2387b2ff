import { z } from 'zod';

import { emailSchema, idSchema, nextCursorSchema, timestampSchema } from '../fields.ts';

export const TRANSFER_LIFETIME_DAYS = 14;

export const transferSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  itemName: z.string(),
  itemCategory: z.string(),
  fromUserId: idSchema,
  fromUserName: z.string(),
  toEmail: z.string(),
  /** Null until the recipient answers. */
  toUserId: idSchema.nullable(),
  status: z.enum(['pending', 'accepted', 'declined', 'cancelled', 'expired']),
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Transfer = z.infer<typeof transferSchema>;

export const transferPageSchema = z.object({
  transfers: z.array(transferSchema),
  nextCursor: nextCursorSchema,
  /** True when transfers are withheld until the recipient's address is verified. */
  hasHiddenTransfers: z.boolean(),
});
export type TransferPage = z.infer<typeof transferPageSchema>;

export const pendingTransferResponseSchema = z.object({ transfer: transferSchema.nullable() });
export type PendingTransferResponse = z.infer<typeof pendingTransferResponseSchema>;

/** What would move with an item. */
export const transferPreviewSchema = z.object({
  scanCount: z.int(),
  loanCount: z.int(),
  hasEquipmentRecord: z.boolean(),
});
export type TransferPreview = z.infer<typeof transferPreviewSchema>;

export const createTransferRequestSchema = z.object({ id: idSchema, toEmail: emailSchema });
export type CreateTransferRequest = z.infer<typeof createTransferRequestSchema>;
