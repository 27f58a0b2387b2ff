import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { ListSection } from '@app/components/ListSection';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { FinderThreadsRow } from '@app/features/finder/components/FinderThreadsRow';
import { useHasFinderThreads } from '@app/features/finder/hooks/useHasFinderThreads';
import { spacing } from '@app/theme/metrics';

import { ThreadRow } from '../components/ThreadRow';
import { useThreadListQuery } from '../hooks/useThreadListQuery';

function FinderThreadsSection() {
  return (
    <View style={styles.finderThreads}>
      <ListSection>
        <FinderThreadsRow />
      </ListSection>
    </View>
  );
}

export function InboxScreen() {
  const threadsQuery = useThreadListQuery();
  const hasFinderThreads = useHasFinderThreads();
  const privacyNote = useCurrentUser().shareContact
    ? 'Finders can see your name and email.'
    : 'Finders can’t see your contact details.';

  return (
    <ScreenLayout title="Inbox" hasLargeTitle>
      <PagedList
        query={threadsQuery}
        header={hasFinderThreads && <FinderThreadsSection />}
        renderRow={(thread) => <ThreadRow thread={thread} />}
        emptyState={
          <EmptyState
            illustration="emptyInbox"
            title="No messages yet"
            message="When someone finds or borrows one of your items, you can talk to them here."
          />
        }
        footer={<Footnote icon="shield-check-outline" text={privacyNote} isCentered />}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  finderThreads: { paddingVertical: spacing.sm },
});
