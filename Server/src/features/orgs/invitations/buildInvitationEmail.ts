import { buildTargetUrl } from '@tapsake/data/notifications/targetUrl';
import { type Invitation, INVITATION_LIFETIME_DAYS } from '@tapsake/data/orgs/invitations';
import { ROLE_PHRASES } from '@tapsake/data/orgs/permissions';

/** The same email serves an address with or without an account. */
export function buildInvitationEmail(
  { email, role }: Invitation,
  inviterName: string,
  orgName: string,
  publicUrl: string,
) {
  return {
    to: email,
    subject: `${inviterName} invited you to ${orgName} on Tapsake`,
    heading: `Join ${orgName}`,
    paragraphs: [
      `${inviterName} invited you to join ${orgName} as ${ROLE_PHRASES[role]}. With Tapsake, you check tools out and in by tapping your phone on their tags. Joining is free.`,
      `Open the Tapsake app and sign in, or create an account, with ${email}. The invitation is in the Organization tab for ${INVITATION_LIFETIME_DAYS} days.`,
    ],
    button: { label: 'Open Tapsake', url: buildTargetUrl(publicUrl, { type: 'itemList' }) },
    footer: 'If you weren’t expecting this invitation, you can ignore it.',
  };
}
