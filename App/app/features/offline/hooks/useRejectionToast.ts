import { useEffect, useSyncExternalStore } from 'react';

import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';

import { describeBatch } from '../queue/QueueEntry';
import { useOfflineStore } from './useOfflineStore';

/** Tells the user when the server rejects a change that the screen has already confirmed. */
export function useRejectionToast(): void {
  const { queue } = useOfflineStore();
  const { haptics } = useServices();
  const showToast = useToast();
  const batch = useSyncExternalStore(queue.subscribe, queue.getFirstRejection);

  useEffect(() => {
    if (!batch) return;
    haptics.triggerFeedback('error');
    showToast({
      tone: 'danger',
      title: `${describeBatch(batch).title} not accepted`,
      message: batch[0].errorMessage,
    });
  }, [batch, haptics, showToast]);
}
