import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@app/hooks/useIsOnline';

import { useOfflineStore } from './useOfflineStore';

/** Uploads the queue while online, and refetches every query once a backlog is uploaded. */
export function useQueueUploads(): void {
  const { queue } = useOfflineStore();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();

  useEffect(() => void queue.loadEntries(), [queue]);

  useEffect(() => {
    if (!isOnline) return;
    queue.resumeUploads();
    const unsubscribe = focusManager.subscribe(() => queue.resumeUploads());
    return () => {
      unsubscribe();
      queue.pauseUploads();
    };
  }, [queue, isOnline]);

  useEffect(() => {
    let hadBacklog = queue.hasBacklog();
    return queue.subscribe(() => {
      if (hadBacklog && !queue.hasBacklog()) void queryClient.invalidateQueries();
      hadBacklog = queue.hasBacklog();
    });
  }, [queue, queryClient]);
}
