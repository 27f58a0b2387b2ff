import type { BorrowerLink } from '@tapsake/data/loans/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useServices } from '@app/services/ServicesContext';

/** `mutate(loanId)` opens the share sheet with a message that links to the loan's web page. */
export function useShareLinkMutation() {
  const api = useApi();
  const { sharing } = useServices();
  return useApiMutation({
    async mutationFn(loanId: string) {
      const { text } = await api.post<BorrowerLink>(`/api/loans/${loanId}/links`);
      await sharing.shareText(text);
    },
  });
}
