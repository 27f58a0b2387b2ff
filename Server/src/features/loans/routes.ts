import type { Router } from 'express';

import { pageQuerySchema } from '@tapsake/data/fields';
import { borrowerSearchQuerySchema } from '@tapsake/data/loans/borrowers';
import {
  borrowedLoanQuerySchema,
  createLoanRequestSchema,
  updateLoanRequestSchema,
} from '@tapsake/data/loans/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { searchBorrowers } from './borrowers.ts';
import { changeDueDate, reopenLoan, returnLoan } from './changeLoan.ts';
import { createBorrowerLink } from './createBorrowerLink.ts';
import { createLoan } from './createLoan.ts';
import { listBorrowedLoans, listItemLoans, listOverdueLoans } from './listLoans.ts';
import { getLoan } from './queries.ts';
import { registerLendingToolRoutes } from './tools/routes.ts';

export function registerLoanRoutes(router: Router, context: ServerContext): void {
  registerLendingToolRoutes(router, context);

  router.get('/borrowers', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { search } = borrowerSearchQuerySchema.parse(request.query);
    response.json({ users: await searchBorrowers(context, user.id, search) });
  });

  router.post('/items/:itemId/loans', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    const loanRequest = createLoanRequestSchema.parse(request.body);
    response.status(201).json(await createLoan(context, user.id, itemId, loanRequest));
  });

  router.get('/items/:itemId/loans', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listItemLoans(context, user.id, itemId, cursor));
  });

  router.get('/borrowed-loans', async (request, response) => {
    const user = await authenticateUser(context, request);
    const query = borrowedLoanQuerySchema.parse(request.query);
    response.json(await listBorrowedLoans(context, user.id, query));
  });

  router.get('/overdue-loans', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listOverdueLoans(context, user.id, cursor));
  });

  router.get('/loans/:loanId', async (request, response) => {
    const user = await authenticateUser(context, request);
    const loanId = parsePathId(request.params.loanId);
    response.json(await getLoan(context.pool, user.id, loanId, context.clock.getCurrentTime()));
  });

  router.patch('/loans/:loanId', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { dueAt } = updateLoanRequestSchema.parse(request.body);
    response.json(await changeDueDate(context, user.id, parsePathId(request.params.loanId), dueAt));
  });

  router.put('/loans/:loanId/return', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await returnLoan(context, user.id, parsePathId(request.params.loanId)));
  });

  router.delete('/loans/:loanId/return', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await reopenLoan(context, user.id, parsePathId(request.params.loanId)));
  });

  router.post('/loans/:loanId/links', async (request, response) => {
    const user = await authenticateUser(context, request);
    const loanId = parsePathId(request.params.loanId);
    response.status(201).json(await createBorrowerLink(context, user.id, loanId));
  });
}
