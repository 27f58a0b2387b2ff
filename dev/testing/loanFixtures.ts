import { randomUUID } from 'node:crypto';

import {
  borrowerLinkSchema,
  type CreateLoanRequest,
  loanPageSchema,
  loanSchema,
} from '@tapsake/data/loans/schemas';

import type { DevServer } from '../startDevServer.ts';
import { createBrowserClient } from './finderFixtures.ts';
import { createItemFixture } from './itemFixtures.ts';
import { createUserFixture, type UserFixture } from './userFixtures.ts';

/** Lends to "Aunt Rosa", who has no account, unless `fields` names a borrower. */
export function postLoan(
  lender: UserFixture,
  item: { id: string },
  fields: Partial<CreateLoanRequest> = {},
) {
  return lender.client.post(`/api/items/${item.id}/loans`, {
    id: randomUUID(),
    dueAt: '2999-05-18',
    borrowerName: fields.borrowerUserId ? undefined : 'Aunt Rosa',
    ...fields,
  });
}

export async function lendItem(...parameters: Parameters<typeof postLoan>) {
  return loanSchema.parse((await postLoan(...parameters)).data);
}

export function putReturn(user: UserFixture, loan: { id: string }) {
  return user.client.put(`/api/loans/${loan.id}/return`);
}

export function deleteReturn(user: UserFixture, loan: { id: string }) {
  return user.client.delete(`/api/loans/${loan.id}/return`);
}

export function patchDueDate(user: UserFixture, loan: { id: string }, dueAt = '2999-06-01') {
  return user.client.patch(`/api/loans/${loan.id}`, { dueAt });
}

/** Inserts a lender with an item. */
export async function createLenderFixture(
  server: DevServer,
  options: Parameters<typeof createUserFixture>[1] = {},
) {
  const lender = await createUserFixture(server, options);
  const item = await createItemFixture(server, {
    owner: lender,
    name: 'Film camera',
    category: 'Camera',
  });
  return { lender, item };
}

/** Lends a new user's item to another new user. `timeZone` is the lender's. */
export async function createLoanFixture(
  server: DevServer,
  { dueAt = '2999-05-18', timeZone = 'UTC' } = {},
) {
  const { lender, item } = await createLenderFixture(server, { timeZone });
  const borrower = await createUserFixture(server, { displayName: 'Leo Tester' });
  const loan = await lendItem(lender, item, { borrowerUserId: borrower.id, dueAt });
  return { lender, borrower, item, loan };
}

/** Shares the loan's link and opens it in a new browser. */
export async function openBorrowerLink(
  server: DevServer,
  lender: UserFixture,
  loan: { id: string },
) {
  const { url } = borrowerLinkSchema.parse(
    (await lender.client.post(`/api/loans/${loan.id}/links`)).data,
  );
  const browser = createBrowserClient(server);
  const threadPath = String((await browser.get(url)).headers.location);
  return { url, browser, threadPath };
}

export async function fetchLoan(user: UserFixture, loan: { id: string }) {
  return loanSchema.parse((await user.client.get(`/api/loans/${loan.id}`)).data);
}

export async function fetchLoans(user: UserFixture, path: string, params = {}) {
  return loanPageSchema.parse((await user.client.get(path, { params })).data).loans;
}
