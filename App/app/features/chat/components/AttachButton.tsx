import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { formatByteCount, MAX_IMAGE_BYTES, MAX_PDF_BYTES } from '@tapsake/data/limits';

import { GlyphButton } from '@app/components/GlyphButton';
import { CameraModal } from '@app/features/files/components/CameraModal';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';
import { MIN_TARGET_SIZE } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import type { MessageContent } from '../hooks/useUnsentMessages';

const MAX_BYTE_COUNTS = { image: MAX_IMAGE_BYTES, pdf: MAX_PDF_BYTES };

interface Props {
  canSharePin: boolean;
  isDisabled: boolean;
  onSend: (content: MessageContent) => void;
}

export function AttachButton({ canSharePin, isDisabled, onSend }: Props) {
  const { files, links, location } = useServices();
  const { colors } = useTheme();
  const showMenu = useOptionMenu();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  const fileMutation = useMutation({
    mutationFn: (kind: 'image' | 'pdf') =>
      kind === 'pdf' ? files.pickDocument(kind) : files.pickImage(),
    onSuccess(file, kind) {
      if (!file) return;
      const maxByteCount = MAX_BYTE_COUNTS[kind];
      if (file.byteCount <= maxByteCount) onSend({ file });
      else
        showToast({
          tone: 'danger',
          title: `This file is over the ${formatByteCount(maxByteCount)} limit.`,
        });
    },
    onError: () =>
      showToast({ tone: 'danger', title: 'That file couldn’t be opened. Try another.' }),
  });

  async function offerSettings() {
    const isConfirmed = await requestConfirmation({
      title: 'Location is off',
      message: 'Allow Tapsake to use your location to show the owner where the item is.',
      confirmLabel: 'Open Settings',
    });
    if (isConfirmed) await links.openSettings();
  }

  const pinMutation = useMutation({
    mutationFn: () => location.requestPin(),
    onSuccess(result) {
      if (result.status === 'granted') onSend({ body: '', pin: result.pin });
      else if (result.status === 'denied') void offerSettings();
      else showToast({ tone: 'danger', title: 'Couldn’t find your location. Try again.' });
    },
  });

  function showAttachMenu() {
    showMenu('Attach', [
      { label: 'Take photo', onPress: () => setIsCameraOpen(true) },
      { label: 'Choose photo', onPress: () => fileMutation.mutate('image') },
      { label: 'Choose PDF', onPress: () => fileMutation.mutate('pdf') },
      ...(canSharePin ? [{ label: 'Share my location', onPress: () => pinMutation.mutate() }] : []),
    ]);
  }

  if (pinMutation.isPending) {
    return (
      <ActivityIndicator
        aria-label="Finding your location"
        color={colors.primary}
        style={styles.progress}
      />
    );
  }
  return (
    <>
      <GlyphButton
        icon="paperclip"
        label="Attach"
        isDisabled={isDisabled}
        onPress={showAttachMenu}
      />
      {isCameraOpen && (
        <CameraModal
          onCapture={(file) => onSend({ file })}
          onClose={() => setIsCameraOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progress: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE },
});
