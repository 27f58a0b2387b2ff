import { useQueryClient } from '@tanstack/react-query';

import type { ProfileChanges, User } from '@tapsake/data/account/schemas';

import { useApi } from '@app/api/useApi';
import { CURRENT_USER_QUERY_KEY } from '@app/api/useCurrentUser';

/** Returns `updateProfile`, which saves changes and shows the result without awaiting a refetch. */
export function useUpdateProfile() {
  const api = useApi();
  const queryClient = useQueryClient();

  return async function updateProfile(changes: ProfileChanges) {
    const user = await api.patch<User>('/api/account', changes);
    queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user);
  };
}
