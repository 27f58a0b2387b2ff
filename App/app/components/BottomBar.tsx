import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { CardColorContext } from './SurfaceCard';

/** Keeps a pushed or modal screen's main buttons under its scrolling body, clear of the home bar. */
export function BottomBar({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (Children.toArray(children).length === 0) return null;

  const barStyle = {
    paddingBottom: insets.bottom + spacing.sm,
    backgroundColor: colors.surface,
    borderColor: colors.separator,
  };
  return (
    <View style={[styles.bar, barStyle]}>
      <CardColorContext value="sheetCard">{children}</CardColorContext>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
