import { useEffect } from 'react';

import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';

import { iterateBatches, listPayloads } from '../queue/QueueEntry';
import { useOfflineStore } from './useOfflineStore';

/** Tells the user when the server rejects a change that the screen has already confirmed. */
export function useRejectionToast(): void {
  const { queue } = useOfflineStore();
  const { haptics } = useServices();
  const showToast = useToast();

  useEffect(() => {
    let previousCount = queue.getRejectedCount();
    return queue.subscribe(() => {
      const rejectedCount = queue.getRejectedCount();
      const newEntries =
        rejectedCount > previousCount
          ? queue.listEntries().slice(previousCount, rejectedCount)
          : [];
      previousCount = rejectedCount;

      const [batch] = iterateBatches(newEntries);
      if (!batch) return;
      const [{ kind, errorMessage }] = batch;
      const { title } = kind.describe(listPayloads(batch));
      haptics.triggerFeedback('error');
      showToast({ tone: 'danger', title: `${title} not accepted`, message: errorMessage });
    });
  }, [queue, haptics, showToast]);
}
