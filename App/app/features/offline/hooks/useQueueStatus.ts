import { useSyncExternalStore } from 'react';

import { useOfflineStore } from './useOfflineStore';

export function useQueueStatus() {
  const { queue } = useOfflineStore();
  return {
    pendingCount: useSyncExternalStore(queue.subscribe, queue.getPendingCount),
    rejectedCount: useSyncExternalStore(queue.subscribe, queue.getRejectedCount),
    hasBacklog: useSyncExternalStore(queue.subscribe, queue.hasBacklog),
  };
}
