import { z } from 'zod';

const timestampSchema = z.iso
  .datetime({ offset: true })
  .transform((text) => new Date(text).toISOString());

/** Reduces a list of HATEOAS links to the URL of the `approve` link. */
const approvalUrlSchema = z
  .array(z.object({ rel: z.string(), href: z.string() }))
  .transform((links) => links.find((link) => link.rel === 'approve')?.href)
  .pipe(z.url());

export const tokenResponseSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export const errorResponseSchema = z.object({
  debug_id: z.string().optional(),
  details: z.array(z.object({ issue: z.string() })).optional(),
});

export const createResponseSchema = z
  .object({ id: z.string(), links: approvalUrlSchema })
  .transform(({ id, links }) => ({ subscriptionId: id, approvalUrl: links }));

export const reviseResponseSchema = z
  .object({ links: approvalUrlSchema })
  .transform(({ links }) => ({ approvalUrl: links }));

export const subscriptionResponseSchema = z.object({
  plan_id: z.string(),
  status: z.enum(['APPROVAL_PENDING', 'APPROVED', 'ACTIVE', 'SUSPENDED', 'CANCELLED', 'EXPIRED']),
  billing_info: z
    .object({
      last_payment: z.object({ time: timestampSchema }).optional(),
      failed_payments_count: z.number(),
    })
    .optional(),
});

export type PayPalSubscriptionStatus = z.infer<typeof subscriptionResponseSchema>['status'];

/** Accepts only what the app can describe: one fixed price, charged every month. */
export const planResponseSchema = z.object({
  billing_cycles: z.tuple([
    z.object({
      frequency: z.object({
        interval_unit: z.literal('MONTH'),
        interval_count: z.literal(1).optional(),
      }),
      pricing_scheme: z.object({
        fixed_price: z.object({ value: z.string(), currency_code: z.string() }),
      }),
    }),
  ]),
  taxes: z
    .object({ percentage: z.coerce.number(), inclusive: z.boolean().default(true) })
    .optional(),
});

export const verificationResponseSchema = z.object({
  verification_status: z.enum(['SUCCESS', 'FAILURE']),
});
