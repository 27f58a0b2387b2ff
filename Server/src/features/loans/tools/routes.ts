import type { Router } from 'express';

import {
  createLoanTemplateRequestSchema,
  lendingScopeSchema,
  loanTemplateQuerySchema,
} from '@tapsake/data/loans/lendingTools';

import type { ServerContext } from '../../../context.ts';
import { parsePathId } from '../../../http/parsePathId.ts';
import { authenticateUser } from '../../auth/authenticateUser.ts';
import { createLoanTemplate, deleteLoanTemplate, listLoanTemplates } from './loanTemplates.ts';
import { sendLoanExport } from './sendLoanExport.ts';

export function registerLendingToolRoutes(router: Router, context: ServerContext): void {
  router.get('/loan-templates', async (request, response) => {
    const user = await authenticateUser(context, request);
    const query = loanTemplateQuerySchema.parse(request.query);
    response.json(await listLoanTemplates(context, user.id, query));
  });

  router.post('/loan-templates', async (request, response) => {
    const user = await authenticateUser(context, request);
    const templateRequest = createLoanTemplateRequestSchema.parse(request.body);
    response.status(201).json(await createLoanTemplate(context, user.id, templateRequest));
  });

  router.delete('/loan-templates/:loanTemplateId', async (request, response) => {
    const user = await authenticateUser(context, request);
    await deleteLoanTemplate(context, user.id, parsePathId(request.params.loanTemplateId));
    response.sendStatus(204);
  });

  router.get('/loan-export', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { orgId = null } = lendingScopeSchema.parse(request.query);
    await sendLoanExport(context, user, orgId, response);
  });
}
