import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';
import { z } from 'zod';

dayjs.extend(utc);

export const FREE_TAG_LIMIT = 3;

export const planSchema = z.enum(['free', 'pro', 'business']);
export type Plan = z.infer<typeof planSchema>;

export const paidPlanSchema = planSchema.exclude(['free']);
export type PaidPlan = z.infer<typeof paidPlanSchema>;

export const planStatusSchema = z.enum(['active', 'cancelled', 'past_due']);

export const PLAN_NAMES: Record<Plan, string> = { free: 'Free', pro: 'Pro', business: 'Business' };

export interface PlanState {
  plan: Plan;
  planStatus: z.infer<typeof planStatusSchema>;
  paidUntil: string | null;
}

export interface Entitlement {
  plan: Plan;
  isPlanLapsed: boolean;
}

/** A payment covers one calendar month. */
export function getPeriodEnd(paidAt: Date | string): string {
  return dayjs.utc(paidAt).add(1, 'month').toISOString();
}

/** A cancelled or unpaid plan lapses at the end of the paid period. */
export function hasPlanLapsed({ plan, planStatus, paidUntil }: PlanState, now: Date): boolean {
  if (plan === 'free' || planStatus === 'active') return false;
  return paidUntil === null || new Date(paidUntil) <= now;
}

/** Business includes Pro. A lapsed plan includes neither. */
export function includesPlan({ plan, isPlanLapsed }: Entitlement, requiredPlan: PaidPlan): boolean {
  return !isPlanLapsed && (plan === requiredPlan || plan === 'business');
}
