import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BottomBar } from '@app/components/BottomBar';
import { useTheme } from '@app/theme/useTheme';

/** A BottomBar on its own surface, which sets it apart from the list that scrolls behind it. */
export function AuditActionBar({ children }: { children: ReactNode }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.separator }]}>
      <BottomBar>{children}</BottomBar>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: StyleSheet.hairlineWidth },
});
