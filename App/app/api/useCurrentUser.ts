import { useQuery } from '@tanstack/react-query';

import type { User } from '@tapsake/data/account/schemas';

import { useSession } from './useSession';

export const CURRENT_USER_QUERY_KEY = ['account'];

/** The signed-in user. The stored session keeps the latest copy for a start without a network. */
export function useCurrentUser(): User {
  const { session, api, updateStoredUser } = useSession();
  const { data: user = session?.user } = useQuery({
    queryKey: CURRENT_USER_QUERY_KEY,
    async queryFn() {
      const fetchedUser = await api.get<User>('/api/account');
      updateStoredUser(fetchedUser);
      return fetchedUser;
    },
  });
  if (!user) throw new Error('useCurrentUser was called while session is null');
  return user;
}
