import { StyleSheet, View } from 'react-native';

import { type Plan } from '@tapsake/data/billing/planRules';
import type { BillingSummary } from '@tapsake/data/billing/schemas';

import { SkeletonBlock } from '@app/components/Skeleton';
import { spacing } from '@app/theme/metrics';

import { PlanCard } from './PlanCard';

interface Props {
  plans: Plan[];
  summary: BillingSummary;
  selectedPlan: Plan;
  onSelect: (plan: Plan) => void;
}

export function PlanCardList({ plans, summary, selectedPlan, onSelect }: Props) {
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.list}>
      {plans.map((plan) => (
        <PlanCard
          key={plan}
          plan={plan}
          isCurrent={plan === summary.plan && !summary.isPlanLapsed}
          isSelectable={plan !== 'free' || summary.isPlanLapsed}
          isSelected={plan === selectedPlan}
          onSelect={() => onSelect(plan)}
        />
      ))}
    </View>
  );
}

export function PlanCardListSkeleton() {
  return (
    <View style={styles.list}>
      <SkeletonBlock height={84} />
      <SkeletonBlock height={130} />
      <SkeletonBlock height={130} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
});
