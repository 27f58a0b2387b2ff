import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useEffect, useMemo } from 'react';

import { useSession } from '@app/api/useSession';
import { useServices } from '@app/services/ServicesContext';

import { deleteForeignCaches } from './cache/deleteForeignCaches';
import { persistQueries } from './cache/persistQueries';
import { createOfflineStore } from './createOfflineStore';
import { useItemSync } from './hooks/useItemSync';
import { useQueueUploads } from './hooks/useQueueUploads';
import { useRejectionToast } from './hooks/useRejectionToast';
import { OfflineContext } from './OfflineContext';

/** The background work of a signed-in user. */
function OfflineTasks({ userId }: { userId: string }) {
  const { storage } = useServices();
  const queryClient = useQueryClient();
  useEffect(() => persistQueries(queryClient, storage, userId), [queryClient, storage, userId]);
  useItemSync(userId);
  useQueueUploads();
  useRejectionToast();
  return null;
}

export function OfflineProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const { storage } = services;
  const queryClient = useQueryClient();
  const { session, api } = useSession();
  const userId = session?.user.id;
  const store = useMemo(
    () => createOfflineStore({ api, queryClient, storage, userId: userId ?? 'anonymous' }),
    [api, queryClient, storage, userId],
  );

  useEffect(() => void deleteForeignCaches(services, userId), [services, userId]);

  return (
    <OfflineContext value={store}>
      {userId !== undefined && <OfflineTasks userId={userId} />}
      {children}
    </OfflineContext>
  );
}
