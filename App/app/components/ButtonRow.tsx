import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '@app/hooks/useHasLargeText';
import { spacing } from '@app/theme/metrics';

/** Lays its children out side by side in equal widths, or in a column when the text is large. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const hasLargeText = useHasLargeText();
  if (hasLargeText) return <View style={styles.column}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.sm },
  cell: { flex: 1 },
});
