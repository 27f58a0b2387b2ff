export const FAKE_MERCHANT = {
  clientId: 'fake-client-id',
  clientSecret: 'fake-client-secret',
  webhookId: 'FAKEWEBHOOKID0001',
  planIds: { pro: 'P-FAKEPRO00000000000000001', business: 'P-FAKEBUSINESS000000000001' },
};

export type FakePlan = {
  id: string;
  name: string;
  price: { currency_code: string; value: string };
};

export const FAKE_PLANS = {
  pro: {
    id: FAKE_MERCHANT.planIds.pro,
    name: 'Tapsake Pro',
    price: { currency_code: 'USD', value: '3.99' },
  },
  business: {
    id: FAKE_MERCHANT.planIds.business,
    name: 'Tapsake Business',
    price: { currency_code: 'USD', value: '19.0' },
  },
} satisfies Record<string, FakePlan>;

export function findFakePlan(planId: string) {
  return Object.values(FAKE_PLANS).find((plan) => plan.id === planId);
}
