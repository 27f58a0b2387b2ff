import { PLAN_NAMES } from '@tapsake/data/billing/planRules';
import type { BillingSummary } from '@tapsake/data/billing/schemas';

import type { GlyphName } from '@app/components/Glyph';
import type { Tone } from '@app/theme/colors';
import { formatCalendarDate } from '@app/utils/formatDates';

interface SubscriptionDescription {
  icon: GlyphName;
  tone: Tone;
  title: string;
  detail: string;
}

/** Null when the user has no paid period, current or past. */
export function describeSubscription(summary: BillingSummary): SubscriptionDescription | null {
  const { plan, planStatus, paidUntil, isPlanLapsed, scheduledPlan } = summary;
  if (paidUntil === null) return null;
  const name = PLAN_NAMES[plan];
  const date = formatCalendarDate(paidUntil);

  if (planStatus === 'past_due') {
    return {
      icon: 'credit-card-off-outline',
      tone: 'danger',
      title: 'Your last payment failed',
      detail: `${name} ${isPlanLapsed ? 'ended' : 'ends'} on ${date}. Update your payment method in PayPal, or renew here.`,
    };
  }
  if (isPlanLapsed) {
    return {
      icon: 'calendar-remove-outline',
      tone: 'warning',
      title: `${name} ended on ${date}`,
      detail: 'Your tags keep working. To link new ones, renew or choose Free.',
    };
  }
  if (planStatus === 'cancelled') {
    return {
      icon: 'calendar-clock-outline',
      tone: 'warning',
      title: `${name} ends on ${date}`,
      detail: 'Cancelled. You won’t be charged again.',
    };
  }
  if (scheduledPlan) {
    return {
      icon: 'swap-horizontal',
      tone: 'primary',
      title: `${name} until ${date}`,
      detail: `Then your plan renews as ${PLAN_NAMES[scheduledPlan]}.`,
    };
  }
  return {
    icon: 'check-decagram',
    tone: 'success',
    title: `${name} is active`,
    detail: `Renews on ${date} through PayPal.`,
  };
}
