import type { ServiceEntryPage } from '@tapsake/data/equipment/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';

const getEntryRows = (page: ServiceEntryPage) => page.serviceEntries;

export function useServiceEntriesQuery(itemId: string) {
  return usePagedQuery({ path: `/api/items/${itemId}/service-entries`, getRows: getEntryRows });
}
