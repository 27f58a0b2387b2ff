import { z } from 'zod';

import {
  idSchema,
  nameSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
  timeZoneSchema,
} from '../fields.ts';
import { assignableRoleSchema, roleSchema } from './permissions.ts';
import { siteKindSchema } from './sites.ts';

export const orgSchema = z.object({
  id: idSchema,
  name: z.string(),
  ownerId: idSchema,
  timeZone: z.string(),
  createdAt: timestampSchema,
  /** The caller's role. */
  role: roleSchema,
  /** True when the Owner has no current Business plan. */
  isPlanLapsed: z.boolean(),
});
export type Org = z.infer<typeof orgSchema>;
export const orgPageSchema = z.object({ orgs: z.array(orgSchema), nextCursor: nextCursorSchema });
export type OrgPage = z.infer<typeof orgPageSchema>;

export const orgFieldsSchema = z.object({ name: nameSchema, timeZone: timeZoneSchema });
export type OrgFields = z.infer<typeof orgFieldsSchema>;
export const createOrgRequestSchema = orgFieldsSchema.extend({ id: idSchema });
export type CreateOrgRequest = z.infer<typeof createOrgRequestSchema>;
export const updateOrgRequestSchema = orgFieldsSchema.partial();

export const timeZoneListSchema = z.object({ timeZones: z.array(z.string()) });
export type TimeZoneList = z.infer<typeof timeZoneListSchema>;

export const handoverRequestSchema = z.object({
  userId: idSchema,
  /** Accepts that the organization lapses because the new Owner has no Business plan. */
  allowPlanLapse: z.boolean().optional(),
});
export type HandoverRequest = z.infer<typeof handoverRequestSchema>;

export const orgSummarySchema = z.object({
  itemCount: z.int(),
  checkedOutCount: z.int(),
  lostCount: z.int(),
  holderCount: z.int(),
  memberCount: z.int(),
  siteCount: z.int(),
  openAuditCount: z.int(),
  overdueInspectionCount: z.int(),
  dueSoonInspectionCount: z.int(),
});
export type OrgSummary = z.infer<typeof orgSummarySchema>;

const siteSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  name: z.string(),
  kind: siteKindSchema,
  /** Present in a list that is requested with `includeItemCount`. */
  itemCount: z.int().optional(),
});
export type Site = z.infer<typeof siteSchema>;
export const sitePageSchema = z.object({
  sites: z.array(siteSchema),
  nextCursor: nextCursorSchema,
});
export type SitePage = z.infer<typeof sitePageSchema>;

export const siteListQuerySchema = pageQuerySchema.extend({
  includeItemCount: z.stringbool().optional(),
});
export type SiteListQuery = z.infer<typeof siteListQuerySchema>;

export const siteFieldsSchema = z.object({ name: nameSchema, kind: siteKindSchema });
export type SiteFields = z.infer<typeof siteFieldsSchema>;
export const createSiteRequestSchema = siteFieldsSchema.extend({ id: idSchema });
export const updateSiteRequestSchema = siteFieldsSchema.partial();

/** `id` is the member's user id. */
const memberSchema = z.object({ id: idSchema, displayName: z.string(), role: roleSchema });
export type Member = z.infer<typeof memberSchema>;
export const memberPageSchema = z.object({
  members: z.array(memberSchema),
  nextCursor: nextCursorSchema,
});
export type MemberPage = z.infer<typeof memberPageSchema>;

export const memberDetailSchema = memberSchema.extend({
  /** Null unless the caller is a manager or this member. */
  email: z.string().nullable(),
  joinedAt: timestampSchema,
  heldItemCount: z.int(),
});
export type MemberDetail = z.infer<typeof memberDetailSchema>;

export const updateMemberRequestSchema = z.object({ role: assignableRoleSchema });

const heldItemsChoiceSchema = z.discriminatedUnion('action', [
  z.object({ action: z.literal('return') }),
  z.object({ action: z.literal('reassign'), holderUserId: idSchema }),
]);
export type HeldItemsChoice = z.infer<typeof heldItemsChoiceSchema>;

/** `heldItems` is required when the member holds an item. */
export const removeMemberRequestSchema = z
  .object({ heldItems: heldItemsChoiceSchema.optional() })
  .default({});
