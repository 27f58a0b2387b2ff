import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { PressableArea } from './PressableArea';

interface Props {
  label: string;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** The yellow pill. Only an action that starts a scan uses it. */
export function ScanButton({ label, onPress, style }: Props) {
  const { colors } = useTheme();
  return (
    <PressableArea
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.pill, { backgroundColor: colors.scanAccent }, style]}
    >
      <BrandMark size={28} background="none" />
      <AppText variant="button" color="onScanAccent" style={styles.label}>
        {label}
      </AppText>
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
