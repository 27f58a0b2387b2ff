import type { Request, Router } from 'express';

import { pageQuerySchema } from '@tapsake/data/fields';
import {
  queueRemovalRequestSchema,
  reportListQuerySchema,
  resolveReportRequestSchema,
  supportRequestSchema,
} from '@tapsake/data/support/schemas';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { RequestError } from '../../http/RequestError.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { getReport, listReports } from './reportQueries.ts';
import { resolveReport } from './resolveReport.ts';
import { listSupportQueue, removeFromSupportQueue } from './supportQueue.ts';
import { listSupportThreads, startSupportThread } from './supportThreads.ts';

export function registerSupportRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  async function authenticateStaff(request: Request) {
    const user = await authenticateUser(context, request);
    if (!user.isStaff) throw new RequestError('FORBIDDEN', 'This is for Tapsake staff only.');
    return user;
  }

  router.post('/support-threads', async (request, response) => {
    const user = await authenticateUser(context, request);
    const supportRequest = supportRequestSchema.parse(request.body);
    response.status(201).json(await startSupportThread(context, user, supportRequest));
  });

  router.get('/support-threads', async (request, response) => {
    const user = await authenticateUser(context, request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listSupportThreads(context, user.id, cursor));
  });

  router.get('/support-queue', async (request, response) => {
    const staffUser = await authenticateStaff(request);
    const { cursor } = pageQuerySchema.parse(request.query);
    response.json(await listSupportQueue(context, staffUser.id, cursor));
  });

  router.delete('/support-queue/:threadId', async (request, response) => {
    await authenticateStaff(request);
    const { lastSeenSequence } = queueRemovalRequestSchema.parse(request.body);
    await removeFromSupportQueue(pool, parsePathId(request.params.threadId), lastSeenSequence);
    response.sendStatus(204);
  });

  router.get('/reports', async (request, response) => {
    const staffUser = await authenticateStaff(request);
    const query = reportListQuerySchema.parse(request.query);
    response.json(await listReports(pool, staffUser.id, query));
  });

  router.get('/reports/:reportId', async (request, response) => {
    const staffUser = await authenticateStaff(request);
    response.json(await getReport(pool, staffUser.id, parsePathId(request.params.reportId)));
  });

  router.put('/reports/:reportId/resolution', async (request, response) => {
    const staffUser = await authenticateStaff(request);
    const reportId = parsePathId(request.params.reportId);
    const { resolution } = resolveReportRequestSchema.parse(request.body);
    response.json(await resolveReport(context, staffUser.id, reportId, resolution));
  });
}
