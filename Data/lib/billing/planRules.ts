import { z } from 'zod';

export const FREE_TAG_LIMIT = 3;

export const planSchema = z.enum(['free', 'pro', 'business']);
export type Plan = z.infer<typeof planSchema>;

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

/** A cancelled or unpaid plan lapses at the end of the paid period. */
export function hasPlanLapsed({ plan, planStatus, paidUntil }: PlanState, now: Date): boolean {
  if (plan === 'free' || planStatus === 'active') return false;
  return paidUntil === null || new Date(paidUntil) <= now;
}

/** Business includes Pro. A lapsed plan includes neither. */
export function includesPlan(
  { plan, isPlanLapsed }: Entitlement,
  requiredPlan: 'pro' | 'business',
): boolean {
  return !isPlanLapsed && (plan === requiredPlan || plan === 'business');
}
