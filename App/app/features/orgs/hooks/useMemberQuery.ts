import { useQuery } from '@tanstack/react-query';

import type { MemberDetail } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';

export const getMemberPath = (orgId: string, userId: string) =>
  `/api/orgs/${orgId}/members/${userId}`;

export function useMemberQuery(orgId: string, userId: string) {
  const api = useApi();
  const path = getMemberPath(orgId, userId);
  return useQuery({ queryKey: [path], queryFn: () => api.get<MemberDetail>(path) });
}
