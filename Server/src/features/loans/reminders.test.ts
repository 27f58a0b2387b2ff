import assert from 'node:assert/strict';
import { beforeEach, describe, test } from 'node:test';

import { createItemFixture } from '@tapsake/dev/testing/itemFixtures';
import {
  createLenderFixture,
  createLoanFixture,
  fetchLoan,
  fetchLoans,
  lendItem,
  putReturn,
} from '@tapsake/dev/testing/loanFixtures';
import { listPushTitles } from '@tapsake/dev/testing/notificationHelpers';
import { createMemberFixture, createOrgFixture } from '@tapsake/dev/testing/orgFixtures';
import { setUpTestServer } from '@tapsake/dev/testing/setUpTestServer';

import { connectDatabase } from '../../database/connectDatabase.ts';
import { LOAN_COMMANDS } from './commands.ts';
import { LOAN_JOBS } from './jobs.ts';

const server = await setUpTestServer();
const [reminderCommand] = LOAN_COMMANDS;
const [reminderJob] = LOAN_JOBS;
const OVERDUE_TITLE = 'Film camera is overdue';

// A run covers every loan in the database.
beforeEach(() => server.pool.query('DELETE FROM items'));

async function runTaskAt(task, ...times) {
  for (const time of times) {
    server.clock.setTime(time);
    await task.run(server.context);
  }
}

async function listReminders(user) {
  const titles = await listPushTitles(server, user);
  return titles.filter((title) => /overdue|due tomorrow/.test(title));
}

const DUE_DATE_CASES = [
  {
    name: 'at UTC-10',
    timeZone: 'Pacific/Honolulu',
    dueAt: '2027-05-18',
    overdueAt: '2027-05-19T10:00:00Z',
  },
  {
    name: 'at UTC+13',
    timeZone: 'Pacific/Tongatapu',
    dueAt: '2027-05-18',
    overdueAt: '2027-05-18T11:00:00Z',
  },
  {
    name: 'on a 23-hour day',
    timeZone: 'America/New_York',
    dueAt: '2027-03-14',
    overdueAt: '2027-03-15T04:00:00Z',
  },
  {
    name: 'on a 25-hour day',
    timeZone: 'America/New_York',
    dueAt: '2027-11-07',
    overdueAt: '2027-11-08T05:00:00Z',
  },
];

for (const { name, overdueAt, ...loanOptions } of DUE_DATE_CASES) {
  describe(`a loan that is due ${name}`, () => {
    test('is not overdue in the last millisecond of its due date', async () => {
      const { lender, borrower, loan } = await createLoanFixture(server, loanOptions);

      await runTaskAt(reminderCommand, new Date(Date.parse(overdueAt) - 1));

      assert.partialDeepStrictEqual(await fetchLoan(borrower, loan), {
        dueAt: loanOptions.dueAt,
        daysUntilDue: 0,
      });
      assert.deepEqual(await fetchLoans(lender, '/api/overdue-loans'), []);
      assert.deepEqual(await listReminders(borrower), []);
    });

    test('is overdue from the lender’s next midnight', async () => {
      const { lender, borrower } = await createLoanFixture(server, loanOptions);

      await runTaskAt(reminderCommand, overdueAt);

      assert.equal((await fetchLoans(lender, '/api/overdue-loans'))[0].daysUntilDue, -1);
      assert.deepEqual(await listReminders(borrower), [OVERDUE_TITLE]);
    });
  });
}

describe('the time zone of a loan', () => {
  test('follows a change of the lender’s', async () => {
    const { lender, loan } = await createLoanFixture(server, { dueAt: '2027-05-18' });
    server.clock.setTime('2027-05-19T05:00:00Z');

    await lender.client.patch('/api/account', { timeZone: 'Pacific/Honolulu' });

    assert.equal((await fetchLoan(lender, loan)).daysUntilDue, 0);
  });

  test('is the organization’s for its item', async () => {
    const org = await createOrgFixture(server, { timeZone: 'Pacific/Tongatapu' });
    const item = await createItemFixture(server, { org });
    server.clock.setTime('2027-05-18T12:00:00Z');

    const loan = await lendItem(org.owner, item, { dueAt: '2027-05-18' });

    assert.equal(loan.daysUntilDue, -1);
  });
});

