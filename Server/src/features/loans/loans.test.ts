import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { fetchMessages, postMessage } from '@tapsake/dev/testing/chatFixtures';
import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createBrowserClient, submitHtmlForm } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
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
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { createHeldItemFixture, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

const deleteReturn = (user, loan) => user.client.delete(`/api/loans/${loan.id}/return`);
const patchDueDate = (user, loan, dueAt = '2999-06-01') =>
  user.client.patch(`/api/loans/${loan.id}`, { dueAt });
const markLost = (user, item) => user.client.put(`/api/items/${item.id}/lost`);
const fetchStatus = async (user, item) => (await fetchItem(user, item)).status;

async function createWebLoan() {
  const { lender, item } = await createLenderFixture(server);
  const loan = await lendItem(lender, item);
  return { lender, item, loan, ...(await openBorrowerLink(server, lender, loan)) };
}

describe('lending', () => {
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
      assert.equal(await fetchStatus(lender, item), 'active');
    });
  }

  test('rejects a lost item', async () => {
    const { lender, item } = await createLenderFixture(server);
    await markLost(lender, item);

    const response = await postLoan(lender, item);

    assert.equal(response.data.error.code, 'ITEM_LOST');
    assert.equal((await fetchItem(lender, item)).loan, null);
  });

  test('rejects a checked-out item', async () => {
    const org = await createOrgFixture(server);
    const item = await createHeldItemFixture(server, org, org.owner);

    const response = await postLoan(org.owner, item);

    assert.equal(response.data.error.code, 'ITEM_CHECKED_OUT');
    assert.equal(await fetchStatus(org.owner, item), 'checked_out');
  });

  test('rejects the lender as the borrower', async () => {
    const { lender, item } = await createLenderFixture(server);

    const response = await postLoan(lender, item, { borrowerUserId: lender.id });

    assert.equal(response.data.error.code, 'BORROWER_UNAVAILABLE');
    assert.equal(await fetchStatus(lender, item), 'active');
  });

  test('rejects a borrower who blocked an earlier thread with the lender', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await borrower.client.put(`/api/threads/${loan.threadId}/block`);
    await putReturn(lender, loan);

    const response = await postLoan(lender, item, { borrowerUserId: borrower.id });

    assert.equal(response.data.error.code, 'BORROWER_UNAVAILABLE');
    assert.equal(await fetchStatus(lender, item), 'active');
  });

  test('rejects the id of another item’s loan', async () => {
    const { loan } = await createLoanFixture(server);
    const { lender, item } = await createLenderFixture(server);

    const response = await postLoan(lender, item, { id: loan.id });

    assert.equal(response.data.error.code, 'ID_ALREADY_USED');
    assert.equal(await fetchStatus(lender, item), 'active');
  });

  test('creates one of several concurrent loans', async () => {
    const { lender, item } = await createLenderFixture(server);

    const responses = await Promise.all([1, 2, 3].map(() => postLoan(lender, item)));

    assert.deepEqual(responses.map(({ status }) => status).sort(), [201, 409, 409]);
    assert.equal((await fetchLoans(lender, `/api/items/${item.id}/loans`)).length, 1);
  });
});

describe('returning', () => {
  test('sets returnedAt and makes the item active', async () => {
    const { lender, item, loan } = await createLoanFixture(server);
    server.clock.setTime('2999-05-17T10:00:00Z');

    const response = await putReturn(lender, loan);

    assert.equal(response.data.returnedAt, '2999-05-17T10:00:00.000Z');
    assert.equal(await fetchStatus(lender, item), 'active');
  });

  test('notifies the borrower of the lender’s return', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server);

    await putReturn(lender, loan);

    assert.ok((await listPushTitles(server, borrower)).includes('Film camera is returned'));
  });

  test('notifies the lender once of the borrower’s repeated return', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server);

    await Promise.all([putReturn(borrower, loan), putReturn(borrower, loan)]);

    assert.deepEqual(await listPushTitles(server, lender), ['Leo Tester returned Film camera']);
  });

  for (const [side, expectedStatus] of Object.entries({ lender: 'active', borrower: 'lost' })) {
    test(`leaves a lost item ${expectedStatus} after the ${side}’s return`, async () => {
      const fixture = await createLoanFixture(server);
      await markLost(fixture.lender, fixture.item);

      await putReturn(fixture[side], fixture.loan);

      assert.partialDeepStrictEqual(await fetchItem(fixture.lender, fixture.item), {
        status: expectedStatus,
        loan: null,
      });
    });
  }

  test('is forbidden to a borrower whom the lender has blocked', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await lender.client.put(`/api/threads/${loan.threadId}/block`);

    const response = await putReturn(borrower, loan);

    assert.equal(response.status, 403);
    assert.equal(await fetchStatus(lender, item), 'lent');
  });

  test('returns 404 to a user on neither side', async () => {
    const { lender, item, loan } = await createLoanFixture(server);

    const response = await putReturn(await createUserFixture(server), loan);

    assert.equal(response.status, 404);
    assert.equal(await fetchStatus(lender, item), 'lent');
  });
});

