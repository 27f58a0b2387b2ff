import { StyleSheet, View } from 'react-native';

import type { ImportProgress } from '@tapsake/data/csv/schemas';

import { AppText } from '@app/components/AppText';
import { Footnote } from '@app/components/Footnote';
import { ProgressMeter } from '@app/components/ProgressMeter';
import { ScrollContent } from '@app/components/ScrollContent';
import { SurfaceCard } from '@app/components/SurfaceCard';
import { spacing } from '@app/theme/metrics';
import { formatInteger } from '@app/utils/formatCounts';

import { useImportProgressQuery } from '../hooks/useImportProgressQuery';
import { SpreadsheetIllustration } from './SpreadsheetIllustration';

/** The part of the meter that the upload fills; saving fills the rest. */
const UPLOAD_WEIGHT = 0.2;

function describeProgress(uploadedFraction: number, progress?: ImportProgress | null) {
  if (!progress) {
    const title = uploadedFraction < 1 ? 'Sending the file…' : 'Checking the rows…';
    return { title, fraction: uploadedFraction * UPLOAD_WEIGHT };
  }
  const { savedRowCount, totalRowCount } = progress;
  return {
    title: `${formatInteger(savedRowCount)} of ${formatInteger(totalRowCount)} saved`,
    fraction: UPLOAD_WEIGHT + (savedRowCount / totalRowCount) * (1 - UPLOAD_WEIGHT),
  };
}

interface Props {
  orgId: string;
  uploadedFraction: number;
}

export function ImportProgressView({ orgId, uploadedFraction }: Props) {
  const progressQuery = useImportProgressQuery(orgId, uploadedFraction >= 1);
  const { title, fraction } = describeProgress(uploadedFraction, progressQuery.data);
  return (
    <ScrollContent>
      <View aria-hidden style={styles.illustration}>
        <SpreadsheetIllustration />
      </View>
      <SurfaceCard isPadded>
        <AppText variant="sectionTitle" style={styles.title}>
          {title}
        </AppText>
        <ProgressMeter label="Import progress" fraction={fraction} />
      </SurfaceCard>
      <Footnote
        icon="shield-check-outline"
        text="The rows are saved together. If something interrupts this, it’s safe to import the file again."
      />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center', paddingTop: spacing.xxl },
  title: { fontVariant: ['tabular-nums'] },
});
