import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import {
  type Checkout,
  checkoutPageSchema,
  type CheckoutRequest,
  type ReturnRequest,
} from '@tapsake/data/checkouts/schemas';

import type { DevServer } from '../startDevServer.ts';
import { createItemFixture, fetchItem } from './itemFixtures.ts';
import { createMemberFixture, createOrgFixture } from './orgFixtures.ts';
import type { UserFixture } from './userFixtures.ts';

/** Inserts an organization with the Members Ben and Cara and a tagged drill. */
export async function createCrewFixture(server: DevServer) {
  const org = await createOrgFixture(server);
  const [ben, cara, drill] = await Promise.all([
    createMemberFixture(server, org, { displayName: 'Ben' }),
    createMemberFixture(server, org, { displayName: 'Cara' }),
    createItemFixture(server, { org, name: 'Cordless drill', category: 'Tool' }),
  ]);
  return { org, ben, cara, drill };
}

export function postCheckout(user: UserFixture, item: { id: string }, body = {}) {
  return user.client.post(`/api/items/${item.id}/checkouts`, { id: randomUUID(), ...body });
}

export function postReturn(user: UserFixture, item: { id: string }, body: Partial<ReturnRequest>) {
  return user.client.post(`/api/items/${item.id}/returns`, { id: randomUUID(), ...body });
}

/** Checks the item out to `holder`, and returns the id of the checkout. */
export async function createCheckoutFixture(
  holder: UserFixture,
  item: { id: string },
  request: Partial<CheckoutRequest> = {},
): Promise<string> {
  const id = randomUUID();
  const response = await postCheckout(holder, item, { id, ...request });
  assert.equal(response.status, 201);
  return id;
}

/** The item's checkouts, newest first. */
export async function fetchCheckouts(user: UserFixture, item: { id: string }): Promise<Checkout[]> {
  const response = await user.client.get(`/api/items/${item.id}/checkouts`);
  return checkoutPageSchema.parse(response.data).checkouts;
}

export async function fetchHolderName(org: { owner: UserFixture }, item: { id: string }) {
  return (await fetchItem(org.owner, item)).checkout?.holderName ?? null;
}
