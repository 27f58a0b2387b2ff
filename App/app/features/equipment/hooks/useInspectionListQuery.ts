import { type InspectionItem, type InspectionPage } from '@tapsake/data/equipment/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';
import type { RowQuery } from '@app/components/PagedList';
import { useCacheFallback } from '@app/features/offline/hooks/useCacheFallback';

import { listDueItems } from '../listDueItems';

const getInspectionRows = (page: InspectionPage) => page.items;

export function useInspectionListQuery(orgId: string | undefined): RowQuery<InspectionItem> {
  const query = usePagedQuery({
    path: '/api/inspections',
    params: { orgId },
    getRows: getInspectionRows,
  });
  return useCacheFallback(query, { orgId }, listDueItems);
}
