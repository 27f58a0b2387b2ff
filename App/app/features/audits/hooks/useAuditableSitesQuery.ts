import type { ItemSnapshot } from '@tapsake/data/offline/schemas';
import type { Site } from '@tapsake/data/orgs/schemas';

import { useCachedItemList } from '@app/features/offline/hooks/useCachedItemList';
import { useSitesQuery } from '@app/features/orgs/hooks/useSitesQuery';

function listSitesOfItems(orgId: string, items: ItemSnapshot[]): Site[] {
  const sitesById = new Map<string, Site>();
  for (const { siteId: id, siteName: name, siteKind: kind } of items) {
    if (!id || !name || !kind) continue;
    const itemCount = (sitesById.get(id)?.itemCount ?? 0) + 1;
    sitesById.set(id, { id, orgId, name, kind, itemCount });
  }
  return [...sitesById.values()].sort((first, second) => first.name.localeCompare(second.name));
}

/** The sites with their item counts. Until the server responds, those of the cached items. */
export function useAuditableSitesQuery(orgId: string) {
  const { data, error, isPaused, refetch } = useSitesQuery(orgId, { includeItemCount: true });
  const cachedSites = listSitesOfItems(orgId, useCachedItemList({ orgId }, !data) ?? []);
  return { data: cachedSites.length > 0 ? cachedSites : data, error, isPaused, refetch };
}
