import { useQuery } from '@tanstack/react-query';

import type { Item } from '@tapsake/data/items/schemas';
import { hasPermission } from '@tapsake/data/orgs/permissions';
import type { PendingTransferResponse, Transfer } from '@tapsake/data/transfers/schemas';

import { useApi } from '@app/api/useApi';

/** Null while loading, without a pending transfer, and for a user who does not manage the item. */
export function usePendingTransfer(item: Item): Transfer | null {
  const api = useApi();
  const path = `/api/items/${item.id}/pending-transfer`;
  const { data } = useQuery({
    queryKey: [path],
    queryFn: () => api.get<PendingTransferResponse>(path),
    enabled: hasPermission(item.role, 'manageItems'),
  });
  return data?.transfer ?? null;
}
