import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE, MIN_TARGET_SIZE, radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppText } from './AppText';
import { Glyph } from './Glyph';
import { PressableArea } from './PressableArea';

interface Props {
  label: string;
  isActive: boolean;
  onPress: () => void;
}

/** Shows the current value of a filter and opens its menu. */
export function FilterChip({ label, isActive, onPress }: Props) {
  const { colors } = useTheme();
  const textColor = isActive ? 'surface' : 'text';
  return (
    <PressableArea aria-label={label} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, { backgroundColor: isActive ? colors.text : colors.surface }]}>
        <AppText
          variant="detail"
          color={textColor}
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          style={styles.label}
        >
          {label}
        </AppText>
        <Glyph name="chevron-down" size={18} color={colors[textColor]} />
      </View>
    </PressableArea>
  );
}

/** A row of chips that scrolls to the edges of the screen. */
export function FilterChipRow({ children }: { children: ReactNode }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TARGET_SIZE, maxWidth: 220, flexShrink: 1, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 32,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1, fontWeight: '500' },
  row: { flexGrow: 0, marginHorizontal: -spacing.lg },
  rowContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
