import { v4 as generateUuid } from 'uuid';

import type { PaidPlan } from '@tapsake/data/billing/planRules';
import type { Approval, BillingSummary } from '@tapsake/data/billing/schemas';

import { useApi } from '@app/api/useApi';
import { useApiMutation } from '@app/api/useApiMutation';
import { AppButton } from '@app/components/AppButton';

import { describePurchaseTerms, getPurchaseLabel } from '../describePurchase';
import { usePlanPricesQuery } from '../hooks/usePlanPricesQuery';
import { PlanActionBar } from './PlanActionBar';

interface Props {
  summary: BillingSummary;
  plan: PaidPlan;
  onApprovalCreated: (approval: Approval) => void;
}

export function PurchaseBar({ summary, plan, onApprovalCreated }: Props) {
  const api = useApi();
  const pricesQuery = usePlanPricesQuery();
  const approvalMutation = useApiMutation({
    mutationFn: () => api.post<Approval>('/api/billing/approvals', { id: generateUuid(), plan }),
    // The bar shows the error.
    onError: () => undefined,
  });
  const price = pricesQuery.data?.[plan];

  if (!price && pricesQuery.error) {
    return (
      <PlanActionBar error={pricesQuery.error}>
        <AppButton label="Try again" variant="tonal" onPress={() => void pricesQuery.refetch()} />
      </PlanActionBar>
    );
  }

  const missingPriceText = pricesQuery.isPaused
    ? 'Connect to see prices and subscribe.'
    : 'Getting prices from PayPal…';
  return (
    <PlanActionBar
      error={approvalMutation.error}
      terms={price ? describePurchaseTerms(summary, plan, price) : missingPriceText}
    >
      <AppButton
        label={getPurchaseLabel(summary, plan)}
        isDisabled={!price}
        isPending={approvalMutation.isPending}
        // A callback of mutate does not run once the user has left or selected another plan.
        onPress={() => approvalMutation.mutate(undefined, { onSuccess: onApprovalCreated })}
      />
    </PlanActionBar>
  );
}
