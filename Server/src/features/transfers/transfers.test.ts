import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { transferPageSchema } from '@tapsake/data/transfers/schemas';
import { insertRow } from '@tapsake/dev/seed/seedHelpers';
import {
  createFinderFixture,
  fetchInbox,
  fetchMessages,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { countBlockedStatements } from '@tapsake/dev/testing/countBlockedStatements';
import { submitHtmlForm } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture, createUntaggedItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createLenderFixture,
  createLoanFixture,
  fetchItem,
  fetchLoan,
  fetchLoans,
  lendItem,
  listPushTitles,
  openBorrowerLink,
  postLoan,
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
  createTransferFixture,
  createTransferPartiesFixture,
  postTransfer,
  requestTransfer,
} from '@tapsake/dev/testing/transferFixtures';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';
import { waitUntil } from '@tapsake/dev/testing/waitUntil';

import { TRANSFER_JOBS } from './jobs.ts';

const server = await setUpTestServer();

const postAction = (user, transfer, action) =>
  user.client.post(`/api/transfers/${transfer.id}/${action}`);

async function fetchIncomingTransfers(user) {
  return transferPageSchema.parse((await user.client.get('/api/transfers')).data).transfers;
}

/** The stored state of a transfer and its item; undefined once the item is deleted. */
async function readState(transfer) {
  const { rows } = await server.pool.query(
    `SELECT transfers.status, owner_user_id AS "ownerId"
     FROM transfers JOIN items ON items.id = item_id WHERE transfers.id = $1`,
    [transfer.id],
  );
  return rows[0];
}

function linkTags(owner, tagCount) {
  return Promise.all(Array.from({ length: tagCount }, () => createItemFixture(server, { owner })));
}

async function transferToNewUser(sender, item) {
  const newOwner = await createUserFixture(server, { displayName: 'Sam Tester' });
  await postAction(newOwner, await requestTransfer(sender, item, newOwner.email), 'accept');
  return newOwner;
}

describe('requesting', () => {
  test('previews what moves with the item', async () => {
    const { sender, item } = await createTransferPartiesFixture(server);

    const response = await sender.client.get(`/api/items/${item.id}/transfer-preview`);

    assert.deepEqual(response.data, { scanCount: 1, loanCount: 1, hasEquipmentRecord: false });
  });

  test('reaches an address typed in another case, without revealing its account', async () => {
    const { sender, recipient, item } = await createTransferPartiesFixture(server);

    const transfer = await requestTransfer(sender, item, ` ${recipient.email.toUpperCase()} `);

    assert.equal(transfer.toUserId, null);
    assert.deepEqual(await fetchIncomingTransfers(recipient), [transfer]);
  });

  test('stores and announces a repeated request once', async () => {
    const { sender, recipient, item, transfer } = await createTransferFixture(server);

    const repeatedTransfer = await requestTransfer(sender, item, recipient.email, transfer.id);

    assert.deepEqual(repeatedTransfer, transfer);
    assert.deepEqual(await listPushTitles(server, recipient), [
      'Transfer request from Maya Example',
    ]);
  });

  test('emails an invitation to an address without an account', async () => {
    const { sender, item } = await createTransferPartiesFixture(server);

    await requestTransfer(sender, item, 'invited@example.com');

    await server.waitForJobs();
    assert.match(server.smtp.listEmailsTo('invited@example.com')[0].text, /create a free account/);
  });

  test('shows an unverified account only that a transfer exists', async () => {
    const { recipient } = await createTransferFixture(server, { isEmailVerified: false });

    const response = await recipient.client.get('/api/transfers');

    assert.deepEqual(response.data, { transfers: [], nextCursor: null, hasHiddenTransfers: true });
  });

  test('names neither the sender nor the item in the push to an unverified account', async () => {
    const { recipient } = await createTransferFixture(server, { isEmailVerified: false });

    const titles = await listPushTitles(server, recipient);

    assert.deepEqual(titles, ['You have a transfer request']);
    assert.doesNotMatch(
      JSON.stringify(server.pushSender.listPushesTo(recipient.id)),
      /Maya|City bike/,
    );
  });

  test('waits for an account that is created later', async () => {
    const { sender, item } = await createTransferPartiesFixture(server);
    const transfer = await requestTransfer(sender, item, 'later@example.com');

    const recipient = await createUserFixture(server, { email: 'later@example.com' });

    assert.deepEqual(await fetchIncomingTransfers(recipient), [transfer]);
  });

  test('creates one of two concurrent transfers of an item', async () => {
    const { sender, recipient, item } = await createTransferPartiesFixture(server);

    const responses = await Promise.all(
      [1, 2].map(() => postTransfer(sender, item, recipient.email)),
    );

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409]);
    assert.equal((await fetchIncomingTransfers(recipient)).length, 1);
  });

  test('rejects a lent item', async () => {
    const { lender, borrower, item } = await createLoanFixture(server);

    const response = await postTransfer(lender, item, borrower.email);

    assert.equal(response.data.error.code, 'ITEM_LENT');
    assert.deepEqual(await fetchIncomingTransfers(borrower), []);
  });

  test('rejects the owner’s own address', async () => {
    const { sender, item } = await createTransferPartiesFixture(server);

    const response = await postTransfer(sender, item, sender.email);

    assert.equal(response.data.error.code, 'TRANSFER_TO_SELF');
    assert.deepEqual(await fetchIncomingTransfers(sender), []);
  });
});

