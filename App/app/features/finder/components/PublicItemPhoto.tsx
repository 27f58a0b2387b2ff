import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PublicItem } from '@tapsake/data/finder/schemas';

import { Glyph } from '@app/components/Glyph';
import { useServices } from '@app/services/ServicesContext';
import { useTheme } from '@app/theme/useTheme';

import { useAnonymousApi } from '../hooks/useAnonymousApi';

export function PublicItemPhoto({ item: { name, photoUrl } }: { item: PublicItem }) {
  const api = useAnonymousApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;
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
      style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 8 / 7 },
  placeholder: { aspectRatio: 2, alignItems: 'center', justifyContent: 'center' },
});
