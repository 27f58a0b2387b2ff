import { useQuery } from '@tanstack/react-query';

import { useApi } from '@app/api/useApi';

type RowSelector<Page, Row> = (page: Page) => Row[];

/** Fetches every page of a short list, for the menus and lookups that need all of its rows. */
export function useAllRowsQuery<Page extends { nextCursor: string | null }, Row>(
  path: string,
  getRows: RowSelector<Page, Row>,
  params?: object,
) {
  const api = useApi();
  return useQuery({
    queryKey: params ? [path, params] : [path],
    async queryFn() {
      const rows: Row[] = [];
      let cursor: string | null = null;
      do {
        const page: Page = await api.get<Page>(path, { ...params, cursor });
        rows.push(...getRows(page));
        cursor = page.nextCursor;
      } while (cursor);
      return rows;
    },
  });
}
