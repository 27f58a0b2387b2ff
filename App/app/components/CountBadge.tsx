import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatBadgeCount } from '@app/utils/formatCounts';

import { AppText } from './AppText';

interface Props {
  count: number;
  color?: 'primary' | 'error';
  style?: StyleProp<ViewStyle>;
}

export function CountBadge({ count, color = 'error', style }: Props) {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <AppText
        variant="label"
        color={color === 'error' ? 'onError' : 'onPrimary'}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        isCentered
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { minWidth: 18, paddingHorizontal: 5, borderRadius: radii.pill },
});
