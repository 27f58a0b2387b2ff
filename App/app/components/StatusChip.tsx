import { StyleSheet, View } from 'react-native';

import type { Tone } from '@app/theme/colors';
import { MAX_COMPACT_FONT_SCALE, radii } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';

export function StatusChip({ label, tone }: { label: string; tone: Tone }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.chip, { backgroundColor: colors.tones[tone].fill }]}>
      <AppText
        variant="label"
        tone={tone}
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: { paddingHorizontal: 9, paddingVertical: 3, borderRadius: radii.pill },
  label: { fontWeight: '600' },
});
