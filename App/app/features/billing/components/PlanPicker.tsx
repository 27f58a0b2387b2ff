import { type ReactNode, useState } from 'react';

import { type PaidPlan, type Plan, planSchema } from '@tapsake/data/billing/planRules';
import type { Approval, BillingSummary } from '@tapsake/data/billing/schemas';

import { QueryPlaceholder } from '@app/components/QueryPlaceholder';
import { ScrollContent } from '@app/components/ScrollContent';

import { getRenewalPlan } from '../describePurchase';
import { useBillingSummaryQuery } from '../hooks/useBillingSummaryQuery';
import { FreePlanBar } from './FreePlanBar';
import { PlanCardList, PlanCardListSkeleton } from './PlanCardList';
import { PurchaseBar } from './PurchaseBar';
import { SubscriptionCard } from './SubscriptionCard';

interface Props {
  /** Defaults to the user's paid plan, or Pro. */
  initialPlan?: PaidPlan;
  /** The order of the cards. */
  plans?: Plan[];
  header?: ReactNode;
  footer?: ReactNode;
  onApprovalCreated: (approval: Approval) => void;
  onFreePlanChosen?: () => void;
}

function getSelectedPlan(summary: BillingSummary, chosenPlan: Plan | undefined): Plan {
  const plan = chosenPlan ?? summary.scheduledPlan ?? summary.plan;
  return plan === 'free' && !summary.isPlanLapsed ? 'pro' : plan;
}

export function PlanPicker({
  initialPlan,
  plans = planSchema.options,
  header,
  footer,
  onApprovalCreated,
  onFreePlanChosen,
}: Props) {
  const summaryQuery = useBillingSummaryQuery();
  const [chosenPlan, setChosenPlan] = useState<Plan | undefined>(initialPlan);
  const summary = summaryQuery.data;

  if (!summary) {
    return (
      <ScrollContent>
        {header}
        <QueryPlaceholder query={summaryQuery} skeleton={<PlanCardListSkeleton />} />
      </ScrollContent>
    );
  }

  const plan = getSelectedPlan(summary, chosenPlan);
  return (
    <>
      <ScrollContent onRefresh={summaryQuery.refetch}>
        {header}
        <SubscriptionCard summary={summary} />
        <PlanCardList
          plans={plans}
          summary={summary}
          selectedPlan={plan}
          onSelect={setChosenPlan}
        />
        {footer}
      </ScrollContent>
      {plan === 'free' && <FreePlanBar onChosen={onFreePlanChosen} />}
      {plan !== 'free' && plan !== getRenewalPlan(summary) && (
        <PurchaseBar
          key={plan}
          summary={summary}
          plan={plan}
          onApprovalCreated={onApprovalCreated}
        />
      )}
    </>
  );
}
