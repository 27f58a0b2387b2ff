import { StyleSheet, View } from 'react-native';

import { radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

interface Props {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: string;
}

export function ProgressMeter({ label, fraction, color }: Props) {
  const { colors } = useTheme();
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}
    >
      <View
        style={[styles.bar, { width: `${percentage}%`, backgroundColor: color ?? colors.primary }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
