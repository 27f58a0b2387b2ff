import type { ThreadPage } from '@tapsake/data/chat/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';

import { useRefetchOnThreadChange } from './useRefetchOnThreadChange';

const getRows = (page: ThreadPage) => page.threads;

/** The user's threads, or those about one item. */
export function useThreadListQuery(itemId?: string) {
  const query = usePagedQuery({ path: '/api/threads', params: { itemId }, getRows });
  useRefetchOnThreadChange(query.refetch);
  return query;
}
