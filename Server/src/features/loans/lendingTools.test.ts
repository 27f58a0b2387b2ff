import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { loanTemplatePageSchema } from '@tapsake/data/loans/lendingTools';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createLenderFixture,
  createLoanFixture,
  lendItem,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { lapseOrgPlan, listActivitySentences } from '@tapsake/dev/testing/orgHelpers';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import { createUserFixture } from '@tapsake/dev/testing/userFixtures';

import { EMAIL_SEARCH_RATE_LIMIT } from './borrowers.ts';

const server = await setUpTestServer();

const getBorrowers = (user, search) => user.client.get('/api/borrowers', { params: { search } });
const getExport = (user, orgId) => user.client.get('/api/loan-export', { params: { orgId } });

function postTemplate(user, fields = {}) {
  return user.client.post('/api/loan-templates', {
    id: randomUUID(),
    borrowerName: 'Aunt Rosa',
    durationDays: 7,
    ...fields,
  });
}

async function fetchTemplates(user, orgId) {
  const response = await user.client.get('/api/loan-templates', { params: { orgId } });
  return loanTemplatePageSchema.parse(response.data).loanTemplates;
}

describe('user search', () => {
  test('matches a whole verified address in any case, and returns no address', async () => {
    const lender = await createUserFixture(server);
    const { id, email } = await createUserFixture(server, { displayName: 'Priya' });

    const response = await getBorrowers(lender, ` ${email.toUpperCase()} `);

    assert.deepEqual(response.data.users, [
      { id, displayName: 'Priya', hasBorrowed: false, isColleague: false },
    ]);
  });

  test('matches part of a past borrower’s name', async () => {
    const { lender, borrower } = await createLoanFixture(server);

    const response = await getBorrowers(lender, 'téster');

    assert.partialDeepStrictEqual(response.data.users, [{ id: borrower.id, hasBorrowed: true }]);
  });

  test('matches part of a colleague’s name', async () => {
    const org = await createOrgFixture(server);
    const member = await createMemberFixture(server, org);

    const response = await getBorrowers(org.owner, 'ben');

    assert.partialDeepStrictEqual(response.data.users, [{ id: member.id, isColleague: true }]);
  });

  const HIDDEN_USER_CASES = [
    {
      description: 'the name of an unrelated user',
      search: 'Zoe',
      options: { displayName: 'Zoe' },
    },
    {
      description: 'part of an address',
      search: 'zoe@example.co',
      options: { email: 'zoe@example.com' },
    },
    {
      description: 'an unverified address',
      search: 'new@example.com',
      options: { email: 'new@example.com', isEmailVerified: false },
    },
  ];
  for (const { description, search, options } of HIDDEN_USER_CASES) {
    test(`does not match ${description}`, async () => {
      const lender = await createUserFixture(server);
      await createUserFixture(server, options);

      const response = await getBorrowers(lender, search);

      assert.deepEqual(response.data.users, []);
    });
  }

  test('is rate-limited', async () => {
    const lender = await createUserFixture(server);
    await Promise.all(
      Array.from({ length: EMAIL_SEARCH_RATE_LIMIT.maxCount }, () =>
        getBorrowers(lender, 'a@example.com'),
      ),
    );

    const response = await getBorrowers(lender, 'b@example.com');

    assert.equal(response.status, 429);
  });
});

