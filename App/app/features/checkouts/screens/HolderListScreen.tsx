import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScanButton } from '@app/components/ScanButton';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { useScanSheet } from '@app/features/scans/hooks/useScanSheet';
import type { ScreenProps } from '@app/navigation/RootStack';

import { HolderSection } from '../components/HolderSection';
import { useHoldersQuery } from '../hooks/useHoldersQuery';

export function HolderListScreen({ route }: ScreenProps<'HolderList'>) {
  const { orgId } = route.params;
  const { startScan } = useScanSheet();
  const holdersQuery = useHoldersQuery(orgId);
  const holders = holdersQuery.data;

  return (
    <ScreenLayout title="Who Has What">
      <ScrollContent onRefresh={holdersQuery.refetch}>
        {!holders && <QueryPlaceholder query={holdersQuery} />}
        {holders?.length === 0 && (
          <EmptyState
            icon="account-arrow-right"
            tone="info"
            title="Nothing is checked out"
            message="Scan a tool’s tag to take it. It’s listed here until you return it."
          >
            <ScanButton label="Scan a tool" onPress={() => startScan({ orgId })} />
          </EmptyState>
        )}
        {holders?.map((holder) => (
          <HolderSection key={holder.id} orgId={orgId} holder={holder} />
        ))}
        {holdersQuery.hasNextPage && (
          <AppButton
            label="Show more people"
            variant="text"
            onPress={() => void holdersQuery.fetchNextPage?.({ cancelRefetch: false })}
          />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
