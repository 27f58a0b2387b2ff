import { StyleSheet, View } from 'react-native';

import type { ImportReport } from '@tapsake/data/csv/schemas';

import { AppText } from '@app/components/AppText';
import { ButtonRow } from '@app/components/ButtonRow';
import { CountTile } from '@app/components/CountTile';
import { spacing } from '@app/theme/metrics';
import { formatQuantity } from '@app/utils/formatCounts';

export function ImportCounts({ report }: { report: ImportReport }) {
  const skippedTone = report.skippedCount > 0 ? 'warning' : 'neutral';
  return (
    <View style={styles.container}>
      <ButtonRow>
        <CountTile count={report.createdCount} label="New" icon="plus" tone="success" />
        <CountTile count={report.updatedCount} label="Updated" icon="pencil" tone="primary" />
        <CountTile count={report.skippedCount} label="Skipped" icon="alert" tone={skippedTone} />
      </ButtonRow>
      {report.unchangedCount > 0 && (
        <AppText variant="detail" color="textSecondary" style={styles.footer}>
          {formatQuantity(report.unchangedCount, 'item is', 'items are')} already up to date.
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  footer: { paddingHorizontal: spacing.lg },
});
