import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useApi } from '@app/api/useApi';
import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { CameraModal } from '@app/features/files/components/CameraModal';
import { useFilePicker } from '@app/features/files/hooks/useFilePicker';
import { useOptionMenu } from '@app/hooks/useOptionMenu';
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
  const { colors } = useTheme();
  const showMenu = useOptionMenu();
  const { pickFile } = useFilePicker(onChange);
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const label = photo ? 'Change photo' : 'Add photo';

  function showPhotoMenu() {
    showMenu('Photo', [
      { label: 'Take photo', onPress: () => setIsCameraOpen(true) },
      { label: 'Choose from library', onPress: () => pickFile('image') },
      ...(photo
        ? [{ label: 'Remove photo', isDestructive: true, onPress: () => onChange(null) }]
        : []),
    ]);
  }

  return (
    <View>
      <PressableArea aria-label={label} onPress={showPhotoMenu} style={styles.field}>
        <PhotoPreview photo={photo} />
        <View style={styles.label}>
          {photo !== null && <Glyph name="camera-outline" size={20} color={colors.primary} />}
          <AppText color="primary">{label}</AppText>
        </View>
      </PressableArea>
      {isCameraOpen && <CameraModal onCapture={onChange} onClose={() => setIsCameraOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { alignSelf: 'center', alignItems: 'center', gap: spacing.md },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  photo: { width: 140, height: 140, borderRadius: 32 },
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
