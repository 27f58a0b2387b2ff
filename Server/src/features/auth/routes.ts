import type { Router } from 'express';

import { signInRequestSchema, signUpRequestSchema } from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { signIn, signUp } from './service.ts';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.post('/users', async (request, response) => {
    response.status(201).json(await signUp(context, signUpRequestSchema.parse(request.body)));
  });

  router.post('/sessions', async (request, response) => {
    response.status(201).json(await signIn(context, signInRequestSchema.parse(request.body)));
  });
}
