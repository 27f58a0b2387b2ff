import { StyleSheet, View } from 'react-native';

import { IconTile } from '@app/components/IconTile';
import { spacing } from '@app/theme/metrics';

export function TeamIllustration() {
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.leftTile}>
        <IconTile icon="hammer-wrench" color="orange" size={56} />
      </View>
      <IconTile icon="account-group" color="blue" size={80} />
      <View style={styles.rightTile}>
        <IconTile icon="van-utility" color="teal" size={56} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md, marginBottom: spacing.sm },
  leftTile: { transform: [{ rotate: '-10deg' }] },
  rightTile: { transform: [{ rotate: '10deg' }] },
});
