import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { holderPageSchema } from '@tapsake/data/checkouts/schemas';
import { itemSnapshotSchema } from '@tapsake/data/offline/schemas';
import {
  createCheckoutFixture,
  createCrewFixture,
  fetchCheckouts,
  fetchHolderName,
  postCheckout,
  postReturn,
} from '@tapsake/dev/testing/checkoutFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture, createSiteFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();
const PAST_TIME = '2026-05-04T07:42:00.000Z';

async function fetchScanIds(org, item) {
  const { data } = await org.owner.client.get(`/api/items/${item.id}/scans`);
  return data.scans.map(({ id }) => id);
}

describe('checkout', () => {
  test('makes the caller the holder and keeps the site', async () => {
    const { org, ben } = await createCrewFixture(server);
    const site = await createSiteFixture(server, org);
    const saw = await createItemFixture(server, { org, site });

    const response = await postCheckout(ben, saw);

    assert.partialDeepStrictEqual(itemSnapshotSchema.parse(response.data), {
      status: 'checked_out',
      checkout: { holderName: 'Ben' },
      siteId: site.id,
    });
  });

  test('names the holder and changes nothing when the item is held', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    await createCheckoutFixture(ben, drill, { method: 'tag' });

    const response = await postCheckout(cara, drill);

    assert.deepEqual(response.data.error, { code: 'ITEM_ALREADY_HELD', message: 'Held by Ben' });
    assert.equal(await fetchHolderName(org, drill), 'Ben');
    assert.deepEqual(await listActivitySentences(org), ['Ben checked out Cordless drill']);
  });

  test('leaves one holder and one Activity entry after twenty concurrent requests', async () => {
    const { org, drill } = await createCrewFixture(server);
    const members = await Promise.all(
      Array.from({ length: 20 }, () => createMemberFixture(server, org)),
    );

    const responses = await Promise.all(
      members.map((member) =>
        postCheckout(member, drill, { scan: { id: randomUUID(), tagUid: drill.tagUid } }),
      ),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, ...Array(19).fill(409)]);
    assert.equal((await fetchCheckouts(org.owner, drill)).length, 1);
    assert.equal((await listActivitySentences(org)).length, 1);
  });

  test('does not return the item when it is retried', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const id = await createCheckoutFixture(ben, drill);

    const response = await postCheckout(ben, drill, { id });

    assert.equal(response.data.checkout.id, id);
    assert.deepEqual(await listActivitySentences(org), ['Ben checked out Cordless drill manually']);
  });

  test('is not applied again by a duplicate that arrives after the return', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const id = await createCheckoutFixture(ben, drill);
    await postReturn(ben, drill, { checkoutId: id });

    const response = await postCheckout(ben, drill, { id });

    assert.equal(response.status, 201);
    assert.equal(await fetchHolderName(org, drill), null);
  });

  test('rejects the id of another checkout', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const id = await createCheckoutFixture(ben, await createItemFixture(server, { org }));

    const response = await postCheckout(ben, drill, { id });

    assert.equal(response.data.error.code, 'ID_ALREADY_USED');
    assert.equal(await fetchHolderName(org, drill), null);
  });

  test('rejects a lost item', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    await ben.client.put(`/api/items/${drill.id}/lost`);

    const response = await postCheckout(ben, drill);

    assert.equal(response.data.error.code, 'ITEM_LOST');
    assert.equal(await fetchHolderName(org, drill), null);
  });

  test('rejects a lent item', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const loan = { id: randomUUID(), borrowerName: 'Sam', dueAt: '2030-01-01' };
    await org.owner.client.post(`/api/items/${drill.id}/loans`, loan);

    const response = await postCheckout(ben, drill);

    assert.equal(response.data.error.code, 'ITEM_LENT');
    assert.equal(await fetchHolderName(org, drill), null);
  });

  test('rejects a personal item', async () => {
    const owner = await createUserFixture(server);
    const item = await createItemFixture(server, { owner });

    const response = await postCheckout(owner, item);

    assert.equal(response.data.error.code, 'ITEM_NOT_IN_ORG');
    assert.equal(await fetchHolderName({ owner }, item), null);
  });

  test('continues in an organization whose plan has lapsed', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    await lapseOrgPlan(server, org);

    const response = await postCheckout(ben, drill);

    assert.equal(response.status, 201);
  });
});

