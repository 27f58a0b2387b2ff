import type { ItemFilter } from '@tapsake/data/items/schemas';
import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import type { RowQuery } from '@app/components/PagedList';
import { useIsOnline } from '@app/hooks/useIsOnline';

import { isPermanentError } from '../isPermanentError';
import { useCachedItemList } from './useCachedItemList';

/** The cached items to show in place of the server's `query`, or undefined to show that query. */
export function useFallbackItems(
  filter: ItemFilter,
  { data, error }: RowQuery<unknown>,
): ItemSnapshot[] | undefined {
  const isUnreachable = !useIsOnline() || hasErrorCode(error, 'NETWORK_ERROR');
  const isUnanswered = data === undefined && !isPermanentError(error);
  const cachedItems = useCachedItemList(filter, isUnreachable || isUnanswered);
  // While the server can still answer, an outdated cache must not report that nothing matches.
  return isUnreachable || cachedItems?.length ? cachedItems : undefined;
}
