import type { Router } from 'express';

import {
  notificationCategorySchema,
  preferenceChangesSchema,
  pushTokenRequestSchema,
} from '@tapsake/data/notifications/schemas';

import type { ServerContext } from '../../context.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { listPreferences, updatePreference, updatePushToken } from './queries.ts';

export function registerNotificationRoutes(router: Router, context: ServerContext): void {
  router.get('/notification-preferences', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json({ preferences: await listPreferences(context.pool, user.id) });
  });

  router.patch('/notification-preferences/:category', async (request, response) => {
    const user = await authenticateUser(context, request);
    const category = notificationCategorySchema.parse(request.params.category);
    const changes = preferenceChangesSchema.parse(request.body);
    response.json(await updatePreference(context.pool, user.id, category, changes));
  });

  router.put('/account/push-token', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { pushToken } = pushTokenRequestSchema.parse(request.body);
    await context.pushSender.register(pushToken);
    await updatePushToken(context.pool, user.id, pushToken);
    response.sendStatus(204);
  });
}
