import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { reportPageSchema, reportSchema } from '@tapsake/data/support/schemas';
import { listPayPalStatuses, purchasePlan } from '@tapsake/dev/testing/billingFixtures';
import {
  createFinderFixture,
  createFoundThreadFixture,
  fetchThread,
  postMessage,
} from '@tapsake/dev/testing/chatFixtures';
import { createHttpClient } from '@tapsake/dev/testing/createHttpClient';
import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';
import {
  createReportedLoanFixture,
  createReportFixture,
} from '@tapsake/dev/testing/supportFixtures';
import { createUserFixture, FIXTURE_PASSWORD } from '@tapsake/dev/testing/userFixtures';

import { SUPPORT_COMMANDS } from './commands.ts';

const server = await setUpTestServer();
const staff = await createUserFixture(server, { isStaff: true, displayName: 'Sam Staff' });

async function fetchReport(reportId) {
  return reportSchema.parse((await staff.client.get(`/api/reports/${reportId}`)).data);
}

async function isReportListed(reportId, status) {
  const response = await staff.client.get('/api/reports', { params: { status } });
  return reportPageSchema.parse(response.data).reports.some(({ id }) => id === reportId);
}

function putResolution(reportId, resolution, user = staff) {
  return user.client.put(`/api/reports/${reportId}/resolution`, { resolution });
}

const fetchStatus = async (user, path) => (await user.client.get(path)).status;

function signIn({ email }) {
  return createHttpClient(server).post('/api/sessions', { email, password: FIXTURE_PASSWORD });
}

function runCommand(commandName, email) {
  return SUPPORT_COMMANDS.find(({ name }) => name === commandName).run(server.context, email);
}

describe('a report', () => {
  test('by a finder is about the owner and names no reporter', async () => {
    const { owner, finder, threadId } = await createFoundThreadFixture(server);

    const reportId = await createReportFixture(finder, threadId);

    assert.partialDeepStrictEqual(await fetchReport(reportId), {
      threadId,
      reporterName: null,
      reportedUser: { id: owner.id },
    });
  });

  test('in an organization’s thread is about the manager who wrote last before it', async () => {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    const item = await createItemFixture(server, { org });
    const { finder, threadId } = await createFinderFixture(server, item);
    server.clock.setTime('2027-01-05T10:00:00Z');
    await postMessage(admin, threadId);
    const reportId = await createReportFixture(finder, threadId);

    server.clock.setTime('2027-01-05T11:00:00Z');
    await postMessage(org.owner, threadId);

    assert.equal((await fetchReport(reportId)).reportedUser.id, admin.id);
  });

  test('cannot be read by a user who is not staff', async () => {
    const { lender, reportId } = await createReportedLoanFixture(server);

    assert.equal(await fetchStatus(lender, '/api/reports'), 403);
    assert.equal(await fetchStatus(lender, `/api/reports/${reportId}`), 403);
  });

  test('cannot be resolved by a user who is not staff', async () => {
    const { lender, reportId } = await createReportedLoanFixture(server);

    const response = await putResolution(reportId, 'account_suspended', lender);

    assert.equal(response.status, 403);
    assert.equal(await isReportListed(reportId, 'open'), true);
  });

  test('cannot be resolved by the staff user whom it is about', async () => {
    const { borrower, reportId } = await createReportedLoanFixture(server);
    await runCommand('grant-staff', borrower.email);

    const response = await putResolution(reportId, 'dismissed', borrower);

    assert.equal(response.status, 404);
    assert.equal((await fetchReport(reportId)).outcome, null);
  });

  test('lets staff read its thread and no other thread of the item', async () => {
    const { owner, item, threadId } = await createFoundThreadFixture(server);
    const unreported = await createFinderFixture(server, item);

    await createReportFixture(owner, threadId);

    assert.equal(await fetchStatus(staff, `/api/threads/${threadId}/messages`), 200);
    assert.equal(await fetchStatus(staff, `/api/threads/${unreported.threadId}/messages`), 404);
  });
});

