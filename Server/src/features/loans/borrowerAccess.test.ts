import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { PAGE_SIZE } from '@tapsake/data/limits';
import { buildUploadForm, createImageFixture } from '@tapsake/dev/testing/fileFixtures';
import { createBrowserClient, submitHtmlForm } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture, fetchItemStatus } from '@tapsake/dev/testing/itemFixtures';
import {
  createLenderFixture,
  createLoanFixture,
  fetchLoan,
  fetchLoans,
  lendItem,
  openBorrowerLink,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

async function createWebLoan() {
  const { lender, item } = await createLenderFixture(server);
  const loan = await lendItem(lender, item);
  return { lender, item, loan, ...(await openBorrowerLink(server, lender, loan)) };
}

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

    assert.equal(await fetchItemStatus(lender, item), 'active');
    assert.deepEqual(await listPushTitles(server, lender), ['Aunt Rosa returned Film camera']);
  });

  test('can return after the lender has blocked them', async () => {
    const { lender, item, loan, browser, threadPath } = await createWebLoan();
    await lender.client.put(`/api/threads/${loan.threadId}/block`);

    await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(await fetchItemStatus(lender, item), 'active');
  });

  test('cannot return a later loan with an earlier link', async () => {
    const { lender, item, loan, browser, threadPath } = await createWebLoan();
    await putReturn(lender, loan);
    await lendItem(lender, item, { borrowerName: 'Leo' });

    await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(await fetchItemStatus(lender, item), 'lent');
  });

  test('cannot return with the link of another loan', async () => {
    const { lender, item, threadPath } = await createWebLoan();
    const { browser } = await createWebLoan();

    const response = await submitHtmlForm(browser, `${threadPath}/return`);

    assert.equal(response.status, 404);
    assert.equal(await fetchItemStatus(lender, item), 'lent');
  });

  test('gets an explanation for a truncated link', async () => {
    const { url } = await createWebLoan();

    const response = await createBrowserClient(server).get(url.slice(0, -1));

    assert.equal(response.status, 404);
    assert.match(response.data, /ask the lender to share it again/);
  });
});
