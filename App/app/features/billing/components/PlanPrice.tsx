import type { Plan } from '@tapsake/data/billing/planRules';

import { AppText } from '@app/components/AppText';
import { SkeletonBlock } from '@app/components/Skeleton';

import { formatPrice, formatPriceSuffix } from '../formatPrice';
import { usePlanPricesQuery } from '../hooks/usePlanPricesQuery';

export function PlanPrice({ plan }: { plan: Plan }) {
  const { data: prices, isLoading } = usePlanPricesQuery();
  if (!prices) return isLoading && <SkeletonBlock width={plan === 'free' ? 32 : 96} height={20} />;
  if (plan === 'free') {
    return <AppText variant="sectionTitle">{formatPrice({ ...prices.pro, amount: '0' })}</AppText>;
  }
  return (
    <AppText variant="sectionTitle">
      {formatPrice(prices[plan])}
      <AppText variant="detail" color="textSecondary">
        {` ${formatPriceSuffix(prices[plan])}`}
      </AppText>
    </AppText>
  );
}
