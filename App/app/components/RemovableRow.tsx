import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import type { GlyphName } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface Props {
  /** The accessibility label of the button. */
  label: string;
  icon?: GlyphName;
  onRemove: () => void;
  children: ReactNode;
}

/** Puts a remove button beside a row. Inside a pressable row, a screen reader could not reach it. */
export function RemovableRow({ label, icon = 'trash-can-outline', onRemove, children }: Props) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={styles.row}>{children}</View>
      <GlyphButton icon={icon} label={label} color={colors.textSecondary} onPress={onRemove} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  // The button's touch target replaces the row's right padding.
  row: { flex: 1, marginRight: -spacing.lg },
});
