import { DELETED_USER_NAME } from '../fields.ts';
import { ROLE_PHRASES } from '../orgs/permissions.ts';
import type { ActivityAction, ActivityDetails } from './actions.ts';

/** A stored entry with the current names of its users, which are null for a deleted account. */
export interface ActivityRecord {
  action: ActivityAction;
  userName: string | null;
  targetUserName: string | null;
  details: ActivityDetails;
}

function formatItemCount(itemCount: number): string {
  return `${itemCount.toLocaleString('en')} ${itemCount === 1 ? 'item' : 'items'}`;
}

function describeHeldItems({ heldItemsAction, itemCount }: ActivityDetails): string {
  if (!heldItemsAction || !itemCount) return '';
  const verb = heldItemsAction === 'return' ? 'returned' : 'reassigned';
  return ` and ${verb} ${formatItemCount(itemCount)}`;
}

function buildPhrases({ targetUserName, details }: ActivityRecord) {
  return {
    item:
      details.itemName ??
      (details.itemCount ? formatItemCount(details.itemCount) : 'an unknown item'),
    site: details.siteName,
    org: details.orgName ?? 'the organization',
    person: targetUserName ?? details.borrowerName ?? details.email ?? DELETED_USER_NAME,
    role: ROLE_PHRASES[details.role ?? 'member'],
    timeZone: details.timeZone?.replaceAll('_', ' '),
    holderSuffix: targetUserName ? ` for ${targetUserName}` : '',
    manualSuffix: details.isManual ? ' manually' : '',
    heldItemsSuffix: describeHeldItems(details),
  };
}

const TEMPLATES: Record<ActivityAction, (phrases: ReturnType<typeof buildPhrases>) => string> = {
  'org.created': ({ org }) => `created ${org}`,
  'org.renamed': ({ org, timeZone }) =>
    `renamed the organization to ${org}${timeZone ? ` and set its time zone to ${timeZone}` : ''}`,
  'org.time_zone_changed': ({ timeZone = 'another one' }) => `changed the time zone to ${timeZone}`,
  'org.handed_over': ({ person }) => `handed the organization over to ${person}`,
  'invitation.sent': ({ person, role }) => `invited ${person} as ${role}`,
  'invitation.accepted': ({ role }) => `joined as ${role}`,
  'invitation.declined': () => 'declined an invitation',
  'invitation.revoked': ({ person }) => `revoked the invitation to ${person}`,
  'member.role_changed': ({ person, role }) => `made ${person} ${role}`,
  'member.removed': ({ person, heldItemsSuffix }) => `removed ${person}${heldItemsSuffix}`,
  'member.left': ({ heldItemsSuffix }) => `left the organization${heldItemsSuffix}`,
  'site.created': ({ site = 'a site' }) => `added ${site} to the sites`,
  'site.updated': ({ site = 'a site' }) => `edited ${site}`,
  'site.deleted': ({ site = 'a site' }) => `deleted ${site} from the sites`,
  'item.created': ({ item }) => `added ${item}`,
  'item.updated': ({ item }) => `edited ${item}`,
  'item.deleted': ({ item }) => `deleted ${item}`,
  'item.marked_lost': ({ item }) => `marked ${item} lost`,
  'item.marked_found': ({ item }) => `marked ${item} found`,
  'item.photo_changed': ({ item }) => `changed the photo of ${item}`,
  'item.moved_in': ({ item }) => `moved ${item} into the organization`,
  'items.moved': ({ item, site }) =>
    site ? `moved ${item} to ${site}` : `cleared the site of ${item}`,
  'items.imported': ({ item }) => `imported ${item}`,
  'tag.linked': ({ item }) => `linked a tag to ${item}`,
  'tag.replaced': ({ item }) => `replaced the tag of ${item}`,
  'tag.repaired': ({ item }) => `repaired the tag of ${item}`,
  'loan.created': ({ item, person }) => `lent ${item} to ${person}`,
  'loan.updated': ({ item }) => `changed the loan of ${item}`,
  'loan.returned': ({ item }) => `marked the loan of ${item} returned`,
  'loan.reopened': ({ item }) => `reopened the loan of ${item}`,
  'transfer.requested': ({ item, person }) => `offered to transfer ${item} to ${person}`,
  'transfer.cancelled': ({ item }) => `cancelled the transfer of ${item}`,
  'transfer.accepted': ({ item }) => `accepted the transfer of ${item}`,
  'transfer.declined': ({ item }) => `declined the transfer of ${item}`,
  'checkout.created': ({ item, holderSuffix, manualSuffix }) =>
    `checked out ${item}${holderSuffix}${manualSuffix}`,
  'checkout.returned': ({ item, holderSuffix, manualSuffix }) =>
    `returned ${item}${holderSuffix}${manualSuffix}`,
  'checkout.reassigned': ({ item, person }) => `reassigned ${item} to ${person}`,
  'equipment.updated': ({ item }) => `edited the equipment record of ${item}`,
  'service_entry.added': ({ item }) => `added a service entry to ${item}`,
  'service_entry.deleted': ({ item }) => `deleted a service entry from ${item}`,
  'manual.added': ({ item }) => `added a manual to ${item}`,
  'manual.deleted': ({ item }) => `deleted a manual from ${item}`,
  'audit.started': ({ site = 'a site' }) => `started an audit of ${site}`,
  'audit.joined': ({ site = 'a site' }) => `joined the audit of ${site}`,
  'audit.marked_present': ({ item, site = 'a site' }) =>
    `marked ${item} present in the audit of ${site}`,
  'audit.mark_undone': ({ item, site = 'a site' }) => `unmarked ${item} in the audit of ${site}`,
  'audit.flagged': ({ item, site = 'a site' }) => `flagged ${item} in the audit of ${site}`,
  'audit.unflagged': ({ item, site = 'a site' }) =>
    `removed the flag from ${item} in the audit of ${site}`,
  'audit.finished': ({ site = 'a site' }) => `finished the audit of ${site}`,
  'audit.discarded': ({ site = 'a site' }) => `discarded the audit of ${site}`,
  'audit.exported': ({ site = 'a site' }) => `exported the audit of ${site}`,
  'items.exported': () => 'exported the items',
  'checkouts.exported': () => 'exported the checkouts',
  'activity.exported': () => 'exported the activity log',
  'loans.exported': () => 'exported the lending history',
};

export function getActorName({ userName, details }: ActivityRecord): string {
  return userName ?? details.actorName ?? DELETED_USER_NAME;
}

/** What the actor did, such as "checked out Cordless drill". It follows `getActorName`. */
export function describeActivity(record: ActivityRecord): string {
  return TEMPLATES[record.action](buildPhrases(record));
}
