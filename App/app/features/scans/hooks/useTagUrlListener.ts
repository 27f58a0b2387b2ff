import { useEffect, useEffectEvent, useRef } from 'react';

import { parseTagUrl } from '@tapsake/data/tags/tagUrl';

import { useSession } from '@app/api/useSession';
import { useToast } from '@app/hooks/useToast';
import { useAppNavigation } from '@app/navigation/useAppNavigation';
import { useServices } from '@app/services/ServicesContext';

interface TagUrlOptions {
  /** While true, URLs are ignored. */
  isPaused: boolean;
  onTagCode: (tagCode: string) => void;
}

/** Handles a tag's URL that launches or reopens the app. `/setup` opens Link Tag after sign-in. */
export function useTagUrlListener({ isPaused, onTagCode }: TagUrlOptions): void {
  const { links, serverUrl } = useServices();
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isSignedIn = useSession().session !== null;
  const isSetupPendingRef = useRef(false);

  const handleUrl = useEffectEvent((url: string | null) => {
    const target = url && parseTagUrl(serverUrl, url);
    if (!target || isPaused) return;
    if (target.kind === 'tag') {
      onTagCode(target.code);
    } else if (isSignedIn) {
      navigation.navigate('LinkTag', {});
    } else {
      isSetupPendingRef.current = true;
      showToast({
        tone: 'primary',
        title: 'Your tag is ready to link',
        message: 'Sign in or create an account to continue.',
      });
    }
  });

  useEffect(() => {
    void links.getInitialUrl().then((url) => handleUrl(url));
    return links.subscribe((url) => handleUrl(url));
  }, [links]);

  useEffect(() => {
    if (!isSignedIn || !isSetupPendingRef.current) return;
    isSetupPendingRef.current = false;
    navigation.navigate('LinkTag', {});
  }, [isSignedIn, navigation]);
}
