import { z } from 'zod';

import { emailSchema, idSchema, nextCursorSchema, timestampSchema } from '../fields.ts';
import { assignableRoleSchema } from './permissions.ts';

export const INVITATION_LIFETIME_DAYS = 30;

export const invitationFieldsSchema = z.object({ email: emailSchema, role: assignableRoleSchema });
export type InvitationFields = z.infer<typeof invitationFieldsSchema>;
export const createInvitationRequestSchema = invitationFieldsSchema.extend({ id: idSchema });
export type CreateInvitationRequest = z.infer<typeof createInvitationRequestSchema>;

/** An open invitation, as the organization's managers see it. */
const invitationSchema = createInvitationRequestSchema.extend({
  createdAt: timestampSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;
export const invitationPageSchema = z.object({
  invitations: z.array(invitationSchema),
  nextCursor: nextCursorSchema,
});
export type InvitationPage = z.infer<typeof invitationPageSchema>;

const receivedInvitationSchema = invitationSchema.extend({
  /** Null until the recipient's address is verified, since anyone can sign up with any address. */
  sender: z.object({ orgName: z.string(), inviterName: z.string() }).nullable(),
});
export type ReceivedInvitation = z.infer<typeof receivedInvitationSchema>;
export const receivedInvitationPageSchema = z.object({
  invitations: z.array(receivedInvitationSchema),
  nextCursor: nextCursorSchema,
});
export type ReceivedInvitationPage = z.infer<typeof receivedInvitationPageSchema>;
