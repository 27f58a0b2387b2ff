import { useQuery } from '@tanstack/react-query';

import type { PreferenceList } from '@tapsake/data/notifications/schemas';

import { useApi } from '@app/api/useApi';

export const PREFERENCES_PATH = '/api/notification-preferences';

export function usePreferencesQuery() {
  const api = useApi();
  return useQuery({
    queryKey: [PREFERENCES_PATH],
    queryFn: async () => (await api.get<PreferenceList>(PREFERENCES_PATH)).preferences,
  });
}
