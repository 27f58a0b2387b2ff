import type { MemberPage } from '@tapsake/data/orgs/schemas';

import { useAllRowsQuery } from './useAllRowsQuery';

export function useMembersQuery(orgId: string) {
  return useAllRowsQuery(`/api/orgs/${orgId}/members`, (page: MemberPage) => page.members);
}
