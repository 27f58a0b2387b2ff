import { StyleSheet, View } from 'react-native';

import { AppButton } from '@app/components/AppButton';
import { AppText } from '@app/components/AppText';
import { BottomBar } from '@app/components/BottomBar';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { ToneIcon } from '@app/components/ToneIcon';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';
import { formatQuantity } from '@app/utils/formatCounts';

import { ImportCounts } from '../components/ImportCounts';
import { SkippedRowsSection } from '../components/SkippedRowsSection';

export function CsvResultScreen({ route, navigation }: ScreenProps<'CsvResult'>) {
  const { orgId, report } = route.params;
  const hasNewItems = report.createdCount > 0;
  const title = `${formatQuantity(report.createdCount + report.updatedCount, 'item')} imported`;
  useAnnouncement(title);
  return (
    <ScreenLayout title="Import">
      <ScrollContent>
        <View style={styles.heading}>
          <ToneIcon icon="check" tone="success" size={88} />
          <AppText role="heading" variant="title" isCentered style={styles.title}>
            {title}
          </AppText>
          <AppText color="textSecondary" isCentered>
            {hasNewItems
              ? 'New items have no tag yet. Tagging takes one tap for each.'
              : 'Their tags and history are as they were.'}
          </AppText>
        </View>
        <ImportCounts report={report} />
        <SkippedRowsSection report={report} />
      </ScrollContent>
      <BottomBar>
        {hasNewItems && (
          <AppButton label="Tag items" onPress={() => navigation.replace('BatchLink', { orgId })} />
        )}
        <AppButton
          label="Done"
          variant={hasNewItems ? 'text' : 'filled'}
          onPress={() => navigation.goBack()}
        />
      </BottomBar>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  heading: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingHorizontal: spacing.xl,
  },
  title: { marginTop: spacing.sm },
});
