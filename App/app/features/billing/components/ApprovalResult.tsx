import { useEffect, useEffectEvent } from 'react';

import type { Approval } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { EmptyState } from '@app/components/EmptyState';
import { useAnnouncement } from '@app/hooks/useAnnouncement';

import { useApprovalResult } from '../hooks/useApprovalResult';

const DECLINED_TITLE = 'Payment declined';
const PENDING_TITLE = 'Waiting for PayPal';

interface Props {
  approval: Approval;
  onConfirmed: () => void;
  onRetry: () => void;
}

export function ApprovalResult({ approval, onConfirmed, onRetry }: Props) {
  const api = useApi();
  const result = useApprovalResult(approval);
  const syncMutation = useApiMutation({ mutationFn: () => api.post('/api/billing/sync') });
  useAnnouncement(result === 'declined' ? DECLINED_TITLE : PENDING_TITLE);

  const reportConfirmation = useEffectEvent(onConfirmed);
  useEffect(() => {
    if (result === 'confirmed') reportConfirmation();
  }, [result]);

  if (result === 'declined') {
    return (
      <EmptyState
        icon="credit-card-off-outline"
        tone="danger"
        title={DECLINED_TITLE}
        message="Your plan hasn’t changed. Try another payment method in PayPal."
      >
        <AppButton label="Try again" onPress={onRetry} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon="timer-sand"
      title={PENDING_TITLE}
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
