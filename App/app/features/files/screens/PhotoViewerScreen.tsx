import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useThreadApi } from '@app/features/chat/hooks/useThreadApi';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useServices } from '@app/services/ServicesContext';

import { ZoomableView } from '../components/ZoomableView';
import { useShareAction } from '../hooks/useShareAction';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { path, fileName, finderToken } = route.params;
  const api = useThreadApi(finderToken);
  const { RemoteImageView } = useServices().views;
  const [hasLoadError, setHasLoadError] = useState(false);
  const shareAction = useShareAction(() =>
    api.downloadFile(path, { fileName, mimeType: 'image/jpeg' }),
  );

  return (
    <ScreenLayout
      title="Photo"
      leftAction={{ label: 'Done', onPress: () => navigation.goBack() }}
      rightAction={shareAction}
    >
      {hasLoadError ? (
        <ScrollContent>
          <EmptyState
            icon="image-off-outline"
            tone="neutral"
            title="Couldn’t load this photo"
            message="Check your connection and try again."
          >
            <AppButton label="Try again" variant="tonal" onPress={() => setHasLoadError(false)} />
          </EmptyState>
        </ScrollContent>
      ) : (
        <ZoomableView>
          <RemoteImageView
            accessibilityLabel={fileName}
            source={api.buildSource(path)}
            resizeMode="contain"
            onError={() => setHasLoadError(true)}
            style={StyleSheet.absoluteFill}
          />
        </ZoomableView>
      )}
    </ScreenLayout>
  );
}
