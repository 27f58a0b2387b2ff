import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import {
  createCheckoutFixture,
  createCrewFixture,
  fetchHolderName,
  postReturn,
} from '@tapsake/dev/testing/checkoutFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();
const PAST_TIME = '2026-05-04T07:42:00.000Z';

function postReassignment(user, item, body) {
  return user.client.post(`/api/items/${item.id}/reassignments`, { id: randomUUID(), ...body });
}

describe('return', () => {
  test('does not end the next checkout when it is retried', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    const request = { id: randomUUID(), checkoutId: await createCheckoutFixture(ben, drill) };
    await postReturn(ben, drill, request);
    await createCheckoutFixture(cara, drill);

    const response = await postReturn(ben, drill, request);

    assert.equal(response.status, 201);
    assert.equal(await fetchHolderName(org, drill), 'Cara');
  });

  test('is rejected when another request has ended the checkout', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);
    await postReturn(org.owner, drill, { checkoutId });

    const response = await postReturn(ben, drill, { checkoutId });

    assert.equal(response.data.error.code, 'CHECKOUT_ENDED');
    assert.equal((await listActivitySentences(org)).length, 2);
  });

  test('is rejected for the checkout of another item', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);
    const other = await createCrewFixture(server);

    const response = await postReturn(other.org.owner, other.drill, { checkoutId });

    assert.equal(response.data.error.code, 'CHECKOUT_NOT_RECORDED');
    assert.equal(await fetchHolderName(org, drill), 'Ben');
  });

  test('is forbidden to a Member who is not the holder', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);

    const response = await postReturn(cara, drill, { checkoutId });

    assert.equal(response.status, 403);
    assert.equal(await fetchHolderName(org, drill), 'Ben');
  });

  test('is open to a manager for an absent holder', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);

    await postReturn(org.owner, drill, { checkoutId });

    const [sentence] = await listActivitySentences(org);
    assert.equal(sentence, 'Olivia Owner returned Cordless drill for Ben manually');
  });

  test('clears lost', async () => {
    const { ben, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);
    await ben.client.put(`/api/items/${drill.id}/lost`);

    const response = await postReturn(ben, drill, { checkoutId });

    assert.equal(response.data.status, 'active');
  });

  test('keeps a loss that was reported between an offline return and its upload', async () => {
    const { ben, cara, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill, { occurredAt: PAST_TIME });
    await cara.client.put(`/api/items/${drill.id}/lost`);

    const response = await postReturn(ben, drill, { checkoutId, occurredAt: PAST_TIME });

    assert.partialDeepStrictEqual(response.data, { status: 'lost', checkout: null });
  });
});

describe('reassignment', () => {
  test('changes the holder with one Activity entry, also when it is retried', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill, { method: 'tag' });
    const request = { id: randomUUID(), checkoutId, holderUserId: cara.id };

    await postReassignment(org.owner, drill, request);
    const response = await postReassignment(org.owner, drill, request);

    assert.equal(response.data.checkout.holderName, 'Cara');
    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner reassigned Cordless drill to Cara',
      'Ben checked out Cordless drill',
    ]);
  });

  test('is forbidden to a Member', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);

    const response = await postReassignment(ben, drill, { checkoutId, holderUserId: cara.id });

    assert.equal(response.status, 403);
    assert.equal(await fetchHolderName(org, drill), 'Ben');
  });

  test('rejects a new holder outside the organization', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const checkoutId = await createCheckoutFixture(ben, drill);
    const { id: holderUserId } = await createUserFixture(server);

    const response = await postReassignment(org.owner, drill, { checkoutId, holderUserId });

    assert.equal(response.data.error.code, 'MEMBER_NOT_FOUND');
    assert.equal(await fetchHolderName(org, drill), 'Ben');
  });
});
