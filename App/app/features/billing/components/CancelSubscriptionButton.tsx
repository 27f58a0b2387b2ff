import { PLAN_NAMES } from '@tapsake/data/billing/planRules';
import type { BillingSummary } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';
import { useConfirmation } from '@app/hooks/useConfirmation';
import { useToast } from '@app/hooks/useToast';
import { formatCalendarDate } from '@app/utils/formatDates';

import { useBillingSummaryQuery } from '../hooks/useBillingSummaryQuery';

function describeCancellation({ plan, paidUntil, isPlanLapsed }: BillingSummary): string {
  if (isPlanLapsed || paidUntil === null) {
    return 'PayPal will stop trying to charge you. Your tags keep working, and nothing is deleted.';
  }
  const orgNote =
    plan === 'business'
      ? ' Your organizations then can’t add tags or members, start audits, import or export.'
      : '';
  return `You keep ${PLAN_NAMES[plan]} until ${formatCalendarDate(paidUntil)}.${orgNote} Your tags keep working, and nothing is deleted.`;
}

export function CancelSubscriptionButton() {
  const api = useApi();
  const showToast = useToast();
  const requestConfirmation = useConfirmation();
  const { data: summary } = useBillingSummaryQuery();
  const cancelMutation = useApiMutation({
    mutationFn: () => api.delete('/api/billing/subscription'),
    onSuccess: () => showToast({ tone: 'success', title: 'Subscription cancelled' }),
  });
  if (!summary || summary.plan === 'free' || summary.planStatus === 'cancelled') return null;

  const confirmCancellation = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel your subscription?',
      message: describeCancellation(summary),
      confirmLabel: `Cancel ${PLAN_NAMES[summary.plan]}`,
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancelMutation.mutate();
  };

  return (
    <AppButton
      label="Cancel subscription"
      variant="destructive"
      isPending={cancelMutation.isPending}
      onPress={() => void confirmCancellation()}
    />
  );
}
