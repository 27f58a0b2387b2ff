import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ThreadRow } from '../components/ThreadRow';
import { useThreadListQuery } from '../hooks/useThreadListQuery';

export function ItemThreadListScreen({ route }: ScreenProps<'ItemThreadList'>) {
  const threadsQuery = useThreadListQuery(route.params.itemId);
  return (
    <ScreenLayout title="Conversations">
      <PagedList
        query={threadsQuery}
        renderRow={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <EmptyState
            illustration="emptyInbox"
            title="No conversations yet"
            message="One starts when you lend this item, or when a finder writes to you about it."
          />
        }
      />
    </ScreenLayout>
  );
}
