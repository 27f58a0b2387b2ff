import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import type { RemoteSource } from '@app/services/NativeViews';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/useTheme';

import { bubbleStyles } from './bubbleStyles';

const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2;

interface Props {
  source: RemoteSource;
  aspectRatio?: number;
  onPress?: () => void;
}

export function PhotoBubble({ source, aspectRatio = 4 / 3, onPress }: Props) {
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;
  const [hasLoadError, setHasLoadError] = useState(false);
  const frameStyle = [
    bubbleStyles.bubble,
    styles.frame,
    {
      aspectRatio: Math.min(Math.max(aspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO),
      backgroundColor: colors.surfaceVariant,
    },
  ];

  if (hasLoadError) {
    return (
      <PressableArea onPress={() => setHasLoadError(false)} style={frameStyle}>
        <Glyph name="image-refresh-outline" size={32} color={colors.tones.neutral.text} />
        <AppText variant="detail" tone="neutral">
          Load photo
        </AppText>
      </PressableArea>
    );
  }
  return (
    <PressableArea aria-label="Open photo" disabled={!onPress} onPress={onPress} style={frameStyle}>
      <RemoteImageView
        source={source}
        onError={() => setHasLoadError(true)}
        style={StyleSheet.absoluteFill}
      />
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  frame: { width: 200, alignItems: 'center', justifyContent: 'center' },
});
