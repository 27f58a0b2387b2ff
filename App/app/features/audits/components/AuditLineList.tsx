import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { SectionTitle } from '@app/components/SectionTitle';
import { NoMatchesState } from '@app/features/items/components/NoMatchesState';
import { useBottomInset } from '@app/hooks/useBottomInset';
import { spacing } from '@app/theme/metrics';

import { type AuditListRow, buildListRows } from '../buildListRows';
import { useLineActions } from '../hooks/useLineActions';
import type { AuditReplica, AuditState } from '../replica/AuditReplica';
import { AuditLineRow } from './AuditLineRow';

interface Props {
  replica: AuditReplica;
  state: AuditState;
  search: string | undefined;
  header: ReactElement;
}

function EmptySiteState() {
  return (
    <EmptyState
      icon="package-variant"
      tone="neutral"
      title="Nothing expected here"
      message="No items were assigned to this site when the audit started."
    />
  );
}

/** A search hides `header`, so that its results appear above the keyboard. */
export function AuditLineList({ replica, state, search, header }: Props) {
  const bottomInset = useBottomInset();
  const actions = useLineActions(replica);
  const rows = useMemo(() => buildListRows(state, search), [state, search]);

  function renderRow(row: AuditListRow) {
    if (row.type === 'title') {
      return (
        <View style={styles.title}>
          <SectionTitle title={row.title} />
        </View>
      );
    }
    return (
      <AuditLineRow
        audit={state.audit}
        line={row.line}
        isFirst={row.isFirst}
        isLast={row.isLast}
        actions={actions}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) => renderRow(row)}
      ListHeaderComponent={search ? null : header}
      ListEmptyComponent={search ? NoMatchesState : EmptySiteState}
      maintainVisibleContentPosition={{ disabled: true }}
      contentInsetAdjustmentBehavior="automatic"
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{
        paddingHorizontal: spacing.lg,
        paddingBottom: bottomInset + spacing.lg,
      }}
    />
  );
}

const styles = StyleSheet.create({
  title: { paddingTop: spacing.xl, paddingBottom: spacing.sm },
});
