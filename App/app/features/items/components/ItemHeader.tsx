import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Item } from '@tapsake/data/items/schemas';

import { useApi } from '@app/api/useApi';
import { AppText } from '@app/components/AppText';
import { useServices } from '@app/services/ServicesContext';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { joinDetails } from '@app/utils/formatText';

import { ItemStatusChip } from './ItemStatusChip';
import { ItemThumbnail } from './ItemThumbnail';

export function ItemHeader({ item }: { item: Item }) {
  const api = useApi();
  const { colors } = useTheme();
  const { RemoteImageView } = useServices().views;
  const [failedUrl, setFailedUrl] = useState<string | null>(null);
  const photoUrl = item.photoUrl === failedUrl ? null : item.photoUrl;

  return (
    <View style={styles.header}>
      {photoUrl ? (
        <RemoteImageView
          source={api.buildSource(photoUrl)}
          accessibilityLabel={`Photo of ${item.name}`}
          onError={() => setFailedUrl(photoUrl)}
          style={[styles.photo, { backgroundColor: colors.surfaceVariant }]}
        />
      ) : (
        <ItemThumbnail item={item} size={72} />
      )}
      <View>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="title" style={styles.title}>
            {item.name}
          </AppText>
          <ItemStatusChip status={item.status} />
        </View>
        <AppText variant="detail" color="textSecondary">
          {joinDetails(item.category, item.orgName ?? 'Personal', item.siteName)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.sm },
  photo: { width: '100%', aspectRatio: 16 / 10, borderRadius: radii.card },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
