import { useEffect } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { ThreadRow } from '../components/ThreadRow';
import { findOnlyThreadId } from '../findOnlyThreadId';
import { useThreadListQuery } from '../hooks/useThreadListQuery';

export function ItemThreadListScreen({ route, navigation }: ScreenProps<'ItemThreadList'>) {
  const threadsQuery = useThreadListQuery(route.params.itemId);
  const threadId = findOnlyThreadId(threadsQuery.data);

  // ChatTile also opens this screen while the number of threads is unknown.
  useEffect(() => {
    if (threadId) navigation.replace('Thread', { threadId });
  }, [navigation, threadId]);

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
