import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { fetchItem, fetchItemStatus } from '@tapsake/dev/testing/itemFixtures';
import {
  createLoanFixture,
  deleteReturn,
  fetchLoan,
  lendItem,
  patchDueDate,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

const server = await setUpTestServer();

describe('returning', () => {
  test('sets returnedAt and makes the item active', async () => {
    const { lender, item, loan } = await createLoanFixture(server);
    server.clock.setTime('2999-05-17T10:00:00Z');

    const response = await putReturn(lender, loan);

    assert.equal(response.data.returnedAt, '2999-05-17T10:00:00.000Z');
    assert.equal(await fetchItemStatus(lender, item), 'active');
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
      await fixture.lender.client.put(`/api/items/${fixture.item.id}/lost`);

      await putReturn(fixture[side], fixture.loan);

      assert.partialDeepStrictEqual(await fetchItem(fixture.lender, fixture.item), {
        status: expectedStatus,
        loan: null,
      });
    });
  }

  test('is allowed for a borrower whom the lender has blocked', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await lender.client.put(`/api/threads/${loan.threadId}/block`);

    await putReturn(borrower, loan);

    assert.equal(await fetchItemStatus(lender, item), 'active');
  });

  test('does not send the display name of a blocked borrower to the lender', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server);
    await lender.client.put(`/api/threads/${loan.threadId}/block`);

    await putReturn(borrower, loan);

    assert.deepEqual(await listPushTitles(server, lender), ['The borrower returned Film camera']);
  });

  test('returns 404 to a user on neither side', async () => {
    const { lender, item, loan } = await createLoanFixture(server);

    const response = await putReturn(await createUserFixture(server), loan);

    assert.equal(response.status, 404);
    assert.equal(await fetchItemStatus(lender, item), 'lent');
  });
});

describe('reopening', () => {
  test('makes the item lent again', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await putReturn(borrower, loan);

    await deleteReturn(lender, loan);

    assert.equal(await fetchItemStatus(lender, item), 'lent');
  });

  test('is forbidden to the borrower', async () => {
    const { lender, borrower, item, loan } = await createLoanFixture(server);
    await putReturn(lender, loan);

    const response = await deleteReturn(borrower, loan);

    assert.equal(response.status, 403);
    assert.equal(await fetchItemStatus(lender, item), 'active');
  });

  test('is rejected after a later loan', async () => {
    const { lender, item, loan } = await createLoanFixture(server);
    await putReturn(lender, loan);
    await putReturn(lender, await lendItem(lender, item));

    const response = await deleteReturn(lender, loan);

    assert.equal(response.data.error.code, 'LOAN_NOT_REOPENABLE');
    assert.equal(await fetchItemStatus(lender, item), 'active');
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
