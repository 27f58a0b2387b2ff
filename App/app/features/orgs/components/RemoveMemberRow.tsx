import type { MemberDetail, Org } from '@tapsake/data/orgs/schemas';

import { ListRow } from '@app/components/ListRow';
import { useConfirmation } from '@app/hooks/useConfirmation';

import { useMemberRemoval } from '../hooks/useMemberRemoval';

/** Asks what happens to the member's tools or, when they hold none, for a confirmation. */
export function RemoveMemberRow({ org, member }: { org: Org; member: MemberDetail }) {
  const requestConfirmation = useConfirmation();
  const { isLeaving, isPending, removeMember, openHeldItemsChoice } = useMemberRemoval(org, member);

  async function confirmRemoval() {
    const confirmation = isLeaving
      ? {
          title: `Leave ${org.name}?`,
          message: 'You lose access to its items at once, and need a new invitation to come back.',
          confirmLabel: 'Leave',
        }
      : {
          title: `Remove ${member.displayName}?`,
          message: `They lose access to ${org.name} at once. Their past activity stays in the log.`,
          confirmLabel: 'Remove',
        };
    if (await requestConfirmation({ ...confirmation, isDestructive: true })) removeMember();
  }

  return (
    <ListRow
      title={isLeaving ? 'Leave organization' : 'Remove from organization'}
      titleColor="error"
      isPending={isPending}
      onPress={member.heldItemCount > 0 ? openHeldItemsChoice : () => void confirmRemoval()}
    />
  );
}
