import type { LoanTemplatePage } from '@tapsake/data/loans/lendingTools';

import { usePagedQuery } from '@app/api/usePagedQuery';

const getTemplates = (page: LoanTemplatePage) => page.loanTemplates;

export function useLoanTemplatesQuery(orgId: string | null) {
  return usePagedQuery({ path: '/api/loan-templates', params: { orgId }, getRows: getTemplates });
}