describe('the scan and the time of a request', () => {
  test('logs the scan of a repeated checkout once', async () => {
    const { org, ben, drill } = await createCrewFixture(server);
    const scan = { id: randomUUID(), tagUid: drill.tagUid };

    const id = await createCheckoutFixture(ben, drill, { scan });
    await postCheckout(ben, drill, { id, scan });

    assert.deepEqual(await fetchScanIds(org, drill), [scan.id]);
  });

  test('logs the scan of a rejected checkout', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    await createCheckoutFixture(ben, drill);
    const scan = { id: randomUUID(), tagUid: drill.tagUid };

    await postCheckout(cara, drill, { scan });

    assert.deepEqual(await fetchScanIds(org, drill), [scan.id]);
  });

  test('keeps the time at which an offline checkout happened', async () => {
    const { ben, drill } = await createCrewFixture(server);

    await postCheckout(ben, drill, { occurredAt: PAST_TIME });

    assert.equal((await fetchCheckouts(ben, drill))[0].checkedOutAt, PAST_TIME);
  });

  test('stores no time in the future', async () => {
    const { ben, drill } = await createCrewFixture(server);

    const { data } = await postCheckout(ben, drill, { occurredAt: '2999-01-01T00:00:00Z' });

    assert.ok(new Date(data.checkout.checkedOutAt) <= new Date());
  });

  test('corrects the time from a phone whose clock is behind', async () => {
    const { ben, drill } = await createCrewFixture(server);
    const startTime = new Date();

    const { data } = await postCheckout(ben, drill, { occurredAt: PAST_TIME, sentAt: PAST_TIME });

    assert.ok(new Date(data.checkout.checkedOutAt) >= startTime);
  });

  test('starts a late checkout after the previous return', async () => {
    const { ben, cara, drill } = await createCrewFixture(server);
    await postReturn(ben, drill, { checkoutId: await createCheckoutFixture(ben, drill) });

    await postCheckout(cara, drill, { occurredAt: PAST_TIME });

    const [latest, previous] = await fetchCheckouts(cara, drill);
    assert.equal(latest.holderName, 'Cara');
    assert.ok(latest.checkedOutAt > previous.returnedAt);
  });
});

describe('lists', () => {
  test('groups held items by holder, with a count and the first three', async () => {
    const { org, ben, cara, drill } = await createCrewFixture(server);
    await createCheckoutFixture(cara, drill);
    for (const name of ['Saw', 'Level', 'Grinder', 'Ladder']) {
      await createCheckoutFixture(ben, await createItemFixture(server, { org, name }));
    }

    const response = await cara.client.get(`/api/orgs/${org.id}/holders`);

    const { holders } = holderPageSchema.parse(response.data);
    assert.deepEqual(
      holders.map(({ displayName, itemCount, items }) => [
        displayName,
        itemCount,
        items.map(({ name }) => name),
      ]),
      [
        ['Ben', 4, ['Grinder', 'Ladder', 'Level']],
        ['Cara', 1, ['Cordless drill']],
      ],
    );
  });

  test('hides the checkout history from the next owner of the item', async () => {
    const { ben, drill } = await createCrewFixture(server);
    await postReturn(ben, drill, { checkoutId: await createCheckoutFixture(ben, drill) });
    const nextOwner = await createUserFixture(server);

    await server.pool.query('UPDATE items SET org_id = NULL, owner_user_id = $2 WHERE id = $1', [
      drill.id,
      nextOwner.id,
    ]);

    assert.deepEqual(await fetchCheckouts(nextOwner, drill), []);
  });
});
