import { StyleSheet, View } from 'react-native';

import { FREE_TAG_LIMIT } from '@tapsake/data/billing/planRules';

import { Glyph } from '@app/components/Glyph';
import { ItemThumbnail } from '@app/features/items/components/ItemThumbnail';
import { useItemListQuery } from '@app/features/items/hooks/useItemListQuery';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

const TILE_SIZE = 56;

/** The items that use the free tags, and an empty tile for the next one. */
export function UsedTagRow() {
  const { colors } = useTheme();
  const { data: items = [] } = useItemListQuery({ hasTag: true });
  return (
    <View aria-hidden style={styles.row}>
      {items.slice(0, FREE_TAG_LIMIT).map((item) => (
        <ItemThumbnail key={item.id} item={item} size={TILE_SIZE} />
      ))}
      <View style={[styles.emptyTile, { borderColor: colors.primary }]}>
        <Glyph name="plus" size={26} color={colors.primary} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  emptyTile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radii.card,
  },
});
