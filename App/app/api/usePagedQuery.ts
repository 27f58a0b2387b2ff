import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApi } from './useApi';

interface PagedQueryOptions<Page, Row> {
  path: string;
  params?: object;
  /** Define it outside the component, so that rows are flattened only when a page changes. */
  getRows: (page: Page) => Row[];
  isEnabled?: boolean;
}

/** A list that is paged by cursor, under the key `[path, params]`. `data` holds the loaded rows. */
export function usePagedQuery<Page extends { nextCursor: string | null }, Row>({
  path,
  params = {},
  getRows,
  isEnabled = true,
}: PagedQueryOptions<Page, Row>) {
  const api = useApi();
  const { data, error, isPaused, hasNextPage, isFetchNextPageError, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: [path, params],
      queryFn: ({ pageParam }) => api.get<Page>(path, { ...params, cursor: pageParam }),
      initialPageParam: null as string | null,
      getNextPageParam: (page) => page.nextCursor,
      enabled: isEnabled,
    });
  const rows = useMemo(() => data?.pages.flatMap(getRows), [data, getRows]);
  return { data: rows, error, isPaused, hasNextPage, isFetchNextPageError, fetchNextPage, refetch };
}
