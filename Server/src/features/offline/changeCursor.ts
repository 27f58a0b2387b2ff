import { z } from 'zod';

import { idSchema } from '@tapsake/data/fields';

/** A PostgreSQL snapshot: every transaction below `nextId` had ended, except `runningIds`. */
const horizonSchema = z.object({ nextId: z.int(), runningIds: z.array(z.int()) });
export type TransactionHorizon = z.infer<typeof horizonSchema>;

export const changeCursorSchema = z.object({
  scopeVersion: z.string(),
  /** The client has the changes of every transaction that had ended here. Null at the start. */
  horizon: horizonSchema.nullable(),
  /** Set while the changes after `horizon` are being read in several pages. */
  paging: z
    .object({
      /** Taken before the first page. It replaces `horizon` after the last. */
      nextHorizon: horizonSchema,
      lastChange: z.object({ transactionId: z.int(), itemId: idSchema }),
    })
    .nullable(),
});
export type ChangeCursor = z.infer<typeof changeCursorSchema>;
