import { getErrorMessage } from '@app/api/ApiError';

import { ListRow } from './ListRow';
import type { QueryStatus } from './QueryPlaceholder';
import { ListSkeleton, SkeletonGroup } from './Skeleton';

/** The one-row form of QueryPlaceholder, for a ListSection with a query of its own. */
export function SectionPlaceholder({ query }: { query: QueryStatus }) {
  if (query.isPaused)
    return <ListRow title="Not available offline" detail="This loads once you’re connected." />;
  if (query.error) {
    return (
      <ListRow
        title="Try again"
        titleColor="primary"
        detail={getErrorMessage(query.error)}
        onPress={() => void query.refetch()}
      />
    );
  }
  return (
    <SkeletonGroup>
      <ListSkeleton rowCount={1} leadingWidth={30} />
    </SkeletonGroup>
  );
}
