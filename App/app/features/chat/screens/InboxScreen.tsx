import { StyleSheet, View } from 'react-native';

import { useCurrentUser } from '@app/api/useCurrentUser';
import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useHasFinderThreads } from '@app/features/finder/hooks/useHasFinderThreads';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { spacing } from '@app/theme/metrics';

import { ThreadRow } from '../components/ThreadRow';
import { useThreadListQuery } from '../hooks/useThreadListQuery';

function FinderThreadsLink() {
  const navigation = useAppNavigation();
  return (
    <View style={styles.finderThreadsLink}>
      <ListSection>
        <ListRow
          title="Things you found"
          detail="Your messages to their owners"
          leading={<IconTile icon="hand-heart" color="teal" size={44} />}
          onPress={() => navigation.navigate('FinderThreadList')}
        />
      </ListSection>
    </View>
  );
}

export function InboxScreen() {
  const threadsQuery = useThreadListQuery();
  const hasFinderThreads = useHasFinderThreads();
  const privacyNote = useCurrentUser().shareContact
    ? 'Finders can see your name and email address.'
    : 'Your contact details are hidden from finders.';

  return (
    <ScreenLayout title="Inbox" hasLargeTitle>
      <PagedList
        query={threadsQuery}
        header={hasFinderThreads && <FinderThreadsLink />}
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
  finderThreadsLink: { paddingVertical: spacing.sm },
});
