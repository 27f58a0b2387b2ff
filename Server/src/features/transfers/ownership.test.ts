import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import {
  createFinderFixture,
  fetchInbox,
  fetchMessages,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { submitHtmlForm } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture, fetchItem } from '@tapsake/dev/testing/itemFixtures';
import {
  createLenderFixture,
  createLoanFixture,
  fetchLoan,
  lendItem,
  openBorrowerLink,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import {
  createMemberFixture,
  createOrgFixture,
  createSiteFixture,
} from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createTransferPartiesFixture,
  fetchIncomingTransfers,
  postTransfer,
  postTransferAction,
  readTransferState,
  requestTransfer,
} from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

async function transferToNewUser(sender, item) {
  const newOwner = await createUserFixture(server, { displayName: 'Sam Tester' });
  await postTransferAction(newOwner, await requestTransfer(sender, item, newOwner.email), 'accept');
  return newOwner;
}

describe('after a transfer', () => {
  async function createTransferredLoan() {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await postMessage(borrower, loan.threadId);
    await putReturn(lender, loan);
    return { borrower, item, loan, newOwner: await transferToNewUser(lender, item) };
  }

  test('an old thread is read-only for its participants', async () => {
    const { sender, item } = await createTransferPartiesFixture(server);
    const { finder, threadId } = await createFinderFixture(server, item);
    await postMessage(finder, threadId);
    await transferToNewUser(sender, item);

    const response = await postMessage(finder, threadId);

    assert.equal(response.data.error.code, 'THREAD_CLOSED');
    assert.equal((await fetchMessages(sender, threadId)).length, 1);
  });

  test('the new owner cannot see an old thread', async () => {
    const { newOwner, item, loan } = await createTransferredLoan();

    const response = await newOwner.client.get(`/api/threads/${loan.threadId}`);

    assert.equal(response.status, 404);
    assert.deepEqual((await fetchInbox(newOwner, { itemId: item.id })).threads, []);
  });

  test('a lending record leads to neither its thread nor its borrower’s account', async () => {
    const { newOwner, loan } = await createTransferredLoan();

    const record = await fetchLoan(newOwner, loan);

    assert.partialDeepStrictEqual(record, {
      borrowerName: 'Leo Tester',
      borrowerUserId: null,
      threadId: null,
    });
  });

  test('the borrower search of the new owner omits an old borrower', async () => {
    const { newOwner } = await createTransferredLoan();

    const response = await newOwner.client.get('/api/borrowers?search=Leo');

    assert.deepEqual(response.data.users, []);
  });

  test('the new owner cannot reopen an old loan', async () => {
    const { newOwner, item, loan } = await createTransferredLoan();

    const response = await newOwner.client.delete(`/api/loans/${loan.id}/return`);

    assert.equal(response.data.error.code, 'LOAN_NOT_REOPENABLE');
    assert.equal((await fetchItem(newOwner, item)).status, 'active');
  });

  test('an old borrower no longer sees the item through their loan', async () => {
    const { borrower, loan } = await createTransferredLoan();

    const response = await borrower.client.get(`/api/loans/${loan.id}`);

    assert.equal(response.status, 404);
  });

  test('an old borrower link can neither return nor send', async () => {
    const { lender, item } = await createLenderFixture(server);
    const loan = await lendItem(lender, item);
    const { browser, threadPath } = await openBorrowerLink(server, lender, loan);
    await putReturn(lender, loan);
    const newOwner = await transferToNewUser(lender, item);
    await lendItem(newOwner, item);

    await submitHtmlForm(browser, `${threadPath}/return`);
    await submitHtmlForm(browser, `${threadPath}/messages`, { body: 'Hello' });

    assert.equal((await fetchItem(newOwner, item)).status, 'lent');
    assert.deepEqual(await fetchMessages(lender, loan.threadId), []);
  });
});

describe('an organization’s item', () => {
  test('becomes personal and loses its site', async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, {
      org,
      site: await createSiteFixture(server, org),
    });

    const newOwner = await transferToNewUser(org.owner, item);

    assert.partialDeepStrictEqual(await fetchItem(newOwner, item), { orgId: null, siteId: null });
  });

  test('leaves its Activity entries with the organization', async () => {
    const org = await createOrgFixture(server);
    const item = await createItemFixture(server, { org, name: 'Drill' });

    const newOwner = await transferToNewUser(org.owner, item);

    assert.deepEqual(await listActivitySentences(org), [
      'Sam Tester accepted the transfer of Drill',
      `Olivia Owner offered to transfer Drill to ${newOwner.email}`,
    ]);
  });

  test('leaves its checkouts with the organization', async () => {
    const org = await createOrgFixture(server);
    const item = await createHeldItemFixture(server, org, org.owner);
    await server.pool.query('UPDATE checkouts SET returned_at = now() WHERE org_id = $1', [org.id]);

    await transferToNewUser(org.owner, item);

    const { rows } = await server.pool.query('SELECT item_id FROM checkouts WHERE org_id = $1', [
      org.id,
    ]);
    assert.deepEqual(rows, [{ item_id: null }]);
  });

  test('cannot be offered while it is checked out', async () => {
    const org = await createOrgFixture(server);
    const item = await createHeldItemFixture(server, org, org.owner);

    const response = await postTransfer(org.owner, item, org.owner.email);

    assert.equal(response.data.error.code, 'ITEM_CHECKED_OUT');
    assert.deepEqual(await fetchIncomingTransfers(org.owner), []);
  });

  test('cannot be offered by a Member', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);

    const response = await postTransfer(
      member,
      await createItemFixture(server, { org }),
      member.email,
    );

    assert.equal(response.status, 403);
    assert.deepEqual(await fetchIncomingTransfers(member), []);
  });

  test('cannot be accepted after its sender is removed', async () => {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    const transfer = await requestTransfer(
      admin,
      await createItemFixture(server, { org }),
      admin.email,
    );
    await org.owner.client.delete(`/api/orgs/${org.id}/members/${admin.id}`);

    const response = await postTransferAction(admin, transfer, 'accept');

    assert.equal(response.data.error.code, 'TRANSFER_NOT_PENDING');
    assert.deepEqual(await readTransferState(server, transfer), {
      status: 'pending',
      ownerId: null,
    });
  });
});
