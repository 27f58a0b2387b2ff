import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ThreadRow } from '@app/features/chat/components/ThreadRow';

import { useFinderThreadListQuery } from '../hooks/useFinderThreadListQuery';

export function FinderThreadListScreen() {
  const query = useFinderThreadListQuery();

  return (
    <ScreenLayout title="Things You Found">
      <PagedList
        query={query}
        renderRow={(thread) => <ThreadRow thread={thread} finderToken={thread.finderToken} />}
        emptyState={
          <EmptyState
            illustration="emptyInbox"
            title="No conversations"
            message="When you scan someone’s tag and message them, the conversation is kept on this phone."
          />
        }
        footer={
          <Footnote
            icon="shield-check-outline"
            text="Owners see you only as “Finder”."
            isCentered
          />
        }
      />
    </ScreenLayout>
  );
}
