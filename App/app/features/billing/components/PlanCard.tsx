import { StyleSheet, View } from 'react-native';

import { FREE_TAG_LIMIT, type Plan, PLAN_NAMES } from '@tapsake/data/billing/planRules';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { StatusChip } from '@app/components/StatusChip';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { PlanPrice } from './PlanPrice';

const FEATURES_BY_PLAN: Record<Plan, string[]> = {
  free: [`Up to ${FREE_TAG_LIMIT} tags`],
  pro: ['Unlimited tags', 'Loan templates and lending history export', 'Priority support'],
  business: [
    'Everything in Pro',
    'Organizations and role permissions',
    'Audit mode and CSV export',
  ],
};

interface Props {
  plan: Plan;
  isCurrent: boolean;
  isSelectable: boolean;
  isSelected: boolean;
  onSelect: () => void;
}

export function PlanCard({ plan, isCurrent, isSelectable, isSelected, onSelect }: Props) {
  const { colors } = useTheme();
  const glyphColor = isSelected ? colors.primary : colors.textSecondary;
  const borderColor = isSelected ? colors.primary : colors.surface;
  const radioGlyph = isSelected ? 'check-circle' : 'circle-outline';

  return (
    <PressableArea
      role="radio"
      aria-checked={isSelected}
      disabled={!isSelectable}
      onPress={onSelect}
      style={[styles.card, { backgroundColor: colors.surface, borderColor }]}
    >
      <View style={styles.header}>
        <Glyph name={isSelectable ? radioGlyph : 'tag-outline'} size={24} color={glyphColor} />
        <AppText variant="sectionTitle">{PLAN_NAMES[plan]}</AppText>
        {isCurrent && <StatusChip label="Current plan" tone="neutral" />}
        <View style={styles.price}>
          <PlanPrice plan={plan} />
        </View>
      </View>
      {FEATURES_BY_PLAN[plan].map((feature) => (
        <View key={feature} style={styles.feature}>
          <Glyph name="check" size={18} color={glyphColor} />
          <AppText
            variant="detail"
            color={isSelected ? 'text' : 'textSecondary'}
            style={styles.featureText}
          >
            {feature}
          </AppText>
        </View>
      ))}
    </PressableArea>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, padding: 14, borderWidth: 2, borderRadius: radii.card },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    marginBottom: spacing.xs,
  },
  price: { marginLeft: 'auto' },
  feature: { flexDirection: 'row', gap: 11, paddingLeft: 3 },
  featureText: { flex: 1 },
});
