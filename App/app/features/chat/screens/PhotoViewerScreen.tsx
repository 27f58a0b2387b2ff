import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { getErrorMessage } from '@app/api/ApiError';
import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { useToast } from '@app/hooks/useToast';
import type { ScreenProps } from '@app/navigation/RootStack';
import { useServices } from '@app/services/ServicesContext';

import { ZoomableView } from '../components/ZoomableView';
import { useThreadApi } from '../hooks/useThreadApi';

export function PhotoViewerScreen({ route, navigation }: ScreenProps<'PhotoViewer'>) {
  const { path, fileName, finderToken } = route.params;
  const api = useThreadApi(finderToken);
  const { sharing, views } = useServices();
  const showToast = useToast();
  const [hasLoadError, setHasLoadError] = useState(false);

  const shareMutation = useMutation({
    async mutationFn() {
      await sharing.shareFile(await api.downloadFile(path, { fileName, mimeType: 'image/jpeg' }));
    },
    onError: (error) => showToast({ tone: 'danger', title: getErrorMessage(error) }),
  });

  return (
    <ScreenLayout
      title="Photo"
      leftAction={{ label: 'Done', onPress: () => navigation.goBack() }}
      rightAction={{
        label: 'Share',
        isEmphasized: true,
        isPending: shareMutation.isPending,
        onPress: () => shareMutation.mutate(),
      }}
    >
      {hasLoadError ? (
        <EmptyState
          icon="image-off-outline"
          tone="neutral"
          title="Couldn’t load this photo"
          message="Check your connection and try again."
        >
          <AppButton label="Try again" variant="tonal" onPress={() => setHasLoadError(false)} />
        </EmptyState>
      ) : (
        <ZoomableView>
          <views.RemoteImageView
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
