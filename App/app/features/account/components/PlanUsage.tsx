import { StyleSheet, View } from 'react-native';

import type { User } from '@tapsake/data/account/schemas';
import { FREE_TAG_LIMIT, PLAN_NAMES } from '@tapsake/data/billing/planRules';

import { AppText } from '@app/components/AppText';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';
import { formatQuantity } from '@app/utils/formatCounts';

function describeTagUsage({ plan, tagCount }: User): string {
  // An account that returns to Free keeps the tags above the limit.
  const isWithinFreeLimit = plan === 'free' && tagCount <= FREE_TAG_LIMIT;
  return isWithinFreeLimit
    ? `${tagCount} of ${FREE_TAG_LIMIT} tags used`
    : `${formatQuantity(tagCount, 'tag')} linked`;
}

function describePlanProblem({ isPlanLapsed, planStatus }: User): string | null {
  if (isPlanLapsed) return 'Your plan has ended. Choose one to link new tags.';
  return planStatus === 'past_due' ? 'Your last payment didn’t go through.' : null;
}

export function PlanUsage({ user }: { user: User }) {
  const { colors } = useTheme();
  const planProblem = describePlanProblem(user);
  return (
    <View accessible style={styles.container}>
      <View style={styles.summary}>
        <AppText variant="rowTitle">{PLAN_NAMES[user.plan]} plan</AppText>
        <AppText variant="detail" color="textSecondary">
          {describeTagUsage(user)}
        </AppText>
      </View>
      {user.plan === 'free' && (
        <View style={styles.meter}>
          {Array.from({ length: FREE_TAG_LIMIT }, (_, index) => {
            const backgroundColor = index < user.tagCount ? colors.primary : colors.surfaceVariant;
            return <View key={index} style={[styles.segment, { backgroundColor }]} />;
          })}
        </View>
      )}
      {planProblem !== null && (
        <AppText variant="detail" tone="warning">
          {planProblem}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  meter: { flexDirection: 'row', gap: spacing.xs },
  segment: { flex: 1, height: 8, borderRadius: radii.pill },
});
