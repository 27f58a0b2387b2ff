import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { NoticeCard } from '@app/components/NoticeCard';
import type { LocalFile } from '@app/services/FileService';
import type { CameraHandle, CameraStatus } from '@app/services/NativeViews';
import { useServices } from '@app/services/ServicesContext';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  onCapture: (photo: LocalFile) => void;
  onClose: () => void;
}

export function CameraModal({ onCapture, onClose }: Props) {
  const {
    links,
    views: { CameraView },
  } = useServices();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const hasCamera = status === 'starting' || status === 'ready';

  const captureMutation = useMutation({
    async mutationFn() {
      if (cameraRef.current) onCapture(await cameraRef.current.capturePhoto());
    },
    onSuccess: onClose,
  });

  return (
    <Modal
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.screen,
          {
            backgroundColor: colors.background,
            paddingTop: insets.top + spacing.lg,
            paddingBottom: insets.bottom + spacing.sm,
          },
        ]}
      >
        {hasCamera && (
          <View style={styles.viewfinder}>
            <CameraView
              ref={cameraRef}
              onStatusChange={setStatus}
              style={StyleSheet.absoluteFill}
            />
          </View>
        )}
        {status === 'denied' && (
          <EmptyState
            icon="camera-off-outline"
            title="Camera access is off"
            message="Tapsake uses the camera only for the photos that you take here."
          >
            <AppButton label="Open Settings" onPress={() => void links.openSettings()} />
          </EmptyState>
        )}
        {status === 'unavailable' && (
          <EmptyState
            icon="camera-off-outline"
            tone="neutral"
            title="No camera available"
            message="Choose a photo from your library instead."
          />
        )}
        {captureMutation.isError && (
          <NoticeCard tone="danger" title="The photo wasn’t taken. Try again." />
        )}
        {hasCamera && (
          <AppButton
            label="Take photo"
            icon="camera"
            isDisabled={status !== 'ready'}
            isPending={captureMutation.isPending}
            onPress={captureMutation.mutate}
          />
        )}
        <AppButton label="Cancel" variant="text" onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  viewfinder: {
    flex: 1,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
