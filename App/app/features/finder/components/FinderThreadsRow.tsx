import { CountBadge } from '@app/components/CountBadge';
import { ListRow } from '@app/components/ListRow';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAppNavigation } from '@app/navigation/useAppNavigation';

import { useFinderThreadListQuery } from '../hooks/useFinderThreadListQuery';

/** A finder gets no push, so this row's badge is how the app tells them of a reply. */
export function FinderThreadsRow() {
  const navigation = useAppNavigation();
  const { data: threads = [] } = useFinderThreadListQuery();
  const unreadCount = threads.reduce((sum, thread) => sum + thread.unreadCount, 0);

  return (
    <ListRow
      leading={<ToneIcon icon="hand-heart" tone="primary" size={44} />}
      title="Things you found"
      detail={unreadCount > 0 ? 'An owner replied' : 'Your messages with their owners'}
      trailing={<CountBadge count={unreadCount} color="primary" />}
      onPress={() => navigation.navigate('FinderThreadList')}
    />
  );
}
