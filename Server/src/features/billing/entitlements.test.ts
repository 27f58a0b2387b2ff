import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createSubscriberFixture,
  fetchBillingSummary,
  listPayPalStatuses,
} from '@tapsake/dev/testing/billingFixtures';
import { createFinderFixture, fetchMessages, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { createBrowserClient } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture, createItemFixtures } from '@tapsake/dev/testing/itemFixtures';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { runTransaction } from '../../database/runTransaction.ts';
import { requireOrgPlan, requirePersonalTagCapacity, requireUserPlan } from './entitlements.ts';

const server = await setUpTestServer();
const { pool, clock } = server;
const { subscriptions, webhooks } = server.payPal;

/** A subscriber whose renewal has just failed. */
async function createLapsedUser(plan = 'pro') {
  const user = await createSubscriberFixture(server, plan);
  clock.setTime(user.paidUntil);
  await subscriptions.failPayment(user.subscriptionId);
  return user;
}

function checkTagCapacity(user) {
  return runTransaction(pool, (transaction) =>
    requirePersonalTagCapacity(transaction, user.id, clock.getCurrentTime()),
  );
}

test('Business includes Pro', async () => {
  const user = await createUserFixture(server, { plan: 'business' });

  const check = requireUserPlan(pool, user.id, 'pro', clock.getCurrentTime());

  await assert.doesNotReject(check);
});

test('Pro does not include Business', async () => {
  const user = await createUserFixture(server, { plan: 'pro' });

  const check = requireUserPlan(pool, user.id, 'business', clock.getCurrentTime());

  await assert.rejects(check, { code: 'PLAN_REQUIRED' });
});

test('the tags of an organization use no personal quota', async () => {
  const owner = await createUserFixture(server);
  await createItemFixtures(server, 3, { org: await createOrgFixture(server, { owner }) });

  const check = checkTagCapacity(owner);

  await assert.doesNotReject(check);
});

describe('lapse', () => {
  for (const [offsetMs, expected] of [
    [-1, false],
    [0, true],
  ]) {
    test(`isPlanLapsed is ${expected} for a cancelled plan ${offsetMs} ms from paidUntil`, async () => {
      const user = await createSubscriberFixture(server, 'pro');
      await subscriptions.cancelSubscription(user.subscriptionId);

      clock.setTime(new Date(Date.parse(user.paidUntil) + offsetMs));

      assert.equal((await fetchBillingSummary(user)).isPlanLapsed, expected);
    });
  }

  test('a lapsed account links no tag, even below the Free limit', async () => {
    const user = await createLapsedUser();

    const check = checkTagCapacity(user);

    await assert.rejects(check, { code: 'PLAN_LAPSED' });
  });

  test('an organization lapses with the plan of its Owner', async () => {
    const org = await createOrgFixture(server, { owner: await createLapsedUser('business') });

    const check = requireOrgPlan(pool, org.id, clock.getCurrentTime());

    await assert.rejects(check, { code: 'ORG_PLAN_LAPSED' });
  });

  test('a lapsed organization keeps its finder pages', async () => {
    const org = await createOrgFixture(server, { owner: await createLapsedUser('business') });
    const item = await createItemFixture(server, { org, name: 'Cordless drill' });

    const response = await createBrowserClient(server).get(`/t/${item.tagCode}`);

    assert.match(response.data, /Cordless drill/);
  });

  test('a lapsed organization can answer a finder', async () => {
    const org = await createOrgFixture(server, { owner: await createLapsedUser('business') });
    const item = await createItemFixture(server, { org });
    const { finder, threadId } = await createFinderFixture(server, item);

    await postMessage(org.owner, threadId, 'Thank you!');

    assert.equal((await fetchMessages(finder, threadId)).at(-1).body, 'Thank you!');
  });

  test('a successful retry of the payment restores the plan', async () => {
    const user = await createLapsedUser();

    await subscriptions.collectPayment(user.subscriptionId);

    assert.partialDeepStrictEqual(await fetchBillingSummary(user), {
      planStatus: 'active',
      isPlanLapsed: false,
    });
  });
});

describe('choosing Free', () => {
  test('allows tags below the Free limit again', async () => {
    const user = await createLapsedUser();

    await user.client.put('/api/billing/free-plan');

    await assert.doesNotReject(checkTagCapacity(user));
  });

  test('applies the Free limit', async () => {
    const owner = await createLapsedUser();
    await createItemFixtures(server, 3, { owner });

    await owner.client.put('/api/billing/free-plan');

    await assert.rejects(checkTagCapacity(owner), { code: 'TAG_LIMIT_REACHED' });
  });

  test('deletes no item above the Free limit', async () => {
    const owner = await createLapsedUser();
    await createItemFixtures(server, 5, { owner });

    await owner.client.put('/api/billing/free-plan');

    assert.equal((await owner.client.get('/api/items')).data.items.length, 5);
  });

  test('stops the retries of the failed payment', async () => {
    const user = await createLapsedUser();

    await user.client.put('/api/billing/free-plan');

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED']);
  });

  test('is not undone by a late webhook', async () => {
    const user = await createLapsedUser();
    await user.client.put('/api/billing/free-plan');

    await webhooks.deliverEvent(webhooks.events.at(-1));

    assert.equal((await fetchBillingSummary(user)).plan, 'free');
  });

  test('is rejected during the paid period', async () => {
    const user = await createSubscriberFixture(server, 'pro');

    const response = await user.client.put('/api/billing/free-plan');

    assert.equal(response.data.error.code, 'PLAN_NOT_LAPSED');
    assert.deepEqual(listPayPalStatuses(server, user), ['ACTIVE']);
  });
});
