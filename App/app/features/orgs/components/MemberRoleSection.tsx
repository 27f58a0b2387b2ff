import {
  type AssignableRole,
  hasPermission,
  ROLE_NAMES,
  ROLE_PHRASES,
} from '@tapsake/data/orgs/permissions';
import type { MemberDetail, Org } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useToast } from '@app/hooks/useToast';

import { getMemberPath } from '../hooks/useMemberQuery';
import { ROLE_DESCRIPTIONS } from '../roleDescriptions';

export function MemberRoleSection({ org, member }: { org: Org; member: MemberDetail }) {
  const api = useApi();
  const showMenu = useOptionMenu();
  const showToast = useToast();
  const roleMutation = useApiMutation({
    mutationFn: (role: AssignableRole) => api.patch(getMemberPath(org.id, member.id), { role }),
    onSuccess: (_member, role) =>
      showToast({ tone: 'success', title: `${member.displayName} is now ${ROLE_PHRASES[role]}` }),
  });

  function showRoleMenu() {
    const newRole = member.role === 'admin' ? 'member' : 'admin';
    showMenu(member.displayName, [
      { label: `Make ${ROLE_NAMES[newRole]}`, onPress: () => roleMutation.mutate(newRole) },
    ]);
  }

  const canChangeRole = hasPermission(org.role, 'manageAdmins') && member.role !== 'owner';
  return (
    <ListSection footer={ROLE_DESCRIPTIONS[member.role]}>
      <ListRow
        title="Role"
        value={ROLE_NAMES[member.role]}
        isPending={roleMutation.isPending}
        onPress={canChangeRole ? showRoleMenu : undefined}
      />
    </ListSection>
  );
}
