import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useToast } from '@app/hooks/useToast';

export function useReopenMutation(loanId: string) {
  const api = useApi();
  const showToast = useToast();
  return useApiMutation({
    mutationFn: () => api.delete(`/api/loans/${loanId}/return`),
    onSuccess: () => showToast({ tone: 'success', title: 'Loan reopened' }),
  });
}
