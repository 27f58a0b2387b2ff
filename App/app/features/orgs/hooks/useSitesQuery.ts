// PLACEHOLDER
import { useQuery } from '@tanstack/react-query';

import type { Site } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';

export function useSitesQuery(orgId: string) {
  const api = useApi();
  const path = `/api/orgs/${orgId}/sites`;
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await api.get<{ sites: Site[] }>(path)).sites,
  });
}
