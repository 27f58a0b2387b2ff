import { useContext } from 'react';

import type { SocketClient } from '@tapsake/chat-client';

import { hasErrorCode } from '@app/api/ApiError';
import { SocketContext } from '@app/api/SocketProvider';
import { useSocketClient } from '@app/api/useSocketClient';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import type { RouteParams, ScreenProps } from '@app/navigation/RootStack';

import { FinderTokenProvider } from '../components/FinderTokenProvider';
import { ThreadContent } from '../components/ThreadContent';
import { ThreadSkeleton } from '../components/ThreadSkeleton';
import { useThreadQuery } from '../hooks/useThreadQuery';

function ThreadLoader({ client, params }: { client: SocketClient; params: RouteParams['Thread'] }) {
  const { query, storeMessages } = useThreadQuery(client, params);
  // A finder token is deleted with its thread, so a finder gets UNAUTHENTICATED for a deleted one.
  const isUnavailable = hasErrorCode(query.error, 'NOT_FOUND', 'UNAUTHENTICATED');

  if (query.data && !isUnavailable) {
    return <ThreadContent client={client} state={query.data} storeMessages={storeMessages} />;
  }
  return (
    <ScreenLayout title="Conversation">
      <ScrollContent>
        {isUnavailable ? (
          <EmptyState
            icon="message-off-outline"
            tone="neutral"
            title="No longer available"
            message="This conversation was deleted, or you no longer have access to it."
          />
        ) : (
          <QueryPlaceholder query={query} skeleton={<ThreadSkeleton />} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  const sessionClient = useContext(SocketContext);
  const finderClient = useSocketClient(params.finderToken);
  const client = finderClient ?? sessionClient;
  return (
    // A notification can change `threadId` while the screen is open.
    <FinderTokenProvider key={params.threadId} finderToken={params.finderToken}>
      {client && <ThreadLoader client={client} params={params} />}
    </FinderTokenProvider>
  );
}
