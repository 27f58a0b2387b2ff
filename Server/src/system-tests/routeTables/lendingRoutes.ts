import { randomUUID } from 'node:crypto';

import { lendItem, putReturn } from '@tapsake/dev/testing/loanFixtures';
import { requestTransfer } from '@tapsake/dev/testing/transferFixtures';

import type { Scenario } from '../support/scenario.ts';
import { ANY_USER, MANAGERS, MEMBERS, PRIVATE_TO_OWNER, RECIPIENT } from './access.ts';
import type { RouteTable } from './RouteTable.ts';

const dueAt = '2020-01-01';

async function lendToRecipient({ removedMember, recipient, item }: Scenario) {
  const loan = await lendItem(removedMember, item, { borrowerUserId: recipient.id, dueAt });
  return { loanId: loan.id };
}

async function lendToContact({ removedMember, item }: Scenario) {
  return { loanId: (await lendItem(removedMember, item)).id };
}

async function lendAndReturn(scenario: Scenario) {
  const { loanId } = await lendToRecipient(scenario);
  await putReturn(scenario.recipient, { id: loanId });
  return { loanId };
}

async function createLoanTemplate({ owner, org }: Scenario) {
  const id = randomUUID();
  await owner.client.post('/api/loan-templates', {
    id,
    durationDays: 7,
    orgId: org.id,
    borrowerName: 'Rosa',
  });
  return { loanTemplateId: id };
}

async function offerToRecipient({ owner, recipient, item }: Scenario) {
  return { transferId: (await requestTransfer(owner, item, recipient.email)).id };
}

/** Loans and transfers. `recipient` is the borrower, or the recipient of the transfer. */
export const LENDING_ROUTES: RouteTable = {
  'GET /api/borrowers': { access: ANY_USER, query: { search: 'Ben' } },
  'GET /api/borrowed-loans': {
    access: ANY_USER,
    setUp: lendToRecipient,
    query: { search: 'drill' },
  },
  'GET /api/overdue-loans': { access: ANY_USER, setUp: lendToRecipient },
  'GET /api/items/:itemId/loans': { access: MEMBERS, setUp: lendToRecipient },
  'POST /api/items/:itemId/loans': {
    access: MANAGERS,
    body: { id: ':newId', dueAt, borrowerUserId: ':recipientId' },
  },
  'GET /api/loans/:loanId': { access: { ...MEMBERS, recipient: 'ok' }, setUp: lendToRecipient },
  'PATCH /api/loans/:loanId': {
    access: { ...MANAGERS, recipient: 403 },
    setUp: lendToRecipient,
    body: { dueAt: '2999-01-01' },
  },
  'PUT /api/loans/:loanId/return': {
    access: { ...MANAGERS, recipient: 'ok' },
    setUp: lendToRecipient,
  },
  'DELETE /api/loans/:loanId/return': {
    access: { ...MANAGERS, recipient: 403 },
    setUp: lendAndReturn,
  },
  'POST /api/loans/:loanId/links': { access: MANAGERS, setUp: lendToContact },

  'GET /api/loan-templates': { access: MANAGERS, query: { orgId: ':orgId' } },
  'POST /api/loan-templates': {
    access: MANAGERS,
    body: { id: ':newId', durationDays: 7, orgId: ':orgId', borrowerName: 'Rosa' },
  },
  'DELETE /api/loan-templates/:loanTemplateId': {
    access: PRIVATE_TO_OWNER,
    setUp: createLoanTemplate,
  },
  'GET /api/loan-export': { access: MANAGERS, setUp: lendToRecipient, query: { orgId: ':orgId' } },

  'GET /api/items/:itemId/transfer-preview': { access: MANAGERS },
  'GET /api/items/:itemId/pending-transfer': { access: MANAGERS },
  'POST /api/items/:itemId/transfers': {
    access: MANAGERS,
    body: { id: ':newId', toEmail: ':unusedEmail' },
  },
  'GET /api/transfers': { access: ANY_USER, setUp: offerToRecipient },
  'POST /api/transfers/:transferId/accept': { access: RECIPIENT, setUp: offerToRecipient },
  'POST /api/transfers/:transferId/decline': { access: RECIPIENT, setUp: offerToRecipient },
  'POST /api/transfers/:transferId/cancel': { access: MANAGERS, setUp: offerToRecipient },
};
