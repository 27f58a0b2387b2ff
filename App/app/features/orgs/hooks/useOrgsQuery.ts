import type { OrgPage } from '@tapsake/data/orgs/schemas';

import { useAllRowsQuery } from '@app/api/useAllRowsQuery';

export const ORGS_PATH = '/api/orgs';

export function useOrgsQuery() {
  return useAllRowsQuery(ORGS_PATH, (page: OrgPage) => page.orgs);
}
