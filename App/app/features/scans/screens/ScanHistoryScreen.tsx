import { StyleSheet } from 'react-native';

import { EmptyState } from '@app/components/EmptyState';
import { Footnote } from '@app/components/Footnote';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SurfaceCard } from '@app/components/SurfaceCard';
import type { ScreenProps } from '@app/navigation/RootStack';
import { spacing } from '@app/theme/metrics';

import { ScanMapPreview } from '../components/ScanMapPreview';
import { ScanRow } from '../components/ScanRow';
import { useScanHistory } from '../hooks/useScanHistory';

export function ScanHistoryScreen({ route }: ScreenProps<'ScanHistory'>) {
  const { scanQuery, pins } = useScanHistory(route.params.itemId);
  return (
    <ScreenLayout title="Scan History">
      <PagedList
        query={scanQuery}
        renderRow={(scan) => <ScanRow scan={scan} />}
        leadingWidth={30}
        header={
          pins.length > 0 && (
            <SurfaceCard style={styles.mapCard}>
              <ScanMapPreview pins={pins} />
            </SurfaceCard>
          )
        }
        footer={
          <Footnote
            icon="shield-check-outline"
            text="Finders stay anonymous. A location appears only if they share it while the item is lost."
          />
        }
        emptyState={
          <EmptyState
            icon="history"
            title="No scans yet"
            message="Each tap of this tag will be listed here."
          />
        }
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  mapCard: { marginBottom: spacing.sm },
});
