import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

export function DisconnectedBar() {
  const { colors } = useTheme();
  return (
    <View accessible role="alert" style={[styles.bar, { backgroundColor: colors.textSecondary }]}>
      <Glyph name="cloud-off-outline" size={18} color={colors.surface} />
      <AppText variant="label" color="surface">
        Offline
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: 6,
  },
});
