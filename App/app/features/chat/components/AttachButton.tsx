import { useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { GlyphButton } from '@app/components/GlyphButton';
import { CameraModal } from '@app/features/files/components/CameraModal';
import { useFilePicker } from '@app/features/files/hooks/useFilePicker';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { MIN_TARGET_SIZE } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { usePinRequest } from '../hooks/usePinRequest';
import type { MessageContent } from '../hooks/useUnsentMessages';

interface Props {
  canSharePin: boolean;
  isDisabled: boolean;
  onSend: (content: MessageContent) => void;
}

export function AttachButton({ canSharePin, isDisabled, onSend }: Props) {
  const { colors } = useTheme();
  const showMenu = useOptionMenu();
  const { pickFile, isPicking } = useFilePicker((file) => onSend({ file }));
  const { requestPin, isLocating } = usePinRequest((pin) => onSend({ body: '', pin }));
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function showAttachMenu() {
    showMenu('Attach', [
      { label: 'Take photo', onPress: () => setIsCameraOpen(true) },
      { label: 'Choose photo', onPress: () => pickFile('image') },
      { label: 'Choose PDF', onPress: () => pickFile('pdf') },
      ...(canSharePin ? [{ label: 'Share my location', onPress: requestPin }] : []),
    ]);
  }

  if (isLocating || isPicking) {
    return (
      <ActivityIndicator
        accessible
        role="progressbar"
        aria-label={isLocating ? 'Finding your location' : 'Opening the file'}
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
