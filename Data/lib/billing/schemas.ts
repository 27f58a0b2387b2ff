import { z } from 'zod';

import { idSchema, timestampSchema } from '../fields.ts';
import { paidPlanSchema, planSchema, planStatusSchema } from './planRules.ts';

export const billingSummarySchema = z.object({
  plan: planSchema,
  planStatus: planStatusSchema,
  paidUntil: timestampSchema.nullable(),
  isPlanLapsed: z.boolean(),
  /** The plan that a downgrade switches to at `paidUntil`. */
  scheduledPlan: paidPlanSchema.nullable(),
});
export type BillingSummary = z.infer<typeof billingSummarySchema>;

const monthlyPriceSchema = z.object({
  /** A decimal number, such as `3.99`. */
  amount: z.string(),
  /** An ISO 4217 code. */
  currency: z.string(),
  isTaxAdded: z.boolean(),
});
export type MonthlyPrice = z.infer<typeof monthlyPriceSchema>;

export const planPricesSchema = z.record(paidPlanSchema, monthlyPriceSchema);
export type PlanPrices = z.infer<typeof planPricesSchema>;

export const approvalRequestSchema = z.object({ id: idSchema, plan: paidPlanSchema });
export type ApprovalRequest = z.infer<typeof approvalRequestSchema>;

export const approvalSchema = z.object({
  subscriptionId: z.string(),
  plan: paidPlanSchema,
  approvalUrl: z.string(),
  /** PayPal redirects to one of these, with a query string added. */
  returnUrl: z.string(),
  cancelUrl: z.string(),
});
export type Approval = z.infer<typeof approvalSchema>;

export const subscriptionSchema = z.object({
  id: z.string(),
  /** The plan of the next payment. */
  plan: paidPlanSchema,
  /**
   * `pending` awaits approval or its first payment, `current` determines the user's plan, and
   * `discarded` was declined or replaced.
   */
  stage: z.enum(['pending', 'current', 'discarded']),
});
export type Subscription = z.infer<typeof subscriptionSchema>;
