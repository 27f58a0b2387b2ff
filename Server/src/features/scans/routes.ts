import type { Router } from 'express';

import { scanListQuerySchema, scanRequestSchema } from '@tapsake/data/scans/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { requireItemPermission } from '../items/access.ts';
import { listScans } from './queries.ts';
import { resolveScan } from './service.ts';

export function registerScanRoutes(router: Router, context: ServerContext): void {
  router.post('/scans', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await resolveScan(context, user.id, scanRequestSchema.parse(request.body)));
  });

  router.get('/items/:itemId/scans', async (request, response) => {
    const user = await authenticateUser(context, request);
    const itemId = parsePathId(request.params.itemId);
    await requireItemPermission(context.pool, user.id, itemId, 'view');
    response.json(await listScans(context.pool, itemId, scanListQuerySchema.parse(request.query)));
  });
}
