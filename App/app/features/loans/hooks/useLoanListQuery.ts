import type { LoanPage } from '@tapsake/data/loans/schemas';

import { usePagedQuery } from '@app/api/usePagedQuery';

type LoanListPath = '/api/borrowed-loans' | '/api/overdue-loans' | `/api/items/${string}/loans`;

const getLoans = (page: LoanPage) => page.loans;

export function useLoanListQuery(path: LoanListPath, search?: string) {
  return usePagedQuery({ path, params: { search }, getRows: getLoans });
}
