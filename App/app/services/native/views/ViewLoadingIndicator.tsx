import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@app/theme/useTheme';

/** Covers a native view until its content has loaded. */
export function ViewLoadingIndicator() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessibilityLabel="Loading"
      size="large"
      color={colors.textSecondary}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}
    />
  );
}
