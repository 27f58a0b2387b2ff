import type { Invitation, InvitationPage } from '@tapsake/data/orgs/invitations';
import { canManageRole, ROLE_NAMES } from '@tapsake/data/orgs/permissions';
import type { Org } from '@tapsake/data/orgs/schemas';

import { useAllRowsQuery } from '@app/api/useAllRowsQuery';
import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { Footnote } from '@app/components/Footnote';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { RemovableRow } from '@app/components/RemovableRow';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { ToneIcon } from '@app/components/ToneIcon';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { formatDay } from '@app/utils/formatDates';
import { joinDetails } from '@app/utils/formatText';

function SentInvitationRow({ org, invitation }: { org: Org; invitation: Invitation }) {
  const { id, email, role, createdAt } = invitation;
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const revokeMutation = useApiMutation({
    mutationFn: () => api.delete(`/api/orgs/${org.id}/invitations/${id}`),
  });
  const isRevoking = revokeMutation.isPending || revokeMutation.isSuccess;

  async function confirmRevocation() {
    const isConfirmed = await requestConfirmation({
      title: 'Revoke this invitation?',
      message: `${email} will no longer be able to join.`,
      confirmLabel: 'Revoke',
      isDestructive: true,
    });
    if (isConfirmed) revokeMutation.mutate();
  }

  const row = (
    <ListRow
      title={email}
      detail={joinDetails(ROLE_NAMES[role], `Invited ${formatDay(createdAt)}`)}
      leading={<ToneIcon icon="email-outline" tone="neutral" />}
      isPending={isRevoking}
    />
  );
  if (isRevoking || !canManageRole(org.role, role)) return row;
  return (
    <RemovableRow
      icon="close"
      label={`Revoke the invitation to ${email}`}
      onRemove={() => void confirmRevocation()}
    >
      {row}
    </RemovableRow>
  );
}

export function SentInvitationsSection({ org }: { org: Org }) {
  const query = useAllRowsQuery(
    `/api/orgs/${org.id}/invitations`,
    (page: InvitationPage) => page.invitations,
  );
  if (query.data?.length === 0) {
    return <Footnote icon="email-outline" text="Invite your team by email. They join for free." />;
  }
  return (
    <ListSection label="Invited" leadingWidth={44}>
      {query.data?.map((invitation) => (
        <SentInvitationRow key={invitation.id} org={org} invitation={invitation} />
      )) ?? <SectionPlaceholder query={query} />}
    </ListSection>
  );
}