describe('loan templates', () => {
  test('store a borrower and a duration once for a repeated request', async () => {
    const user = await createUserFixture(server, { plan: 'pro' });
    const borrower = await createUserFixture(server, { displayName: 'Leo' });
    const fields = { id: randomUUID(), borrowerUserId: borrower.id, borrowerName: null };

    await postTemplate(user, fields);
    const { data: template } = await postTemplate(user, fields);

    assert.partialDeepStrictEqual(template, { borrowerName: 'Leo', durationDays: 7 });
    assert.deepEqual(await fetchTemplates(user), [template]);
  });

  test('are deleted by their user', async () => {
    const user = await createUserFixture(server, { plan: 'business' });
    const { data: template } = await postTemplate(user);

    await user.client.delete(`/api/loan-templates/${template.id}`);

    assert.deepEqual(await fetchTemplates(user), []);
  });

  test('cannot be deleted by another user', async () => {
    const user = await createUserFixture(server, { plan: 'pro' });
    const otherUser = await createUserFixture(server, { plan: 'pro' });
    const { data: template } = await postTemplate(user);

    const response = await otherUser.client.delete(`/api/loan-templates/${template.id}`);

    assert.equal(response.status, 404);
    assert.deepEqual(await fetchTemplates(user), [template]);
  });

  test('need no plan of an Admin for the organization’s items', async () => {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });

    const { data: template } = await postTemplate(admin, { orgId: org.id });

    assert.deepEqual(await fetchTemplates(admin, org.id), [template]);
  });
});

describe('the lending history export', () => {
  test('has one row for each loan, with local times and escaped formulas', async () => {
    const { lender, item } = await createLenderFixture(server, {
      plan: 'pro',
      timeZone: 'Pacific/Honolulu',
    });
    server.clock.setTime('2027-05-01T08:00:00Z');
    await putReturn(lender, await lendItem(lender, item, { dueAt: '2027-05-02' }));
    server.clock.setTime('2027-05-10T20:00:00Z');
    await lendItem(lender, item, { borrowerName: '=1+1', dueAt: '2027-05-09' });

    const response = await getExport(lender);

    assert.deepEqual(response.data.trim().split('\r\n'), [
      'Item,Category,Borrower,Status,Lent,Due,Returned',
      `Film camera,Camera,"'=1+1",Overdue,2027-05-10 10:00:00,2027-05-09,`,
      'Film camera,Camera,Aunt Rosa,Returned,2027-04-30 22:00:00,2027-05-02,2027-04-30 22:00:00',
    ]);
  });

  test('of an organization omits its Owner’s personal loans', async () => {
    const { lender, item } = await createLenderFixture(server, { plan: 'business' });
    const org = await createOrgFixture(server, { owner: lender });
    await lendItem(lender, item);
    await lendItem(lender, await createItemFixture(server, { org, name: 'Drill' }));

    const response = await getExport(lender, org.id);

    assert.match(response.data, /Drill/);
    assert.doesNotMatch(response.data, /Film camera/);
  });

  test('of an organization writes one Activity entry', async () => {
    const org = await createOrgFixture(server);

    await getExport(org.owner, org.id);

    assert.deepEqual(await listActivitySentences(org), [
      'Olivia Owner exported the lending history',
    ]);
  });

  test('is forbidden to a Member', async () => {
    const org = await createOrgFixture(server);

    const response = await getExport(await createMemberFixture(server, org), org.id);

    assert.equal(response.data.error.code, 'FORBIDDEN');
    assert.deepEqual(await listActivitySentences(org), []);
  });

  test('stops in a lapsed organization', async () => {
    const org = await createOrgFixture(server);
    await lapseOrgPlan(server, org);

    const response = await getExport(org.owner, org.id);

    assert.equal(response.data.error.code, 'ORG_PLAN_LAPSED');
  });
});

const OPTIONS_BY_PLAN_NAME = {
  Free: { plan: 'free' },
  'lapsed Pro': { plan: 'pro', planStatus: 'cancelled', paidUntil: '2020-01-01T00:00:00Z' },
};
for (const [planName, options] of Object.entries(OPTIONS_BY_PLAN_NAME)) {
  test(`rejects every lending tool on ${planName}`, async () => {
    const user = await createUserFixture(server, options);

    const responses = await Promise.all([
      postTemplate(user),
      user.client.get('/api/loan-templates'),
      getExport(user),
    ]);

    for (const response of responses) assert.equal(response.data.error.code, 'PLAN_REQUIRED');
  });
}
