import { useEffect, useEffectEvent, useRef } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import type { WebPageViewProps } from '@app/services/NativeViews';

import { loadDeviceSettings } from '../../state/deviceSettings.ts';

const navigationMessageSchema = z.object({ type: z.literal('navigation'), url: z.string() });

/** A cross-origin iframe hides its navigations, so the framed page posts each one as a message. */
export function WebPageView({ url, shouldLoadUrl, onError, style }: WebPageViewProps) {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const isOnline = loadDeviceSettings().network === 'online';

  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (!isOnline) reportError();
  }, [isOnline]);

  useEffect(() => {
    function handleMessage(event: MessageEvent) {
      const frame = frameRef.current;
      const message = navigationMessageSchema.safeParse(event.data);
      if (!message.success || event.source !== frame?.contentWindow) return;
      if (!shouldLoadUrl(message.data.url)) frame.src = 'about:blank';
    }
    window.addEventListener('message', handleMessage);
    return () => window.removeEventListener('message', handleMessage);
  }, [shouldLoadUrl]);

  return (
    <View style={style}>
      {isOnline && <iframe ref={frameRef} className="view-content" title="Web page" src={url} />}
    </View>
  );
}
