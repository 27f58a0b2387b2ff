import { useFocusEffect } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Thread } from '@tapsake/data/chat/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { createApiClient } from '@app/api/createApiClient';
import type { AppServices } from '@app/services/AppServices';
import { useServices } from '@app/services/ServicesContext';

import { readFinderThreads, type StoredFinderThread } from '../finderThreadStorage';

/** Resolves to null if the thread was deleted or the token revoked. */
async function fetchThread(services: AppServices, { threadId, finderToken }: StoredFinderThread) {
  const api = createApiClient({ services, token: finderToken });
  try {
    return { ...(await api.get<Thread>(`/api/threads/${threadId}`)), finderToken };
  } catch (error) {
    if (hasErrorCode(error, 'NOT_FOUND', 'UNAUTHENTICATED')) return null;
    throw error;
  }
}

/** This phone's finder threads, latest message first. Each has its own token and request. */
export function useFinderThreadListQuery() {
  const services = useServices();
  const query = useQuery({
    queryKey: ['finderThreads'],
    async queryFn() {
      const storedThreads = await readFinderThreads(services.storage);
      const threads = await Promise.all(
        storedThreads.map((thread) => fetchThread(services, thread)),
      );
      return threads
        .filter((thread) => thread !== null)
        .sort(
          (first, second) => Date.parse(second.lastMessageAt) - Date.parse(first.lastMessageAt),
        );
    },
  });

  // No socket updates this list, and reading or replying in a thread changes it.
  const { refetch } = query;
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]));

  return query;
}
