import { useQuery } from '@tanstack/react-query';

import { fetchAllRows, type RowSelector } from './fetchAllRows';
import { useApi } from './useApi';

/** Every row of a short list, for the menus and lookups that cannot page. */
export function useAllRowsQuery<Page extends { nextCursor: string | null }, Row>(
  path: string,
  getRows: RowSelector<Page, Row>,
  params?: object,
) {
  const api = useApi();
  return useQuery({
    queryKey: params ? [path, params] : [path],
    queryFn: () => fetchAllRows(api, path, getRows, params),
  });
}
