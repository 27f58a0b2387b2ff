import { z } from 'zod';

import type { Role } from '../orgs/permissions.ts';

export const activityActionSchema = z.enum([
  'org.created',
  'org.renamed',
  'org.time_zone_changed',
  'org.handed_over',
  'invitation.sent',
  'invitation.accepted',
  'invitation.declined',
  'invitation.revoked',
  'member.role_changed',
  'member.removed',
  'member.left',
  'site.created',
  'site.updated',
  'site.deleted',
  'item.created',
  'item.updated',
  'item.deleted',
  'item.marked_lost',
  'item.marked_found',
  'item.photo_changed',
  'item.moved_in',
  'items.moved',
  'items.imported',
  'tag.linked',
  'tag.replaced',
  'tag.repaired',
  'loan.created',
  'loan.updated',
  'loan.returned',
  'loan.reopened',
  'transfer.requested',
  'transfer.cancelled',
  'transfer.accepted',
  'transfer.declined',
  'checkout.created',
  'checkout.returned',
  'checkout.reassigned',
  'equipment.updated',
  'service_entry.added',
  'service_entry.deleted',
  'manual.added',
  'manual.deleted',
  'audit.started',
  'audit.joined',
  'audit.marked_present',
  'audit.mark_undone',
  'audit.flagged',
  'audit.unflagged',
  'audit.finished',
  'audit.discarded',
  'audit.exported',
  'items.exported',
  'checkouts.exported',
  'activity.exported',
  'loans.exported',
]);
export type ActivityAction = z.infer<typeof activityActionSchema>;

/** Names and counts at the time of the action. */
export interface ActivityDetails {
  itemName?: string;
  itemCount?: number;
  siteName?: string;
  orgName?: string;
  email?: string;
  role?: Role;
  timeZone?: string;
  isManual?: boolean;
  heldItemsAction?: 'return' | 'reassign';
  /** An actor or a borrower without an account. The name of an account is never copied here. */
  actorName?: string;
  borrowerName?: string;
}
