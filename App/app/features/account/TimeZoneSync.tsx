import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useApiMutation } from '@app/api/useApiMutation';
import { useSession } from '@app/api/useSession';

import { getIanaTimeZone } from './getIanaTimeZone';

/** Saves the phone's time zone at sign-in, at launch and on each return to the foreground. */
export function TimeZoneSync() {
  const { api, session } = useSession();
  const userId = session?.user.id;
  const timeZoneMutation = useApiMutation({
    mutationFn: (timeZone: string) => api.patch('/api/account', { timeZone }),
    // The user did not ask for this change, and the next return to the app repeats it.
    onError: () => undefined,
  });

  const syncTimeZone = useEffectEvent(() => {
    const timeZone = getIanaTimeZone();
    if (session && timeZone && session.user.timeZone !== timeZone)
      timeZoneMutation.mutate(timeZone);
  });

  useEffect(() => {
    syncTimeZone();
    return focusManager.subscribe((isFocused) => {
      if (isFocused) syncTimeZone();
    });
  }, [userId]);

  return null;
}
