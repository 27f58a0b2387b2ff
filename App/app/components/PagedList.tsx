import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useBottomInset } from '@app/hooks/useBottomInset';
import { useRefreshControl } from '@app/hooks/useRefreshControl';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { AppButton } from './AppButton';
import { QueryPlaceholder, type QueryStatus } from './QueryPlaceholder';
import { RowSeparator } from './RowSeparator';
import { ListSkeleton } from './Skeleton';

/** The result of `usePagedQuery`, or of any query whose data is an array. */
export interface RowQuery<Row> extends QueryStatus {
  data: Row[] | undefined;
  hasNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: (options: { cancelRefetch: boolean }) => Promise<unknown>;
}

interface Props<Row> {
  query: RowQuery<Row>;
  renderRow: (row: Row) => ReactElement;
  emptyState: ReactElement;
  header?: ReactNode;
  /** Shown under the last row. */
  footer?: ReactNode;
  leadingWidth?: number;
}

/** A recycling list drawn as one card, with its loading, error, empty and next-page states. */
export function PagedList<Row extends { id: string | number }>({
  query,
  renderRow,
  emptyState,
  header,
  footer,
  leadingWidth = 44,
}: Props<Row>) {
  const { colors } = useTheme();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(query.refetch);
  const rows = query.data ?? [];
  const placeholder = (
    <QueryPlaceholder query={query} skeleton={<ListSkeleton leadingWidth={leadingWidth} />} />
  );

  function fetchNextPage() {
    if (query.hasNextPage) void query.fetchNextPage?.({ cancelRefetch: false });
  }

  function renderFooter() {
    if (query.isFetchNextPageError)
      return <AppButton label="Load more" variant="text" onPress={fetchNextPage} />;
    if (query.hasNextPage && !query.isPaused)
      return <ActivityIndicator aria-label="Loading more" color={colors.textSecondary} />;
    return rows.length > 0 && footer;
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => String(row.id)}
      renderItem={({ item: row, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.firstRow,
            index === rows.length - 1 && styles.lastRow,
            { backgroundColor: colors.surface },
          ]}
        >
          {index > 0 && <RowSeparator leadingWidth={leadingWidth} />}
          {renderRow(row)}
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={query.data ? emptyState : placeholder}
      ListFooterComponent={<View style={styles.footer}>{renderFooter()}</View>}
      onEndReached={fetchNextPage}
      onEndReachedThreshold={1}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomInset }}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, paddingBottom: spacing.sm },
  footer: { paddingVertical: spacing.lg },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
});
