import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { fetchMessages, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { fetchItem, fetchItemStatus } from '@tapsake/dev/testing/itemFixtures';
import {
  createLenderFixture,
  createLoanFixture,
  fetchLoans,
  lendItem,
  postLoan,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

test('makes an active item lent to a typed name', async () => {
  const { lender, item } = await createLenderFixture(server);

  const response = await postLoan(lender, item, { borrowerName: '  Aunt   Rosa ' });

  assert.equal(response.status, 201);
  assert.partialDeepStrictEqual(await fetchItem(lender, item), {
    status: 'lent',
    loan: { borrowerName: 'Aunt Rosa', dueAt: '2999-05-18' },
  });
});

test('stores and announces a repeated request once', async () => {
  const { lender, borrower, item, loan } = await createLoanFixture(server);

  const repeatedLoan = await lendItem(lender, item, { id: loan.id, borrowerUserId: borrower.id });

  assert.deepEqual(repeatedLoan, loan);
  assert.deepEqual(await listPushTitles(server, borrower), ['Maya Example lent you Film camera']);
});

test('opens a thread between the lender and the borrower', async () => {
  const { lender, borrower, loan } = await createLoanFixture(server);

  await postMessage(borrower, loan.threadId, 'Thanks!');

  assert.equal((await fetchMessages(lender, loan.threadId))[0].body, 'Thanks!');
});

const INVALID_FIELDS = {
  'no borrower': { borrowerName: null },
  'a blank name': { borrowerName: ' ' },
  'both an account and a name': { borrowerUserId: randomUUID(), borrowerName: 'Leo' },
  'a date that does not exist': { dueAt: '2027-02-30' },
};
for (const [description, fields] of Object.entries(INVALID_FIELDS)) {
  test(`rejects a request with ${description}`, async () => {
    const { lender, item } = await createLenderFixture(server);

    const response = await postLoan(lender, item, fields);

    assert.equal(response.status, 400);
    assert.equal(await fetchItemStatus(lender, item), 'active');
  });
}

test('rejects a lost item', async () => {
  const { lender, item } = await createLenderFixture(server);
  await lender.client.put(`/api/items/${item.id}/lost`);

  const response = await postLoan(lender, item);

  assert.equal(response.data.error.code, 'ITEM_LOST');
  assert.equal((await fetchItem(lender, item)).loan, null);
});

test('rejects a checked-out item', async () => {
  const org = await createOrgFixture(server);
  const item = await createHeldItemFixture(server, org, org.owner);

  const response = await postLoan(org.owner, item);

  assert.equal(response.data.error.code, 'ITEM_CHECKED_OUT');
  assert.equal(await fetchItemStatus(org.owner, item), 'checked_out');
});

test('rejects the lender as the borrower', async () => {
  const { lender, item } = await createLenderFixture(server);

  const response = await postLoan(lender, item, { borrowerUserId: lender.id });

  assert.equal(response.data.error.code, 'BORROWER_UNAVAILABLE');
  assert.equal(await fetchItemStatus(lender, item), 'active');
});

test('rejects a borrower who blocked an earlier thread with the lender', async () => {
  const { lender, borrower, item, loan } = await createLoanFixture(server);
  await borrower.client.put(`/api/threads/${loan.threadId}/block`);
  await putReturn(lender, loan);

  const response = await postLoan(lender, item, { borrowerUserId: borrower.id });

  assert.equal(response.data.error.code, 'BORROWER_UNAVAILABLE');
  assert.equal(await fetchItemStatus(lender, item), 'active');
});

test('rejects the id of another item’s loan', async () => {
  const { loan } = await createLoanFixture(server);
  const { lender, item } = await createLenderFixture(server);

  const response = await postLoan(lender, item, { id: loan.id });

  assert.equal(response.data.error.code, 'ID_ALREADY_USED');
  assert.equal(await fetchItemStatus(lender, item), 'active');
});

test('creates one of several concurrent loans', async () => {
  const { lender, item } = await createLenderFixture(server);

  const responses = await Promise.all([1, 2, 3].map(() => postLoan(lender, item)));

  assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.equal((await fetchLoans(lender, `/api/items/${item.id}/loans`)).length, 1);
});
