import { useSyncExternalStore } from 'react';

import type { OperationKind } from '../queue/OperationKind';
import { useOfflineStore } from './useOfflineStore';

/** The payloads of `kind` that are not uploaded yet, oldest first. Other kinds cause no render. */
export function usePendingPayloads<Payload>(kind: OperationKind<Payload>): Payload[] {
  const { queue } = useOfflineStore();
  return useSyncExternalStore(queue.subscribe, () => queue.listPendingPayloads(kind));
}
