import type { Router } from 'express';

import {
  changeEmailRequestSchema,
  changePasswordRequestSchema,
  emailChangeCodeRequestSchema,
  resetCodeRequestSchema,
  resetPasswordRequestSchema,
  signInRequestSchema,
  signUpRequestSchema,
  verifyEmailRequestSchema,
} from '@tapsake/data/auth/schemas';

import type { ServerContext } from '../../context.ts';
import { runTransaction } from '../../database/runTransaction.ts';
import { consumeRateLimit, getClientAddress } from '../../http/rateLimit.ts';
import { authenticateUser } from './authenticateUser.ts';
import { changeEmail, sendEmailChangeCode } from './emailChange.ts';
import { ensureVerificationCode, sendVerificationCode, verifyEmail } from './emailVerification.ts';
import { changePassword } from './passwordChange.ts';
import { resetPassword, sendResetCode } from './passwordReset.ts';
import { RESET_REQUESTS_BY_CLIENT, SIGN_UPS_BY_CLIENT } from './rateLimits.ts';
import { revokeAllSessions, revokeCurrentSession } from './revokeSessions.ts';
import { signIn, signUp } from './service.ts';

export function registerAuthRoutes(router: Router, context: ServerContext): void {
  router.post('/users', async (request, response) => {
    const body = signUpRequestSchema.parse(request.body);
    await consumeRateLimit(context, SIGN_UPS_BY_CLIENT, getClientAddress(request));
    response.status(201).json(await signUp(context, body));
  });

  router.post('/sessions', async (request, response) => {
    const body = signInRequestSchema.parse(request.body);
    response.status(201).json(await signIn(context, body, getClientAddress(request)));
  });

  router.delete('/sessions/current', async (request, response) => {
    const user = await authenticateUser(context, request);
    await runTransaction(context.pool, (transaction) => revokeCurrentSession(transaction, user));
    response.sendStatus(204);
  });

  router.delete('/sessions', async (request, response) => {
    const user = await authenticateUser(context, request);
    await runTransaction(context.pool, (transaction) => revokeAllSessions(transaction, user.id));
    response.sendStatus(204);
  });

  router.put('/account/verification-code', async (request, response) => {
    await ensureVerificationCode(context, await authenticateUser(context, request));
    response.sendStatus(204);
  });

  router.post('/account/verification-code', async (request, response) => {
    await sendVerificationCode(context, await authenticateUser(context, request));
    response.sendStatus(204);
  });

  router.post('/account/verification', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { code } = verifyEmailRequestSchema.parse(request.body);
    response.json(await verifyEmail(context, user, code));
  });

  router.post('/account/email-change-code', async (request, response) => {
    const user = await authenticateUser(context, request);
    await sendEmailChangeCode(context, user, emailChangeCodeRequestSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.put('/account/email', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await changeEmail(context, user, changeEmailRequestSchema.parse(request.body)));
  });

  router.put('/account/password', async (request, response) => {
    const user = await authenticateUser(context, request);
    await changePassword(context, user, changePasswordRequestSchema.parse(request.body));
    response.sendStatus(204);
  });

  router.post('/password-reset-codes', async (request, response) => {
    const { email } = resetCodeRequestSchema.parse(request.body);
    await consumeRateLimit(context, RESET_REQUESTS_BY_CLIENT, getClientAddress(request));
    await sendResetCode(context, email);
    response.sendStatus(204);
  });

  router.post('/password-resets', async (request, response) => {
    const body = resetPasswordRequestSchema.parse(request.body);
    await consumeRateLimit(context, RESET_REQUESTS_BY_CLIENT, getClientAddress(request));
    response.status(201).json(await resetPassword(context, body));
  });
}
