import { useDebouncedCallback } from 'use-debounce';

import { useSocketEvent } from '@app/api/useSocketEvent';

const DEBOUNCE_MS = 100;
const MAX_DELAY_MS = 1_000;

/** Refetches when one of the user's threads changes, or may have changed while disconnected. */
export function useRefetchOnThreadChange(refetch: () => Promise<unknown>): void {
  const scheduleRefetch = useDebouncedCallback(() => void refetch(), DEBOUNCE_MS, {
    maxWait: MAX_DELAY_MS,
  });

  useSocketEvent('message.new', scheduleRefetch);
  useSocketEvent('message.read', scheduleRefetch);
  useSocketEvent('thread.blocked', scheduleRefetch);
  useSocketEvent('thread.closed', scheduleRefetch);
  useSocketEvent('connection.changed', ({ status }) => {
    if (status === 'online') scheduleRefetch();
  });
}