describe('reminders', () => {
  const dueAt = '2027-05-18';
  const overdueTime = '2027-05-19T12:00:00Z';

  test('go out the day before the due date and daily after it', async () => {
    const { borrower } = await createLoanFixture(server, { dueAt });

    await runTaskAt(reminderJob, ...[16, 17, 18, 19, 20].map((day) => `2027-05-${day}T12:00:00Z`));

    assert.deepEqual((await listReminders(borrower)).sort(), [
      'Film camera is due tomorrow',
      OVERDUE_TITLE,
      OVERDUE_TITLE,
    ]);
  });

  test('go out once in a day of 25 hours', async () => {
    const { borrower } = await createLoanFixture(server, { dueAt, timeZone: 'America/New_York' });

    await runTaskAt(reminderCommand, '2027-11-07T00:00:00-04:00', '2027-11-07T23:59:00-05:00');

    assert.deepEqual(await listReminders(borrower), [OVERDUE_TITLE]);
  });

  test('go out on two mornings that are 23 hours apart', async () => {
    const { borrower } = await createLoanFixture(server, {
      dueAt: '2027-03-01',
      timeZone: 'America/New_York',
    });

    await runTaskAt(reminderJob, '2027-03-13T09:00:00-05:00', '2027-03-14T09:00:00-04:00');

    assert.deepEqual(await listReminders(borrower), [OVERDUE_TITLE, OVERDUE_TITLE]);
  });

  test('go out once when two servers run at the same time', async (testContext) => {
    const { borrower } = await createLoanFixture(server, { dueAt });
    const { context } = server;
    const secondPool = await connectDatabase(context.config.databaseUrl, context.logger);
    testContext.after(() => secondPool.end());
    server.clock.setTime(overdueTime);

    const outputs = await Promise.all([
      reminderCommand.run(context),
      reminderCommand.run({ ...context, pool: secondPool }),
    ]);

    assert.deepEqual(outputs.sort(), ['Reminders queued: 0', 'Reminders queued: 1']);
    assert.deepEqual(await listReminders(borrower), [OVERDUE_TITLE]);
  });

  test('are not scheduled in the lender’s night', async () => {
    const { borrower } = await createLoanFixture(server, { dueAt, timeZone: 'Pacific/Honolulu' });

    await runTaskAt(reminderJob, '2027-05-19T08:59:00-10:00', '2027-05-19T20:00:00-10:00');

    assert.deepEqual(await listReminders(borrower), []);
  });

  test('stop after the return', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server, { dueAt });
    await putReturn(lender, loan);

    await runTaskAt(reminderCommand, overdueTime);

    assert.deepEqual(await listReminders(borrower), []);
    assert.deepEqual(await listReminders(lender), []);
  });

  test('skip the lender when the borrower has an account', async () => {
    const { lender } = await createLoanFixture(server, { dueAt });

    await runTaskAt(reminderCommand, overdueTime);

    assert.deepEqual(await listReminders(lender), []);
  });

  test('go to the lender when the borrower has no account', async () => {
    const { lender, item } = await createLenderFixture(server);
    await lendItem(lender, item, { dueAt });

    await runTaskAt(reminderCommand, overdueTime);

    assert.deepEqual(await listReminders(lender), [OVERDUE_TITLE]);
  });

  test('go to the lender when the borrower has blocked the thread', async () => {
    const { lender, borrower, loan } = await createLoanFixture(server, { dueAt });
    await borrower.client.put(`/api/threads/${loan.threadId}/block`);

    await runTaskAt(reminderCommand, overdueTime);

    assert.deepEqual(await listReminders(lender), [OVERDUE_TITLE]);
    assert.deepEqual(await listReminders(borrower), []);
  });

  test('go to the lender when the borrower is suspended', async () => {
    const { lender, borrower } = await createLoanFixture(server, { dueAt });
    await server.pool.query('UPDATE users SET suspended_at = now() WHERE id = $1', [borrower.id]);

    await runTaskAt(reminderCommand, overdueTime);

    assert.deepEqual(await listReminders(lender), [OVERDUE_TITLE]);
  });

  test('go to the Owner when the Admin who lent the item has left', async () => {
    const org = await createOrgFixture(server);
    const admin = await createMemberFixture(server, org, { role: 'admin' });
    await lendItem(admin, await createItemFixture(server, { org, name: 'Film camera' }), { dueAt });
    await admin.client.delete(`/api/orgs/${org.id}/members/${admin.id}`);

    await runTaskAt(reminderCommand, overdueTime);

    assert.deepEqual(await listReminders(org.owner), [OVERDUE_TITLE]);
    assert.deepEqual(await listReminders(admin), []);
  });
});
