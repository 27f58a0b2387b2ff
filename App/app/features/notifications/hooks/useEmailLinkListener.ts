import { useEffect, useEffectEvent, useRef } from 'react';

import type { NotificationTarget } from '@tapsake/data/notifications/schemas';
import { parseTargetUrl } from '@tapsake/data/notifications/targetUrl';

import { useServices } from '@app/services/ServicesContext';

import { useTargetNavigation } from './useTargetNavigation';

/** Opens the target of a notification email's link, after sign-in if necessary. */
export function useEmailLinkListener(isSignedIn: boolean): void {
  const { links, serverUrl } = useServices();
  const { openTarget } = useTargetNavigation();
  const pendingTargetRef = useRef<NotificationTarget | null>(null);

  const openPendingTarget = useEffectEvent(() => {
    if (!isSignedIn || !pendingTargetRef.current) return;
    openTarget(pendingTargetRef.current);
    pendingTargetRef.current = null;
  });

  useEffect(() => {
    function handleUrl(url: string | null) {
      if (url) pendingTargetRef.current = parseTargetUrl(serverUrl, url);
      openPendingTarget();
    }
    void links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, serverUrl]);

  useEffect(() => openPendingTarget(), [isSignedIn]);
}
