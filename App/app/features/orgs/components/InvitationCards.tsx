import type { ReceivedInvitation, ReceivedInvitationPage } from '@tapsake/data/orgs/invitations';
import { ROLE_PHRASES } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { useAllRowsQuery } from '@app/api/useAllRowsQuery';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useRefetchOnFocus } from '@app/api/useRefetchOnFocus';
import { AcceptDeclineButtons } from '@app/components/AcceptDeclineButtons';
import { IconTile } from '@app/components/IconTile';
import { StatusCard } from '@app/components/StatusCard';
import { useToast } from '@app/hooks/useToast';

import { useOrgSelection } from '../hooks/useOrgSelection';
import { VerificationCard } from './VerificationCard';

const INVITATIONS_PATH = '/api/invitations';
const ORG_TILE = <IconTile icon="office-building" color="blue" size={44} />;

interface CardProps {
  invitation: ReceivedInvitation;
  sender: NonNullable<ReceivedInvitation['sender']>;
}

function InvitationCard({ invitation, sender }: CardProps) {
  const api = useApi();
  const showToast = useToast();
  const { selectOrg } = useOrgSelection();
  const path = `${INVITATIONS_PATH}/${invitation.id}`;

  const acceptMutation = useApiMutation({
    mutationFn: () => api.post<Org>(`${path}/accept`),
    async onSuccess(org) {
      await selectOrg(org);
      showToast({ tone: 'success', title: `You joined ${org.name}` });
    },
  });
  const declineMutation = useApiMutation({ mutationFn: () => api.post(`${path}/decline`) });
  if (acceptMutation.isSuccess || declineMutation.isSuccess) return null;

  return (
    <StatusCard
      leading={ORG_TILE}
      title={`Join ${sender.orgName}?`}
      detail={`${sender.inviterName} invited you as ${ROLE_PHRASES[invitation.role]}.`}
    >
      <AcceptDeclineButtons acceptMutation={acceptMutation} declineMutation={declineMutation} />
    </StatusCard>
  );
}

/** The open invitations to the user's address. */
export function InvitationCards() {
  const { data: invitations = [] } = useAllRowsQuery(
    INVITATIONS_PATH,
    (page: ReceivedInvitationPage) => page.invitations,
  );
  useRefetchOnFocus(INVITATIONS_PATH);

  if (invitations.some(({ sender }) => sender === null)) {
    return <VerificationCard leading={ORG_TILE} title="You have an invitation" />;
  }
  return invitations.map(
    (invitation) =>
      invitation.sender && (
        <InvitationCard key={invitation.id} invitation={invitation} sender={invitation.sender} />
      ),
  );
}
