import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useApi } from '@app/api/useApi';
import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { CameraModal } from '@app/features/files/components/CameraModal';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import type { PhotoValue } from './useItemForm';

interface Props {
  photo: PhotoValue;
  onChange: (photo: PhotoValue) => void;
}

function PhotoPreview({ photo }: { photo: PhotoValue }) {
  const api = useApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;

  if (typeof photo === 'string')
    return <RemoteImageView source={api.buildSource(photo)} style={styles.photo} />;
  if (photo) return <Image source={{ uri: photo.uri }} style={styles.photo} />;
  return (
    <View style={[styles.photo, styles.placeholder, { backgroundColor: colors.primaryContainer }]}>
      <Glyph name="camera-plus-outline" size={48} color={colors.primary} />
    </View>
  );
}

export function PhotoField({ photo, onChange }: Props) {
  const { files } = useServices();
  const showMenu = useOptionMenu();
  const showToast = useToast();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const label = photo ? 'Change photo' : 'Add photo';

  async function pickPhoto() {
    try {
      const file = await files.pickImage();
      if (file) onChange(file);
    } catch {
      showToast({ tone: 'danger', title: 'That photo couldn’t be opened. Try another.' });
    }
  }

  function showPhotoMenu() {
    showMenu('Photo', [
      { label: 'Take photo', onPress: () => setIsCameraOpen(true) },
      { label: 'Choose from library', onPress: () => void pickPhoto() },
      ...(photo
        ? [{ label: 'Remove photo', isDestructive: true, onPress: () => onChange(null) }]
        : []),
    ]);
  }

  return (
    <View>
      <PressableArea aria-label={label} onPress={showPhotoMenu} style={styles.field}>
        <PhotoPreview photo={photo} />
        <AppText color="primary">{label}</AppText>
      </PressableArea>
      {isCameraOpen && <CameraModal onCapture={onChange} onClose={() => setIsCameraOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.md },
  photo: { width: 140, height: 140, borderRadius: 32 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
