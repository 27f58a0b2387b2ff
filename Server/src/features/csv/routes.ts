import { readFile } from 'node:fs/promises';

import type { Request, Router } from 'express';

import { EXPORT_KINDS, importRequestSchema } from '@tapsake/data/csv/schemas';
import { MAX_CSV_BYTES } from '@tapsake/data/limits';

import type { ServerContext } from '../../context.ts';
import { RequestError } from '../../http/RequestError.ts';
import { requireOrgPlan } from '../billing/entitlements.ts';
import { receiveUpload } from '../files/receiveUpload.ts';
import { requireOrgPermission } from '../orgs/access.ts';
import { authenticateOrgRequest } from '../orgs/authenticateOrgRequest.ts';
import { sendOrgExport } from './exports/sendOrgExport.ts';
import { importItems, previewImport } from './importItems.ts';
import { findImportProgress } from './importProgress.ts';
import { readImportFile } from './parsing/readImportFile.ts';
import { getOrgTimeZone } from './queries.ts';

async function authorizeRequest(context: ServerContext, request: Request) {
  const { userId, orgId } = await authenticateOrgRequest(context, request);
  await requireOrgPermission(context.pool, userId, orgId, 'importAndExport');
  await requireOrgPlan(context.pool, orgId, context.clock.getCurrentTime());
  return { userId, orgId };
}

export function registerCsvRoutes(router: Router, context: ServerContext): void {
  router.post('/orgs/:orgId/imports', async (request, response) => {
    const { userId, orgId } = await authorizeRequest(context, request);
    const bytes = await receiveUpload(
      context,
      { request, response, maxByteCount: MAX_CSV_BYTES },
      (upload) => readFile(upload.path),
    );
    const { dryRun, ...options } = importRequestSchema.parse(request.body);
    const timeZone = await getOrgTimeZone(context.pool, orgId);
    const file = await readImportFile(bytes, { ...options, timeZone });
    const report = dryRun
      ? await previewImport(context, orgId, file)
      : await importItems(context, userId, orgId, file);
    response.json(report);
  });

  router.get('/orgs/:orgId/imports/progress', async (request, response) => {
    const { orgId } = await authorizeRequest(context, request);
    response.json({ progress: await findImportProgress(context.pool, orgId) });
  });

  router.get('/orgs/:orgId/exports/:kind', async (request, response) => {
    const { userId, orgId } = await authorizeRequest(context, request);
    const kind = EXPORT_KINDS.find((candidate) => candidate === request.params.kind);
    if (!kind) throw new RequestError('NOT_FOUND');
    await sendOrgExport(context, response, { userId, orgId, kind });
  });
}