describe('reopening', () => {
  test('makes the item lent again', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await putReturn(borrower, loan);

    await deleteReturn(lender, loan);

    assert.equal(await fetchStatus(lender, item), 'lent');
  });

  test('is forbidden to the borrower', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await putReturn(lender, loan);

    const response = await deleteReturn(borrower, loan);

    assert.equal(response.status, 403);
    assert.equal(await fetchStatus(lender, item), 'active');
  });

  test('is rejected after a later loan', async () => {
    const { lender, item, loan } = await createLoanFixture(server);
    await putReturn(lender, loan);
    await putReturn(lender, await lendItem(lender, item));

    const response = await deleteReturn(lender, loan);

    assert.equal(response.data.error.code, 'LOAN_NOT_REOPENABLE');
    assert.equal(await fetchStatus(lender, item), 'active');
  });
});

describe('changing the due date', () => {
  test('tells the borrower the new date', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server);

    await patchDueDate(lender, loan, '2999-06-01');

    assert.equal((await fetchLoan(borrower, loan)).dueAt, '2999-06-01');
    assert.ok((await listPushTitles(server, borrower)).includes('New due date for Film camera'));
  });

  test('is forbidden to the borrower', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server);

    const response = await patchDueDate(borrower, loan);

    assert.equal(response.status, 403);
    assert.equal((await fetchLoan(lender, loan)).dueAt, loan.dueAt);
  });

  test('is rejected after the return', async () => {
    const { lender, loan } = await createLoanFixture(server);
    await putReturn(lender, loan);

    const response = await patchDueDate(lender, loan);

    assert.equal(response.data.error.code, 'LOAN_RETURNED');
    assert.equal((await fetchLoan(lender, loan)).dueAt, loan.dueAt);
  });
});

describe('a borrower with an account', () => {
  test('lists only open loans', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await putReturn(lender, loan);
    const openLoan = await lendItem(lender, item, { borrowerUserId: borrower.id });

    const loans = await fetchLoans(borrower, '/api/borrowed-loans');

    assert.deepEqual(loans, [{ ...openLoan, side: 'borrower' }]);
  });

  test('searches names and not serial numbers', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server);
    const tripod = await createItemFixture(server, {
      owner: lender,
      name: 'Tripod',
      serialNumber: 'CAMERA-1',
    });
    await lendItem(lender, tripod, { borrowerUserId: borrower.id });

    const loans = await fetchLoans(borrower, '/api/borrowed-loans', { search: 'CÁMERA' });

    assert.deepEqual(
      loans.map(({ id }) => id),
      [loan.id],
    );
  });

  test('pages through loans that share a due date', async () => {
    const { lender, borrower } = await createLoanFixture(server);
    await Promise.all(
      Array.from({ length: PAGE_SIZE }, async () =>
        lendItem(lender, await createItemFixture(server, { owner: lender }), {
          borrowerUserId: borrower.id,
        }),
      ),
    );

    const { loans, nextCursor } = (await borrower.client.get('/api/borrowed-loans')).data;
    const remainingLoans = await fetchLoans(borrower, '/api/borrowed-loans', {
      cursor: nextCursor,
    });

    assert.equal(remainingLoans.length, 1);
    assert.equal(new Set([...loans, ...remainingLoans].map(({ id }) => id)).size, PAGE_SIZE + 1);
  });

  test('downloads the item’s photo', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    const form = buildUploadForm(await createImageFixture(), 'camera.jpg');
    await lender.client.put(`/api/items/${item.id}/photo`, form);

    const response = await borrower.client.get((await fetchLoan(borrower, loan)).item.thumbnailUrl);

    assert.equal(response.headers['content-type'], 'image/jpeg');
  });

  test('cannot read the item’s lending records', async () => {
    const { borrower, item } = await createLoanFixture(server);

    const response = await borrower.client.get(`/api/items/${item.id}/loans`);

    assert.equal(response.status, 404);
  });

  test('has no web link', async () => {
    const { lender, loan } = await createLoanFixture(server);

    const response = await lender.client.post(`/api/loans/${loan.id}/links`);

    assert.equal(response.data.error.code, 'LOAN_NOT_SHAREABLE');
  });
});

