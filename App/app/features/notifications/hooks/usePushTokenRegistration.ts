import { useEffect } from 'react';
import { v4 as generateUuid } from 'uuid';

import { useApi } from '@app/api/useApi';
import { useIsOnline } from '@app/hooks/useIsOnline';
import type { KeyValueStorage } from '@app/services/KeyValueStorage';
import { useServices } from '@app/services/ServicesContext';

const PUSH_TOKEN_STORAGE_KEY = 'pushToken.v1';

/** No push vendor issues a token, so it is a random identifier of this installation. */
async function getOrCreatePushToken(storage: KeyValueStorage): Promise<string> {
  const storedToken = await storage.getItem(PUSH_TOKEN_STORAGE_KEY);
  if (storedToken) return storedToken;
  const pushToken = generateUuid();
  await storage.setItem(PUSH_TOKEN_STORAGE_KEY, pushToken);
  return pushToken;
}

/** Registers at sign-in, at launch and on each reconnection, which also retries a failure. */
export function usePushTokenRegistration(): void {
  const api = useApi();
  const isOnline = useIsOnline();
  const { storage } = useServices();

  useEffect(() => {
    if (!isOnline) return;
    getOrCreatePushToken(storage)
      .then((pushToken) => api.put('/api/account/push-token', { pushToken }))
      .catch(() => undefined);
  }, [api, isOnline, storage]);
}
