import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { createContext, type ReactNode, useEffect, useReducer, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '@app/services/ServicesContext';

import { hasErrorCode } from './ApiError';

/** How long the data of an unused query stays readable offline, in memory and in storage. */
export const QUERY_RETENTION_MS = 21 * 24 * 60 * 60_000;

/** React Query polls a pending mutation without observers at this interval, so it must not be 0. */
const MUTATION_GC_TIME_MS = 500;

/** Invalidates every query after the next render, so that a screen that closes refetches nothing. */
export const InvalidationContext = createContext<(() => void) | null>(null);

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: 5_000,
        gcTime: QUERY_RETENTION_MS,
        retry: (failureCount, error) => failureCount === 0 && hasErrorCode(error, 'NETWORK_ERROR'),
        retryDelay: 300,
      },
      // A change that needs the server fails at once while offline, and says so.
      mutations: { networkMode: 'always', gcTime: MUTATION_GC_TIME_MS },
    },
  });
}

export function QueryProvider({ children }: { children: ReactNode }) {
  const { network } = useServices();
  const [queryClient] = useState(createQueryClient);
  const [invalidationCount, scheduleInvalidation] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (invalidationCount > 0) void queryClient.invalidateQueries();
  }, [queryClient, invalidationCount]);

  useEffect(() => network.subscribe((isOnline) => onlineManager.setOnline(isOnline)), [network]);

  useEffect(() => {
    // iOS reports `inactive` under its NFC sheet, and a scan must not refetch every query.
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state !== 'background'),
    );
    return () => subscription.remove();
  }, []);

  // Clearing cancels the cache's timers, which would outlive the provider.
  useEffect(() => () => queueMicrotask(() => queryClient.clear()), [queryClient]);

  return (
    <QueryClientProvider client={queryClient}>
      <InvalidationContext value={scheduleInvalidation}>{children}</InvalidationContext>
    </QueryClientProvider>
  );
}
