import { StyleSheet } from 'react-native';

import { SkeletonBlock } from '@app/components/Skeleton';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { spacing } from '@app/theme/metrics';

export function PublicItemSkeleton() {
  return (
    <SurfaceCard isPadded style={styles.card}>
      <SkeletonBlock height={260} />
      <SkeletonBlock width="60%" height={28} />
      <SkeletonBlock width="80%" height={16} />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
