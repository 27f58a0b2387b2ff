import type { Router } from 'express';

import { profileChangesSchema } from '@tapsake/data/account/schemas';
import { passwordConfirmationSchema } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { deleteAccount } from './deleteAccount.ts';
import { getUser } from './getUser.ts';
import { updateProfileFields } from './queries.ts';

export function registerAccountRoutes(router: Router, context: ServerContext): void {
  router.get('/account', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getUser(context, user.id));
  });

  router.patch('/account', async (request, response) => {
    const user = await authenticateUser(context, request);
    await updateProfileFields(context.pool, user.id, profileChangesSchema.parse(request.body));
    response.json(await getUser(context, user.id));
  });

  router.delete('/account', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { password } = passwordConfirmationSchema.parse(request.body);
    await deleteAccount(context, user, password);
    response.sendStatus(204);
  });
}
