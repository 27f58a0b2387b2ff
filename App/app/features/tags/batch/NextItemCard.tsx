import { StyleSheet, View } from 'react-native';

import type { ItemSummary } from '@tapsake/data/items/schemas';

import { AppText } from '@app/components/AppText';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { MAX_COMPACT_FONT_SCALE, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { describeItemIdentity } from '../describeItemIdentity';

export function NextItemCard({ item, isScanning }: { item: ItemSummary; isScanning: boolean }) {
  const { colors } = useTheme();
  const borderColor = isScanning ? colors.scanAccent : 'transparent';
  return (
    <SurfaceCard accessible aria-live="polite" style={[styles.card, { borderColor }]}>
      <ItemThumbnail item={item} size={56} />
      <View style={styles.texts}>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          variant="label"
          color="textSecondary"
        >
          {isScanning ? 'Tap a sticker for' : 'Next to tag'}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          role="heading"
          variant="sectionTitle"
          numberOfLines={2}
        >
          {item.name}
        </AppText>
        <AppText
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          variant="detail"
          numberOfLines={1}
          color="textSecondary"
        >
          {describeItemIdentity(item)}
        </AppText>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
    borderWidth: 2,
  },
  texts: { flex: 1 },
});
