import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { OrgSummary } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';

/** The tab stays mounted, so its counts are refetched when it regains focus and not while hidden. */
export function useOrgSummaryQuery(orgId: string) {
  const api = useApi();
  const path = `/api/orgs/${orgId}/summary`;
  return useQuery({
    queryKey: [path],
    queryFn: () => api.get<OrgSummary>(path),
    enabled: useIsFocused(),
  });
}
