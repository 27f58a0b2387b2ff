import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ScreenProps } from '@app/navigation/RootStack';

import { LendingRecordRow } from '../components/LendingRecordRow';
import { useLoanListQuery } from '../hooks/useLoanListQuery';

export function LendingHistoryScreen({ route }: ScreenProps<'LendingHistory'>) {
  const loansQuery = useLoanListQuery(`/api/items/${route.params.itemId}/loans`);
  return (
    <ScreenLayout title="Lending History">
      <PagedList
        query={loansQuery}
        leadingWidth={30}
        renderRow={(loan) => <LendingRecordRow loan={loan} />}
        emptyState={
          <EmptyState
            icon="hand-extended-outline"
            title="No loans yet"
            message="Each loan of this item will be listed here."
          />
        }
      />
    </ScreenLayout>
  );
}
