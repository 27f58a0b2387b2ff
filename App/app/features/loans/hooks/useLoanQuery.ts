import { useQuery } from '@tanstack/react-query';

import type { Loan } from '@tapsake/data/loans/schemas';

import { hasErrorCode } from '@app/api/ApiError';
import { useApi } from '@app/api/useApi';

export function useLoanQuery(loanId: string) {
  const api = useApi();
  const path = `/api/loans/${loanId}`;
  const { data, error, isPaused, refetch } = useQuery({
    queryKey: [path],
    queryFn: () => api.get<Loan>(path),
  });
  // A cached copy must not outlive the user's access to the loan.
  return { data: hasErrorCode(error, 'NOT_FOUND') ? undefined : data, error, isPaused, refetch };
}
