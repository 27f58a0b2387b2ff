import { createContext, useContext } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

/** A sheet or BottomBar is `surface` itself, so it gives its cards another colour. */
export const CardColorContext = createContext<'surface' | 'sheetCard'>('surface');

interface Props extends ViewProps {
  isPadded?: boolean;
}

export function SurfaceCard({ isPadded, style, ...viewProps }: Props) {
  const { colors } = useTheme();
  const backgroundColor = colors[useContext(CardColorContext)];
  return (
    <View
      {...viewProps}
      style={[styles.card, isPadded && styles.padded, { backgroundColor }, style]}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, overflow: 'hidden' },
  padded: { padding: spacing.lg, gap: spacing.md },
});
