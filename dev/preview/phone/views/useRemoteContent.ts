import { useEffect, useEffectEvent, useState } from 'react';

import type { RemoteSource } from '@app/services/NativeViews';

/** Fetches `source` with its headers, which an `<img>` or `<embed>` cannot send. */
export function useRemoteContent<Content>(
  source: RemoteSource,
  decodeBlob: (blob: Blob) => Content | Promise<Content>,
  onError?: () => void,
): { content: Content | undefined; isLoading: boolean } {
  const { uri, headers } = source;
  const [result, setResult] = useState<{ uri: string; content?: Content }>();

  const fetchContent = useEffectEvent(async () => {
    const response = await fetch(uri, { headers });
    if (!response.ok) throw new Error(`GET ${uri} returned status ${response.status}`);
    return decodeBlob(await response.blob());
  });
  const finishLoading = useEffectEvent((requestedUri: string, content?: Content) => {
    if (requestedUri !== uri) return;
    setResult({ uri, content });
    if (content === undefined) onError?.();
  });

  useEffect(() => {
    fetchContent().then(
      (content) => finishLoading(uri, content),
      () => finishLoading(uri),
    );
  }, [uri]);

  const isLoading = result?.uri !== uri;
  return { content: isLoading ? undefined : result.content, isLoading };
}
