// PLACEHOLDER
import { useQuery } from '@tanstack/react-query';

import type { Member } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';

export function useMembersQuery(orgId: string) {
  const api = useApi();
  const path = `/api/orgs/${orgId}/members`;
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await api.get<{ members: Member[] }>(path)).members,
  });
}
