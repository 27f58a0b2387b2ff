// PLACEHOLDER
import { useQuery } from '@tanstack/react-query';

import type { Org } from '@tapsake/data/orgs/schemas';

import { useApi } from '@app/api/useApi';

export function useOrgsQuery() {
  const api = useApi();
  const path = '/api/orgs';
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await api.get<{ orgs: Org[] }>(path)).orgs,
  });
}
