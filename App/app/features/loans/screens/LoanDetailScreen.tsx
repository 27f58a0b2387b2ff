import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { ScrollContent } from '@app/components/ScrollContent';
import { DetailSkeleton } from '@app/components/Skeleton';
import type { ScreenProps } from '@app/navigation/RootStack';

import { LoanContactSection } from '../components/LoanContactSection';
import { LoanDatesSection } from '../components/LoanDatesSection';
import { LoanSummary } from '../components/LoanSummary';
import { useLoanQuery } from '../hooks/useLoanQuery';

export function LoanDetailScreen({ route }: ScreenProps<'LoanDetail'>) {
  const loanQuery = useLoanQuery(route.params.loanId);
  const loan = loanQuery.data;
  return (
    <ScreenLayout title="Loan">
      <ScrollContent onRefresh={loanQuery.refetch}>
        {loan ? (
          <>
            <LoanSummary loan={loan} />
            <LoanDatesSection loan={loan} />
            <LoanContactSection loan={loan} />
          </>
        ) : (
          <QueryPlaceholder query={loanQuery} skeleton={<DetailSkeleton />} />
        )}
      </ScrollContent>
    </ScreenLayout>
  );
}
