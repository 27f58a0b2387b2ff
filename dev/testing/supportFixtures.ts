import { randomUUID } from 'node:crypto';

import type { DevServer } from '../startDevServer.ts';
import { createThreadFixture, postMessage } from './chatFixtures.ts';
import { createItemFixture } from './itemFixtures.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

/** Reports the thread as `reporter`, and returns the id of the report. */
export async function createReportFixture(reporter: Pick<UserFixture, 'client'>, threadId: string) {
  const id = randomUUID();
  const reason = 'They won’t return it unless I pay.';
  await reporter.client.post(`/api/threads/${threadId}/reports`, { id, reason });
  return id;
}

/** Inserts a loan thread in which the lender has reported the borrower. */
export async function createReportedLoanFixture(
  server: DevServer,
  { itemName = 'Film camera', borrowerName = 'Rex Dalton' } = {},
) {
  const lender = await createUserFixture(server);
  const borrower = await createUserFixture(server, { displayName: borrowerName });
  const item = await createItemFixture(server, { owner: lender, name: itemName });
  const threadId = await createThreadFixture(server, {
    id: randomUUID(),
    kind: 'loan',
    itemId: item.id,
    borrowerUserId: borrower.id,
  });
  await postMessage(borrower, threadId, 'Pay me or I keep it.');
  return { lender, borrower, threadId, reportId: await createReportFixture(lender, threadId) };
}
