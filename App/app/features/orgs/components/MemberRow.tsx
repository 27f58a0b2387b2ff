import type { ComponentProps } from 'react';

import { ROLE_NAMES } from '@tapsake/data/orgs/permissions';
import type { Member } from '@tapsake/data/orgs/schemas';

import { useSession } from '@app/api/useSession';
import { ListRow } from '@app/components/ListRow';
import { UserAvatar } from '@app/components/UserAvatar';
import { joinDetails } from '@app/utils/formatText';

interface Props extends Pick<ComponentProps<typeof ListRow>, 'selection' | 'onPress'> {
  member: Member;
}

export function MemberRow({ member, ...rowProps }: Props) {
  const { session } = useSession();
  return (
    <ListRow
      title={member.displayName}
      detail={joinDetails(ROLE_NAMES[member.role], member.id === session?.user.id && 'You')}
      leading={<UserAvatar name={member.displayName} />}
      {...rowProps}
    />
  );
}
