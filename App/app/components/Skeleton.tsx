import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { SurfaceCard } from './SurfaceCard';

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{ width, height, borderRadius: radii.card, backgroundColor: colors.surfaceVariant }}
    />
  );
}

export function ListSkeleton({ rowCount = 6 }: { rowCount?: number }) {
  return (
    <SurfaceCard accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={[styles.row, { opacity: 1 - (0.6 * index) / rowCount }]}>
          <SkeletonBlock width={44} height={44} />
          <View style={styles.lines}>
            <SkeletonBlock width={index % 2 ? '50%' : '65%'} height={14} />
            <SkeletonBlock width={index % 2 ? '70%' : '85%'} height={10} />
          </View>
          <SkeletonBlock width={52} height={22} />
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
