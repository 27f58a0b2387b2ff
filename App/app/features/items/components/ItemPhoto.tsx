import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { useServices } from '@app/services/ServicesContext';
import { tileColors } from '@app/theme/colors';
import { radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { getCategoryStyle } from '../categoryStyles';
import { ItemThumbnail } from './ItemThumbnail';

/** The full-width photo, or a banner in the category's colour when no photo can be shown. */
export function ItemPhoto({ item }: { item: Item }) {
  const api = useApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const { photoUrl } = item;

  if (!photoUrl || photoUrl === failedUrl) {
    const tintColor = tileColors[getCategoryStyle(item.category).color];
    return (
      <View style={[styles.banner, { backgroundColor: colors.surface }]}>
        <View style={[StyleSheet.absoluteFill, styles.tint, { backgroundColor: tintColor }]} />
        <ItemThumbnail item={item} size={80} />
      </View>
    );
  }
  return (
    <RemoteImageView
      source={api.buildSource(photoUrl)}
      accessibilityLabel={`Photo of ${item.name}`}
      onError={() => setFailedUrl(photoUrl)}
      style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
    />
  );
}

const styles = StyleSheet.create({
  photo: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.card },
  banner: {
    height: 136,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    overflow: 'hidden',
  },
  tint: { opacity: 0.2 },
});
