import type { RequestHandler, Router } from 'express';
import type { z } from 'zod';

import {
  type CheckoutRequest,
  checkoutRequestSchema,
  reassignmentRequestSchema,
  returnRequestSchema,
} from '@tapsake/data/checkouts/schemas';
import { pageQuerySchema } from '@tapsake/data/fields';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { requireItemPermission } from '../items/access.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { changeHolder, type HolderChangeContext } from './changeHolder.ts';
import { listHolders } from './listHolders.ts';
import { listCheckouts } from './queries.ts';
import { checkOutItem, reassignItem, returnItem } from './service.ts';

export function registerCheckoutRoutes(router: Router, context: ServerContext): void {
  function createChangeHandler<Body extends Partial<CheckoutRequest>>(
    bodySchema: z.ZodType<Body>,
    applyChange: (change: HolderChangeContext, body: Body) => Promise<void>,
  ): RequestHandler {
    return async (request, response) => {
      const user = await authenticateUser(context, request);
      const itemId = parsePathId(request.params.itemId);
      const body = bodySchema.parse(request.body);
      const item = await changeHolder(context, { ...body, userId: user.id, itemId }, (change) =>
        applyChange(change, body),
      );
      response.status(201).json(item);
    };
  }

  router.post('/items/:itemId/checkouts', createChangeHandler(checkoutRequestSchema, checkOutItem));
  router.post('/items/:itemId/returns', createChangeHandler(returnRequestSchema, returnItem));
  router.post(
    '/items/:itemId/reassignments',
    createChangeHandler(reassignmentRequestSchema, reassignItem),
  );

  router.get('/items/:itemId/checkouts', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    const item = await requireItemPermission(context.pool, user.id, itemId, 'view');
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listCheckouts(context.pool, item, cursor));
  });

  router.get('/orgs/:orgId/holders', async (request, response) => {
    const user = await authenticateUser(context, request);
    const orgId = parsePathId(request.params.orgId);
    await requireOrgPermission(context.pool, user.id, orgId, 'view');
    response.json(await listHolders(context, orgId, pageQuerySchema.parse(request.query).cursor));
  });
}
