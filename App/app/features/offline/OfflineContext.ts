import { createContext } from 'react';

import type { ItemCache } from './cache/ItemCache';
import type { UploadContext } from './queue/OperationKind';
import type { OperationQueue } from './queue/OperationQueue';

/** What the phone keeps for one user. It is empty while signed out. */
export interface OfflineStore extends UploadContext {
  itemCache: ItemCache;
  queue: OperationQueue;
}

export const OfflineContext = createContext<OfflineStore | null>(null);
