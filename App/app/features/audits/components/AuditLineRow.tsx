import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { isFlagged } from '@tapsake/data/audits/lineRules';
import type { Audit, AuditLine } from '@tapsake/data/audits/schemas';

import { GlyphButton } from '@app/components/GlyphButton';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { RowSeparator } from '@app/components/RowSeparator';
import { getCategoryStyle } from '@app/features/items/categoryStyles';
import { useCachedItem } from '@app/features/offline/hooks/useCachedItem';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { describeLine } from '../describeLine';
import type { useLineActions } from '../hooks/useLineActions';
import { findHolderName } from '../replica/buildItemLine';
import { LineDetail } from './LineDetail';
import { LineStatusChip } from './LineStatusChip';

const TILE_SIZE = 44;
/** In a narrower window, or with larger text, the tile would leave no room for the name. */
const MIN_WIDTH_WITH_TILE = 360;

interface Props {
  audit: Audit;
  line: AuditLine;
  isFirst: boolean;
  isLast: boolean;
  actions: ReturnType<typeof useLineActions>;
}

export function AuditLineRow({ audit, line, isFirst, isLast, actions }: Props) {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const isEditable = audit.finishedAt === null;
  const hasTile = !isEditable || width / fontScale >= MIN_WIDTH_WITH_TILE;
  // The server updates `line.holderName` only at the finish, so an open audit reads the cache.
  const cachedItem = useCachedItem(line.id);
  const holderName = isEditable && cachedItem ? findHolderName(cachedItem) : line.holderName;
  const openItem = line.itemId ? () => actions.openItem(line) : undefined;

  return (
    <View
      style={[
        styles.card,
        isFirst && styles.first,
        isLast && styles.last,
        { backgroundColor: colors.surface },
      ]}
    >
      {!isFirst && <RowSeparator leadingWidth={hasTile ? TILE_SIZE : 0} />}
      <View style={styles.columns}>
        <View style={styles.mainColumn}>
          <ListRow
            title={line.name}
            detail={<LineDetail line={line} text={describeLine(audit, { ...line, holderName })} />}
            isDetailExpanded
            leading={hasTile && <IconTile {...getCategoryStyle(line.category)} size={TILE_SIZE} />}
            trailing={<LineStatusChip line={line} />}
            hasChevron={false}
            onPress={isEditable ? () => actions.showLineMenu(line) : openItem}
          />
        </View>
        {isEditable && (
          <View style={styles.flagColumn}>
            <GlyphButton
              icon={isFlagged(line) ? 'flag' : 'flag-outline'}
              label={`${isFlagged(line) ? 'Edit the flag of' : 'Flag'} ${line.name}`}
              color={isFlagged(line) ? colors.tones.warning.text : colors.textSecondary}
              onPress={() => actions.openFlagForm(line)}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { overflow: 'hidden' },
  first: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  columns: { flexDirection: 'row', alignItems: 'center' },
  mainColumn: { flex: 1 },
  // Overlaps the padding of the ListRow.
  flagColumn: { marginLeft: -spacing.lg, marginRight: spacing.xs },
});
