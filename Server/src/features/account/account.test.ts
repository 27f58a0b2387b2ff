import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { createSubscriberFixture, listPayPalStatuses } from '@tapsake/dev/testing/billingFixtures';
import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { listFiles } from '@tapsake/dev/testing/listFiles';
import { createLoanFixture } from '@tapsake/dev/testing/loanFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createUserFixture,
  FIXTURE_PASSWORD,
  type UserFixture,
} from '@tapsake/dev/testing/userFixtures';

import { executeStatement } from '../../database/query.ts';

const server = await setUpTestServer();

function deleteAccount(user: UserFixture, password = FIXTURE_PASSWORD) {
  return user.client.delete('/api/account', { data: { password } });
}

async function hasAccount(user: UserFixture) {
  return (await executeStatement(server.pool, 'SELECT FROM users WHERE id = $1', [user.id])) > 0;
}

async function countStoredFiles() {
  return (await listFiles(server.context.config.fileStorageDirectory)).length;
}

describe('a profile change', () => {
  test('sets the named fields and keeps the others', async () => {
    const user = await createUserFixture(server, { shareContact: true });
    const changes = { displayName: 'Maya Lin', timeZone: 'Asia/Tokyo' };

    const response = await user.client.patch('/api/account', changes);

    assert.deepEqual(response.data, { ...user.session.user, ...changes });
  });

  test('cannot set the plan, the staff flag or the address', async () => {
    const user = await createUserFixture(server);
    const changes = { plan: 'pro', isStaff: true, email: 'other@example.com' };

    const response = await user.client.patch('/api/account', changes);

    assert.deepEqual(response.data, user.session.user);
  });

  test('rejects a time zone that is not an IANA name', async () => {
    const user = await createUserFixture(server);

    const response = await user.client.patch('/api/account', { timeZone: '+02:00' });

    assert.equal(response.status, 400);
    assert.equal((await user.client.get('/api/account')).data.timeZone, 'UTC');
  });
});

describe('account deletion', () => {
  test('deletes the user with their items and files', async () => {
    const user = await createUserFixture(server);
    const item = await createItemFixture(server, { owner: user });
    const photoForm = buildUploadForm(await createImageFixture(), 'photo.jpg');
    await user.client.put(`/api/items/${item.id}/photo`, photoForm);
    assert.ok((await countStoredFiles()) > 0);

    await deleteAccount(user);

    await server.waitForJobs();
    const itemSql = 'SELECT FROM items WHERE id = $1';
    assert.equal(await hasAccount(user), false);
    assert.equal(await executeStatement(server.pool, itemSql, [item.id]), 0);
    assert.equal(await countStoredFiles(), 0);
  });

  test('is rejected without the password', async () => {
    const user = await createUserFixture(server);

    const response = await deleteAccount(user, 'wrong-password');

    assert.equal(response.data.error.code, 'INCORRECT_PASSWORD');
    assert.equal(await hasAccount(user), true);
  });

  test('cancels the subscription', async () => {
    const user = await createSubscriberFixture(server, 'pro');

    await deleteAccount(user);

    assert.deepEqual(listPayPalStatuses(server, user), ['CANCELLED']);
  });

  test('is rejected when PayPal cannot cancel the subscription', async (testContext) => {
    const user = await createSubscriberFixture(server, 'pro');
    server.payPal.setFault({ status: 500 });
    testContext.after(() => server.payPal.setFault(null));

    const response = await deleteAccount(user);

    assert.equal(response.data.error.code, 'PAYPAL_UNAVAILABLE');
    assert.equal(await hasAccount(user), true);
  });

  test('is rejected for the Owner of an organization, whose subscription continues', async () => {
    const owner = await createSubscriberFixture(server, 'business');
    await createOrgFixture(server, { owner });

    const response = await deleteAccount(owner);

    assert.equal(response.data.error.code, 'OWNER_MUST_HAND_OVER');
    assert.equal(await hasAccount(owner), true);
    assert.deepEqual(listPayPalStatuses(server, owner), ['ACTIVE']);
  });

  test('shows "Deleted user" to the lender of an item that the user borrowed', async () => {
    const { lender, borrower, item } = await createLoanFixture(server);

    await deleteAccount(borrower);

    const response = await lender.client.get(`/api/items/${item.id}`);
    assert.equal(response.data.loan.borrowerName, 'Deleted user');
  });

  test('closes the open checkouts of the user', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);
    const item = await createHeldItemFixture(server, org, member);

    await deleteAccount(member);

    const closedCheckoutSql =
      'SELECT FROM checkouts WHERE item_id = $1 AND returned_at IS NOT NULL';
    assert.equal(await executeStatement(server.pool, closedCheckoutSql, [item.id]), 1);
    assert.equal((await org.owner.client.get(`/api/items/${item.id}`)).data.status, 'active');
  });
});
