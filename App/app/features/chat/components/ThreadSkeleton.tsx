import { StyleSheet, View } from 'react-native';

import { SkeletonBlock } from '@app/components/Skeleton';
import { spacing } from '@app/theme/metrics';

export function ThreadSkeleton() {
  return (
    <View style={styles.column}>
      <SkeletonBlock height={56} />
      <SkeletonBlock width="45%" height={38} />
      <SkeletonBlock width="65%" height={140} />
      <View style={styles.outgoing}>
        <SkeletonBlock width="70%" height={60} />
      </View>
      <SkeletonBlock width="55%" height={38} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  outgoing: { alignItems: 'flex-end' },
});
