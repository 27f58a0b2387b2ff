import type { ComponentProps } from 'react';

import type { Loan } from '@tapsake/data/loans/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { useToast } from '@app/hooks/useToast';
import { useServices } from '@app/services/ServicesContext';

import { useReopenMutation } from '../hooks/useReopenMutation';

interface Props extends Pick<ComponentProps<typeof AppButton>, 'variant' | 'isCompact'> {
  loanId: string;
}

/** Returns the loan without a confirmation. The lender can undo it. */
export function ReturnButton({ loanId, ...buttonProps }: Props) {
  const api = useApi();
  const showToast = useToast();
  const { haptics } = useServices();
  const reopenMutation = useReopenMutation(loanId);
  const returnMutation = useApiMutation({
    mutationFn: () => api.put<Loan>(`/api/loans/${loanId}/return`),
    onSuccess({ item, canReopen }) {
      const undoAction = { actionLabel: 'Undo', onPress: () => reopenMutation.mutate() };
      showToast({ tone: 'success', title: `${item.name} returned`, ...(canReopen && undoAction) });
      haptics.triggerFeedback('success');
    },
  });

  return (
    <AppButton
      label="Return"
      isPending={returnMutation.isPending}
      onPress={returnMutation.mutate}
      {...buttonProps}
    />
  );
}
