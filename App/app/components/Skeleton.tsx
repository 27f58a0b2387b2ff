import { Fragment, type ReactNode } from 'react';
import { type DimensionValue, StyleSheet, View } from 'react-native';

import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { RowSeparator } from './RowSeparator';
import { SurfaceCard } from './SurfaceCard';

const THUMBNAIL_SIZE = 44;

/** Presents a skeleton to a screen reader as one element, and spaces its parts like sections. */
export function SkeletonGroup({ children }: { children: ReactNode }) {
  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.group}>
      {children}
    </View>
  );
}

interface BlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({ width = '100%', height, radius = radii.card }: BlockProps) {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.highlight }} />
  );
}

interface ListProps {
  rowCount?: number;
  /** The width of the rows' leading element, or 0 for rows of text. */
  leadingWidth?: number;
}

export function ListSkeleton({ rowCount = 6, leadingWidth = THUMBNAIL_SIZE }: ListProps) {
  return (
    <SurfaceCard>
      {Array.from({ length: rowCount }, (_, index) => (
        <Fragment key={index}>
          {index > 0 && <RowSeparator leadingWidth={leadingWidth} />}
          <View style={[styles.row, { opacity: 1 - (0.5 * index) / rowCount }]}>
            {leadingWidth > 0 && (
              <SkeletonBlock width={leadingWidth} height={leadingWidth} radius={leadingWidth / 4} />
            )}
            <View style={styles.lines}>
              <SkeletonBlock width={index % 2 ? '50%' : '65%'} height={14} />
              <SkeletonBlock width={index % 2 ? '70%' : '85%'} height={10} />
            </View>
            {leadingWidth === THUMBNAIL_SIZE && <SkeletonBlock width={52} height={22} />}
          </View>
        </Fragment>
      ))}
    </SurfaceCard>
  );
}

/** A summary card above a card of values. */
export function DetailSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={1} leadingWidth={64} />
      <ListSkeleton rowCount={3} leadingWidth={30} />
    </>
  );
}

/** Two cards of fields. */
export function FormSkeleton() {
  return (
    <>
      <ListSkeleton rowCount={3} leadingWidth={0} />
      <ListSkeleton rowCount={2} leadingWidth={0} />
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.xl },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 64,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.sm },
});
