import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import {
  addMessages,
  applySnapshot,
  followThread,
  type SocketClient,
  type ThreadState,
} from '@tapsake/chat-client';
import type { Message, MessagePage, Thread } from '@tapsake/data/chat/schemas';

import type { RouteParams } from '@app/navigation/RootStack';

import { useThreadApi } from './useThreadApi';

/** A thread with its newest messages. Once it is loaded, the events of `client` keep it current. */
export function useThreadQuery(
  client: SocketClient,
  { threadId, finderToken }: RouteParams['Thread'],
) {
  const api = useThreadApi(finderToken);
  const queryClient = useQueryClient();
  const path = `/api/threads/${threadId}`;
  const queryKey = useMemo(() => [path, finderToken ? 'finder' : 'user'], [path, finderToken]);

  const query = useQuery({
    queryKey,
    async queryFn(): Promise<ThreadState> {
      const [thread, { messages }] = await Promise.all([
        api.get<Thread>(path),
        api.get<MessagePage>(`${path}/messages`),
      ]);
      const cachedState = queryClient.getQueryData<ThreadState>(queryKey);
      return cachedState ? applySnapshot(cachedState, { thread, messages }) : { thread, messages };
    },
  });

  const isLoaded = query.data !== undefined;
  useEffect(() => {
    const initialState = queryClient.getQueryData<ThreadState>(queryKey);
    if (!isLoaded || !initialState) return;
    return followThread(client, {
      getState: () => queryClient.getQueryData<ThreadState>(queryKey) ?? initialState,
      setState: (state) => void queryClient.setQueryData(queryKey, state),
    });
  }, [client, isLoaded, queryClient, queryKey]);

  function storeMessages(messages: Message[]): void {
    queryClient.setQueryData<ThreadState>(
      queryKey,
      (state) => state && addMessages(state, messages),
    );
  }

  return { query, storeMessages };
}
