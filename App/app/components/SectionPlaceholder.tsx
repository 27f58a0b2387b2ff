import { getErrorMessage } from '@app/api/ApiError';

import { ListRow } from './ListRow';
import type { QueryStatus } from './QueryPlaceholder';
import { ListSkeleton, SkeletonGroup } from './Skeleton';
import { ToneIcon } from './ToneIcon';

const ICON_SIZE = 30;

/** The one-row form of QueryPlaceholder, for a ListSection with a query of its own. */
export function SectionPlaceholder({ query }: { query: QueryStatus }) {
  if (query.isPaused) {
    return (
      <ListRow
        title="Not available offline"
        detail="This loads once you’re connected."
        leading={<ToneIcon icon="cloud-off-outline" tone="neutral" size={ICON_SIZE} />}
      />
    );
  }
  if (query.error) {
    return (
      <ListRow
        title="Try again"
        titleColor="primary"
        detail={getErrorMessage(query.error)}
        leading={<ToneIcon icon="alert-circle-outline" tone="danger" size={ICON_SIZE} />}
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup>
      <ListSkeleton rowCount={1} leadingWidth={ICON_SIZE} />
    </SkeletonGroup>
  );
}
