import {
  getPeriodEnd,
  includesPlan,
  type PaidPlan,
  type Plan,
  PLAN_NAMES,
} from '@tapsake/data/billing/planRules';
import type { BillingSummary, MonthlyPrice } from '@tapsake/data/billing/schemas';

import { formatCalendarDate } from '@app/utils/formatDates';

import { formatPrice, formatPriceSuffix } from './formatPrice';

/** The plan that continues if the user does nothing; null for a cancelled or unpaid one. */
export function getRenewalPlan({ plan, planStatus, scheduledPlan }: BillingSummary): Plan | null {
  return planStatus === 'active' ? (scheduledPlan ?? plan) : null;
}

export function getPurchaseLabel(summary: BillingSummary, plan: PaidPlan): string {
  const name = PLAN_NAMES[plan];
  if (summary.plan === plan) {
    return summary.scheduledPlan ? `Keep ${name}` : `Renew ${name} with PayPal`;
  }
  const isSubscribed = summary.plan !== 'free' && summary.planStatus === 'active';
  return isSubscribed ? `Switch to ${name}` : `Get ${name} with PayPal`;
}

/** States what PayPal will charge for `plan`, and when. */
export function describePurchaseTerms(
  summary: BillingSummary,
  plan: PaidPlan,
  price: MonthlyPrice,
): string {
  const priceText = `${formatPrice(price)} ${formatPriceSuffix(price)}`;
  if (summary.paidUntil === null || summary.isPlanLapsed) {
    return `${priceText}. Renews ${formatCalendarDate(getPeriodEnd(new Date()))}. Cancel any time.`;
  }
  if (!includesPlan(summary, plan)) {
    return `${priceText} from today. It replaces ${PLAN_NAMES[summary.plan]}; unused days aren’t refunded.`;
  }

  const firstCharge = `${priceText} from ${formatCalendarDate(summary.paidUntil)}.`;
  if (summary.plan === plan) return `Nothing to pay today. ${firstCharge}`;
  return `${firstCharge} Until then you keep the plan you paid for.`;
}
