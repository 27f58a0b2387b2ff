import type { ReactElement } from 'react';

import { getErrorMessage, hasErrorCode } from '@app/api/ApiError';

import { AppButton } from './AppButton';
import { EmptyState } from './EmptyState';
import { ListSkeleton, SkeletonGroup } from './Skeleton';

export interface QueryStatus {
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

interface Props {
  query: QueryStatus;
  skeleton?: ReactElement;
}

/** The loading, offline or error state of a query that has no data. */
export function QueryPlaceholder({ query, skeleton = <ListSkeleton /> }: Props) {
  if (query.isPaused) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title="You’re offline"
        message="This loads once you’re connected."
      />
    );
  }
  if (hasErrorCode(query.error, 'NOT_FOUND')) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title="No longer available"
        message="It was deleted, or you no longer have access to it."
      />
    );
  }
  if (query.error) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Couldn’t load this"
        message={getErrorMessage(query.error)}
      >
        <AppButton label="Try again" variant="tonal" onPress={() => void query.refetch()} />
      </EmptyState>
    );
  }
  return <SkeletonGroup>{skeleton}</SkeletonGroup>;
}
