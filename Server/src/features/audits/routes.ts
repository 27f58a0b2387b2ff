import type { Request, Router } from 'express';

import {
  auditEventsRequestSchema,
  auditLineListQuerySchema,
  auditListQuerySchema,
  auditPdfFieldsSchema,
  finishAuditRequestSchema,
  startAuditRequestSchema,
} from '@tapsake/data/audits/schemas';
import { MAX_PDF_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { parsePathId } from '../../http/parsePathId.ts';
import { RequestError } from '../../http/RequestError.ts';
import { authenticateUser } from '../auth/authenticateUser.ts';
import { receiveUpload } from '../files/receiveUpload.ts';
import { sendStoredFile } from '../files/sendStoredFile.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { authenticateOrgRequest } from '../orgs/authenticateOrgRequest.ts';
import { type AuditCaller, requireAuditPermission } from './access.ts';
import { listAudits } from './auditQueries.ts';
import { listChangedLines } from './lineQueries.ts';
import { recordAuditEvents } from './recordAuditEvents.ts';
import {
  discardAudit,
  finishAudit,
  getLastAuditResult,
  setAuditPdf,
  startAudit,
} from './service.ts';

export function registerAuditRoutes(router: Router, context: ServerContext): void {
  const { pool } = context;

  async function authenticateAuditRequest(request: Request): Promise<AuditCaller> {
    const user = await authenticateUser(context, request);
    return { userId: user.id, auditId: parsePathId(request.params.auditId) };
  }

  router.get('/orgs/:orgId/audits', async (request, response) => {
    const { userId, orgId } = await authenticateOrgRequest(context, request);
    await requireOrgPermission(pool, userId, orgId, 'view');
    response.json(await listAudits(pool, orgId, auditListQuerySchema.parse(request.query)));
  });

  router.post('/orgs/:orgId/audits', async (request, response) => {
    const caller = await authenticateOrgRequest(context, request);
    const body = startAuditRequestSchema.parse(request.body);
    response.status(201).json(await startAudit(context, caller, body));
  });

  router.get('/audits/:auditId', async (request, response) => {
    const caller = await authenticateAuditRequest(request);
    const { audit } = await requireAuditPermission(pool, caller, 'view');
    response.json(audit);
  });

  router.delete('/audits/:auditId', async (request, response) => {
    await discardAudit(context, await authenticateAuditRequest(request));
    response.sendStatus(204);
  });

  router.get('/audits/:auditId/lines', async (request, response) => {
    const caller = await authenticateAuditRequest(request);
    await requireAuditPermission(pool, caller, 'view');
    const query = auditLineListQuerySchema.parse(request.query);
    response.json(await listChangedLines(pool, caller.auditId, query));
  });

  router.post('/audits/:auditId/events', async (request, response) => {
    const caller = await authenticateAuditRequest(request);
    const body = auditEventsRequestSchema.parse(request.body);
    response.json(await recordAuditEvents(context, caller, body));
  });

  router.put('/audits/:auditId/finish', async (request, response) => {
    const caller = await authenticateAuditRequest(request);
    response.json(await finishAudit(context, caller, finishAuditRequestSchema.parse(request.body)));
  });

  router.put('/audits/:auditId/pdf', async (request, response) => {
    const caller = await authenticateAuditRequest(request);
    await requireAuditPermission(pool, caller, 'manageAudits');
    const uploadOptions = { request, response, maxByteCount: MAX_PDF_BYTES };
    const audit = await receiveUpload(context, uploadOptions, (upload) =>
      setAuditPdf(context, caller, upload, auditPdfFieldsSchema.parse(request.body).revision),
    );
    response.json(audit);
  });

  router.get('/audits/:auditId/pdf/:fileId', async (request, response) => {
    const caller = await authenticateAuditRequest(request);
    const { audit } = await requireAuditPermission(pool, caller, 'manageAudits');
    const fileId = parsePathId(request.params.fileId);
    if (!audit.pdfUrl?.endsWith(fileId)) throw new RequestError('NOT_FOUND');
    await sendStoredFile(context, response, fileId);
  });

  router.get('/items/:itemId/last-audit', async (request, response) => {
    const user = await authenticateUser(context, request);
    response.json(await getLastAuditResult(pool, user.id, parsePathId(request.params.itemId)));
  });
}
