import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { spacing } from '@app/theme/metrics';
import { formatInteger } from '@app/utils/formatCounts';

import { AppText } from './AppText';
import type { GlyphName } from './Glyph';
import { PressableArea } from './PressableArea';
import { SurfaceCard } from './SurfaceCard';
import { ToneIcon } from './ToneIcon';

const MAX_COUNT_WITH_ICON = 99;
const MAX_COUNT_IN_LARGE_TYPE = 9_999;

interface Props {
  count: number;
  label: string;
  icon: GlyphName;
  tone: Tone;
  onPress?: () => void;
}

/** Put several in a ButtonRow. */
export function CountTile({ count, label, icon, tone, onPress }: Props) {
  const accessibilityLabel = `${formatInteger(count)} ${label}`;
  const card = (
    <SurfaceCard style={styles.card}>
      <View style={styles.countRow}>
        <AppText
          variant={count > MAX_COUNT_IN_LARGE_TYPE ? 'sectionTitle' : 'title'}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {formatInteger(count)}
        </AppText>
        {count <= MAX_COUNT_WITH_ICON && <ToneIcon icon={icon} tone={tone} size={30} />}
      </View>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </SurfaceCard>
  );

  return onPress ? (
    <PressableArea aria-label={accessibilityLabel} onPress={onPress} style={styles.tile}>
      {card}
    </PressableArea>
  ) : (
    <View accessible role="group" aria-label={accessibilityLabel} style={styles.tile}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: { flexGrow: 1, gap: 2, padding: spacing.md },
  // The negative margins fit "1,796" and "Checked out" on one line at a screen width of 320.
  countRow: { flexDirection: 'row', alignItems: 'center', minHeight: 34, marginRight: -spacing.xs },
  label: { marginRight: -spacing.sm },
  count: { flex: 1, fontVariant: ['tabular-nums'] },
});
