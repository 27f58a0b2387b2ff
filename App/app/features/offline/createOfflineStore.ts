import type { QueryClient } from '@tanstack/react-query';

import type { ItemSnapshot } from '@tapsake/data/offline/schemas';

import type { ApiClient } from '@app/api/createApiClient';
import { updateItemQueries } from '@app/features/items/itemQueryData';
import type { KeyValueStorage } from '@app/services/KeyValueStorage';

import { ItemCache } from './cache/ItemCache';
import type { OfflineStore } from './OfflineContext';
import { OPERATION_KINDS } from './operationKinds';
import { EntryStore } from './queue/EntryStore';
import { OperationQueue } from './queue/OperationQueue';

interface Options {
  api: ApiClient;
  queryClient: QueryClient;
  storage: KeyValueStorage;
  userId: string;
}

export function createOfflineStore({ api, queryClient, storage, userId }: Options): OfflineStore {
  const itemCache = new ItemCache(storage, userId);

  async function saveItem(item: ItemSnapshot): Promise<void> {
    updateItemQueries(queryClient, item);
    // Full storage must not block the queue; the change feed delivers the item again.
    await itemCache.saveItems([item]).catch(() => undefined);
  }

  const entryStore = new EntryStore(storage, userId, OPERATION_KINDS);
  return { api, itemCache, saveItem, queue: new OperationQueue(entryStore, { api, saveItem }) };
}
