import { z } from 'zod';

import { planSchema } from '../billing/planRules.ts';
import {
  messageBodySchema,
  messagePreviewSchema,
  sequenceSchema,
  threadSchema,
  threadSideSchema,
} from '../chat/schemas.ts';
import { idSchema, nextCursorSchema, pageQuerySchema, timestampSchema } from '../fields.ts';

export const supportTopicSchema = z.enum([
  'question',
  'tag_replacement',
  'business_onboarding',
  'feature_request',
]);
export type SupportTopic = z.infer<typeof supportTopicSchema>;

export const SUPPORT_TOPIC_NAMES: Record<SupportTopic, string> = {
  question: 'Question',
  tag_replacement: 'Tag replacement',
  business_onboarding: 'Business onboarding',
  feature_request: 'Feature request',
};

export const supportRequestSchema = z.object({
  /** Becomes the id of the thread and of its first message. */
  id: idSchema,
  topic: supportTopicSchema,
  body: messageBodySchema.refine((body) => body !== '', 'Write a message.'),
});
export type SupportRequest = z.infer<typeof supportRequestSchema>;

/** A support thread that awaits a reply. */
const supportQueueEntrySchema = z.object({
  /** The id of the thread. */
  id: idSchema,
  subject: z.string(),
  requesterName: z.string(),
  /** `free` while a paid plan is lapsed. */
  plan: planSchema,
  lastMessage: messagePreviewSchema,
  /** The time of the oldest unanswered message. */
  awaitingReplySince: timestampSchema,
  replyDueAt: timestampSchema,
});
export type SupportQueueEntry = z.infer<typeof supportQueueEntrySchema>;

export const supportQueuePageSchema = z.object({
  entries: z.array(supportQueueEntrySchema),
  nextCursor: nextCursorSchema,
});
export type SupportQueuePage = z.infer<typeof supportQueuePageSchema>;

export const queueRemovalRequestSchema = z.object({ lastSeenSequence: sequenceSchema });

const reportResolutionSchema = z.enum(['dismissed', 'thread_closed', 'account_suspended']);
export type ReportResolution = z.infer<typeof reportResolutionSchema>;

export const resolveReportRequestSchema = z.object({ resolution: reportResolutionSchema });

export const reportSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  threadKind: threadSchema.shape.kind.exclude(['support']),
  isThreadClosed: z.boolean(),
  itemName: z.string(),
  reporterSide: threadSideSchema,
  /** Null for a reporter without an account, as is `reporterName`. */
  reporterId: idSchema.nullable(),
  reporterName: z.string().nullable(),
  /** Null when the reported side has no account, as a finder never does. */
  reportedUser: z
    .object({ id: idSchema, displayName: z.string(), isSuspended: z.boolean() })
    .nullable(),
  reason: z.string(),
  createdAt: timestampSchema,
  /** Null while the report is open. */
  outcome: z
    .object({
      resolution: reportResolutionSchema,
      resolvedAt: timestampSchema,
      resolverName: z.string(),
    })
    .nullable(),
});
export type Report = z.infer<typeof reportSchema>;

export const reportListQuerySchema = pageQuerySchema.extend({
  status: z.enum(['open', 'resolved']).default('open'),
});
export type ReportListQuery = z.infer<typeof reportListQuerySchema>;

export const reportPageSchema = z.object({
  reports: z.array(reportSchema),
  nextCursor: nextCursorSchema,
});
export type ReportPage = z.infer<typeof reportPageSchema>;
