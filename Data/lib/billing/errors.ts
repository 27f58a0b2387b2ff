import { FREE_TAG_LIMIT } from './planRules.ts';

export const BILLING_ERRORS = {
  TAG_LIMIT_REACHED: { status: 403, message: `You’ve used all ${FREE_TAG_LIMIT} free tags.` },
  PLAN_REQUIRED: { status: 403, message: 'Your plan doesn’t include this.' },
  PLAN_LAPSED: { status: 403, message: 'Your plan has ended. Renew it or choose Free.' },
  ORG_PLAN_LAPSED: {
    status: 403,
    message: 'This organization’s Business plan has ended. Its Owner can renew it.',
  },
};
