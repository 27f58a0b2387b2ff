import { z } from 'zod';

import { equipmentRecordSchema } from '../equipment/schemas.ts';
import { idSchema, timestampSchema } from '../fields.ts';
import { itemSchema } from '../items/schemas.ts';
import { siteKindSchema } from '../orgs/sites.ts';

/** Everything that a phone keeps about an item for use without a network. */
export const itemSnapshotSchema = itemSchema.extend({
  siteKind: siteKindSchema.nullable(),
  equipmentRecord: equipmentRecordSchema,
  /** The database's time of the read. It orders responses that arrive out of order. */
  readAt: timestampSchema,
});
export type ItemSnapshot = z.infer<typeof itemSnapshotSchema>;

/** A scope is an owner of items: the caller, or one of their organizations. */
export const itemChangesRequestSchema = z.object({
  cursorsByScopeId: z.record(idSchema, z.string().max(20_000)).default({}),
});
export type ItemChangesRequest = z.infer<typeof itemChangesRequestSchema>;

const scopeChangesSchema = z.object({
  scopeId: idSchema,
  /** True when the scope starts over: this page and those after it replace all of its items. */
  isReset: z.boolean(),
  items: z.array(itemSnapshotSchema),
  removedItemIds: z.array(idSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
});
export type ScopeChanges = z.infer<typeof scopeChangesSchema>;

/** Lists every scope that the caller has now, changed or not. */
export const itemChangesSchema = z.object({ scopes: z.array(scopeChangesSchema) });
export type ItemChanges = z.infer<typeof itemChangesSchema>;
