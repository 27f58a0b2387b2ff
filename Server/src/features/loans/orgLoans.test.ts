import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { submitHtmlForm } from '@tapsake/dev/testing/finderFixtures';
import { createItemFixture, fetchItemStatus } from '@tapsake/dev/testing/itemFixtures';
import {
  deleteReturn,
  fetchLoans,
  lendItem,
  openBorrowerLink,
  patchDueDate,
  postLoan,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

const server = await setUpTestServer();

async function createOrgLoan() {
  const org = await createOrgFixture(server);
  const admin = await createMemberFixture(server, org, { role: 'admin', displayName: 'Carla' });
  const member = await createMemberFixture(server, org);
  const item = await createItemFixture(server, { org, name: 'Drill' });
  return { org, admin, member, item, loan: await lendItem(admin, item) };
}

describe('an organization’s item', () => {
  test('cannot be lent by a Member', async () => {
    const { org, member } = await createOrgLoan();
    const item = await createItemFixture(server, { org });

    const response = await postLoan(member, item);

    assert.equal(response.status, 403);
    assert.equal(await fetchItemStatus(member, item), 'active');
  });

  test('cannot be returned by a Member who is not the borrower', async () => {
    const { org, member, item, loan } = await createOrgLoan();

    const response = await putReturn(member, loan);

    assert.equal(response.status, 403);
    assert.equal(await fetchItemStatus(member, item), 'lent');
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
