import { useQueryClient } from '@tanstack/react-query';

import type {
  NotificationCategory,
  NotificationChannel,
  NotificationPreference,
} from '@tapsake/data/notifications/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';

import { PREFERENCES_PATH } from './usePreferencesQuery';

/** `mutate(isOn)` turns one channel of one category on or off. */
export function usePreferenceMutation(
  category: NotificationCategory,
  channel: NotificationChannel,
) {
  const api = useApi();
  const queryClient = useQueryClient();
  const path = `${PREFERENCES_PATH}/${category}`;

  return useApiMutation({
    mutationFn: (isOn: boolean) => api.patch<NotificationPreference>(path, { [channel]: isOn }),
    // Mutations of one scope run in order, so the last toggle wins.
    scope: { id: path },
    onSuccess(savedPreference) {
      queryClient.setQueryData<NotificationPreference[]>([PREFERENCES_PATH], (preferences) =>
        preferences?.map((preference) =>
          preference.category === category ? savedPreference : preference,
        ),
      );
    },
  });
}
