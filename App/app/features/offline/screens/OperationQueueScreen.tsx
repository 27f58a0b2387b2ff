import { useSyncExternalStore } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ListHeader } from '@app/components/ListHeader';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';

import { QueueBatchRow } from '../components/QueueBatchRow';
import { QueueSummary } from '../components/QueueSummary';
import { useOfflineStore } from '../hooks/useOfflineStore';
import { iterateBatches } from '../queue/QueueEntry';

export function OperationQueueScreen() {
  const { queue } = useOfflineStore();
  const entries = useSyncExternalStore(queue.subscribe, queue.listEntries);
  const rows = Array.from(iterateBatches(entries), (batch) => ({ id: batch[0].id, batch }));

  function resumeUploads() {
    queue.resumeUploads();
    return Promise.resolve();
  }

  return (
    <ScreenLayout title="Offline Changes" hasBanner={false}>
      <PagedList
        query={{ data: rows, error: null, isPaused: false, refetch: resumeUploads }}
        header={
          rows.length > 0 && (
            <ListHeader>
              <QueueSummary />
            </ListHeader>
          )
        }
        renderRow={({ batch }) => <QueueBatchRow batch={batch} />}
        emptyState={
          <EmptyState
            icon="cloud-check-outline"
            tone="success"
            title="Nothing is waiting"
            message="Scans, checkouts and audits made without a signal wait here until you’re connected."
          />
        }
      />
    </ScreenLayout>
  );
}
