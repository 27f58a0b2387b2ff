import { z } from 'zod';

import {
  createTextSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields.ts';
import { clientClockSchema } from '../offline/clientClock.ts';

export const MAX_AUDIT_NOTE_LENGTH = 200;
export const MAX_AUDIT_EVENT_COUNT = 500;
export const MAX_PRESENCE_MARK_COUNT = 10;

/** Accepts the UID of any NFC chip (4 to 10 bytes), since an audit also lists unknown tags. */
export function isTagUid(text: string): boolean {
  return /^[0-9A-F]{8,20}$/.test(text);
}

/** The id of the item, or the UID of a tag that belongs to no item of the organization. */
const lineIdSchema = z.union(
  [idSchema, z.string().toUpperCase().refine(isTagUid)],
  'Pass an item id or a tag UID.',
);

const auditTallySchema = z.object({
  expectedCount: z.int(),
  presentCount: z.int(),
  missingCount: z.int(),
  flaggedCount: z.int(),
  unexpectedCount: z.int(),
});
export type AuditTally = z.infer<typeof auditTallySchema>;

export const auditSchema = z.object({
  id: idSchema,
  orgId: idSchema,
  /** Null once the site is deleted. The two names are those at the start. */
  siteId: idSchema.nullable(),
  orgName: z.string(),
  siteName: z.string(),
  startedAt: timestampSchema,
  finishedAt: timestampSchema.nullable(),
  pdfUrl: z.string().nullable(),
  /** 1 at the start, and one more after each change. 0 while only a phone has the audit. */
  revision: z.int(),
  auditors: z.array(z.object({ id: idSchema, name: z.string() })),
  tally: auditTallySchema,
});
export type Audit = z.infer<typeof auditSchema>;

export const auditPageSchema = z.object({
  audits: z.array(auditSchema),
  nextCursor: nextCursorSchema,
});
export type AuditPage = z.infer<typeof auditPageSchema>;

export const auditListQuerySchema = pageQuerySchema.extend({ siteId: idSchema.optional() });
export type AuditListQuery = z.infer<typeof auditListQuerySchema>;

const eventFieldsSchema = z.object({
  id: idSchema,
  lineId: lineIdSchema,
  occurredAt: timestampSchema,
});
const markEventSchema = eventFieldsSchema.extend({ type: z.enum(['scan', 'manual']) });

/** A scan or a manual "Mark present" that has not been undone. `id` is that of its event. */
const presenceMarkSchema = markEventSchema.omit({ lineId: true }).extend({ userId: idSchema });
export type PresenceMark = z.infer<typeof presenceMarkSchema>;

const auditLineSchema = z.object({
  id: lineIdSchema,
  auditId: idSchema,
  /** Null for an unknown tag. */
  itemId: idSchema.nullable(),
  /** Whether the item belonged to the site at the start. */
  isExpected: z.boolean(),
  name: z.string(),
  category: z.string(),
  serialNumber: z.string().nullable(),
  assetNumber: z.string().nullable(),
  tagUid: z.string().nullable(),
  siteName: z.string().nullable(),
  isLost: z.boolean(),
  lastScannedAt: timestampSchema.nullable(),
  /** The holder or borrower at the start, and after the finish the one at the finish. */
  holderName: z.string().nullable(),
  marks: z.array(presenceMarkSchema),
  /** Null unless the line is flagged. A flag's note can be empty. */
  note: z.string().nullable(),
  result: z.enum(['present', 'missing', 'flagged']),
});
export type AuditLine = z.infer<typeof auditLineSchema>;

export const auditLinePageSchema = z.object({
  lines: z.array(auditLineSchema),
  nextCursor: nextCursorSchema,
});
export type AuditLinePage = z.infer<typeof auditLinePageSchema>;

const revisionParameterSchema = z.coerce.number().pipe(z.int32().min(0));

export const auditLineListQuerySchema = pageQuerySchema.extend({
  afterRevision: revisionParameterSchema.default(0),
});
export type AuditLineListQuery = z.infer<typeof auditLineListQuerySchema>;

export const flagFieldsSchema = z.object({ note: createTextSchema(MAX_AUDIT_NOTE_LENGTH) });

const auditEventSchema = z.discriminatedUnion('type', [
  markEventSchema,
  eventFieldsSchema.extend({
    type: z.literal('undo'),
    markIds: z.array(idSchema).max(MAX_PRESENCE_MARK_COUNT),
  }),
  eventFieldsSchema.extend({ type: z.literal('flag'), ...flagFieldsSchema.shape }),
  eventFieldsSchema.extend({ type: z.literal('unflag') }),
]);
export type AuditEvent = z.infer<typeof auditEventSchema>;

export const startAuditRequestSchema = clientClockSchema.extend({
  id: idSchema,
  siteId: idSchema,
  startedAt: timestampSchema.optional(),
});
export type StartAuditRequest = z.infer<typeof startAuditRequestSchema>;

export const auditEventsRequestSchema = clientClockSchema.extend({
  // The length is checked first, so that an oversized batch is not validated.
  events: z
    .array(z.unknown())
    .max(MAX_AUDIT_EVENT_COUNT, `Send at most ${MAX_AUDIT_EVENT_COUNT} events at a time.`)
    .pipe(z.array(auditEventSchema)),
});
export type AuditEventsRequest = z.infer<typeof auditEventsRequestSchema>;

/** An event is ignored if it was made after the finish. */
export const auditEventsResultSchema = z.object({ ignoredEventIds: z.array(idSchema) });
export type AuditEventsResult = z.infer<typeof auditEventsResultSchema>;

export const finishAuditRequestSchema = clientClockSchema
  .extend({ finishedAt: timestampSchema.optional() })
  .default({});
export type FinishAuditRequest = z.infer<typeof finishAuditRequestSchema>;

/** The revision of the audit that the PDF shows. */
export const auditPdfFieldsSchema = z.object({ revision: revisionParameterSchema });

export const lastAuditResultSchema = z.object({
  lastAudit: z.object({ audit: auditSchema, line: auditLineSchema }).nullable(),
});
export type LastAuditResult = z.infer<typeof lastAuditResultSchema>;
