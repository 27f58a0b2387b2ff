import { StyleSheet, View } from 'react-native';

import type { Audit } from '@tapsake/data/audits/schemas';

import { AppText } from '@app/components/AppText';
import { ButtonRow } from '@app/components/ButtonRow';
import { CountTile } from '@app/components/CountTile';
import { ProgressMeter } from '@app/components/ProgressMeter';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { tileColors } from '@app/theme/colors';
import { spacing } from '@app/theme/metrics';
import { formatQuantity } from '@app/utils/formatCounts';
import { formatTimeOrDay } from '@app/utils/formatDates';

import { formatProgress } from '../formatProgress';

function ProgressCard({ audit: { tally, startedAt, finishedAt, auditors } }: { audit: Audit }) {
  return (
    <SurfaceCard isPadded>
      <View style={styles.progressTexts}>
        <AppText variant="title" style={styles.count}>
          {formatProgress(tally)}
        </AppText>
        <AppText color="textSecondary" style={styles.unit}>
          {finishedAt ? 'present' : 'scanned'}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {finishedAt
            ? `Finished ${formatTimeOrDay(finishedAt)}`
            : `Started ${formatTimeOrDay(startedAt)}`}
        </AppText>
      </View>
      <ProgressMeter
        label="Items present"
        fraction={tally.presentCount / Math.max(tally.expectedCount, 1)}
        color={tileColors.green}
      />
      {finishedAt !== null && (
        <AppText variant="detail" color="textSecondary">
          Audited by {auditors.map(({ name }) => name).join(', ')}
        </AppText>
      )}
    </SurfaceCard>
  );
}

export function AuditSummary({ audit }: { audit: Audit }) {
  const { presentCount, missingCount, flaggedCount, unexpectedCount } = audit.tally;
  const footnotes = [
    flaggedCount > 0 && 'Flagged items also count as present or missing.',
    unexpectedCount > 0 && `Also scanned: ${formatQuantity(unexpectedCount, 'unexpected tag')}.`,
  ].filter(Boolean);

  return (
    <>
      <ProgressCard audit={audit} />
      <ButtonRow>
        <CountTile count={presentCount} label="Present" icon="check-bold" tone="success" />
        <CountTile count={missingCount} label="Missing" icon="help" tone="danger" />
        <CountTile count={flaggedCount} label="Flagged" icon="flag" tone="warning" />
      </ButtonRow>
      {footnotes.length > 0 && (
        <AppText variant="detail" color="textSecondary" style={styles.footnote}>
          {footnotes.join('\n')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  progressTexts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  count: { fontVariant: ['tabular-nums'] },
  unit: { flexGrow: 1 },
  footnote: { paddingHorizontal: spacing.lg },
});
