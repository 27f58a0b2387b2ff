import type { ApiClient } from './createApiClient';

export type RowSelector<Page, Row> = (page: Page) => Row[];

/** Fetches every page of a list that is paged by cursor. */
export async function fetchAllRows<Page extends { nextCursor: string | null }, Row>(
  api: ApiClient,
  path: string,
  getRows: RowSelector<Page, Row>,
  params?: object,
): Promise<Row[]> {
  const rows: Row[] = [];
  let cursor: string | null = null;
  do {
    const page: Page = await api.get<Page>(path, { ...params, cursor });
    rows.push(...getRows(page));
    cursor = page.nextCursor;
  } while (cursor);
  return rows;
}
