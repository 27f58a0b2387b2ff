import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { CountBadge } from '@app/components/CountBadge';
import { Glyph, type GlyphName } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { MAX_COMPACT_FONT_SCALE, radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  icon: GlyphName;
  label: string;
  onPress: () => void;
  badgeCount?: number;
  isDisabled?: boolean;
  isPending?: boolean;
}

export function ActionTile({
  icon,
  label,
  onPress,
  badgeCount = 0,
  isDisabled = false,
  isPending = false,
}: Props) {
  const { colors } = useTheme();
  const color = isDisabled ? 'textDisabled' : 'primary';
  return (
    <PressableArea
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <View style={styles.icon}>
        {isPending ? (
          <ActivityIndicator color={colors.primary} />
        ) : (
          <Glyph name={icon} size={24} color={colors[color]} />
        )}
        <CountBadge count={badgeCount} style={styles.badge} />
      </View>
      <AppText
        variant="label"
        color={color}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered
      >
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: 10,
    borderRadius: radii.card,
  },
  icon: { width: 56, height: 24, alignItems: 'center', justifyContent: 'center' },
  badge: { position: 'absolute', top: -spacing.xs, left: spacing.xxl },
});
