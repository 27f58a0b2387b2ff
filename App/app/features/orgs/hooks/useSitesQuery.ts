import type { SitePage } from '@tapsake/data/orgs/schemas';

import { useAllRowsQuery } from '@app/api/useAllRowsQuery';

export function useSitesQuery(orgId: string, params?: { includeItemCount: boolean }) {
  return useAllRowsQuery(`/api/orgs/${orgId}/sites`, (page: SitePage) => page.sites, params);
}
