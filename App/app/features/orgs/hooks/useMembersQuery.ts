import type { MemberPage } from '@tapsake/data/orgs/schemas';

import { useAllRowsQuery } from '@app/api/useAllRowsQuery';

export function useMembersQuery(orgId: string) {
  return useAllRowsQuery(`/api/orgs/${orgId}/members`, (page: MemberPage) => page.members);
}