describe('resolving a report', () => {
  test('moves it from the open list to the resolved list', async () => {
    const { reportId } = await createReportedLoanFixture(server);

    await putResolution(reportId, 'dismissed');

    assert.equal(await isReportListed(reportId, 'open'), false);
    assert.equal(await isReportListed(reportId, 'resolved'), true);
  });

  test('by dismissal changes neither the thread nor the account', async () => {
    const { reportId } = await createReportedLoanFixture(server);

    await putResolution(reportId, 'dismissed');

    assert.partialDeepStrictEqual(await fetchReport(reportId), {
      isThreadClosed: false,
      reportedUser: { isSuspended: false },
      outcome: { resolution: 'dismissed', resolverName: 'Sam Staff' },
    });
  });

  test('by closing the thread rejects further messages', async () => {
    const { borrower, threadId, reportId } = await createReportedLoanFixture(server);

    await putResolution(reportId, 'thread_closed');

    assert.equal((await postMessage(borrower, threadId)).data.error.code, 'THREAD_CLOSED');
  });

  test('by suspension locks the reported user out', async () => {
    const { borrower, reportId } = await createReportedLoanFixture(server);

    await putResolution(reportId, 'account_suspended');

    assert.equal(await fetchStatus(borrower, '/api/account'), 401);
    assert.equal((await signIn(borrower)).data.error.code, 'ACCOUNT_SUSPENDED');
  });

  test('by suspension closes the thread', async () => {
    const { lender, threadId, reportId } = await createReportedLoanFixture(server);

    await putResolution(reportId, 'account_suspended');

    assert.equal((await fetchThread(lender, threadId)).isClosed, true);
  });

  test('by suspension cancels the subscription of the reported user', async () => {
    const { borrower, reportId } = await createReportedLoanFixture(server);
    await purchasePlan(server, borrower, 'pro');

    await putResolution(reportId, 'account_suspended');
    await server.waitForJobs();

    assert.deepEqual(listPayPalStatuses(server, borrower), ['CANCELLED']);
  });

  test('cannot suspend a finder, who has no account', async () => {
    const { owner, threadId } = await createFoundThreadFixture(server);
    const reportId = await createReportFixture(owner, threadId);

    const response = await putResolution(reportId, 'account_suspended');

    assert.equal(response.data.error.code, 'NO_REPORTED_ACCOUNT');
    assert.partialDeepStrictEqual(await fetchReport(reportId), {
      isThreadClosed: false,
      outcome: null,
    });
  });

  test('again in the same way changes nothing', async () => {
    const { reportId } = await createReportedLoanFixture(server);
    const firstResponse = await putResolution(reportId, 'thread_closed');

    const secondResponse = await putResolution(reportId, 'thread_closed');

    assert.deepEqual(secondResponse.data, firstResponse.data);
  });

  test('again in another way returns 409', async () => {
    const { reportId } = await createReportedLoanFixture(server);
    const { data: dismissedReport } = await putResolution(reportId, 'dismissed');

    const response = await putResolution(reportId, 'account_suspended');

    assert.equal(response.data.error.code, 'REPORT_ALREADY_RESOLVED');
    assert.deepEqual(await fetchReport(reportId), dismissedReport);
  });
});

describe('commands', () => {
  test('grant-staff accepts an address in any case', async () => {
    const user = await createUserFixture(server);

    await runCommand('grant-staff', ` ${user.email.toUpperCase()} `);

    assert.equal(await fetchStatus(user, '/api/reports'), 200);
  });

  test('grant-staff rejects an unverified address', async () => {
    const user = await createUserFixture(server, { isEmailVerified: false });

    await assert.rejects(runCommand('grant-staff', user.email), /is not verified/);

    assert.equal(await fetchStatus(user, '/api/reports'), 403);
  });

  test('revoke-staff ends access in the current session', async () => {
    const user = await createUserFixture(server, { isStaff: true });
    const { threadId } = await createReportedLoanFixture(server);

    await runCommand('revoke-staff', user.email);

    assert.equal(await fetchStatus(user, '/api/reports'), 403);
    assert.equal(await fetchStatus(user, `/api/threads/${threadId}`), 404);
  });

  test('lift-suspension lets the user sign in again', async () => {
    const { borrower, reportId } = await createReportedLoanFixture(server);
    await putResolution(reportId, 'account_suspended');

    await runCommand('lift-suspension', borrower.email);

    assert.equal((await signIn(borrower)).status, 201);
  });

  test('name an address that has no account', async () => {
    await assert.rejects(runCommand('revoke-staff', 'nobody@example.com'), /No account.*nobody@/);
  });

  test('name an argument that is not an address', async () => {
    await assert.rejects(runCommand('lift-suspension', 'maya'), /EMAIL must be.*"maya"/);
  });
});
