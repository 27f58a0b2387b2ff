import type { SupportQueueEntry, SupportQueuePage } from '@tapsake/data/support/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { usePagedQuery } from '@app/api/usePagedQuery';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useRefetchOnThreadChange } from '@app/features/chat/hooks/useRefetchOnThreadChange';
import { useConfirmation } from '@app/hooks/useConfirmation';

import { SupportQueueRow } from '../components/SupportQueueRow';

const getRows = (page: SupportQueuePage) => page.entries;

export function SupportQueueScreen() {
  const api = useApi();
  const requestConfirmation = useConfirmation();
  const queueQuery = usePagedQuery({ path: '/api/support-queue', getRows });
  useRefetchOnThreadChange(queueQuery.refetch);
  const removalMutation = useApiMutation({
    mutationFn: ({ id, lastMessage }: SupportQueueEntry) =>
      api.delete(`/api/support-queue/${id}`, { lastSeenSequence: lastMessage.sequence }),
  });

  async function confirmRemoval(entry: SupportQueueEntry) {
    const isConfirmed = await requestConfirmation({
      title: 'No reply needed?',
      message: `The request leaves the queue until ${entry.requesterName} writes again.`,
      confirmLabel: 'Remove',
    });
    if (isConfirmed) removalMutation.mutate(entry);
  }

  return (
    <ScreenLayout title="Support Queue">
      <PagedList
        query={queueQuery}
        renderRow={(entry) => (
          <SupportQueueRow
            entry={entry}
            isRemoving={removalMutation.isPending && removalMutation.variables.id === entry.id}
            onRemove={() => void confirmRemoval(entry)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-all"
            tone="success"
            title="All caught up"
            message="Nobody is waiting for a reply. New requests appear here, and you get an email."
          />
        }
        footer={
          <Footnote
            icon="sort-variant"
            text="Paid plans first, then the longest wait."
            isCentered
          />
        }
      />
    </ScreenLayout>
  );
}
