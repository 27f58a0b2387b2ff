import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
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

function CameraDeniedState({ onClose }: Pick<Props, 'onClose'>) {
  const { links } = useServices();

  function openSettings() {
    // Only a mounted CameraView reads the permission, so this state would outlast a change to it.
    onClose();
    void links.openSettings();
  }

  return (
    <EmptyState
      icon="camera-off-outline"
      title="Camera access is off"
      message="Tapsake uses the camera only for the photos that you take here."
    >
      <AppButton label="Open Settings" onPress={openSettings} />
    </EmptyState>
  );
}

function CameraUnavailableState() {
  return (
    <EmptyState
      icon="camera-off-outline"
      tone="neutral"
      title="No camera available"
      message="Choose a photo from your library instead."
    />
  );
}

export function CameraModal({ onCapture, onClose }: Props) {
  const { CameraView } = useServices().views;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const captureMutation = useMutation({
    mutationFn: (camera: CameraHandle) => camera.capturePhoto(),
  });

  function capturePhoto() {
    if (!cameraRef.current) return;
    // The callbacks of `mutate` are skipped after an unmount, so Cancel discards a pending photo.
    captureMutation.mutate(cameraRef.current, {
      onSuccess(photo) {
        onCapture(photo);
        onClose();
      },
    });
  }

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
        {status === 'denied' || status === 'unavailable' ? (
          <ScrollView contentContainerStyle={styles.unavailableContent}>
            {status === 'denied' ? (
              <CameraDeniedState onClose={onClose} />
            ) : (
              <CameraUnavailableState />
            )}
          </ScrollView>
        ) : (
          <>
            <View style={styles.viewfinder}>
              <CameraView
                ref={cameraRef}
                onStatusChange={setStatus}
                style={StyleSheet.absoluteFill}
              />
            </View>
            {captureMutation.isError && (
              <NoticeCard tone="danger" title="The photo wasn’t taken. Try again." />
            )}
            <AppButton
              label="Take photo"
              icon="camera"
              isDisabled={status !== 'ready'}
              isPending={captureMutation.isPending}
              onPress={capturePhoto}
            />
          </>
        )}
        <AppButton label="Cancel" variant="text" onPress={onClose} />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg },
  unavailableContent: { flexGrow: 1 },
  viewfinder: {
    flex: 1,
    marginBottom: spacing.sm,
    borderRadius: radii.sheet,
    overflow: 'hidden',
    backgroundColor: 'black',
  },
});
