import { useState } from 'react';
import { v4 as generateUuid } from 'uuid';

import type { FinderMessageRequest, FinderThreadAccess } from '@tapsake/data/finder/schemas';

import { useApiMutation } from '@app/api/useApiMutation';
import { useServices } from '@app/services/ServicesContext';

import { saveFinderThread } from '../finderThreadStorage';
import { useAnonymousApi } from './useAnonymousApi';

/** Starts the thread and keeps its token on the phone. A retry repeats the request's id. */
export function useMessageOwnerMutation(tagCode: string) {
  const api = useAnonymousApi();
  const { storage } = useServices();
  const [id] = useState(() => generateUuid());

  return useApiMutation({
    async mutationFn(message: Omit<FinderMessageRequest, 'id'>) {
      const path = `/api/public/tags/${tagCode}/messages`;
      const access = await api.post<FinderThreadAccess>(path, { id, ...message });
      await saveFinderThread(storage, { ...access, tagCode });
      return access;
    },
  });
}