describe('accepting', () => {
  test('keeps the tag code and clears the public note', async () => {
    const { recipient, item, transfer } = await createTransferFixture(server);

    await postAction(recipient, transfer, 'accept');

    assert.partialDeepStrictEqual(await fetchItem(recipient, item), {
      ownerUserId: recipient.id,
      tagCode: item.tagCode,
      publicNote: '',
    });
  });

  test('moves the scans, loans and equipment record', async () => {
    const { recipient, item, transfer } = await createTransferFixture(server);
    await insertRow(server, 'equipment_records', { item_id: item.id, install_date: '2026-01-01' });

    await postAction(recipient, transfer, 'accept');

    const response = await recipient.client.get(`/api/items/${item.id}/transfer-preview`);
    assert.deepEqual(response.data, { scanCount: 1, loanCount: 1, hasEquipmentRecord: true });
  });

  test('hides the item and its history from the old owner', async () => {
    const { sender, recipient, item, transfer } = await createTransferFixture(server);
    const itemPath = `/api/items/${item.id}`;
    const [loan] = await fetchLoans(sender, `${itemPath}/loans`);

    await postAction(recipient, transfer, 'accept');

    for (const path of [
      itemPath,
      `${itemPath}/scans`,
      `${itemPath}/loans`,
      `/api/loans/${loan.id}`,
    ]) {
      assert.equal((await sender.client.get(path)).status, 404, path);
    }
  });

  test('notifies the sender once of a repeated request', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);
    await postAction(recipient, transfer, 'accept');

    const response = await postAction(recipient, transfer, 'accept');

    assert.equal(response.status, 204);
    assert.deepEqual(await listPushTitles(server, sender), ['Sam Tester accepted City bike']);
  });

  const REJECTION_CASES = {
    EMAIL_NOT_VERIFIED: { recipientOptions: { isEmailVerified: false } },
    PLAN_LAPSED: { recipientOptions: { plan: 'pro', planStatus: 'cancelled' } },
    TAG_LIMIT_REACHED: { setUpState: ({ recipient }) => linkTags(recipient, 3) },
    ITEM_LENT: { setUpState: ({ sender, item }) => lendItem(sender, item) },
    TRANSFER_EXPIRED: { setUpState: ({ transfer }) => server.clock.setTime(transfer.expiresAt) },
  };
  for (const [expectedCode, { recipientOptions, setUpState }] of Object.entries(REJECTION_CASES)) {
    test(`changes nothing after ${expectedCode}`, async () => {
      const fixture = await createTransferFixture(server, recipientOptions);
      await setUpState?.(fixture);

      const response = await postAction(fixture.recipient, fixture.transfer, 'accept');

      assert.equal(response.data.error.code, expectedCode);
      assert.deepEqual(await readState(fixture.transfer), {
        status: 'pending',
        ownerId: fixture.sender.id,
      });
    });
  }

  test('returns 404 to anyone but the recipient', async () => {
    const { sender, transfer } = await createTransferFixture(server);

    const response = await postAction(await createUserFixture(server), transfer, 'accept');

    assert.equal(response.status, 404);
    assert.deepEqual(await readState(transfer), { status: 'pending', ownerId: sender.id });
  });

  test('ignores the tag limit for an item without a tag', async () => {
    const { sender, recipient } = await createTransferPartiesFixture(server);
    const item = await createUntaggedItemFixture(server, { owner: sender });
    const transfer = await requestTransfer(sender, item, recipient.email);
    await linkTags(recipient, 3);

    await postAction(recipient, transfer, 'accept');

    assert.deepEqual(await readState(transfer), { status: 'accepted', ownerId: recipient.id });
  });

  test('gives the last free tag to one of two concurrent requests', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);
    const [otherItem] = await linkTags(sender, 1);
    const otherTransfer = await requestTransfer(sender, otherItem, recipient.email);
    await linkTags(recipient, 2);

    const responses = await Promise.all([
      postAction(recipient, transfer, 'accept'),
      postAction(recipient, otherTransfer, 'accept'),
    ]);

    assert.deepEqual(responses.map(({ status }) => status).sort(), [204, 403]);
  });
});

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
    assert.deepEqual((await newOwner.client.get('/api/borrowers?search=Leo')).data.users, []);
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

