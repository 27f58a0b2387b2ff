import { useQuery } from '@tanstack/react-query';

import type { ImportProgress } from '@tapsake/data/csv/schemas';

import { useApi } from '@app/api/useApi';

const POLL_INTERVAL_MS = 500;

export function useImportProgressQuery(orgId: string, isEnabled: boolean) {
  const api = useApi();
  const path = `/api/orgs/${orgId}/imports/progress`;
  return useQuery({
    queryKey: [path],
    queryFn: async () => (await api.get<{ progress: ImportProgress | null }>(path)).progress,
    enabled: isEnabled,
    refetchInterval: POLL_INTERVAL_MS,
    gcTime: 0,
  });
}
