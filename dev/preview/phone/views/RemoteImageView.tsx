import { Image } from 'react-native';

import type { RemoteImageViewProps } from '@app/services/NativeViews';

import { useRemoteContent } from './useRemoteContent.ts';

export function RemoteImageView({ source, onError, ...imageProps }: RemoteImageViewProps) {
  const { content, isLoading } = useRemoteContent(
    source,
    (blob) => URL.createObjectURL(blob),
    onError,
  );

  return (
    <Image
      {...imageProps}
      source={{ uri: content }}
      testID={isLoading ? 'loading-view' : 'remote-image-view'}
    />
  );
}
