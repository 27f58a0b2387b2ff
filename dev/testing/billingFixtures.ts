import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import type { PaidPlan } from '@tapsake/data/billing/planRules';
import {
  approvalSchema,
  type BillingSummary,
  billingSummarySchema,
} from '@tapsake/data/billing/schemas';

import type { DevServer } from '../startDevServer.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

export function postApproval(user: UserFixture, plan: PaidPlan, id = randomUUID()) {
  return user.client.post('/api/billing/approvals', { id, plan });
}

export async function requestApproval(user: UserFixture, plan: PaidPlan) {
  return approvalSchema.parse((await postApproval(user, plan)).data);
}

/** Requests `plan` and approves it at the fake PayPal. Returns the subscription id. */
export async function purchasePlan(server: DevServer, user: UserFixture, plan: PaidPlan) {
  const { subscriptionId, approvalUrl } = await requestApproval(user, plan);
  await server.payPal.grantApproval(approvalUrl);
  return subscriptionId;
}

/** Inserts a user who has just paid for `plan`. */
export async function createSubscriberFixture(server: DevServer, plan: PaidPlan) {
  const user = await createUserFixture(server);
  const subscriptionId = await purchasePlan(server, user, plan);
  return { ...user, ...(await fetchBillingSummary(user)), subscriptionId };
}

export async function fetchBillingSummary(user: UserFixture) {
  const response = await user.client.get('/api/billing');
  return billingSummarySchema.parse(response.data);
}

export async function assertBillingSummary(user: UserFixture, expected: Partial<BillingSummary>) {
  assert.partialDeepStrictEqual(await fetchBillingSummary(user), expected);
}

/** The status of each of the user's subscriptions at the fake PayPal, oldest first. */
export function listPayPalStatuses(server: DevServer, user: { id: string }) {
  return server.payPal.subscriptions.listSubscriptions(user.id).map(({ status }) => status);
}
