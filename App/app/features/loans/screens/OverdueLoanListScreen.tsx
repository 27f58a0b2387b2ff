import { EmptyState } from '@app/components/EmptyState';
import { PagedList } from '@app/components/PagedList';
import { ScreenLayout } from '@app/components/ScreenLayout';

import { OpenLoanRow } from '../components/OpenLoanRow';
import { useLoanListQuery } from '../hooks/useLoanListQuery';

export function OverdueLoanListScreen() {
  const loansQuery = useLoanListQuery('/api/overdue-loans');
  return (
    <ScreenLayout title="Overdue Loans">
      <PagedList
        query={loansQuery}
        renderRow={(loan) => <OpenLoanRow loan={loan} />}
        emptyState={
          <EmptyState
            icon="check"
            tone="success"
            title="Nothing overdue"
            message="Every loan is back or still on time."
          />
        }
      />
    </ScreenLayout>
  );
}
