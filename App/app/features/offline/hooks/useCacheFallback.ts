import { useMemo, useSyncExternalStore } from 'react';

import type { ItemFilter } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import type { RowQuery } from '@app/components/PagedList';
import { useIsOnline } from '@app/hooks/useIsOnline';

import { isPermanentError } from '../isPermanentError';
import { useCachedItemList } from './useCachedItemList';
import { useIsCacheLoaded } from './useIsCacheLoaded';
import { useOfflineStore } from './useOfflineStore';

/** Sorting a larger cache would block the screen for longer than a response takes. */
const MAX_PREVIEW_ITEM_COUNT = 20_000;

/**
 * Returns `query`, with rows from the cache while the server is unreachable or has not responded.
 * Define `buildRows` outside the component, so that it runs only when the items change.
 */
export function useCacheFallback<Row>(
  query: RowQuery<Row>,
  filter: ItemFilter,
  buildRows: (items: ItemSnapshot[]) => Row[],
): RowQuery<Row> {
  const { itemCache } = useOfflineStore();
  const isCacheLoaded = useIsCacheLoaded();
  const canPreview = useSyncExternalStore(
    itemCache.subscribe,
    () => itemCache.getItemCount() <= MAX_PREVIEW_ITEM_COUNT,
  );
  const isUnreachable = !useIsOnline() || hasErrorCode(query.error, 'NETWORK_ERROR');
  const isAwaitingResponse = query.data === undefined && !isPermanentError(query.error);
  const items = useCachedItemList(filter, isUnreachable || (isAwaitingResponse && canPreview));
  const rows = useMemo(() => items && buildRows(items), [items, buildRows]);

  // While the server can still respond, an outdated cache must not report that nothing matches.
  return rows && (isUnreachable || rows.length > 0)
    ? { ...query, data: rows, hasNextPage: false, isFetchNextPageError: false }
    : { ...query, isPaused: query.isPaused && isCacheLoaded };
}
