import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PublicItem } from '@tapsake/data/finder/schemas';

import { Glyph } from '@app/components/Glyph';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/useTheme';

import { useAnonymousApi } from '../hooks/useAnonymousApi';

/** Under this height, a lower photo keeps the owner's note in view. */
const SHORT_SCREEN_HEIGHT = 700;

export function PublicItemPhoto({ item: { name, photoUrl } }: { item: PublicItem }) {
  const api = useAnonymousApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const aspectRatio = isShortScreen ? 8 / 5 : 8 / 7;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);

  if (!photoUrl || photoUrl === failedUrl) {
    return (
      <View style={[styles.placeholder, { backgroundColor: colors.primaryContainer }]}>
        <Glyph name="tag" size={72} color={colors.primary} />
      </View>
    );
  }
  return (
    <RemoteImageView
      source={api.buildSource(photoUrl)}
      accessibilityLabel={`Photo of ${name}`}
      onError={() => setFailedUrl(photoUrl)}
      style={[styles.photo, { aspectRatio, backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%' },
  placeholder: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
});
