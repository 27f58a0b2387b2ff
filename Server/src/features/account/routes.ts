import type { Router } from 'express';

import type { ServerContext } from '../../context.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { getUser } from './getUser.ts';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  router.get('/account', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getUser(context, user.id));
  });
}
