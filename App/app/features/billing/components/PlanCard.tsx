import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FREE_TAG_LIMIT, type Plan, PLAN_NAMES } from '@tapsake/data/billing/planRules';

import { AppText } from '@app/components/AppText';
import { Glyph } from '@app/components/Glyph';
import { PressableArea } from '@app/components/PressableArea';
import { StatusChip } from '@app/components/StatusChip';
import { radii, spacing } from '@app/theme/metrics';
import { useTheme } from '@app/theme/useTheme';

import { PlanPrice } from './PlanPrice';

/** With larger text, the name and the price no longer fit side by side. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.15;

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
  const { fontScale } = useWindowDimensions();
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
      <View style={[styles.header, fontScale > MAX_SINGLE_ROW_FONT_SCALE && styles.wrapped]}>
        <Glyph name={isSelectable ? radioGlyph : 'tag-outline'} size={24} color={glyphColor} />
        <View style={styles.name}>
          <AppText variant="sectionTitle">{PLAN_NAMES[plan]}</AppText>
          {isCurrent && <StatusChip label="Current" tone="neutral" />}
        </View>
        <PlanPrice plan={plan} />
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
  header: { flexDirection: 'row', gap: spacing.sm, marginBottom: spacing.xs },
  name: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  wrapped: { flexWrap: 'wrap', alignItems: 'center' },
  feature: { flexDirection: 'row', alignItems: 'center', gap: 11, paddingLeft: 3 },
  featureText: { flex: 1 },
});