describe('a borrower without an account', () => {
  test('sees the lender, the item and the due date, and no email address', async () => {
    const { lender, browser, threadPath } = await createWebLoan();

    const { data: html } = await browser.get(threadPath);

    assert.match(html, /Maya Example.*Film camera.*Due Sat 18 May 2999/s);
    assert.ok(!html.includes(lender.email));
  });

  test('returns the item, which notifies the lender', async () => {
    const { lender, item, browser, threadPath } = await createWebLoan();

    await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(await fetchStatus(lender, item), 'active');
    assert.deepEqual(await listPushTitles(server, lender), ['Aunt Rosa returned Film camera']);
  });

  test('cannot return after the lender has blocked them', async () => {
    const { lender, item, loan, browser, threadPath } = await createWebLoan();
    await lender.client.put(`/api/threads/${loan.threadId}/block`);

    await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(await fetchStatus(lender, item), 'lent');
    assert.ok(!(await browser.get(threadPath)).data.includes(`${threadPath}/return`));
  });

  test('cannot return a later loan with an earlier link', async () => {
    const { lender, item, loan, browser, threadPath } = await createWebLoan();
    await putReturn(lender, loan);
    await lendItem(lender, item, { borrowerName: 'Leo' });

    await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(await fetchStatus(lender, item), 'lent');
  });

  test('cannot return with the link of another loan', async () => {
    const { lender, item, threadPath } = await createWebLoan();
    const { browser } = await createWebLoan();

    const response = await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(response.status, 404);
    assert.equal(await fetchStatus(lender, item), 'lent');
  });

  test('gets an explanation for a truncated link', async () => {
    const { url } = await createWebLoan();

    const response = await createBrowserClient(server).get(url.slice(0, -1));

    assert.equal(response.status, 404);
    assert.match(response.data, /ask the lender to share it again/);
  });
});

describe('an organization’s item', () => {
  async function createOrgLoan() {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin', displayName: 'Carla' });
    const member = await createMemberFixture(server, org);
    const item = await createItemFixture(server, { org, name: 'Drill' });
    return { org, admin, member, item, loan: await lendItem(admin, item) };
  }

  test('cannot be lent by a Member', async () => {
    const { org, member } = await createOrgLoan();
    const item = await createItemFixture(server, { org });

    const response = await postLoan(member, item);

    assert.equal(response.status, 403);
    assert.equal(await fetchStatus(member, item), 'active');
  });

  test('cannot be returned by a Member who is not the borrower', async () => {
    const { org, member, item, loan } = await createOrgLoan();

    const response = await putReturn(member, loan);

    assert.equal(response.status, 403);
    assert.equal(await fetchStatus(member, item), 'lent');
    assert.deepEqual(await listActivitySentences(org), ['Carla lent Drill to Aunt Rosa']);
  });

  test('shows a Member the lending record without its thread', async () => {
    const { member, item } = await createOrgLoan();

    const [loan] = await fetchLoans(member, `/api/items/${item.id}/loans`);

    assert.partialDeepStrictEqual(loan, {
      borrowerName: 'Aunt Rosa',
      side: null,
      threadId: null,
      canShareLink: false,
    });
  });

  test('gets one Activity entry for each change of its loan', async () => {
    const { org, admin, loan } = await createOrgLoan();
    const { browser, threadPath } = await openBorrowerLink(server, admin, loan);

    await patchDueDate(org.owner, loan);
    await submitHtmlForm(browser, `${threadPath}/return`);
    await deleteReturn(admin, loan);

    assert.deepEqual(await listActivitySentences(org), [
      'Carla reopened the loan of Drill',
      'Aunt Rosa marked the loan of Drill returned',
      'Olivia Owner changed the loan of Drill',
      'Carla lent Drill to Aunt Rosa',
    ]);
  });
});
