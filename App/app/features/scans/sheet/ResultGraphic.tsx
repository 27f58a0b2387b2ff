import { StyleSheet, View } from 'react-native';

import { BrandMark } from '@app/components/BrandMark';
import { Glyph } from '@app/components/Glyph';
import { radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

const BADGES = {
  success: { icon: 'check-bold', tone: 'success' },
  warning: { icon: 'exclamation-thick', tone: 'warning' },
  failure: { icon: 'close-thick', tone: 'danger' },
} as const;

export function ResultGraphic({ status }: { status: keyof typeof BADGES }) {
  const { colors } = useTheme();
  const { icon, tone } = BADGES[status];
  const { text: badgeColor, fill: ringColor } = colors.tones[tone];
  return (
    <View aria-hidden style={styles.graphic}>
      <View style={[styles.circle, styles.ring, { borderColor: ringColor }]}>
        {status === 'success' ? (
          <BrandMark size={88} background="circle" />
        ) : (
          <BrandMark size={54} background="none" color={colors.textSecondary} />
        )}
      </View>
      <View
        style={[
          styles.circle,
          styles.badge,
          { backgroundColor: badgeColor, borderColor: colors.surface },
        ]}
      >
        <Glyph name={icon} size={20} color={colors.surface} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  graphic: { alignSelf: 'center', marginVertical: 20 },
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  ring: { width: 160, height: 160, borderWidth: 32 },
  badge: { position: 'absolute', left: 96, top: 96, width: 42, height: 42, borderWidth: 3 },
});
