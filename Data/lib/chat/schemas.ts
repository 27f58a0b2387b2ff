import { z } from 'zod';

import {
  calendarDateSchema,
  createTextSchema,
  idSchema,
  nextCursorSchema,
  pageQuerySchema,
  timestampSchema,
} from '../fields.ts';
import { itemSummarySchema } from '../items/schemas.ts';
import { MAX_MESSAGE_LENGTH } from '../limits.ts';
import { pinSchema } from '../scans/pin.ts';

export const MAX_REPORT_REASON_LENGTH = 1_000;

/** `owner`: the item's managers, or the user who asks support. `other`: finder, borrower or staff. */
export const threadSideSchema = z.enum(['owner', 'other']);
export type ThreadSide = z.infer<typeof threadSideSchema>;

/** The messages of a thread are numbered from 1, without gaps. */
export const sequenceSchema = z.int32().nonnegative();

const attachmentSchema = z.object({
  name: z.string(),
  mimeType: z.enum(['image/jpeg', 'application/pdf']),
  byteCount: z.int(),
  width: z.int().nullable(),
  height: z.int().nullable(),
  url: z.string(),
  thumbnailUrl: z.string().nullable(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

/** Every participant gets the same message, so it names a side and never a user. */
export const messageSchema = z.object({
  id: idSchema,
  threadId: idSchema,
  sequence: sequenceSchema,
  side: threadSideSchema,
  body: z.string(),
  pin: pinSchema.nullable(),
  attachment: attachmentSchema.nullable(),
  createdAt: timestampSchema,
});
export type Message = z.infer<typeof messageSchema>;

/** What a list row shows of a message. */
export const messagePreviewSchema = messageSchema.pick({
  sequence: true,
  side: true,
  body: true,
  attachment: true,
});
export type MessagePreview = z.infer<typeof messagePreviewSchema>;

const threadLoanSchema = z.object({
  id: idSchema,
  dueAt: calendarDateSchema,
  /** Counted in the lender's time zone; negative when overdue. */
  daysUntilDue: z.int(),
  returnedAt: timestampSchema.nullable(),
});

/** A thread as one caller sees it in a list. */
const threadSummarySchema = z.object({
  id: idSchema,
  kind: z.enum(['found', 'loan', 'support']),
  /** The caller's side. Null for staff who review a reported thread. */
  side: threadSideSchema.nullable(),
  /** The item's name, or the topic of a support thread. */
  subject: z.string(),
  counterpartName: z.string(),
  /** Null in a support thread, and after the item was deleted or transferred. */
  item: itemSummarySchema
    .pick({ category: true, status: true, lostSince: true, thumbnailUrl: true })
    .nullable(),
  loan: threadLoanSchema.nullable(),
  blocked: z.boolean(),
  isClosed: z.boolean(),
  /** The last message that each side has read. */
  readSequences: z.record(threadSideSchema, sequenceSchema),
  unreadCount: z.int(),
  lastMessage: messagePreviewSchema.nullable(),
  /** The creation time while the thread has no message. */
  lastMessageAt: timestampSchema,
});
export type ThreadSummary = z.infer<typeof threadSummarySchema>;

export const threadSchema = threadSummarySchema.extend({
  /** The socket channel: the `threadId` of this thread's events. */
  chatSid: idSchema,
  /** These three ids are null unless the caller is on the owner side. */
  itemId: idSchema.nullable(),
  ownerId: idSchema.nullable(),
  otherUserId: idSchema.nullable(),
  blockedBy: z.array(threadSideSchema),
  lastSequence: sequenceSchema,
});
export type Thread = z.infer<typeof threadSchema>;

export const threadListQuerySchema = pageQuerySchema.extend({ itemId: idSchema.optional() });
export type ThreadListQuery = z.infer<typeof threadListQuerySchema>;

export const threadPageSchema = z.object({
  threads: z.array(threadSummarySchema),
  nextCursor: nextCursorSchema,
});
export type ThreadPage = z.infer<typeof threadPageSchema>;

export const unreadSummarySchema = z.object({ unreadCount: z.int() });
export type UnreadSummary = z.infer<typeof unreadSummarySchema>;

/** `cursor` is a sequence number; the page holds the messages before it. */
export const messageListQuerySchema = z.object({
  cursor: z.coerce.number().pipe(sequenceSchema).optional(),
});

/** `messages` is sorted oldest first, and `nextCursor` leads to older ones. */
export const messagePageSchema = z.object({
  messages: z.array(messageSchema),
  nextCursor: nextCursorSchema,
});
export type MessagePage = z.infer<typeof messagePageSchema>;

/** An HTML form sends each line break as CRLF, which must not count as two characters. */
export const messageBodySchema = z
  .string()
  .overwrite((text) => text.replaceAll('\r\n', '\n'))
  .pipe(createTextSchema(MAX_MESSAGE_LENGTH));

/** The multipart fields beside `file`. */
export const attachmentFieldsSchema = z.object({
  id: idSchema,
  body: messageBodySchema.default(''),
});

export const messageDraftSchema = attachmentFieldsSchema
  .extend({ threadId: idSchema, pin: pinSchema.nullish() })
  .refine(({ body, pin }) => body !== '' || pin, 'Write a message.');
export type MessageDraft = z.infer<typeof messageDraftSchema>;

export const readRequestSchema = z.object({ sequence: sequenceSchema });

export const reportRequestSchema = z.object({
  id: idSchema,
  reason: createTextSchema(MAX_REPORT_REASON_LENGTH).min(1, 'Say what is wrong.'),
});
export type ReportRequest = z.infer<typeof reportRequestSchema>;
