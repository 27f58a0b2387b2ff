import { useQuery } from '@tanstack/react-query';

import type { EquipmentRecord } from '@tapsake/data/equipment/schemas';

import { useApi } from '@app/api/useApi';
import { useCachedItem } from '@app/features/offline/hooks/useCachedItem';
import { useIsOnline } from '@app/hooks/useIsOnline';

/** The server's record, or the cached one until the server responds. */
export function useEquipmentRecordQuery(itemId: string) {
  const api = useApi();
  const isOnline = useIsOnline();
  const cachedRecord = useCachedItem(itemId)?.equipmentRecord;
  const path = `/api/items/${itemId}/equipment-record`;
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [path],
    queryFn: () => api.get<EquipmentRecord>(path),
  });
  const hasResponse = isOnline && data !== undefined && !error;
  return { data: hasResponse ? data : (cachedRecord ?? data), error, isPaused, refetch };
}
