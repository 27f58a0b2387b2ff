import { FREE_TAG_LIMIT } from './planRules.ts';

export const BILLING_ERRORS = {
  TAG_LIMIT_REACHED: { status: 403, message: `You’ve used all ${FREE_TAG_LIMIT} free tags.` },
  PLAN_REQUIRED: { status: 403, message: 'Your plan doesn’t include this.' },
  PLAN_LAPSED: { status: 403, message: 'Your plan has ended. Renew it or choose Free.' },
  ORG_PLAN_LAPSED: {
    status: 403,
    message: 'This organization’s Business plan has ended. Its Owner can renew it.',
  },
  PLAN_ALREADY_ACTIVE: { status: 409, message: 'You’re already on this plan.' },
  PLAN_NOT_LAPSED: {
    status: 409,
    message: 'You can switch to Free once your paid plan has ended.',
  },
  PAYMENT_IN_PROGRESS: {
    status: 409,
    message: 'PayPal is still processing your last payment. Try again once it’s done.',
  },
  PAYPAL_UNAVAILABLE: {
    status: 502,
    message: 'PayPal couldn’t complete this. Your plan hasn’t changed. Please try again.',
  },
  WEBHOOK_UNVERIFIED: { status: 400, message: 'The webhook signature could not be verified.' },
};
