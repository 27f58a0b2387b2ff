import { StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@tapsake/data/items/schemas';

import { AppText } from '@app/components/AppText';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { describeItemIdentity } from '../describeItemIdentity';

export function NextItemCard({ item, isScanning }: { item: ItemSummary; isScanning: boolean }) {
  const { colors } = useTheme();
  const borderColor = isScanning ? colors.scanAccent : colors.surface;
  return (
    <SurfaceCard isPadded aria-live="polite" style={[styles.card, { borderColor }]}>
      <ItemThumbnail item={item} size={64} />
      <View style={styles.texts}>
        <AppText variant="label" color="textSecondary">
          {isScanning ? 'Tap a sticker for' : 'Next to tag'}
        </AppText>
        <AppText role="heading" variant="sectionTitle" numberOfLines={3}>
          {item.name}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {describeItemIdentity(item)}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, borderWidth: 2 },
  texts: { flex: 1 },
});
