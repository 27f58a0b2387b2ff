import { useEffect, useEffectEvent } from 'react';

import type { Approval } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';

import { useApprovalResult } from '../hooks/useApprovalResult';

interface Props {
  approval: Approval;
  onConfirmed: () => void;
  onRetry: () => void;
}

export function ApprovalResult({ approval, onConfirmed, onRetry }: Props) {
  const api = useApi();
  const result = useApprovalResult(approval);
  const syncMutation = useApiMutation({ mutationFn: () => api.post('/api/billing/sync') });

  const reportConfirmation = useEffectEvent(onConfirmed);
  useEffect(() => {
    if (result === 'confirmed') reportConfirmation();
  }, [result]);

  if (result === 'declined') {
    return (
      <EmptyState
        icon="credit-card-off-outline"
        tone="danger"
        title="Payment declined"
        message="Your plan hasn’t changed. Try another payment method in PayPal."
      >
        <AppButton label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="timer-sand"
      title="Waiting for PayPal"
      message="This usually takes a few seconds. Your plan updates once PayPal confirms, even if you close this."
    >
      <AppButton
        label="Check now"
        variant="tonal"
        isPending={syncMutation.isPending}
        onPress={syncMutation.mutate}
      />
    </EmptyState>
  );
}
