import { useQuery } from '@tanstack/react-query';

import type { PublicTag } from '@tapsake/data/finder/schemas';

import { createApiClient } from '@app/api/createApiClient';
import { useServices } from '@app/services/ServicesContext';

import { readFinderThreads } from '../finderThreadStorage';

/** The item of `tagCode`, and this phone's open or blocked thread about it. */
export function usePublicTagQuery(tagCode: string) {
  const services = useServices();
  return useQuery({
    queryKey: ['publicTag', tagCode],
    async queryFn() {
      const storedThreads = await readFinderThreads(services.storage);
      const storedThread = storedThreads.find((thread) => thread.tagCode === tagCode);
      const api = createApiClient({ services, token: storedThread?.finderToken ?? null });
      const { item, threadId } = await api.get<PublicTag>(`/api/public/tags/${tagCode}`);
      return { item, resumedThread: threadId ? storedThread : undefined };
    },
    // A cached result could resume a thread that has closed since.
    gcTime: 0,
  });
}
