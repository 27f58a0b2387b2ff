import type { CreateLoanRequest, Loan } from '@tapsake/data/loans/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { useNotificationPrompt } from '@app/features/notifications/hooks/useNotificationPrompt';
import { useToast } from '@app/hooks/useToast';

import { useShareLinkMutation } from './useShareLinkMutation';

export function useLendMutation(itemId: string) {
  const api = useApi();
  const showToast = useToast();
  const shareMutation = useShareLinkMutation();
  const promptForNotifications = useNotificationPrompt();
  return useApiMutation({
    mutationFn: (request: CreateLoanRequest) =>
      api.post<Loan>(`/api/items/${itemId}/loans`, request),
    onSuccess({ id, borrowerName, canShareLink }) {
      const shareAction = { actionLabel: 'Share link', onPress: () => shareMutation.mutate(id) };
      showToast({
        tone: 'success',
        title: `Lent to ${borrowerName}`,
        ...(canShareLink && shareAction),
      });
      promptForNotifications();
    },
  });
}