describe('ending without a new owner', () => {
  test('declining keeps the owner and notifies them', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);

    await postAction(recipient, transfer, 'decline');

    assert.deepEqual(await readState(transfer), { status: 'declined', ownerId: sender.id });
    assert.deepEqual(await listPushTitles(server, sender), ['Transfer of City bike declined']);
  });

  test('cancelling withdraws the request and notifies the recipient', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);

    await postAction(sender, transfer, 'cancel');

    assert.deepEqual(await fetchIncomingTransfers(recipient), []);
    assert.ok((await listPushTitles(server, recipient)).includes('Transfer cancelled'));
  });

  test('a cancelled transfer cannot be accepted', async () => {
    const { sender, recipient, transfer } = await createTransferFixture(server);
    await postAction(sender, transfer, 'cancel');

    const response = await postAction(recipient, transfer, 'accept');

    assert.equal(response.data.error.code, 'TRANSFER_NOT_PENDING');
    assert.deepEqual(await readState(transfer), { status: 'cancelled', ownerId: sender.id });
  });

  const STATUSES_BY_TIME = { '2020-05-15T11:59:59Z': 'pending', '2020-05-15T12:00:00Z': 'expired' };
  for (const [time, expectedStatus] of Object.entries(STATUSES_BY_TIME)) {
    test(`the job leaves a transfer from 1 May at noon ${expectedStatus} at ${time}`, async () => {
      server.clock.setTime('2020-05-01T12:00:00Z');
      const { transfer } = await createTransferFixture(server);
      server.clock.setTime(time);

      await TRANSFER_JOBS[0].run(server.context);

      assert.equal((await readState(transfer)).status, expectedStatus);
    });
  }

  test('a new request replaces an expired one before the job has run', async () => {
    const { sender, recipient, item, transfer } = await createTransferFixture(server);
    server.clock.setTime(transfer.expiresAt);

    const newTransfer = await requestTransfer(sender, item, recipient.email);

    assert.deepEqual(await fetchIncomingTransfers(recipient), [newTransfer]);
    assert.deepEqual(await listPushTitles(server, sender), ['Transfer of City bike expired']);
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

    const response = await postAction(admin, transfer, 'accept');

    assert.equal(response.data.error.code, 'TRANSFER_NOT_PENDING');
    assert.deepEqual(await readState(transfer), { status: 'pending', ownerId: null });
  });
});

describe('a race of lend, accept and delete', () => {
  const REQUESTS_BY_ACTION = {
    lend: ({ sender, item }) => postLoan(sender, item),
    accept: ({ recipient, transfer }) => postAction(recipient, transfer, 'accept'),
    delete: ({ sender, item }) => sender.client.delete(`/api/items/${item.id}`),
  };

  /** Queues the requests in order behind a lock on the item, releases it and returns the statuses. */
  async function raceRequests(fixture, actions) {
    const lockHolder = await server.pool.connect();
    await lockHolder.query('BEGIN');
    await lockHolder.query('SELECT FROM items WHERE id = $1 FOR UPDATE', [fixture.item.id]);
    const requests = [];
    try {
      for (const action of actions) {
        requests.push(REQUESTS_BY_ACTION[action](fixture));
        await waitUntil(async () => (await countBlockedStatements(server)) >= requests.length);
      }
    } finally {
      await lockHolder.query('COMMIT');
      lockHolder.release();
    }
    return (await Promise.all(requests)).map(({ status }) => status);
  }

  test('leaves the new owner an active item when accept is first', async () => {
    const fixture = await createTransferFixture(server);

    const statuses = await raceRequests(fixture, ['accept', 'lend', 'delete']);

    assert.deepEqual(statuses, [204, 404, 404]);
    assert.equal((await fetchItem(fixture.recipient, fixture.item)).status, 'active');
  });

  test('leaves no item or transfer when delete is first', async () => {
    const fixture = await createTransferFixture(server);

    const statuses = await raceRequests(fixture, ['delete', 'accept', 'lend']);

    assert.deepEqual(statuses, [204, 404, 404]);
    assert.equal(await readState(fixture.transfer), undefined);
  });

  test('leaves the sender a lent item when lend precedes accept', async () => {
    const fixture = await createTransferFixture(server);

    const statuses = await raceRequests(fixture, ['lend', 'accept']);

    assert.deepEqual(statuses, [201, 409]);
    assert.equal((await fetchItem(fixture.sender, fixture.item)).status, 'lent');
  });

  test('leaves no loan when lend precedes delete', async () => {
    const fixture = await createTransferFixture(server);

    const statuses = await raceRequests(fixture, ['lend', 'delete']);

    const { rowCount } = await server.pool.query('SELECT FROM loans WHERE item_id = $1', [
      fixture.item.id,
    ]);
    assert.deepEqual(statuses, [201, 204]);
    assert.equal(rowCount, 0);
  });
});
